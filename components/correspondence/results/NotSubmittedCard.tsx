import { useNavigation } from "@react-navigation/native"
import { compact } from "es-toolkit/array/compact"
import { uniqBy } from "es-toolkit/array/uniqBy"
import { useState, type ReactNode } from "react"
import { StyleSheet } from "react-native"
import { isFormClosed } from "../../../domain/correspondence/correspondence"
import { findUnansweredLinks } from "../../../domain/correspondence/submissionStatus"
import { formatDayAndTime } from "../../../helpers/correspondence/formatCorrespondence"
import { formatParentNames } from "../../../helpers/formatParentNames"
import { formatCount } from "../../../helpers/formatText"
import { theme } from "../../../helpers/theme"
import { useCurrentClass } from "../../../hooks/useCurrentClass"
import { useNow } from "../../../hooks/useNow"
import { useOperation } from "../../../hooks/useOperation"
import { useSheets } from "../../../hooks/useSheets"
import { useSubscription } from "../../../hooks/useSubscription"
import { createId } from "../../../lib/createId"
import { showToast } from "../../../lib/toast"
import { remindUnansweredParents } from "../../../services/correspondence/correspondenceOperations"
import { submissionSummarySubscription } from "../../../services/correspondence/correspondenceSubscriptions"
import { Avatar, Button, Card, ListRow, Text, TrailingRow } from "../../ui"
import type { ResultsProps } from "./resultsProps"

function RemindButton({ form, results }: ResultsProps): ReactNode {
	const { classId } = useCurrentClass()
	const { showConfirmation } = useSheets()
	// Kept until a reminder succeeds, so that sending again after a timeout notifies once.
	const [reminderId, setReminderId] = useState(createId)
	const reminder = useOperation(remindUnansweredParents, {
		onSuccess({ parentCount }) {
			setReminderId(createId())
			showToast(`Reminded ${formatCount(parentCount, "parent")}`)
		},
	})
	const links = findUnansweredLinks(
		results.flatMap((result) => result.links),
		compact(results.map((result) => result.response)),
	)
	const parentCount = uniqBy(links, (link) => link.parentId).length
	if (parentCount === 0) return null

	function handlePress(): void {
		showConfirmation({
			title: `Remind ${formatCount(parentCount, "parent")}?`,
			message: "Only parents who still need to answer get a notification.",
			confirmLabel: "Send reminder",
			onConfirm: () => reminder.run({ classId, correspondenceId: form.id, reminderId }),
		})
	}

	return (
		<Button
			label="Remind"
			icon="notifications"
			isCompact
			isLoading={reminder.isPending}
			onPress={handlePress}
		/>
	)
}

export function NotSubmittedCard({ form, results }: ResultsProps): ReactNode {
	const navigation = useNavigation()
	const { classId, timeZone, canEdit } = useCurrentClass()
	const nowMs = useNow()
	const scope = { classId, correspondenceId: form.id }
	const remindedAt = useSubscription(submissionSummarySubscription, scope).data?.remindedAt
	const missingResults = results.filter(({ response }) => !response)
	if (missingResults.length === 0) return null

	return (
		<Card style={styles.card}>
			<TrailingRow
				trailing={canEdit && !isFormClosed(form, nowMs) && <RemindButton form={form} results={results} />}
				minTextWidth={120}
				style={styles.header}
			>
				<Text role="heading" variant="strong">{`Not submitted (${missingResults.length})`}</Text>
				{remindedAt ? (
					<Text variant="caption" color="secondaryText">
						Reminded {formatDayAndTime(remindedAt, timeZone, nowMs)}
					</Text>
				) : null}
			</TrailingRow>
			{missingResults.map(({ student, links, removalLabel }) => (
				<ListRow
					key={student.id}
					leading={<Avatar id={student.id} name={student.name} />}
					title={student.label}
					subtitle={[removalLabel, formatParentNames(links)].filter(Boolean).join(" · ")}
					onPress={() => navigation.navigate("StudentResponse", { ...scope, studentId: student.id })}
				/>
			))}
		</Card>
	)
}

const styles = StyleSheet.create({
	card: { gap: 0, paddingTop: theme.spacing.lg, paddingBottom: theme.spacing.sm },
	header: { minHeight: theme.touchTargetSize },
})
