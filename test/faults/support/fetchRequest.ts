/** Sends the realtime client's single requests through the test's `fetch`, so that they get faults too. */
export class FetchRequest extends globalThis.nodeNetworking.XMLHttpRequest {
	fetchResponse(url, options) {
		return fetch(url, options)
	}
}
