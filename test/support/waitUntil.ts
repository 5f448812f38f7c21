import { retry } from "es-toolkit"

export const WAIT_TIMEOUT_MS = 20_000
const POLL_INTERVAL_MS = 50

/** Repeats `assertion` until it passes, for results that a trigger or listener delivers later. */
export function waitUntil(assertion) {
	return retry(async () => assertion(), {
		delay: POLL_INTERVAL_MS,
		signal: AbortSignal.timeout(WAIT_TIMEOUT_MS),
	})
}
