import type { ReactNode } from "react"
import type { CorrespondenceContent } from "../../../domain/correspondence/correspondence"
import { formatDayAndTime } from "../../../helpers/correspondence/formatCorrespondence"
import { useCurrentClass } from "../../../hooks/useCurrentClass"
import { useNow } from "../../../hooks/useNow"
import { AttachmentList } from "../../media/AttachmentList"
import { Card, Column, LinkedText, Text } from "../../ui"

/** What the teacher wrote above the questions. */
export function FormIntro({ form }: { form: CorrespondenceContent }): ReactNode {
	const dueText = formatDayAndTime(form.dueAt, useCurrentClass().timeZone, useNow())
	return (
		<Card>
			<Column gap="xs">
				<Text role="heading" variant="heading">
					{form.title || "Untitled form"}
				</Text>
				<Text variant="detail" color="secondaryText">{`Due ${dueText}`}</Text>
				{form.body !== "" && <LinkedText text={form.body} />}
			</Column>
			<AttachmentList attachments={form.attachments} />
		</Card>
	)
}
