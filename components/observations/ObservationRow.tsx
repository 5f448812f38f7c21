import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import type { Attachment } from "../../domain/media/attachment"
import { theme } from "../../helpers/theme"
import { Column, LinkedText, Row, Text } from "../ui"
import { ObservationMedia } from "./ObservationMedia"

export const ROW_BADGE_SIZE = 40

export interface ObservationRowProps {
	leading: ReactNode
	title: string
	subtitle?: string
	/** Moves under a title that leaves no room for it. */
	trailing?: ReactNode
	menuButton?: ReactNode
	text: string
	attachment: Attachment | null
}

export function ObservationRow({
	leading,
	title,
	subtitle,
	trailing,
	menuButton,
	text,
	attachment,
}: ObservationRowProps): ReactNode {
	return (
		<Column gap="sm">
			<Row gap="md">
				{leading}
				<Row isFlexible canWrap gap="xs" justify="space-between">
					<Column style={styles.titles}>
						<Text variant="strong">{title}</Text>
						{subtitle ? (
							<Text variant="caption" color="secondaryText">
								{subtitle}
							</Text>
						) : null}
					</Column>
					{trailing}
				</Row>
				{menuButton ? <View style={styles.menuButton}>{menuButton}</View> : null}
			</Row>
			{text !== "" && <LinkedText text={text} />}
			{attachment && <ObservationMedia attachment={attachment} />}
		</Column>
	)
}

const styles = StyleSheet.create({
	titles: { maxWidth: "100%" },
	menuButton: { marginLeft: -theme.spacing.md, marginRight: -theme.spacing.lg },
})
