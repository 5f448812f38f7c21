import type { ReactNode } from "react"
import { ActivityIndicator, StyleSheet } from "react-native"
import type { AuthProvider } from "../../domain/auth/user"
import { theme } from "../../helpers/theme"
import { Icon, Text, Touchable } from "../ui"
import { PROVIDER_BRANDS } from "./providerBrands"

interface ProviderButtonProps {
	provider: AuthProvider
	isLoading: boolean
	isDisabled: boolean
	onPress: (provider: AuthProvider) => void
}

/** A sign-in button in its provider's colors. */
export function ProviderButton({ provider, isLoading, isDisabled, onPress }: ProviderButtonProps): ReactNode {
	const { name, icon, background, foreground } = PROVIDER_BRANDS[provider]
	const label = `Continue with ${name}`
	return (
		<Touchable
			aria-label={label}
			aria-busy={isLoading}
			disabled={isDisabled}
			onPress={() => onPress(provider)}
			style={[
				styles.button,
				{ backgroundColor: theme.colors[background] },
				background === "surface" && styles.outlined,
				isDisabled && !isLoading && styles.disabled,
			]}
		>
			{isLoading ? (
				<ActivityIndicator aria-hidden color={theme.colors[foreground]} />
			) : (
				<Icon name={icon} color={foreground} />
			)}
			<Text variant="strong" color={foreground} isCentered>
				{label}
			</Text>
		</Touchable>
	)
}

const styles = StyleSheet.create({
	button: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: theme.spacing.sm,
		minHeight: 52,
		paddingHorizontal: theme.spacing.lg,
		paddingVertical: theme.spacing.sm,
		borderRadius: theme.radius.md,
		borderWidth: 1,
		borderColor: theme.colors.transparent,
	},
	outlined: { borderColor: theme.colors.inputBorder },
	disabled: { opacity: theme.opacity.disabled },
})
