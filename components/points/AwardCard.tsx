import type { ReactNode } from "react"
import { StyleSheet } from "react-native"
import { groupAwardEntries, type EntryGroup, type PointAward } from "../../domain/points/pointAward"
import type { LabeledStudent } from "../../domain/roster/student"
import { formatDateTime } from "../../helpers/formatDate"
import { theme } from "../../helpers/theme"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useNow } from "../../hooks/useNow"
import { Card, Text } from "../ui"
import { formatRecipients } from "./formatRecipients"
import { PointRow } from "./PointRow"
import { PointSharingToggle } from "./PointSharingToggle"

interface AwardCardProps {
	award: PointAward
	students: LabeledStudent[]
	onEdit: (group: EntryGroup) => void
}

export function AwardCard({ award, students, onEdit }: AwardCardProps): ReactNode {
	const { timeZone, canEdit } = useCurrentClass()
	const nowMs = useNow()
	const groups = groupAwardEntries(award)
	return (
		<Card style={styles.card}>
			{groups[0] && (
				<Text variant="caption" color="secondaryText">
					{formatDateTime(groups[0].awardedAt, timeZone, nowMs)}
				</Text>
			)}
			{groups.map((group) => (
				<PointRow
					key={`${award.id}_${group.studentIds[0]}`}
					details={group}
					subtitle={formatRecipients(group.studentIds, students)}
					trailing={<PointSharingToggle group={group} />}
					onEdit={canEdit ? () => onEdit(group) : undefined}
				/>
			))}
		</Card>
	)
}

const styles = StyleSheet.create({ card: { gap: theme.spacing.sm, paddingVertical: theme.spacing.lg } })
