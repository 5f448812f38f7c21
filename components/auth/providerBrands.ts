import type { AuthProvider } from "../../domain/auth/user"
import type { IconName } from "../../helpers/iconName"
import type { ButtonColors } from "../ui/Button"

interface ProviderBrand {
	/** Completes "Continue with …". */
	name: string
	accountLabel: string
	icon: IconName
	colors: ButtonColors
}

export const PROVIDER_BRANDS: Record<AuthProvider, ProviderBrand> = {
	education: {
		name: "school account",
		accountLabel: "School account",
		icon: "school",
		colors: { background: "primary", foreground: "inverseText" },
	},
	google: {
		name: "Google",
		accountLabel: "Google account",
		icon: "logo-google",
		colors: { background: "surface", foreground: "text", border: "inputBorder" },
	},
	apple: {
		name: "Apple",
		accountLabel: "Apple account",
		icon: "logo-apple",
		colors: { background: "appleButton", foreground: "inverseText" },
	},
	kakao: {
		name: "Kakao",
		accountLabel: "Kakao account",
		icon: "chatbubble",
		colors: { background: "kakaoButton", foreground: "text" },
	},
}
