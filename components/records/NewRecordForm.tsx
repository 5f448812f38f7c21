import { zodResolver } from "@hookform/resolvers/zod"
import type { ReactNode } from "react"
import { FormProvider, useForm, useWatch } from "react-hook-form"
import {
	buildNewRecordSchema,
	newRecordSchema,
	recordKindSchema,
	type NewRecord,
	type RecordKind,
} from "../../domain/records/classRecord"
import type { LabeledStudent } from "../../domain/roster/student"
import { logError } from "../../helpers/logError"
import { useCloseScreen } from "../../hooks/useCloseScreen"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useFormDraft } from "../../hooks/useFormDraft"
import { useSession } from "../../hooks/useSession"
import { releaseAttachment } from "../../services/media/attachments"
import { enqueueRecord } from "../../services/records/outboxWrites"
import { SharingField } from "../observations/SharingField"
import { StudentsField } from "../observations/StudentsField"
import { useCapture } from "../observations/useCapture"
import { useQueuedSubmit } from "../observations/useQueuedSubmit"
import { RestoredDraftBanner } from "../RestoredDraftBanner"
import { Button, Card, Divider, FormBody, SegmentedControl } from "../ui"
import { RECORD_KINDS } from "./recordKinds"
import { RecordMediaField } from "./RecordMediaField"
import { RecordTextFields } from "./RecordTextFields"
import { useAudienceConfirmation } from "./useAudienceConfirmation"
import { useAudioRecorder } from "./useAudioRecorder"
import { useLeaveConfirmation } from "./useLeaveConfirmation"

const SEGMENTS = recordKindSchema.options.map((value) => ({ value, label: RECORD_KINDS[value].label }))
const EMPTY_CONTENT = { text: "", attachment: null, shared: false }

/** A draft without content is ignored, so that it cannot replace the type that the teacher has just chosen. */
function hasContent({ text, attachment }: NewRecord): boolean {
	return text.trim() !== "" || attachment !== null
}

interface NewRecordFormProps {
	students: LabeledStudent[]
	initialValues: Pick<NewRecord, "studentIds" | "kind" | "date">
}

export function NewRecordForm({ students, initialValues }: NewRecordFormProps): ReactNode {
	const closeScreen = useCloseScreen()
	const { classId } = useCurrentClass()
	const { context, outbox } = useSession()
	const confirmAudience = useAudienceConfirmation()
	const defaultValues = { ...initialValues, ...EMPTY_CONTENT }
	const form = useForm<NewRecord>({ resolver: zodResolver(buildNewRecordSchema(students)), defaultValues })
	const draft = useFormDraft(form, `record/${classId}/new`, newRecordSchema, hasContent)
	const { submitForm, failure } = useQueuedSubmit(form)
	const capture = useCapture(draft, (staged) => form.setValue("attachment", staged, { shouldValidate: true }))
	const recorder = useAudioRecorder(draft, capture.addRecording)
	const [kind, attachment] = useWatch({ control: form.control, name: ["kind", "attachment"] })
	const isCapturing = capture.isStaging || recorder.durationSec !== null
	useLeaveConfirmation(recorder.durationSec !== null)

	function resetForm(values: NewRecord): void {
		form.reset(values)
		draft.clearDraft()
	}

	function handleDiscardDraft(): void {
		resetForm(defaultValues)
		if (attachment) releaseAttachment(context, attachment).catch(logError)
	}

	function handleKindChange(nextKind: RecordKind): void {
		form.setValue("kind", nextKind)
		form.clearErrors(["attachment", "text"])
		capture.clearError()
	}

	async function saveRecord(record: NewRecord): Promise<void> {
		await enqueueRecord(outbox, { ...record, classId })
		resetForm({ ...record, ...EMPTY_CONTENT })
		closeScreen("Record saved")
	}

	function handleSubmit(record: NewRecord): void {
		if (!record.shared) return submitForm(saveRecord)
		confirmAudience({
			record,
			onConfirm: () => submitForm(saveRecord),
			onEditText: () => form.setFocus("text"),
		})
	}

	return (
		<FormProvider {...form}>
			<FormBody
				failure={failure}
				footer={
					<Button label="Save record" isDisabled={isCapturing} onPress={form.handleSubmit(handleSubmit)} />
				}
			>
				{draft.isRestored && !isCapturing && (
					<RestoredDraftBanner title="Your unfinished record" onDiscard={handleDiscardDraft} />
				)}
				{!attachment && !isCapturing && (
					<SegmentedControl segments={SEGMENTS} value={kind} onChange={handleKindChange} />
				)}
				<Card>
					{kind !== "note" && <RecordMediaField kind={kind} capture={capture} recorder={recorder} />}
					<RecordTextFields kind={kind} />
				</Card>
				<Card>
					<StudentsField students={students} groupHint="One record for the group" />
					<Divider />
					<SharingField students={students} />
				</Card>
			</FormBody>
		</FormProvider>
	)
}
