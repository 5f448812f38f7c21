import type { ReactNode } from "react"
import { Controller } from "react-hook-form"
import { useSheets } from "../../hooks/useSheets"
import { AttachmentField } from "../media/AttachmentField"
import { Banner, Card, FormTextField } from "../ui"
import type { NoticeFormState } from "./useNoticeForm"

export function NoticeContentFields({ noticeForm }: { noticeForm: NoticeFormState }): ReactNode {
	const { showConfirmation } = useSheets()
	const {
		form: { control },
		uploads,
		isRestored,
		discardChanges,
	} = noticeForm

	function handleDiscard(): void {
		showConfirmation({
			title: "Discard your unsaved work?",
			message: "The text and attachments that you haven't saved or published are removed.",
			confirmLabel: "Discard unsaved work",
			isDestructive: true,
			onConfirm: discardChanges,
		})
	}

	return (
		<>
			{isRestored && (
				<Banner
					tone="blue"
					icon="time"
					title="Picked up where you left off"
					action={{ label: "Discard", onPress: handleDiscard }}
				/>
			)}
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
