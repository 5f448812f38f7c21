const ReactNativeEnvironment = require("@react-native/jest-preset/jest/react-native-env")
const { Agent } = require("node:http")
const NodeRequest = require("xhr2")

// A server can close an idle connection just as a request reuses it.
NodeRequest.nodejsSet({ httpAgent: new Agent({ keepAlive: false }) })

class XMLHttpRequest extends NodeRequest {
	send(body) {
		// xhr2 logs a warning for the empty body that the SDK passes with each GET.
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
