import type { ReactNode } from "react"
import { FormProvider, useWatch } from "react-hook-form"
import { StyleSheet, View } from "react-native"
import { findNextStudent } from "../../domain/notes/nextStudent"
import { useCloseScreen } from "../../hooks/useCloseScreen"
import type { LabeledStudent } from "../../hooks/useStudents"
import { showToast } from "../../lib/toast"
import { DateField } from "../observations/DateField"
import { DraftBanner } from "../observations/DraftBanner"
import { formatStudentNames } from "../observations/formatStudentNames"
import { SharingField } from "../observations/SharingField"
import { StudentsField } from "../observations/StudentsField"
import { useCapture } from "../observations/useCapture"
import { Button, Card, FormBody, Row } from "../ui"
import { NotePhotoField } from "./NotePhotoField"
import { NoteTextFields } from "./NoteTextFields"
import { useNewNoteForm, type NoteTarget } from "./useNewNoteForm"

interface NewNoteFormProps {
	students: LabeledStudent[]
	target: NoteTarget
	onAreaUsed: (area: string) => void
}

export function NewNoteForm({ students, target, onAreaUsed }: NewNoteFormProps): ReactNode {
	const closeScreen = useCloseScreen()
	const { form, isDraftRestored, discardDraft, saveNotes, failure } = useNewNoteForm(students, target)
	const capture = useCapture((photo) => form.setValue("photo", photo))
	const studentIds = useWatch({ control: form.control, name: "studentIds" })
	const nextStudent = findNextStudent(students, studentIds)
	const savedMessage = `Saved for ${formatStudentNames(students.filter(({ id }) => studentIds.includes(id)))}`
	const focusText = (): void => form.setFocus("text")

	function handleSave(): void {
		saveNotes(studentIds, ({ area }) => {
			onAreaUsed(area)
			closeScreen(savedMessage)
		})
	}

	function handleSaveAndNext(nextStudentId: string): void {
		saveNotes([nextStudentId], ({ area }) => {
			onAreaUsed(area)
			showToast(savedMessage)
			focusText()
		})
	}

	const footer = (
		<Row gap="sm" canWrap>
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
				{isDraftRestored && <DraftBanner noun="note" onDiscard={discardDraft} />}
				<Card>
					<StudentsField
						students={students}
						groupHint="Each gets a separate note"
						onFirstSelection={focusText}
					/>
				</Card>
				<Card>
					<NoteTextFields isAutoFocused={target.studentIds.length > 0} />
					<SharingField students={students} />
				</Card>
				<Card>
					<DateField />
					<NotePhotoField capture={capture} />
				</Card>
			</FormBody>
		</FormProvider>
	)
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } })
