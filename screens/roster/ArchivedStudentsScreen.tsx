import type { StaticScreenProps } from "@react-navigation/native"
import { sortBy } from "es-toolkit/array/sortBy"
import type { ReactNode } from "react"
import { ArchivedStudentRow } from "../../components/roster/ArchivedStudentRow"
import { Banner, EmptyPage, ListCard, PageScroll, ResultView, Screen } from "../../components/ui"
import type { ClassScope } from "../../domain/schemas"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useSubscription } from "../../hooks/useSubscription"
import { archivedStudentsSubscription } from "../../services/roster/rosterSubscriptions"

export function ArchivedStudentsScreen({ route }: StaticScreenProps<ClassScope>): ReactNode {
	const { className } = useCurrentClass()
	const result = useSubscription(archivedStudentsSubscription, { classId: route.params.classId })
	return (
		<Screen title="Archived students" subtitle={className}>
			<ResultView result={result}>
				{(students) =>
					students.length === 0 ? (
						<EmptyPage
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
		</Screen>
	)
}
