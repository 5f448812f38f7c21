import type { StaticScreenProps } from "@react-navigation/native"
import { sortBy } from "es-toolkit"
import type { ReactNode } from "react"
import { TeacherScreen } from "../../components/classes/TeacherScreen"
import { ArchivedStudentRow } from "../../components/roster/ArchivedStudentRow"
import { Banner, EmptyState, ListCard, PageScroll, ResultView } from "../../components/ui"
import type { ClassScope } from "../../domain/schemas"
import { useSubscription } from "../../hooks/useSubscription"
import { archivedStudentsSubscription } from "../../services/roster/rosterSubscriptions"

export function ArchivedStudentsScreen({ route }: StaticScreenProps<ClassScope>): ReactNode {
	const result = useSubscription(archivedStudentsSubscription, { classId: route.params.classId })
	return (
		<TeacherScreen title="Archived students">
			<ResultView result={result}>
				{(students) =>
					students.length === 0 ? (
						<EmptyState
							icon="archive"
							tone="blue"
							title="No archived students"
							message="Students that you delete from the roster are kept here."
						/>
					) : (
						<PageScroll>
							<Banner
								tone="blue"
								icon="archive"
								title="Their records are kept until you erase them"
								message="Restoring a student brings back their notes, points, records and linked parents."
							/>
							<ListCard>
								{sortBy(students, ["number"]).map((student) => (
									<ArchivedStudentRow key={student.id} student={student} />
								))}
							</ListCard>
						</PageScroll>
					)
				}
			</ResultView>
		</TeacherScreen>
	)
}
