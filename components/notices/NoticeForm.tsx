import { zodResolver } from "@hookform/resolvers/zod"
import { useState, type ReactNode } from "react"
import { Controller, useForm, useWatch } from "react-hook-form"
import { z } from "zod"
import { getNoticeMediaItem, noticeContentSchema, type Notice } from "../../domain/notices/notice"
import { useAttachmentUploads } from "../../hooks/useAttachmentUploads"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useFormDraft } from "../../hooks/useFormDraft"
import { useOperation } from "../../hooks/useOperation"
import { createId } from "../../lib/createId"
import { publishNotice, updateNotice } from "../../services/notices/noticeOperations"
import { AttachmentField } from "../media/AttachmentField"
import { Card, FormBody, FormTextField, OnlineButton, SwitchRow } from "../ui"

// The ID is a form value so that a restored draft keeps the notice that its uploads belong to.
const formSchema = noticeContentSchema.extend({ noticeId: z.string(), isNotifying: z.boolean() })
const draftSchema = formSchema.extend({ title: z.string(), body: z.string() })
type FormValues = z.infer<typeof formSchema>

interface NoticeFormProps {
	/** The notice to edit, or null to publish a new one. */
	notice: Notice | null
	onSaved: () => void
}

export function NoticeForm({ notice, onSaved }: NoticeFormProps): ReactNode {
	const { classId } = useCurrentClass()
	// Fixed at mount, so that a retried save writes the same version and notifies once.
	const [baseVersion] = useState(notice?.version ?? 0)
	const form = useForm<FormValues>({
		resolver: zodResolver(formSchema),
		defaultValues: {
			noticeId: notice?.id ?? createId(),
			title: notice?.title ?? "",
			body: notice?.body ?? "",
			attachments: notice?.attachments ?? [],
			isNotifying: true,
		},
	})
	const { control } = form
	const draft = useFormDraft(form, `notice/${classId}/${notice?.id ?? "new"}`, draftSchema)
	const [noticeId, attachments] = useWatch({ control, name: ["noticeId", "attachments"] })
	const uploads = useAttachmentUploads(
		getNoticeMediaItem({ classId, noticeId }),
		attachments,
		notice?.attachments ?? [],
	)
	const save = useOperation(notice ? updateNotice : publishNotice, {
		isFailureInline: true,
		onSuccess() {
			draft.clearDraft()
			uploads.releaseFiles()
			onSaved()
		},
	})

	function handleSubmit({ noticeId, isNotifying, ...content }: FormValues): void {
		if (uploads.blockingMessage) form.setFocus("attachments")
		else save.run({ classId, noticeId, content, version: isNotifying ? baseVersion + 1 : baseVersion })
	}

	return (
		<FormBody
			failure={save.failure}
			footer={
				<OnlineButton
					label={notice ? "Save changes" : "Publish"}
					offlineAction="publish"
					isLoading={save.isPending}
					onPress={form.handleSubmit(handleSubmit)}
				/>
			}
		>
			<Card>
				<FormTextField control={control} name="title" label="Title" placeholder="What is it about?" />
				<FormTextField
					control={control}
					name="body"
					label="Message"
					placeholder="Write to the families"
					multiline
				/>
			</Card>
			<Card>
				<Controller
					control={control}
					name="attachments"
					render={({ field, formState }) => (
						<AttachmentField
							attachments={field.value}
							uploads={uploads}
							isSubmitted={formState.isSubmitted}
							focusRef={field.ref}
							onChange={field.onChange}
						/>
					)}
				/>
			</Card>
			{notice && (
				<Card>
					<Controller
						control={control}
						name="isNotifying"
						render={({ field }) => (
							<SwitchRow
								label="Notify parents of this change"
								description="The notice becomes unread again."
								isOn={field.value}
								onChange={field.onChange}
							/>
						)}
					/>
				</Card>
			)}
		</FormBody>
	)
}
