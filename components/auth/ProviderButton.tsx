import type { ReactNode } from "react"
import type { AuthProvider } from "../../domain/auth/user"
import { Button } from "../ui"
import { PROVIDER_BRANDS } from "./providerBrands"

interface ProviderButtonProps {
	provider: AuthProvider
	isLoading: boolean
	isDisabled: boolean
	onPress: (provider: AuthProvider) => void
}

/** A sign-in button in its provider's colors. */
export function ProviderButton({ provider, isLoading, isDisabled, onPress }: ProviderButtonProps): ReactNode {
	const { name, icon, colors } = PROVIDER_BRANDS[provider]
	return (
		<Button
			label={`Continue with ${name}`}
			icon={icon}
			colors={colors}
			isLoading={isLoading}
			isDisabled={isDisabled && !isLoading}
			onPress={() => onPress(provider)}
		/>
	)
}
