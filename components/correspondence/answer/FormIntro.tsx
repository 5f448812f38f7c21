import type { ReactNode } from "react"
import type { CorrespondenceContent } from "../../../domain/correspondence/correspondence"
import { AttachmentList } from "../../media/AttachmentList"
import { Card, Column, LinkedText, Text } from "../../ui"

/** What the teacher wrote above the questions. */
export function FormIntro({ form }: { form: CorrespondenceContent }): ReactNode {
	return (
		<Card>
			<Column gap="xs">
				<Text role="heading" variant="heading">
					{form.title || "Untitled form"}
				</Text>
				{form.body !== "" && <LinkedText text={form.body} />}
			</Column>
			<AttachmentList attachments={form.attachments} />
		</Card>
	)
}
