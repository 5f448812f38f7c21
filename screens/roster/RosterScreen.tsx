import { useNavigation, type StaticScreenProps } from "@react-navigation/native"
import type { ReactNode } from "react"
import { InviteCodeCard } from "../../components/classes/InviteCodeCard"
import { RemovedMembersCard } from "../../components/roster/RemovedMembersCard"
import { RosterRow } from "../../components/roster/RosterRow"
import { UnconfirmedLinkList } from "../../components/roster/UnconfirmedLinkList"
import { useRoster, type RosterStudent } from "../../components/roster/useRoster"
import { Button, EmptyState, GroupTitle, ListCard, PageScroll, ResultView, Screen } from "../../components/ui"
import type { ClassScope } from "../../domain/schemas"
import { formatCount } from "../../helpers/formatText"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useSheets } from "../../hooks/useSheets"

function formatRosterSummary(roster: RosterStudent[]): string {
	const linkedCount = roster.filter((student) => student.links.length > 0).length
	return `${formatCount(roster.length, "student")} · ${linkedCount} with a parent linked`
}

export function RosterScreen(_props: StaticScreenProps<ClassScope>): ReactNode {
	const navigation = useNavigation()
	const { showMenu } = useSheets()
	const { classId, className, canEdit } = useCurrentClass()
	const result = useRoster()
	const handleImport = (): void => navigation.navigate("RosterImport", { classId })

	function handleAdd(): void {
		showMenu({
			title: "Add students",
			actions: [
				{
					label: "Add one student",
					icon: "person-add",
					onPress: () => navigation.navigate("StudentForm", { classId }),
				},
				{ label: "Paste or import a list", icon: "list", onPress: handleImport },
			],
		})
	}

	return (
		<Screen
			title="Roster"
			subtitle={className}
			action={
				canEdit && (
					<Button label="Add" accessibilityLabel="Add students" icon="add" isCompact onPress={handleAdd} />
				)
			}
		>
			<ResultView result={result}>
				{(roster) => (
					<PageScroll>
						{canEdit && <InviteCodeCard />}
						{canEdit && <UnconfirmedLinkList roster={roster} />}
						{roster.length === 0 ? (
							<EmptyState
								icon="people"
								title="No students yet"
								message="Parents pick their child from this list when they join."
								action={canEdit ? { label: "Paste or import a list", onPress: handleImport } : undefined}
							/>
						) : (
							<>
								<GroupTitle title={formatRosterSummary(roster)} />
								<ListCard>
									{roster.map((student) => (
										<RosterRow
											key={student.id}
											student={student}
											onPress={() => navigation.navigate("StudentDetail", { classId, studentId: student.id })}
										/>
									))}
								</ListCard>
							</>
						)}
						<RemovedMembersCard />
					</PageScroll>
				)}
			</ResultView>
		</Screen>
	)
}
