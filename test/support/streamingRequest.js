/* global AbortController, Event, EventTarget, fetch, Headers, TextDecoder */

const LOADING_STATE = 3
const DONE_STATE = 4

/**
 * The part of XMLHttpRequest that the Firestore SDK uses. Like React Native's, and unlike the packages for
 * Node, it exposes a response as it arrives; otherwise the SDK falls back to long polling.
 */
module.exports = class StreamingRequest extends EventTarget {
	readyState = 0
	status = 0
	responseText = ""
	requestHeaders = {}
	responseHeaders = new Headers()
	abortController = new AbortController()

	open(method, url) {
		Object.assign(this, { method, url })
	}

	setRequestHeader(name, value) {
		this.requestHeaders[name] = value
	}

	getResponseHeader(name) {
		return this.responseHeaders.get(name)
	}

	getAllResponseHeaders() {
		return [...this.responseHeaders].map(([name, value]) => `${name}: ${value}\r\n`).join("")
	}

	abort() {
		this.abortController.abort()
	}

	async send(body) {
		await this.readResponse(body || undefined).catch(() => (this.status = 0))
		this.setReadyState(DONE_STATE)
		this.dispatchEvent(new Event("loadend"))
	}

	fetchResponse(url, options) {
		return fetch(url, options)
	}

	async readResponse(body) {
		const { method, requestHeaders: headers, abortController } = this
		const response = await this.fetchResponse(this.url, {
			method,
			headers,
			body,
			signal: abortController.signal,
		})
		Object.assign(this, { status: response.status, responseHeaders: response.headers })
		const decoder = new TextDecoder()
		for await (const chunk of response.body) {
			this.responseText += decoder.decode(chunk, { stream: true })
			this.setReadyState(LOADING_STATE)
		}
	}

	setReadyState(readyState) {
		this.readyState = readyState
		this.onreadystatechange?.()
	}
}
