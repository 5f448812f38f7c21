import type { ReactNode } from "react"
import { StyleSheet, useWindowDimensions } from "react-native"
import { appendPhrase } from "../../domain/notes/noteList"
import type { LabeledStudent } from "../../domain/roster/student"
import { theme } from "../../helpers/theme"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useIsOnline } from "../../hooks/useStore"
import { OutboxStatus } from "../OutboxStatus"
import { Card, Column, layoutStyles, Row, SwitchRow, Text, TextField } from "../ui"
import { InsertableNoteList } from "./InsertableNoteList"
import { useCommentAutosave } from "./useCommentAutosave"
import { useCommentSharing } from "./useCommentSharing"

const FIELD_HEIGHT_FRACTION = 0.2

/** The comment stays in view while the student's notes scroll under it. */
export function TermCommentEditor({ student }: { student: LabeledStudent }): ReactNode {
	const { canEdit } = useCurrentClass()
	const isOnline = useIsOnline()
	const fieldHeight = useWindowDimensions().height * FIELD_HEIGHT_FRACTION
	const { comment, isDirty, validationError, outboxItem, setText } = useCommentAutosave(student.id)
	const { isPending, setSharing } = useCommentSharing()
	if (!comment) return null
	const isEmpty = comment.text === ""

	function getSaveStatus(): string {
		if (validationError || outboxItem?.status === "failed") return "Not saved"
		if (isDirty || outboxItem?.status === "queued") return isOnline ? "Saving…" : "Saved on this device"
		return isEmpty ? "" : "Saved"
	}

	return (
		<>
			<Column style={[layoutStyles.column, styles.editor]}>
				<Card style={styles.card}>
					<Row gap="sm">
						<Text variant="strong" numberOfLines={1} ellipsizeMode="middle" style={layoutStyles.fill}>
							{student.label}
						</Text>
						<Text variant="caption" color="secondaryText">
							{getSaveStatus()}
						</Text>
					</Row>
					<TextField
						label={`Comment for ${student.label}`}
						isLabelHidden
						placeholder="How did this term go?"
						multiline
						editable={canEdit}
						value={comment.text}
						error={validationError}
						onChangeText={setText}
						style={{ minHeight: fieldHeight, maxHeight: fieldHeight }}
					/>
					{outboxItem?.status === "failed" && <OutboxStatus item={outboxItem} noun="edit" />}
					<SwitchRow
						label="Share with parents"
						description={comment.shared ? "Editing makes it private again" : "Only you can see this"}
						isOn={comment.shared}
						isDisabled={!canEdit || isPending || isEmpty || validationError !== undefined}
						onChange={(shared) => setSharing([comment], shared)}
					/>
				</Card>
			</Column>
			<InsertableNoteList
				student={student}
				commentText={comment.text}
				onInsert={(noteText) => setText(appendPhrase(comment.text, noteText))}
			/>
		</>
	)
}

const styles = StyleSheet.create({
	editor: { paddingHorizontal: theme.spacing.lg, paddingTop: theme.spacing.md },
	card: { gap: theme.spacing.sm, paddingHorizontal: theme.spacing.lg, paddingVertical: theme.spacing.md },
})
