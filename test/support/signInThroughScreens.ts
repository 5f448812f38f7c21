import { screen, waitFor } from "@testing-library/react-native"
import { pressButton } from "./renderApp"

const PROVIDER_LABELS = { teacher: "Continue with school account", parent: "Continue with Kakao" }

/** Signs `device.account` in from the Welcome screen, and resolves when the sign-in screen has closed. */
export async function signInThroughScreens(role) {
	await pressButton(`I'm a ${role}`)
	await pressButton(PROVIDER_LABELS[role])
	await waitFor(() => expect(screen.queryAllByText(PROVIDER_LABELS[role]).length).toBe(0))
}
