import type { ReactNode } from "react"
import { StyleSheet } from "react-native"
import type { LabeledStudent } from "../../domain/roster/student"
import { formatFullDate } from "../../helpers/formatDate"
import { theme } from "../../helpers/theme"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { usePagedSubscription } from "../../hooks/usePagedSubscription"
import { studentNotesSubscription } from "../../services/notes/noteSubscriptions"
import { noteWrite } from "../../services/notes/outboxWrites"
import { isRejected, useObservationTimeline } from "../observations/useObservationTimeline"
import { Button, Card, Column, EmptyState, ResultList, Row, Text } from "../ui"

const NOTE_PAGE_SIZE = 12

interface InsertableNoteListProps {
	student: LabeledStudent
	commentText: string
	onInsert: (noteText: string) => void
}

export function InsertableNoteList({ student, commentText, onInsert }: InsertableNoteListProps): ReactNode {
	const { classId, canEdit } = useCurrentClass()
	const parameters = { classId, studentId: student.id, startDate: null, endDate: null }
	const timeline = useObservationTimeline({
		write: noteWrite,
		stored: usePagedSubscription(studentNotesSubscription, parameters, NOTE_PAGE_SIZE),
		isAboutStudent: (note, studentId) => note.studentId === studentId,
		isMatch: ({ observation }) => observation.studentId === student.id,
	})
	return (
		<ResultList
			// A timeline holds the rejected notes of every student.
			result={{ ...timeline, data: timeline.data?.filter((entry) => !isRejected(entry)) }}
			renderItem={({ observation: { area, date, text, shared } }) => {
				const isInserted = commentText.includes(text)
				return (
					<Card style={styles.card}>
						<Row gap="sm">
							<Column isFlexible>
								<Text variant="strong">{area}</Text>
								<Text
									variant="caption"
									color="secondaryText"
								>{`${formatFullDate(date)} · ${shared ? "Shared" : "Only me"}`}</Text>
							</Column>
							{canEdit && (
								<Button
									label={isInserted ? "Inserted" : "Insert"}
									accessibilityLabel={`Insert the ${area} note of ${formatFullDate(date)}`}
									icon={isInserted ? "checkmark" : "arrow-up"}
									variant={isInserted ? "neutral" : "secondary"}
									isCompact
									isDisabled={isInserted}
									onPress={() => onInsert(text)}
								/>
							)}
						</Row>
						<Text variant="detail">{text}</Text>
					</Card>
				)
			}}
			empty={
				<EmptyState
					icon="document-text"
					tone="violet"
					title="No notes yet"
					message={`Your progress notes about ${student.name} appear here, ready to insert.`}
				/>
			}
		/>
	)
}

const styles = StyleSheet.create({ card: { gap: theme.spacing.sm, padding: theme.spacing.lg } })
