import { useWindowDimensions } from "react-native"

/** The width of a window that holds as much text at the default size as this one does at the user's size. */
export function useScaledWidth(): number {
	const { width, fontScale } = useWindowDimensions()
	return width / fontScale
}
