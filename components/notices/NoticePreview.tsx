import type { ReactNode } from "react"
import type { NoticeContent } from "../../domain/notices/notice"
import { AttachmentRow } from "../media/AttachmentRow"
import { Tag, Text } from "../ui"

/** The start of the body and the first attachment, for a card. */
export function NoticePreview({ content: { body, attachments } }: { content: NoticeContent }): ReactNode {
	const [firstAttachment, ...otherAttachments] = attachments
	return (
		<>
			{body !== "" && (
				<Text variant="detail" color="secondaryText" numberOfLines={2}>
					{body.replace(/\s+/g, " ")}
				</Text>
			)}
			{firstAttachment && (
				<AttachmentRow
					attachment={firstAttachment}
					trailing={otherAttachments.length > 0 && <Tag label={`+${otherAttachments.length}`} />}
				/>
			)}
		</>
	)
}
