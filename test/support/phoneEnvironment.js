const ReactNativeEnvironment = require("@react-native/jest-preset/jest/react-native-env")
const XMLHttpRequest = require("./emulatorRequest")

/** React Native's test environment with real networking, so that the Firebase SDK reaches the emulators. */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
	async setup() {
		await super.setup()
		this.global.nodeNetworking = { fetch: globalThis.fetch, XMLHttpRequest }
		Object.assign(this.global, this.global.nodeNetworking)
	}
}
