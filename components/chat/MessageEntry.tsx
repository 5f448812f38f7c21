import type { ReactNode } from "react"
import { StyleSheet } from "react-native"
import type { MessageContent } from "../../domain/chat/message"
import { theme, type ColorName } from "../../helpers/theme"
import { PhotoThumbnail } from "../media/PhotoThumbnail"
import { Column, LinkedText, Text } from "../ui"
import { Bubble } from "./Bubble"

type MessageVariant = "received" | "sent" | "unsent"

const VARIANT_COLORS: Record<
	MessageVariant,
	Record<"background" | "text" | "link" | "caption", ColorName>
> = {
	received: { background: "surface", text: "text", link: "blue", caption: "secondaryText" },
	sent: { background: "primary", text: "inverseText", link: "inverseText", caption: "inverseText" },
	unsent: { background: "primaryTint", text: "text", link: "blue", caption: "text" },
}

interface MessageEntryProps {
	content: MessageContent
	variant: MessageVariant
	/** The time and the delivery state. */
	caption: string | null
	children?: ReactNode
}

export function MessageEntry({
	content: { text, photo },
	variant,
	caption,
	children,
}: MessageEntryProps): ReactNode {
	const colors = VARIANT_COLORS[variant]
	const isOwn = variant !== "received"
	return (
		<Bubble isOwn={isOwn} background={colors.background} style={photo && styles.photoBubble}>
			{photo ? (
				<PhotoThumbnail photo={photo} imageStyle={styles.photo} />
			) : (
				<LinkedText text={text} color={colors.text} linkColor={colors.link} style={styles.text} />
			)}
			<Column gap="xs" style={photo && styles.photoFooter}>
				{children}
				{caption !== null && (
					<Text variant="caption" color={colors.caption} style={isOwn && styles.ownCaption}>
						{caption}
					</Text>
				)}
			</Column>
		</Bubble>
	)
}

const styles = StyleSheet.create({
	// Keeps lines readable in a wide pane.
	text: { maxWidth: 560 },
	photoBubble: { width: 220, paddingHorizontal: theme.spacing.xs, paddingVertical: theme.spacing.xs },
	photo: { aspectRatio: 4 / 3, borderRadius: theme.radius.md - theme.spacing.xs },
	photoFooter: { paddingHorizontal: 10, paddingBottom: theme.spacing.xs },
	ownCaption: { textAlign: "right" },
})
