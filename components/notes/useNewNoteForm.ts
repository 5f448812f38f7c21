import { zodResolver } from "@hookform/resolvers/zod"
import { useForm, type UseFormReturn } from "react-hook-form"
import { z } from "zod"
import type { Failure } from "../../domain/failures"
import { noteContentSchema } from "../../domain/notes/progressNote"
import { buildStudentIdsSchema } from "../../domain/observations/observation"
import type { LabeledStudent } from "../../domain/roster/student"
import { logError } from "../../helpers/logError"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useFormDraft } from "../../hooks/useFormDraft"
import { useSession } from "../../hooks/useSession"
import { releaseAttachment } from "../../services/media/attachments"
import { enqueueNote } from "../../services/notes/outboxWrites"
import { useCapture, type Capture } from "../observations/useCapture"
import { useMentionCheck } from "../observations/useMentionCheck"
import { useQueuedSubmit } from "../observations/useQueuedSubmit"
import { useToday } from "../../hooks/useToday"

const formSchema = noteContentSchema.extend({ studentIds: z.array(z.string()), shared: z.boolean() })
const draftSchema = formSchema.extend({ text: z.string() })
export type NewNoteValues = z.infer<typeof formSchema>
export type NoteTarget = Pick<NewNoteValues, "studentIds" | "area">

const EMPTY_CONTENT = { text: "", photo: null, shared: false }

/** A draft without content is ignored, so that it cannot replace the student whom the teacher has just chosen. */
function hasContent({ text, photo }: NewNoteValues): boolean {
	return text.trim() !== "" || photo !== null
}

interface NewNoteForm {
	form: UseFormReturn<NewNoteValues>
	capture: Capture
	isDraftRestored: boolean
	discardDraft: () => void
	/** Queues one note for each student, then empties the form for `nextStudentIds`, keeping subject and date. */
	saveNotes: (nextStudentIds: string[], onSaved: (savedValues: NewNoteValues) => void) => void
	failure: Failure | null
}

export function useNewNoteForm(students: LabeledStudent[], areas: string[], target: NoteTarget): NewNoteForm {
	const { classId } = useCurrentClass()
	const { context, outbox } = useSession()
	const defaultValues = { ...target, ...EMPTY_CONTENT, date: useToday() }
	const form = useForm<NewNoteValues>({
		resolver: zodResolver(
			formSchema.extend({
				studentIds: buildStudentIdsSchema(students),
				area: z.enum(areas, "Choose a subject"),
			}),
		),
		defaultValues,
	})
	const draft = useFormDraft(form, `note/${classId}/new`, draftSchema, hasContent)
	const capture = useCapture(draft, (photo) => form.setValue("photo", photo))
	const { submitForm, failure } = useQueuedSubmit(form)
	const checkMentions = useMentionCheck()

	function resetForm(values: NewNoteValues): void {
		const photo = form.getValues("photo")
		form.reset(values, { keepFieldsRef: true })
		draft.clearDraft()
		if (photo) releaseAttachment(context, photo).catch(logError)
	}

	async function enqueueNotes({ studentIds, ...fields }: NewNoteValues): Promise<void> {
		for (const [index, studentId] of studentIds.entries()) {
			try {
				await enqueueNote(context, outbox, { ...fields, classId, studentId })
			} catch (error) {
				// Saving again must not give the earlier students a second note.
				form.setValue("studentIds", studentIds.slice(index))
				throw error
			}
			// Nor must saving the draft after a restart.
			draft.saveDraft({ ...fields, studentIds: studentIds.slice(index + 1) })
		}
	}

	const saveNotes: NewNoteForm["saveNotes"] = (nextStudentIds, onSaved) => {
		const submitNotes = (): void =>
			submitForm(async (values) => {
				await enqueueNotes(values)
				resetForm({ ...values, ...EMPTY_CONTENT, studentIds: nextStudentIds })
				onSaved(values)
			})
		void form.handleSubmit(({ shared, studentIds, text }) => {
			if (!shared) return submitNotes()
			checkMentions({ text, studentIds, onConfirm: submitNotes, onEditText: () => form.setFocus("text") })
		})()
	}

	return {
		form,
		capture,
		failure,
		isDraftRestored: draft.isRestored,
		discardDraft: () => resetForm(defaultValues),
		saveNotes,
	}
}
