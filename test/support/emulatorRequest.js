const { Agent } = require("node:http")
const { URL, URLSearchParams } = require("node:url")
const NodeRequest = require("xhr2")

// With keep-alive, the Firestore emulator resets reused connections.
NodeRequest.nodejsSet({ httpAgent: new Agent({ keepAlive: false }) })

/** The messages sent on each Listen channel, by session ID and then by offset. */
const messagesBySessionId = new Map()

function recordMessages(sessionId, body) {
	const form = new URLSearchParams(body)
	const messages = messagesBySessionId.get(sessionId) ?? []
	for (let index = 0; index < Number(form.get("count")); index++) {
		messages[Number(form.get("ofs")) + index] = JSON.parse(form.get(`req${index}___data__`))
	}
	messagesBySessionId.set(sessionId, messages)
}

function buildTargetRemovals(messages) {
	const targetIds = new Set()
	for (const { addTarget, removeTarget } of messages.filter(Boolean)) {
		if (addTarget) targetIds.add(addTarget.targetId)
		else targetIds.delete(removeTarget)
	}
	const { database } = messages.at(-1)
	const removals = [...targetIds].map((removeTarget, index) => [
		`req${index}___data__`,
		JSON.stringify({ database, removeTarget }),
	])
	return new URLSearchParams([["count", removals.length], ["ofs", messages.length], ...removals])
}

/**
 * XMLHttpRequest for the Firestore SDK. The emulator keeps the listeners of a closed channel and runs
 * each again on every commit, so this removes them before the channel's terminate request.
 */
module.exports = class EmulatorRequest extends NodeRequest {
	open(method, url, ...options) {
		this.requestUrl = new URL(url)
		super.open(method, url, ...options)
	}

	send(body) {
		// xhr2 logs a warning for the empty body that the SDK passes with each GET.
		const sendRequest = () => super.send(body || null)
		const { pathname, searchParams } = this.requestUrl
		const sessionId = searchParams.get("SID")
		if (!pathname.endsWith("/Listen/channel")) return sendRequest()

		if (searchParams.get("TYPE") === "terminate" && messagesBySessionId.has(sessionId)) {
			searchParams.delete("TYPE")
			const removals = buildTargetRemovals(messagesBySessionId.get(sessionId))
			messagesBySessionId.delete(sessionId)
			return void globalThis
				.fetch(this.requestUrl, { method: "POST", body: removals, headers: { Connection: "close" } })
				.then(sendRequest, sendRequest)
		}
		if (body && sessionId) recordMessages(sessionId, body)
		// The first request has no session ID; its response assigns one.
		else if (body)
			this.addEventListener("load", () => recordMessages(/"c","([^"]+)"/.exec(this.responseText)?.[1], body))
		sendRequest()
	}
}
