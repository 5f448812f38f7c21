import { SupersededRequestError } from "../../domain/requestOrder"
import { HOUR_MS } from "../../domain/time"
import { REQUEST_TIMEOUT_MS } from "../../helpers/timeout"

const START_MS = Date.UTC(2027, 0, 5)

let operation

beforeEach(() => {
	jest.useFakeTimers({ now: START_MS })
	operation = jest.fn()
})
afterEach(() => jest.useRealTimers())

/** Returns a function that sends a request from a new run of the app. */
function startProcess() {
	jest.resetModules()
	const timedOperation = jest.requireActual("../../services/requestOrder").addRequestTime(operation)
	return () => timedOperation(null, {})
}

function listRequestTimes() {
	return operation.mock.calls.map(([, input]) => input.requestedAt)
}

it("orders requests across a restart", async () => {
	await startProcess()()
	jest.advanceTimersByTime(3000)

	await startProcess()()

	expect(listRequestTimes()).toEqual([START_MS, START_MS + 3000])
})

it("orders requests when the clock is set back", async () => {
	const sendRequest = startProcess()
	await sendRequest()
	jest.setSystemTime(START_MS - HOUR_MS)

	await sendRequest()

	expect(listRequestTimes()).toEqual([START_MS, START_MS + 1])
})

it("repeats a request that a clock which is ahead has superseded", async () => {
	operation.mockRejectedValueOnce(new SupersededRequestError(START_MS, START_MS + HOUR_MS))

	await startProcess()()

	expect(listRequestTimes()).toEqual([START_MS, START_MS + HOUR_MS + 1])
})

it.each([
	["was superseded while it was pending", 5000, START_MS + 3000],
	["has timed out", REQUEST_TIMEOUT_MS, START_MS + HOUR_MS],
])("does not repeat a request that %s", async (_label, delayMs, latestRequestedAt) => {
	const error = new SupersededRequestError(START_MS, latestRequestedAt)
	operation.mockRejectedValueOnce(error)

	const request = startProcess()()
	jest.advanceTimersByTime(delayMs)

	await expect(request).rejects.toBe(error)
})
