import { LOOPBACK_HOST, readPortOffset } from "../../dev/emulators/environment"
import { EMULATOR_PROJECT_ID, getEmulatorPorts } from "../../dev/emulators/ports"

export function getFunctionUrl(name) {
	return `http://${LOOPBACK_HOST}:${getEmulatorPorts(readPortOffset()).functions}/${EMULATOR_PROJECT_ID}/us-central1/${name}`
}

/** The Functions emulator accepts an unsigned ID token. */
function createIdToken(account) {
	const payload = {
		sub: account.id,
		name: account.name,
		firebase: { sign_in_provider: "custom" },
		...account.claims,
	}
	const encodePart = (part) => Buffer.from(JSON.stringify(part)).toString("base64url")
	return `${encodePart({ alg: "none", typ: "JWT" })}.${encodePart(payload)}.`
}

/** Calls a function through the emulator as `account`, or signed out for null. A rejection has `details.reason`. */
export async function invokeCallable(account, name, input = null) {
	const response = await fetch(getFunctionUrl(name), {
		method: "POST",
		headers: {
			"Content-Type": "application/json",
			Connection: "close",
			...(account && { Authorization: `Bearer ${account.idToken ?? createIdToken(account)}` }),
		},
		body: JSON.stringify({ data: input }),
	})
	const { result, error } = JSON.parse(await response.text())
	if (error)
		throw Object.assign(new Error(`${name}: ${error.status}: ${error.message}`), { details: error.details })
	return result
}

export function expectFailure(request, reason) {
	return expect(request).rejects.toMatchObject({ details: { reason } })
}
