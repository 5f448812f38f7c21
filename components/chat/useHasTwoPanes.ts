import { useWindowDimensions } from "react-native"

const MIN_TWO_PANE_WIDTH = 840

export function useHasTwoPanes(): boolean {
	return useWindowDimensions().width >= MIN_TWO_PANE_WIDTH
}
