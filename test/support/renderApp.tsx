import { act, cleanupAsync, fireEvent, render, screen, waitFor } from "@testing-library/react-native"
import { Linking } from "react-native"
import { App } from "../../App"
import { createSignedInDevice, restartDevice } from "./device/testDevice"

/** Opens the app on `device`, at a deep-link path if given. One app is on screen at a time. */
export async function renderApp(device, path) {
	await cleanupAsync()
	jest.spyOn(Linking, "getInitialURL").mockResolvedValue(path ? `bellpost:/${path}` : null)
	render(<App dependencies={{ ...device }} />)
	await screen.findAllByRole("heading")
	return device
}

/** Signs `account` in on a new device, opens the app and returns the device. */
export async function renderAppAs(account, path) {
	return renderApp(await createSignedInDevice(account), path)
}

export async function restartApp(device, path) {
	await cleanupAsync()
	await restartDevice(device)
	await renderApp(device, path)
}

export function setIsOnline(device, isOnline) {
	return act(async () => device.connectivity.setIsOnline(isOnline))
}

/** Waits for an enabled control and presses it. Of several matches it takes the last, which is on top. */
export async function pressControl(role, name) {
	const controls = await screen.findAllByRole(role, { name, disabled: false })
	await act(async () => fireEvent.press(controls.at(-1)))
}

export function pressButton(name) {
	return pressControl("button", name)
}

export async function fillField(label, text) {
	const fields = await screen.findAllByLabelText(label)
	await act(async () => fireEvent.changeText(fields.at(-1), text))
}

/** Confirms the native picker of a DateTimeField. `localDateTime` is YYYY-MM-DDTHH:mm. */
export async function pickDateTime(label, localDateTime) {
	await pressButton(label)
	const picker = await waitFor(() => screen.UNSAFE_getByProps({ modal: true, open: true }))
	await act(async () => picker.props.onConfirm(new Date(localDateTime)))
}
