import type { ReactNode, Ref } from "react"
import { failureMessages } from "../../domain/failureMessages"
import { MAX_ATTACHMENT_COUNT, type Attachment } from "../../domain/media/attachment"
import { logError } from "../../helpers/logError"
import type { AttachmentUploads, UploadState } from "../../hooks/useAttachmentUploads"
import { useFilePicker, type FileSource } from "../../hooks/useFilePicker"
import { useSession } from "../../hooks/useSession"
import { useSheets } from "../../hooks/useSheets"
import { discardAttachment } from "../../services/media/attachments"
import { Button, Field, IconButton, ProgressBar, Row, Text } from "../ui"
import { AttachmentRow } from "./AttachmentRow"

interface AttachmentFieldProps {
	attachments: Attachment[]
	uploads: AttachmentUploads
	/** Set after a submit attempt, to show why unfinished uploads block it. */
	isSubmitted: boolean
	focusRef?: Ref<{ focus: () => void }>
	onChange: (attachments: Attachment[]) => void
}

function renderUploadStatus(state: UploadState, name: string): ReactNode {
	if (state.status === "uploading")
		return <ProgressBar fraction={state.progress} label={`Uploading ${name}`} />
	return (
		state.status === "failed" && (
			<Text variant="caption" color="danger">
				{failureMessages[state.failure.reason]}
			</Text>
		)
	)
}

export function AttachmentField({
	attachments,
	uploads,
	isSubmitted,
	focusRef,
	onChange,
}: AttachmentFieldProps): ReactNode {
	const { context } = useSession()
	const { showMenu } = useSheets()
	const pickFiles = useFilePicker()
	const remainingCount = MAX_ATTACHMENT_COUNT - attachments.length

	async function addFiles(source: FileSource): Promise<void> {
		uploads.addFiles(await pickFiles(source, remainingCount))
	}

	function handleAdd(): void {
		showMenu({
			title: "Add attachment",
			actions: [
				{ label: "Take a photo", icon: "camera", onPress: () => void addFiles("photoCamera") },
				{ label: "Choose photos", icon: "images", onPress: () => void addFiles("photoGallery") },
				{ label: "Choose documents", icon: "document", onPress: () => void addFiles("documents") },
			],
		})
	}

	function handleRemove(attachment: Attachment): void {
		onChange(attachments.filter(({ fileId }) => fileId !== attachment.fileId))
		discardAttachment(context, attachment).catch(logError)
	}

	return (
		<Field
			label="Attachments"
			isOptional
			hint={`Up to ${MAX_ATTACHMENT_COUNT} photos or documents, 20 MB each`}
			error={(isSubmitted && uploads.blockingMessage) || undefined}
			focusRef={focusRef}
		>
			{attachments.map((attachment) => {
				const state = uploads.getUploadState(attachment)
				const controls = (
					<Row>
						{state.status === "failed" && (
							<IconButton
								icon="refresh"
								label={`Retry ${attachment.name}`}
								color="primary"
								onPress={() => uploads.retryUpload(attachment)}
							/>
						)}
						<IconButton
							icon="close"
							label={`Remove ${attachment.name}`}
							color="secondaryText"
							isDisabled={uploads.isStaging}
							onPress={() => handleRemove(attachment)}
						/>
					</Row>
				)
				return (
					<AttachmentRow
						key={attachment.fileId}
						attachment={attachment}
						status={renderUploadStatus(state, attachment.name)}
						trailing={controls}
					/>
				)
			})}
			{remainingCount > 0 && (
				<Button
					label="Add attachment"
					icon="attach"
					variant="secondary"
					isCompact
					isLoading={uploads.isStaging}
					onPress={handleAdd}
				/>
			)}
		</Field>
	)
}
