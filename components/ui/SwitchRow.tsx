import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import type { IconName } from "../../helpers/iconName"
import { theme } from "../../helpers/theme"
import { Icon } from "./Icon"
import { Column } from "./Stack"
import { Text } from "./Text"
import { Touchable } from "./Touchable"

interface SwitchRowProps {
	label: string
	description?: string
	icon?: IconName
	isOn: boolean
	isDisabled?: boolean
	onChange: (isOn: boolean) => void
}

/** The whole row is the switch, so that the label is part of its touch target. */
export function SwitchRow({
	label,
	description,
	icon,
	isOn,
	isDisabled = false,
	onChange,
}: SwitchRowProps): ReactNode {
	return (
		<Touchable
			role="switch"
			aria-label={label}
			accessibilityHint={description}
			aria-checked={isOn}
			disabled={isDisabled}
			onPress={() => onChange(!isOn)}
			style={styles.row}
		>
			{icon && <Icon name={icon} size={22} />}
			<Column isFlexible>
				<Text variant="strong">{label}</Text>
				{description ? (
					<Text variant="detail" color="secondaryText">
						{description}
					</Text>
				) : null}
			</Column>
			<View style={[styles.track, isOn && styles.activeTrack, isDisabled && styles.disabled]}>
				<View style={styles.thumb} />
			</View>
		</Touchable>
	)
}

const styles = StyleSheet.create({
	row: {
		flexDirection: "row",
		alignItems: "center",
		gap: theme.spacing.md,
		minHeight: theme.touchTargetSize,
	},
	track: {
		width: 50,
		padding: 3,
		borderRadius: theme.radius.pill,
		backgroundColor: theme.colors.inputBorder,
	},
	activeTrack: { alignItems: "flex-end", backgroundColor: theme.colors.primary },
	thumb: { width: 24, height: 24, borderRadius: theme.radius.pill, backgroundColor: theme.colors.surface },
	disabled: { opacity: theme.opacity.disabled },
})
