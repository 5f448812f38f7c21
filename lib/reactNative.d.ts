import type { NativeSyntheticEvent } from "react-native"

// React Native and react-native-web accept this prop, but React Native's default types omit it.
declare module "react-native" {
	interface ViewProps {
		onKeyDown?: (event: NativeSyntheticEvent<{ key: string }>) => void
	}
}
