const ReactNativeEnvironment = require("@react-native/jest-preset/jest/react-native-env")
const { URL } = require("node:url")
const XMLHttpRequest = require("./streamingRequest")

/** After a failed channel the Firestore SDK probes www.google.com, which a test must not reach. */
async function fetchFromLoopback(resource, options) {
	const { hostname } = new URL(resource.url ?? resource)
	if (!["127.0.0.1", "localhost"].includes(hostname))
		throw new TypeError(`${hostname} is not a loopback host`)
	return globalThis.fetch(resource, options)
}

/** React Native's test environment with real networking, so that the Firebase SDK reaches the emulators. */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
	async setup() {
		await super.setup()
		this.global.nodeNetworking = { fetch: fetchFromLoopback, XMLHttpRequest }
		Object.assign(this.global, this.global.nodeNetworking)
	}
}
