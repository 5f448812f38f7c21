import { useNavigation, type StaticScreenProps } from "@react-navigation/native"
import { useState, type ReactNode } from "react"
import { FilterChip } from "../../components/FilterChip"
import { AwardCard } from "../../components/points/AwardCard"
import { EntrySheet } from "../../components/points/EntrySheet"
import { UnsentAwardList } from "../../components/points/UnsentAwardList"
import { useClassPoints } from "../../components/points/useClassPoints"
import { EmptyState, ResultList, Row, Screen, Text } from "../../components/ui"
import type { EntryGroup } from "../../domain/points/pointAward"
import type { PointEntry } from "../../domain/points/pointEntry"
import type { ClassScope } from "../../domain/schemas"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { usePagedSubscription } from "../../hooks/usePagedSubscription"
import { useStudents } from "../../hooks/useStudents"
import { pointAwardsSubscription } from "../../services/points/pointSubscriptions"

export function PointHistoryScreen(_props: StaticScreenProps<ClassScope>): ReactNode {
	const navigation = useNavigation()
	const { classId, className, canEdit } = useCurrentClass()
	const roster = useStudents()
	const students = roster.data ?? []
	const [studentId, setStudentId] = useState<string | null>(null)
	const [editedGroup, setEditedGroup] = useState<EntryGroup | null>(null)
	const awards = usePagedSubscription(pointAwardsSubscription, { classId, studentId })
	const undoneIds = new Set(useClassPoints().pendingDiff.removedEntries.map((entry) => entry.id))
	const isVisible = (entry: PointEntry): boolean =>
		!undoneIds.has(entry.id) && (studentId === null || entry.studentId === studentId)
	const visibleAwards = awards.data
		?.map((award) => ({ ...award, entries: award.entries.filter(isVisible) }))
		.filter((award) => award.entries.length > 0)

	const header = (
		<>
			<Row>
				<FilterChip
					title="Student"
					icon="person"
					allLabel="All students"
					options={students}
					selectedId={studentId}
					onChange={setStudentId}
				/>
			</Row>
			<UnsentAwardList students={students} />
			{canEdit && visibleAwards?.[0] && (
				<Text variant="caption" color="secondaryText" isCentered>
					Tap an award to correct it, or its label to share or unshare it.
				</Text>
			)}
		</>
	)

	return (
		<Screen title="Points history" subtitle={className}>
			<ResultList
				result={{ ...awards, data: roster.data && visibleAwards, failure: awards.failure ?? roster.failure }}
				header={header}
				renderItem={(award) => <AwardCard award={award} students={students} onEdit={setEditedGroup} />}
				empty={
					<EmptyState
						icon="star"
						tone="warning"
						title="No points yet"
						message="Points that you give appear here once they are sent."
						action={
							canEdit
								? {
										label: "Give points",
										onPress: () => navigation.navigate("Points", { classId }, { pop: true }),
									}
								: undefined
						}
					/>
				}
			/>
			{editedGroup && <EntrySheet group={editedGroup} onClose={() => setEditedGroup(null)} />}
		</Screen>
	)
}
