import type { AuthProvider } from "../../domain/auth/user"
import type { IconName } from "../../helpers/iconName"
import type { ColorName } from "../../helpers/theme"

interface ProviderBrand {
	/** Completes "Continue with …". */
	name: string
	accountLabel: string
	icon: IconName
	background: ColorName
	foreground: ColorName
}

export const PROVIDER_BRANDS: Record<AuthProvider, ProviderBrand> = {
	education: {
		name: "school account",
		accountLabel: "School account",
		icon: "school",
		background: "primary",
		foreground: "inverseText",
	},
	google: {
		name: "Google",
		accountLabel: "Google account",
		icon: "logo-google",
		background: "surface",
		foreground: "text",
	},
	apple: {
		name: "Apple",
		accountLabel: "Apple account",
		icon: "logo-apple",
		background: "appleButton",
		foreground: "inverseText",
	},
	kakao: {
		name: "Kakao",
		accountLabel: "Kakao account",
		icon: "chatbubble",
		background: "kakaoButton",
		foreground: "text",
	},
}
