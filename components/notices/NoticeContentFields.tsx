import type { ReactNode } from "react"
import { Controller } from "react-hook-form"
import { AttachmentField } from "../media/AttachmentField"
import { RestoredDraftBanner } from "../RestoredDraftBanner"
import { Card, FormTextField } from "../ui"
import type { NoticeFormState } from "./useNoticeForm"

export function NoticeContentFields({ noticeForm }: { noticeForm: NoticeFormState }): ReactNode {
	const {
		form: { control },
		uploads,
		isRestored,
		discardChanges,
	} = noticeForm

	return (
		<>
			{isRestored && <RestoredDraftBanner onDiscard={discardChanges} />}
			<Card>
				<FormTextField control={control} name="title" label="Title" placeholder="What is it about?" />
				<FormTextField
					control={control}
					name="body"
					label="Message"
					placeholder="Write to the families"
					multiline
				/>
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
		</>
	)
}
