import { URL } from "node:url"
import { WAIT_TIMEOUT_MS } from "../../support/waitUntil"

const DONE_STATE = 4
const POLL_INTERVAL_MS = 10
const setRealTimeout = setTimeout

/**
 * Cuts the realtime client's Listen channel. A "drop" fails each request at once, and a "stall" leaves it
 * unanswered. Use it with fake timers, which it advances through the SDK's timeouts and backoffs.
 */
export class FaultyListenChannel {
	fault = null
	/** Grows each time the SDK gives up a channel and subscribes again on a new one. */
	sessionIds = new Set()
	activeRequests = new Set()
	/** The next request whose body holds this text is left unanswered, on the Write channel too. */
	stalledText = null

	createRequestClass() {
		const interceptRequest = (request, body) => this.interceptRequest(request, body)
		return class extends globalThis.nodeNetworking.XMLHttpRequest {
			open(method, url, ...options) {
				this.requestUrl = new URL(url)
				super.open(method, url, ...options)
			}

			send(body) {
				if (!interceptRequest(this, body)) super.send(body)
			}
		}
	}

	startOutage(fault) {
		this.fault = fault
		for (const request of this.activeRequests) this.cutRequest(request)
	}

	async endOutage(durationMs) {
		await jest.advanceTimersByTimeAsync(durationMs)
		this.fault = null
	}

	/** The clock skips ahead only while no request is active, so a slow emulator causes no timeout. */
	async runClockUntil(isDone) {
		for (let pollCount = 0; pollCount < WAIT_TIMEOUT_MS / POLL_INTERVAL_MS && !isDone(); pollCount++) {
			if (this.activeRequests.size === 0) {
				jest.advanceTimersToNextTimer()
				await new Promise(setImmediate)
			} else {
				jest.advanceTimersByTime(POLL_INTERVAL_MS)
				await new Promise((resolve) => setRealTimeout(resolve, POLL_INTERVAL_MS))
			}
		}
	}

	/** Returns whether the request must not reach the server. */
	interceptRequest(request, body) {
		if (this.stalledText && body?.includes(this.stalledText)) {
			this.stalledText = null
			return true
		}
		const { pathname, searchParams } = request.requestUrl
		if (!pathname.endsWith("/Listen/channel")) return false
		if (searchParams.has("SID")) this.sessionIds.add(searchParams.get("SID"))
		// The emulator would keep running the listeners of a channel that was never terminated.
		if (searchParams.get("TYPE") === "terminate") return false
		this.activeRequests.add(request)
		request.addEventListener("loadend", () => this.activeRequests.delete(request))
		if (this.fault) this.cutRequest(request)
		return this.fault !== null
	}

	cutRequest(request) {
		const { onreadystatechange } = request
		this.activeRequests.delete(request)
		request.onreadystatechange = null
		request.abort()
		if (this.fault === "stall") return
		setTimeout(() => {
			Object.assign(request, { readyState: DONE_STATE, status: 0 })
			onreadystatechange?.()
		})
	}
}
