import { renderHook } from "@testing-library/react-native"
import { SafeAreaInsetsContext } from "react-native-safe-area-context"
import { CallBarHeightContext, useBottomInset, useKeyboardOffset } from "../../../hooks/useBottomInset"

function renderOffsets(callBarHeight) {
	const wrapper = ({ children }) => (
		<SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 34, left: 0 }}>
			<CallBarHeightContext value={callBarHeight}>{children}</CallBarHeightContext>
		</SafeAreaInsetsContext>
	)
	const useOffsets = () => ({ bottomInset: useBottomInset(), keyboardOffset: useKeyboardOffset() })
	return renderHook(useOffsets, { wrapper }).result.current
}

it("leaves the bottom inset for the keyboard to cover", () => {
	expect(renderOffsets(0)).toEqual({ bottomInset: 34, keyboardOffset: 34 })
})

it("leaves no inset above a minimized call, which the keyboard covers instead", () => {
	expect(renderOffsets(94)).toEqual({ bottomInset: 0, keyboardOffset: 94 })
})
