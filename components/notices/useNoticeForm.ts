import { zodResolver } from "@hookform/resolvers/zod"
import { useForm, useWatch, type UseFormReturn } from "react-hook-form"
import { z } from "zod"
import { appendAttachment } from "../../domain/media/attachment"
import { getNoticeMediaItem, noticeContentSchema, type NoticeContent } from "../../domain/notices/notice"
import { hasPostContent, hasSamePostText } from "../../helpers/postContent"
import { logError } from "../../helpers/logError"
import { useAttachmentUploads, type AttachmentUploads } from "../../hooks/useAttachmentUploads"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useDraftFiles } from "../../hooks/useDraftFiles"
import { useFormDraft } from "../../hooks/useFormDraft"
import { useSavedItemGuard } from "../../hooks/useSavedItemGuard"
import { createId } from "../../lib/createId"
import { noticeDraftSubscription, noticeSubscription } from "../../services/notices/noticeSubscriptions"

const formSchema = noticeContentSchema.extend({
	/** A form value, so that restored values keep the notice that their uploads belong to. */
	noticeId: z.string(),
	isNotifying: z.boolean(),
	otherClassIds: z.array(z.string()),
	/** YYYY-MM-DDTHH:mm in the class's time zone; null to publish now. */
	scheduledTime: z.string().nullable(),
})
const storedValuesSchema = formSchema.extend({ title: z.string(), body: z.string() })
export type NoticeFormValues = z.infer<typeof formSchema>

export interface NoticeFormState {
	form: UseFormReturn<NoticeFormValues>
	uploads: AttachmentUploads
	/** Whether the form was filled with unsaved values kept on this device. */
	isRestored: boolean
	/** Calls `onValid` when the fields are valid and every upload is complete. */
	submitForm: (onValid: (content: NoticeContent, values: NoticeFormValues) => void) => void
	/** Frees the values and files kept on this device. Call it once the server has them. */
	releaseLocalCopy: () => void
	discardChanges: () => void
}

function getUnsavedValues(
	{ title, body }: NoticeFormValues,
	saved: NoticeContent,
): Partial<NoticeFormValues> | null {
	return hasSamePostText({ title, body }, saved) ? null : { title, body }
}

/** `saved` holds the values of the notice or draft being edited; null starts a new notice. */
export function useNoticeForm(saved: Partial<NoticeFormValues> | null): NoticeFormState {
	const { classId } = useCurrentClass()
	const form = useForm<NoticeFormValues>({
		resolver: zodResolver(formSchema),
		defaultValues: {
			noticeId: createId(),
			title: "",
			body: "",
			attachments: [],
			isNotifying: true,
			otherClassIds: [],
			scheduledTime: null,
			...saved,
		},
	})
	const draft = useFormDraft(
		form,
		`notice/${classId}/${saved?.noticeId ?? "new"}`,
		storedValuesSchema,
		saved ? undefined : hasPostContent,
	)
	const [noticeId, attachments] = useWatch({ control: form.control, name: ["noticeId", "attachments"] })
	const files = useDraftFiles(draft, (attachment) =>
		form.setValue("attachments", appendAttachment(form.getValues("attachments"), attachment)),
	)
	const uploads = useAttachmentUploads(
		getNoticeMediaItem({ classId, noticeId }),
		attachments,
		saved?.attachments ?? [],
		files,
	)
	const parameters = !saved && draft.isRestored ? { classId, noticeId } : null
	const guardOptions = { parameters, discardChanges, getUnsavedValues }
	useSavedItemGuard(form, { ...guardOptions, subscription: noticeSubscription })
	useSavedItemGuard(form, { ...guardOptions, subscription: noticeDraftSubscription })

	function discardChanges(): void {
		uploads.discardFiles()
		draft.discardDraft()
	}

	return {
		form,
		uploads,
		isRestored: draft.isRestored,
		submitForm(onValid) {
			form
				.handleSubmit((values) => {
					if (uploads.blockingMessage) form.setFocus("attachments")
					else onValid(noticeContentSchema.parse(values), values)
				})()
				.catch(logError)
		},
		releaseLocalCopy() {
			draft.clearDraft()
			uploads.releaseFiles()
		},
		discardChanges,
	}
}
