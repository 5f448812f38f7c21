import { findLatestRequestedAt, type RequestTime } from "../domain/requestOrder"
import { REQUEST_TIMEOUT_MS } from "../helpers/timeout"

let lastRequestedAt = 0

/** The device's time, but later than `lowerBound` and than every earlier result. */
function createRequestTime(lowerBound = 0): RequestTime {
	lastRequestedAt = Math.max(Date.now(), lastRequestedAt + 1, lowerBound + 1)
	return { requestedAt: lastRequestedAt }
}

/** Adds `requestedAt` to each input, so that the server can reject a request that arrives after a later one. */
export function addRequestTime<Context, Input extends object, Output>(
	operation: (context: Context, input: Input) => Promise<Output>,
): (context: Context, input: Input) => Promise<Output> {
	return async (context, input) => {
		const timeoutAt = Date.now() + REQUEST_TIMEOUT_MS
		try {
			return await operation(context, { ...input, ...createRequestTime() })
		} catch (error) {
			// A time in this device's future comes from a clock that is ahead, not from a later request.
			const latestRequestedAt = findLatestRequestedAt(error) ?? 0
			const isClockBehind = latestRequestedAt > Math.max(Date.now(), lastRequestedAt)
			if (!isClockBehind || Date.now() >= timeoutAt) throw error
			return operation(context, { ...input, ...createRequestTime(latestRequestedAt) })
		}
	}
}
