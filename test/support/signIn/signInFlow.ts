import { hash, randomUUID } from "node:crypto"
import { PHONE_RETURN_URL } from "../../../domain/account/signInProtocol"
import { ScriptedBrowser } from "./scriptedBrowser"

export function readQuery(url) {
	return Object.fromEntries(new URL(url).searchParams)
}

/** One device's sign-in at the protocol level, in steps that a test can stop between. */
export function createSignInFlow({ functionsUrl }, provider, login = {}, returnUrl = PHONE_RETURN_URL) {
	const deviceSecret = randomUUID()
	const browser = new ScriptedBrowser({ sub: randomUUID(), ...login })
	const query = new URLSearchParams({ provider, returnUrl, secretHash: hash("sha256", deviceSecret) })
	const startRequest = { url: `${functionsUrl}/startSignIn?${query}` }

	/** Logs in at the provider, and resolves with its unsent request to the redirect URI. */
	function authorizeAtProvider() {
		return browser.navigateUntil(startRequest, `${functionsUrl}/handleSignInRedirect`)
	}

	/** Resolves with the query that the app receives. */
	async function returnToApp(request = startRequest) {
		return readQuery((await browser.navigateUntil(request, returnUrl)).url)
	}

	async function redeemCode(code) {
		const response = await fetch(`${functionsUrl}/redeemSignInCode`, {
			method: "POST",
			headers: { "Content-Type": "application/json", Connection: "close" },
			body: JSON.stringify({ data: { code, deviceSecret } }),
		})
		const { result, error } = await response.json()
		if (error) throw Object.assign(new Error(error.message), { details: error.details })
		return result
	}

	async function obtainCredential() {
		return redeemCode((await returnToApp()).code)
	}

	return { browser, startRequest, authorizeAtProvider, returnToApp, redeemCode, obtainCredential }
}
