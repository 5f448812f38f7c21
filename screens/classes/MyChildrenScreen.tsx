import { useNavigation, type StaticScreenProps } from "@react-navigation/native"
import type { ReactNode } from "react"
import { LinkedChildCard } from "../../components/classes/LinkedChildCard"
import { Button, PageScroll, ResultView, Screen } from "../../components/ui"
import type { ClassScope } from "../../domain/schemas"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useStudents } from "../../hooks/useStudents"
import { deriveResult, useSubscription } from "../../hooks/useSubscription"
import { ownParentLinksSubscription } from "../../services/roster/rosterSubscriptions"

export function MyChildrenScreen(_props: StaticScreenProps<ClassScope>): ReactNode {
	const navigation = useNavigation()
	const { classId, className, membership } = useCurrentClass()
	const students = useStudents()
	const links = useSubscription(ownParentLinksSubscription, { classId })

	return (
		<Screen title="My children" subtitle={className}>
			<ResultView result={deriveResult([students, links], links.data && students.data)}>
				{(linkedStudents) => (
					<PageScroll>
						{linkedStudents.map((student) => {
							const link = links.data?.find(({ studentId }) => studentId === student.id)
							return link && <LinkedChildCard key={student.id} student={student} link={link} />
						})}
						{!membership.isClassArchived && (
							<Button
								label="Add a sibling in this class"
								icon="add"
								variant="secondary"
								onPress={() => navigation.navigate("LinkChild", { classId })}
							/>
						)}
						<Button
							label="Join another class"
							variant="text"
							onPress={() => navigation.navigate("JoinClass")}
						/>
					</PageScroll>
				)}
			</ResultView>
		</Screen>
	)
}
