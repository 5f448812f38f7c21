import { createStaticNavigation, DefaultTheme } from "@react-navigation/native"
import { createURL } from "expo-linking"
import { hide as hideSplashScreen } from "expo-splash-screen"
import { useMemo, useState, type ReactNode } from "react"
import { View } from "react-native"
import { theme } from "../helpers/theme"
import { CallBarHeightContext } from "../hooks/useBottomInset"
import { useDependencies } from "../hooks/useDependencies"
import { useIsSignedIn } from "../hooks/useSession"
import { navigationRef } from "./navigationRef"
import { RootStack } from "./RootStack"
import { SessionServices } from "./SessionServices"

const Navigation = createStaticNavigation(RootStack)

const NAVIGATION_THEME = {
	...DefaultTheme,
	colors: { ...DefaultTheme.colors, primary: theme.colors.primary, background: theme.colors.background },
}

export function RootNavigator(): ReactNode {
	const { webAppUrl } = useDependencies()
	const isSignedIn = useIsSignedIn()
	const [callBarHeight, setCallBarHeight] = useState(0)
	// The class list stays under a deep link, so that Back has somewhere to go.
	const linking = useMemo(
		() => ({
			enabled: true,
			prefixes: [createURL("/"), webAppUrl],
			config: { initialRouteName: "ClassList" },
		}),
		[webAppUrl],
	)

	return (
		<>
			<CallBarHeightContext value={callBarHeight}>
				<Navigation
					ref={navigationRef}
					theme={NAVIGATION_THEME}
					linking={linking}
					documentTitle={{ enabled: false }}
					onReady={hideSplashScreen}
				/>
			</CallBarHeightContext>
			<View onLayout={({ nativeEvent }) => setCallBarHeight(nativeEvent.layout.height)}>
				{isSignedIn && <SessionServices />}
			</View>
		</>
	)
}
