import type { CallTransport } from "../callTransport"
import type { Backend } from "../dependencies"

export function createBrowserCallTransport(_backend: Backend): CallTransport {
	return {}
}
