import type { CallTransport } from "../callTransport"
import type { Backend } from "../dependencies"

export function createPhoneCallTransport(_backend: Backend): CallTransport {
	return {}
}
