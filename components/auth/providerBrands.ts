import type { AuthProvider } from "../../domain/auth/user"
import type { IconName } from "../../helpers/iconName"
import type { ColorName } from "../../helpers/theme"

interface ProviderBrand {
	/** Completes "Continue with …" and "Signed in with …". */
	name: string
	icon: IconName
	background: ColorName
	foreground: ColorName
}

export const PROVIDER_BRANDS: Record<AuthProvider, ProviderBrand> = {
	education: { name: "school account", icon: "school", background: "primary", foreground: "inverseText" },
	google: { name: "Google", icon: "logo-google", background: "surface", foreground: "text" },
	apple: { name: "Apple", icon: "logo-apple", background: "appleButton", foreground: "inverseText" },
	kakao: { name: "Kakao", icon: "chatbubble", background: "kakaoButton", foreground: "text" },
}
