import { fireEvent, render, screen } from "@testing-library/react-native"
import { Text } from "react-native"
import { ErrorBoundary } from "../../../components/ErrorBoundary"

it("renders a failed screen again on Try again", () => {
	jest.spyOn(console, "error").mockImplementation(() => {})
	const FailingScreen = jest.fn(() => {
		throw new Error("render failed")
	})
	render(<FailingScreen />, { wrapper: ErrorBoundary })
	FailingScreen.mockReturnValue(<Text>Notices</Text>)

	fireEvent.press(screen.getByRole("button", { name: "Try again" }))

	expect(screen.getByText("Notices")).toBeOnTheScreen()
})
