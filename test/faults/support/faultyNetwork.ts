import { noop, remove } from "es-toolkit"

/** `delivery` is when the request reaches the server, and `effect` is what the device observes. */
export const FAULTS = {
	dropBeforeCommit: { delivery: "never", effect: "drop" },
	dropAfterCommit: { delivery: "immediate", effect: "drop" },
	stallAfterCommit: { delivery: "immediate", effect: "stall" },
	stallUntilRetry: { delivery: "beforeRetry", effect: "stall" },
	stallUntilBatchEnd: { delivery: "afterBatch", effect: "stall" },
	restartBeforeCommit: { delivery: "never", effect: "restart" },
	restartAfterCommit: { delivery: "immediate", effect: "restart" },
}

/** A `fetch` that applies each operation's planned faults to the requests that contain one of its IDs. */
export class FaultyNetwork {
	plans = []
	delayedRequests = []
	activeRequests = new Set()

	/** `onFault` receives the operation's ID and the fault's name. */
	constructor(onFault) {
		this.onFault = onFault
	}

	/** `faultNames` has one entry for each successive request; null delivers that request normally. */
	planFaults(operationId, fileIds, faultNames) {
		this.plans.push({ operationId, ids: [operationId, ...fileIds], faultNames: [...faultNames] })
	}

	fetch = async (url, options) => {
		const plan = this.plans.find(({ ids }) => ids.some((id) => `${url}${options.body}`.includes(id)))
		const { delivery, effect } = this.takeFault(plan) ?? { delivery: "immediate" }
		const request = { url, options, plan, delivery }

		// The worst moment for a stalled write to arrive is between its retry's read and write.
		await this.deliverDelayedRequests(
			(delayed) => delayed.delivery === "beforeRetry" && delayed.plan === plan && delayed.url === url,
		)
		if (!effect) return this.deliverRequest(request)

		if (delivery === "immediate") await this.deliverRequest(request)
		else if (delivery !== "never") this.delayedRequests.push(request)
		if (effect === "drop") throw new TypeError("Network request failed")
		return new Promise(noop)
	}

	async waitUntilIdle() {
		do {
			await Promise.allSettled(this.activeRequests)
			await new Promise(setImmediate)
		} while (this.activeRequests.size > 0)
	}

	async endBatch() {
		this.plans = []
		await this.deliverDelayedRequests(() => true)
	}

	/** Of an operation's simultaneous requests only one fails, so that each failure has one cause. */
	takeFault(plan) {
		if (!plan || plan.lastFaultAtMs === jest.now()) return undefined
		const faultName = plan.faultNames.shift()
		if (!faultName) return undefined
		plan.lastFaultAtMs = jest.now()
		this.onFault(plan.operationId, faultName)
		return FAULTS[faultName]
	}

	async deliverDelayedRequests(isDue) {
		for (const request of remove(this.delayedRequests, isDue)) await this.deliverRequest(request)
	}

	/** A request stays active until the whole response body has arrived. */
	deliverRequest({ url, options }) {
		const request = globalThis.nodeNetworking.fetch(url, options).then(async (response) => {
			await response.clone().arrayBuffer()
			return response
		})
		this.activeRequests.add(request)
		return request.finally(() => this.activeRequests.delete(request))
	}
}
