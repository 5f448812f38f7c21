import type { ReactNode } from "react"
import { StyleSheet } from "react-native"
import type { IconName } from "../../helpers/iconName"
import { getTintColor, theme, type Tone } from "../../helpers/theme"
import { useVoiceOverAnnouncement } from "../../hooks/useVoiceOverAnnouncement"
import { Icon } from "./Icon"
import { Column, Row } from "./Stack"
import { Text } from "./Text"
import { Touchable } from "./Touchable"
import { TrailingRow } from "./TrailingRow"

const MIN_TITLE_WIDTH = 120
const MIN_MESSAGE_WIDTH = 170

interface BannerProps {
	title: string
	message?: string
	tone?: Tone
	icon?: IconName
	action?: { label: string; onPress: () => void }
}

/** An inline message about the state of the screen. */
export function Banner({
	title,
	message,
	tone = "warning",
	icon = "alert-circle",
	action,
}: BannerProps): ReactNode {
	useVoiceOverAnnouncement(tone === "danger" ? title : undefined)
	const actionLink = action && (
		<Touchable onPress={() => action.onPress()} style={styles.action}>
			<Text variant="label" color={tone} style={styles.actionLabel}>
				{action.label}
			</Text>
		</Touchable>
	)
	return (
		<Row
			gap="md"
			role="alert"
			aria-live="polite"
			style={[styles.banner, { backgroundColor: getTintColor(tone) }]}
		>
			<Icon name={icon} color={tone} />
			<TrailingRow
				trailing={actionLink}
				minTextWidth={message ? MIN_MESSAGE_WIDTH : MIN_TITLE_WIDTH}
				style={styles.content}
			>
				<Column style={styles.text}>
					<Text variant="label" color={tone}>
						{title}
					</Text>
					{message ? (
						<Text variant="detail" color={tone}>
							{message}
						</Text>
					) : null}
				</Column>
			</TrailingRow>
		</Row>
	)
}

const styles = StyleSheet.create({
	banner: { paddingHorizontal: theme.spacing.lg, borderRadius: theme.radius.md },
	content: { flex: 1, rowGap: 0, paddingVertical: theme.spacing.xs },
	text: { paddingVertical: theme.spacing.sm },
	action: {
		minHeight: theme.touchTargetSize,
		minWidth: theme.touchTargetSize,
		maxWidth: "100%",
		justifyContent: "center",
	},
	actionLabel: { textDecorationLine: "underline" },
})
