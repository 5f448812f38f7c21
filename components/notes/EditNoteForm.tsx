import { zodResolver } from "@hookform/resolvers/zod"
import { compact } from "es-toolkit/array/compact"
import { union } from "es-toolkit/array/union"
import type { ReactNode } from "react"
import { FormProvider, useForm, useWatch } from "react-hook-form"
import { z } from "zod"
import { failureMessages } from "../../domain/failureMessages"
import type { Attachment } from "../../domain/media/attachment"
import {
	getNoteKey,
	noteContentSchema,
	type NoteContent,
	type ProgressNote,
} from "../../domain/notes/progressNote"
import { useAttachmentUploads, type AttachmentUploads } from "../../hooks/useAttachmentUploads"
import { useCloseScreen } from "../../hooks/useCloseScreen"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useFormDraft } from "../../hooks/useFormDraft"
import { useOperation } from "../../hooks/useOperation"
import { updateNote } from "../../services/notes/noteOperations"
import { useCapture } from "../observations/useCapture"
import { useMentionCheck } from "../observations/useMentionCheck"
import { RestoredDraftBanner } from "../RestoredDraftBanner"
import { SharingTag } from "../students/SharingTag"
import { Avatar, Banner, Card, FormBody, ListCard, ListRow, OnlineButton, ProgressBar } from "../ui"
import { NoteDetailsCard } from "./NoteDetailsCard"
import { NoteTextFields } from "./NoteTextFields"
import { useNoteList } from "./useNoteList"

const draftSchema = noteContentSchema.extend({ text: z.string() })

function PhotoUploadStatus({ photo, uploads }: { photo: Attachment; uploads: AttachmentUploads }): ReactNode {
	const state = uploads.getUploadState(photo)
	if (state.status === "complete") return null
	if (state.status === "uploading") return <ProgressBar fraction={state.progress} label="Uploading photo" />
	return (
		<Banner
			tone="danger"
			title="The photo didn't upload"
			message={failureMessages[state.failure.reason]}
			action={{ label: "Retry", onPress: () => uploads.retryUpload(photo) }}
		/>
	)
}

export function EditNoteForm({ note, studentName }: { note: ProgressNote; studentName: string }): ReactNode {
	const closeScreen = useCloseScreen()
	const { classId } = useCurrentClass()
	const checkMentions = useMentionCheck()
	const scope = { classId, noteId: note.id }
	const areas = union(useNoteList("areas").data ?? [], [note.area])
	const form = useForm<NoteContent>({
		resolver: zodResolver(noteContentSchema),
		defaultValues: { area: note.area, text: note.text, date: note.date, photo: note.photo },
	})
	const draft = useFormDraft(form, `note/${classId}/${note.id}`, draftSchema)
	const capture = useCapture(draft, (photo) => form.setValue("photo", photo))
	const photo = useWatch({ control: form.control, name: "photo" })
	const uploads = useAttachmentUploads(getNoteKey(scope), compact([photo]), compact([note.photo]), capture)
	const update = useOperation(updateNote, {
		isFailureInline: true,
		onSuccess() {
			draft.clearDraft()
			uploads.releaseFiles()
			closeScreen("Note updated")
		},
	})

	function handleSubmit(content: NoteContent): void {
		const saveEdit = (): void => update.run({ ...scope, content })
		if (!note.shared || content.text === note.text) return saveEdit()
		checkMentions({
			text: content.text,
			studentIds: [note.studentId],
			onConfirm: saveEdit,
			onEditText: () => form.setFocus("text"),
		})
	}

	function handleDiscard(): void {
		uploads.releaseFiles()
		draft.discardDraft()
	}

	const footer = (
		<>
			{photo && <PhotoUploadStatus photo={photo} uploads={uploads} />}
			<OnlineButton
				label="Save changes"
				offlineAction="save changes"
				isDisabled={uploads.blockingMessage !== null}
				isLoading={update.isPending}
				onPress={form.handleSubmit(handleSubmit)}
			/>
		</>
	)

	return (
		<FormProvider {...form}>
			<FormBody failure={update.failure} footer={footer}>
				{draft.isRestored && <RestoredDraftBanner onDiscard={handleDiscard} />}
				<ListCard>
					<ListRow
						title={studentName}
						leading={<Avatar id={note.studentId} name={studentName} />}
						trailing={<SharingTag shared={note.shared} />}
					/>
				</ListCard>
				<Card>
					<NoteTextFields areas={areas} />
				</Card>
				<NoteDetailsCard capture={capture} />
			</FormBody>
		</FormProvider>
	)
}
