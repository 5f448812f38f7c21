import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { theme } from "../../helpers/theme"
import { Icon } from "./Icon"
import { IconButton } from "./IconButton"
import { TextField } from "./TextField"

interface SearchFieldProps {
	label: string
	value: string
	onChange: (value: string) => void
}

export function SearchField({ label, value, onChange }: SearchFieldProps): ReactNode {
	return (
		<View style={styles.container}>
			<TextField
				label={label}
				isLabelHidden
				placeholder={label}
				value={value}
				onChangeText={onChange}
				autoCorrect={false}
				enterKeyHint="search"
				style={styles.input}
			/>
			<View style={styles.icon}>
				<Icon name="search" color="secondaryText" />
			</View>
			{value !== "" && (
				<View style={styles.clearButton}>
					<IconButton
						icon="close-circle"
						label="Clear search"
						color="secondaryText"
						onPress={() => onChange("")}
					/>
				</View>
			)}
		</View>
	)
}

const styles = StyleSheet.create({
	container: { justifyContent: "center" },
	input: { paddingHorizontal: theme.touchTargetSize, borderRadius: theme.radius.lg },
	icon: { position: "absolute", left: theme.spacing.lg, pointerEvents: "none" },
	clearButton: { position: "absolute", right: 2 },
})
