import type { ReactNode } from "react"
import type { Attachment } from "../../domain/media/attachment"
import { Column, LinkedText, Row, Text } from "../ui"
import { ObservationMedia } from "./ObservationMedia"

export const ROW_BADGE_SIZE = 40

export interface ObservationRowProps {
	leading: ReactNode
	title: string
	subtitle?: string
	trailing?: ReactNode
	text: string
	attachment: Attachment | null
}

export function ObservationRow({
	leading,
	title,
	subtitle,
	trailing,
	text,
	attachment,
}: ObservationRowProps): ReactNode {
	return (
		<Column gap="sm">
			<Row gap="md">
				{leading}
				<Column isFlexible>
					<Text variant="strong">{title}</Text>
					{subtitle ? (
						<Text variant="caption" color="secondaryText">
							{subtitle}
						</Text>
					) : null}
				</Column>
				{trailing}
			</Row>
			{text !== "" && <LinkedText text={text} />}
			{attachment && <ObservationMedia attachment={attachment} />}
		</Column>
	)
}
