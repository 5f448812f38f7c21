import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs"
import { use } from "react"
import { useSafeAreaInsets } from "react-native-safe-area-context"

/** The space that a screen leaves for the home indicator. Inside a tab, the tab bar leaves it. */
export function useBottomInset(): number {
	const { bottom } = useSafeAreaInsets()
	return use(BottomTabBarHeightContext) === undefined ? bottom : 0
}
