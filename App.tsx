import { Nunito_400Regular } from "@expo-google-fonts/nunito/400Regular"
import { Nunito_700Bold } from "@expo-google-fonts/nunito/700Bold"
import { useFonts } from "expo-font"
import { preventAutoHideAsync } from "expo-splash-screen"
import { StatusBar } from "expo-status-bar"
import { useEffect, useState, type ReactNode } from "react"
import { GestureHandlerRootView } from "react-native-gesture-handler"
import { KeyboardProvider } from "react-native-keyboard-controller"
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context"
import { Provider as StoreProvider } from "react-redux"
import type { AppDependencies } from "./adapters/dependencies"
import { ErrorBoundary } from "./components/ErrorBoundary"
import { SessionProvider } from "./components/SessionProvider"
import { SheetProvider } from "./components/ui/SheetProvider"
import { ToastHost } from "./components/ui/ToastHost"
import { DependenciesContext } from "./hooks/useDependencies"
import { Ionicons } from "./lib/ionicons"
import { RootNavigator } from "./navigation/RootNavigator"
import { subscribeToConnectivity } from "./services/connectivity"
import { createAppStore } from "./store/createAppStore"

// Nunito is imported by subpath: the package's root adds every weight to the bundle.
const FONTS = { Nunito_400Regular, Nunito_700Bold, ...Ionicons.font }

// RootNavigator hides the splash screen once the first screen is drawn.
void preventAutoHideAsync()

export function App({ dependencies }: { dependencies: AppDependencies }): ReactNode {
	const [store] = useState(() => createAppStore(dependencies))
	const [hasLoadedFonts, fontError] = useFonts(FONTS)

	useEffect(() => store.dispatch(subscribeToConnectivity()), [store])

	return (
		<GestureHandlerRootView>
			<SafeAreaProvider initialMetrics={initialWindowMetrics}>
				<KeyboardProvider>
					<DependenciesContext value={dependencies}>
						<StoreProvider store={store}>
							<StatusBar style="dark" />
							<SessionProvider>
								<ErrorBoundary>
									<SheetProvider>{(hasLoadedFonts || fontError) && <RootNavigator />}</SheetProvider>
								</ErrorBoundary>
							</SessionProvider>
							<ToastHost />
						</StoreProvider>
					</DependenciesContext>
				</KeyboardProvider>
			</SafeAreaProvider>
		</GestureHandlerRootView>
	)
}
