import { zodResolver } from "@hookform/resolvers/zod"
import { difference } from "es-toolkit/array/difference"
import type { ReactNode } from "react"
import { FormProvider, useForm, useWatch } from "react-hook-form"
import {
	buildRecordEditSchema,
	recordEditSchema,
	type ClassRecord,
	type RecordEdit,
} from "../../domain/records/classRecord"
import type { LabeledStudent } from "../../domain/roster/student"
import { useCloseScreen } from "../../hooks/useCloseScreen"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useFormDraft } from "../../hooks/useFormDraft"
import { useOperation } from "../../hooks/useOperation"
import { updateRecord } from "../../services/records/recordOperations"
import { ObservationMedia } from "../observations/ObservationMedia"
import { StudentsField } from "../observations/StudentsField"
import { RestoredDraftBanner } from "../RestoredDraftBanner"
import { Banner, Card, FormBody, OnlineButton } from "../ui"
import { RecordTextFields } from "./RecordTextFields"
import { useAudienceConfirmation } from "./useAudienceConfirmation"

function SharingBanner({ hasAddedStudents }: { hasAddedStudents: boolean }): ReactNode {
	return hasAddedStudents ? (
		<Banner
			icon="lock-closed"
			title="Adding a student stops sharing"
			message="You can share the record again afterwards."
		/>
	) : (
		<Banner tone="success" icon="eye" title="Shared with parents" message="They will see your changes." />
	)
}

export function EditRecordForm({
	record,
	students,
}: {
	record: ClassRecord
	students: LabeledStudent[]
}): ReactNode {
	const closeScreen = useCloseScreen()
	const { classId } = useCurrentClass()
	const confirmAudience = useAudienceConfirmation()
	// The form cannot show archived students, who stay in the record in case they are restored.
	const archivedIds = difference(
		record.studentIds,
		students.map(({ id }) => id),
	)
	const form = useForm<RecordEdit>({
		resolver: zodResolver(buildRecordEditSchema(students, record.kind)),
		defaultValues: {
			studentIds: difference(record.studentIds, archivedIds),
			text: record.text,
			date: record.date,
		},
	})
	const draft = useFormDraft(form, `record/${classId}/${record.id}`, recordEditSchema)
	const studentIds = useWatch({ control: form.control, name: "studentIds" })
	const hasAddedStudents = difference(studentIds, record.studentIds).length > 0
	const update = useOperation(updateRecord, {
		isFailureInline: true,
		onSuccess() {
			draft.clearDraft()
			closeScreen("Record updated")
		},
	})

	function handleSubmit(values: RecordEdit): void {
		const edit = { ...values, studentIds: [...values.studentIds, ...archivedIds] }
		const saveEdit = (): void => update.run({ classId, recordId: record.id, edit, hasAddedStudents })
		const isSharingNewText = record.shared && !hasAddedStudents && edit.text !== record.text
		if (!isSharingNewText) return saveEdit()
		confirmAudience({ record: edit, onConfirm: saveEdit, onEditText: () => form.setFocus("text") })
	}

	return (
		<FormProvider {...form}>
			<FormBody
				failure={update.failure}
				footer={
					<>
						{record.shared && <SharingBanner hasAddedStudents={hasAddedStudents} />}
						<OnlineButton
							label="Save changes"
							offlineAction="save changes"
							isLoading={update.isPending}
							onPress={form.handleSubmit(handleSubmit)}
						/>
					</>
				}
			>
				{draft.isRestored && <RestoredDraftBanner onDiscard={draft.discardDraft} />}
				<Card>
					{record.attachment && <ObservationMedia attachment={record.attachment} />}
					<RecordTextFields kind={record.kind} />
				</Card>
				<Card>
					<StudentsField students={students} groupHint="One record for the group" />
				</Card>
			</FormBody>
		</FormProvider>
	)
}
