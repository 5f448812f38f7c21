import NetInfo from "@react-native-community/netinfo"
import { createPhoneConnectivity } from "../../adapters/phone/connectivity"

jest.mock("@react-native-community/netinfo", () =>
	require("@react-native-community/netinfo/jest/netinfo-mock"),
)

it.each([
	[{ type: "wifi", isConnected: true }, true],
	[{ type: "unknown", isConnected: false }, true],
	[{ type: "none", isConnected: false }, false],
])("maps the network state %j to isOnline %s", (state, expected) => {
	const onChange = jest.fn()
	createPhoneConnectivity().subscribe(onChange)
	const [listener] = NetInfo.addEventListener.mock.lastCall

	listener(state)

	expect(onChange).toHaveBeenCalledWith(expected)
})
