import { useNavigation } from "@react-navigation/native"
import { compact } from "es-toolkit/array/compact"
import { uniqBy } from "es-toolkit/array/uniqBy"
import type { ReactNode } from "react"
import { StyleSheet } from "react-native"
import { isFormClosed } from "../../../domain/correspondence/correspondence"
import { findUnansweredLinks } from "../../../domain/correspondence/submissionStatus"
import type { ParentLink } from "../../../domain/roster/parentLink"
import { formatDayAndTime } from "../../../helpers/correspondence/formatCorrespondence"
import type { StudentResult } from "../../../helpers/correspondence/studentResults"
import { formatParentNames } from "../../../helpers/formatParentNames"
import { formatCount } from "../../../helpers/formatText"
import { theme } from "../../../helpers/theme"
import { useCurrentClass } from "../../../hooks/useCurrentClass"
import { useNow } from "../../../hooks/useNow"
import { useReminder } from "../../../hooks/useReminder"
import { useSheets } from "../../../hooks/useSheets"
import { useSubscription } from "../../../hooks/useSubscription"
import { showToast } from "../../../lib/toast"
import { remindUnansweredParents } from "../../../services/correspondence/correspondenceOperations"
import { submissionSummarySubscription } from "../../../services/correspondence/correspondenceSubscriptions"
import { Avatar, Button, Card, ListRow, Text, TrailingRow } from "../../ui"
import type { ResultsProps } from "./resultsProps"

function listUnansweredLinks({ links, response }: StudentResult): ParentLink[] {
	return findUnansweredLinks(links, compact([response]))
}

function formatSubtitle(result: StudentResult): string {
	const status = result.response ? "Only an unconfirmed parent answered" : result.removalLabel
	return compact([status, formatParentNames(listUnansweredLinks(result))]).join(" · ")
}

function RemindButton({ form, results }: ResultsProps): ReactNode {
	const { classId } = useCurrentClass()
	const { showConfirmation } = useSheets()
	const reminder = useReminder(remindUnansweredParents, { classId, correspondenceId: form.id }, (result) =>
		showToast(`Reminded ${formatCount(result.parentCount, "parent")}`),
	)
	const parentCount = uniqBy(results.flatMap(listUnansweredLinks), (link) => link.parentId).length
	if (parentCount === 0) return null

	function handlePress(): void {
		showConfirmation({
			title: `Remind ${formatCount(parentCount, "parent")}?`,
			message: "Only parents who still need to answer get a notification.",
			confirmLabel: "Send reminder",
			onConfirm: reminder.sendReminder,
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
	const missingResults = results.filter(
		(result) => !result.response || listUnansweredLinks(result).length > 0,
	)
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
			{missingResults.map((result) => (
				<ListRow
					key={result.student.id}
					leading={<Avatar id={result.student.id} name={result.student.name} />}
					title={result.student.label}
					subtitle={formatSubtitle(result)}
					onPress={() => navigation.navigate("StudentResponse", { ...scope, studentId: result.student.id })}
				/>
			))}
		</Card>
	)
}

const styles = StyleSheet.create({
	card: { gap: 0, paddingTop: theme.spacing.lg, paddingBottom: theme.spacing.sm },
	header: { minHeight: theme.touchTargetSize },
})
