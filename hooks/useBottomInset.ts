import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs"
import { createContext, use } from "react"
import { useSafeAreaInsets } from "react-native-safe-area-context"

/** The height of the minimized call under the navigator, including the bottom inset. Zero without one. */
export const CallBarHeightContext = createContext(0)

/** The space that a view leaves for the home indicator. A tab bar or a call bar under it leaves it instead. */
export function useBottomInset(): number {
	const { bottom } = useSafeAreaInsets()
	const hasBarBelow = use(BottomTabBarHeightContext) !== undefined || use(CallBarHeightContext) > 0
	return hasBarBelow ? 0 : bottom
}

/** The height under a footer's content that the keyboard may cover. */
export function useKeyboardOffset(): number {
	return useBottomInset() + use(CallBarHeightContext)
}
