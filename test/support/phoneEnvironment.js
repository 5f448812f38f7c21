const ReactNativeEnvironment = require("@react-native/jest-preset/jest/react-native-env")
const { Agent } = require("node:http")
const NodeRequest = require("xhr2")

// With keep-alive, the Firestore emulator resets reused connections.
NodeRequest.nodejsSet({ httpAgent: new Agent({ keepAlive: false }) })

class XMLHttpRequest extends NodeRequest {
	// xhr2 logs a warning for the empty body that the Firestore SDK passes with each GET.
	send(body) {
		super.send(body || null)
	}
}

/** React Native's test environment with real networking, so that the Firebase SDK reaches the emulators. */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
	async setup() {
		await super.setup()
		this.global.nodeNetworking = { fetch: globalThis.fetch, XMLHttpRequest }
		Object.assign(this.global, this.global.nodeNetworking)
	}
}
