import { fireEvent, render, screen } from "@testing-library/react-native"
import { Keyboard } from "react-native"
import { KeyboardController, useKeyboardState } from "react-native-keyboard-controller"
import { SafeAreaInsetsContext } from "react-native-safe-area-context"
import { BottomSheet } from "../../../components/ui/BottomSheet"
import { ToastHost } from "../../../components/ui/ToastHost"

describe("a press on a sheet's scrim", () => {
	function pressScrim({ isKeyboardVisible }) {
		const onClose = jest.fn()
		KeyboardController.isVisible.mockReturnValue(isKeyboardVisible)
		render(<BottomSheet isVisible title="New area" onClose={onClose} />)
		fireEvent.press(screen.getByTestId("sheet-scrim", { includeHiddenElements: true }))
		return onClose
	}

	it("closes the sheet", () => {
		expect(pressScrim({ isKeyboardVisible: false })).toHaveBeenCalled()
	})

	it("dismisses only the keyboard while it is visible", () => {
		jest.spyOn(Keyboard, "dismiss")

		const onClose = pressScrim({ isKeyboardVisible: true })

		expect(Keyboard.dismiss).toHaveBeenCalled()
		expect(onClose).not.toHaveBeenCalled()
	})
})

it.each([
	["the bottom inset", 0, 34],
	["the keyboard", 300, 300],
])("keeps toasts above %s", (_name, keyboardHeight, expectedBottom) => {
	useKeyboardState.mockImplementation((selector) => selector({ height: keyboardHeight }))

	render(
		<SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 34, left: 0 }}>
			<ToastHost />
		</SafeAreaInsetsContext>,
	)

	expect(screen.getByTestId("toast-host")).toHaveStyle({ bottom: expectedBottom })
})
