import type { ReactNode } from "react"
import { StyleSheet } from "react-native"
import type { IconName } from "../../helpers/iconName"
import { getTintColor, theme, type Tone } from "../../helpers/theme"
import { Icon } from "./Icon"
import { Row } from "./Stack"
import { Text } from "./Text"

export interface TagProps {
	label: string
	tone?: Tone
	icon?: IconName
}

/** A status pill. */
export function Tag({ label, tone = "neutral", icon }: TagProps): ReactNode {
	return (
		<Row gap="xs" style={[styles.tag, { backgroundColor: getTintColor(tone) }]}>
			{icon && <Icon name={icon} size={13} color={tone} />}
			<Text variant="tag" color={tone}>
				{label}
			</Text>
		</Row>
	)
}

const styles = StyleSheet.create({
	tag: { maxWidth: "100%", paddingHorizontal: 10, paddingVertical: 5, borderRadius: theme.radius.md },
})
