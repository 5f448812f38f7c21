import { useState, type ReactNode } from "react"
import { FormProvider, useWatch } from "react-hook-form"
import { StyleSheet, View } from "react-native"
import { findNextStudent } from "../../domain/notes/nextStudent"
import type { LabeledStudent } from "../../domain/roster/student"
import { useCloseScreen } from "../../hooks/useCloseScreen"
import { SharingField } from "../observations/SharingField"
import { StudentsField } from "../observations/StudentsField"
import { RestoredDraftBanner } from "../RestoredDraftBanner"
import { formatStudentNames } from "../students/formatStudentNames"
import { Button, Card, FormBody, Icon, Row, Text } from "../ui"
import { NoteDetailsCard } from "./NoteDetailsCard"
import { NoteTextFields } from "./NoteTextFields"
import { useNewNoteForm, type NoteTarget } from "./useNewNoteForm"

interface NewNoteFormProps {
	students: LabeledStudent[]
	areas: string[]
	target: NoteTarget
	onAreaUsed: (area: string) => void
}

export function NewNoteForm({ students, areas, target, onAreaUsed }: NewNoteFormProps): ReactNode {
	const closeScreen = useCloseScreen()
	const { form, capture, isDraftRestored, discardDraft, saveNotes, failure } = useNewNoteForm(
		students,
		areas,
		target,
	)
	const studentIds = useWatch({ control: form.control, name: "studentIds" })
	const nextStudent = findNextStudent(students, studentIds)
	const selectedNames = formatStudentNames(students.filter(({ id }) => studentIds.includes(id)))
	// Shown in the footer, because a toast would cover the text field above the keyboard.
	const [lastSavedNames, setLastSavedNames] = useState<string | null>(null)
	const focusText = (): void => form.setFocus("text")

	function handleSave(): void {
		saveNotes(studentIds, ({ area }) => {
			onAreaUsed(area)
			closeScreen(`Saved for ${selectedNames}`)
		})
	}

	function handleSaveAndNext(nextStudentId: string): void {
		saveNotes([nextStudentId], ({ area }) => {
			onAreaUsed(area)
			setLastSavedNames(selectedNames)
			focusText()
		})
	}

	const footer = (
		<Row gap="sm" canWrap>
			{lastSavedNames !== null && (
				<Row gap="xs" justify="center" role="status" aria-live="polite" style={styles.status}>
					<Icon name="checkmark-circle" size={16} color="success" />
					<Text variant="label" color="success" numberOfLines={1}>{`Saved for ${lastSavedNames}`}</Text>
				</Row>
			)}
			{nextStudent && (
				<View style={styles.button}>
					<Button
						label="Save and next"
						variant="secondary"
						isDisabled={capture.isStaging}
						onPress={() => handleSaveAndNext(nextStudent.id)}
					/>
				</View>
			)}
			<View style={styles.button}>
				<Button
					label={studentIds.length > 1 ? `Save ${studentIds.length} notes` : "Save note"}
					isDisabled={capture.isStaging}
					onPress={handleSave}
				/>
			</View>
		</Row>
	)

	return (
		<FormProvider {...form}>
			<FormBody failure={failure} footer={footer}>
				{isDraftRestored && <RestoredDraftBanner title="Your unfinished note" onDiscard={discardDraft} />}
				<Card>
					<StudentsField
						students={students}
						groupHint="Each gets a separate note"
						onFirstSelection={focusText}
					/>
				</Card>
				<Card>
					<NoteTextFields
						areas={areas}
						placeholder={studentIds.length > 0 ? `What did you notice about ${selectedNames}?` : undefined}
						isAutoFocused={target.studentIds.length > 0}
					/>
					<SharingField students={students} />
				</Card>
				<NoteDetailsCard capture={capture} />
			</FormBody>
		</FormProvider>
	)
}

const styles = StyleSheet.create({ status: { width: "100%" }, button: { flexGrow: 1 } })
