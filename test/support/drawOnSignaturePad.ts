import { act, screen } from "@testing-library/react-native"
import { State } from "react-native-gesture-handler"
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils"

const ZIGZAG = [
	{ x: 40, y: 100 },
	{ x: 90, y: 40 },
	{ x: 140, y: 100 },
]

/** Draws one stroke through `points`. */
export async function drawOnSignaturePad(points = ZIGZAG) {
	await screen.findByLabelText(/^Signature pad/)
	// The detector attaches and updates its gesture in a setImmediate callback.
	await act(() => new Promise(setImmediate))
	const events = [
		{ state: State.BEGAN, ...points[0] },
		...points.map((point) => ({ state: State.ACTIVE, ...point })),
		{ state: State.END, ...points.at(-1) },
	]
	await act(async () => fireGestureHandler(getByGestureTestId("signature"), events))
}
