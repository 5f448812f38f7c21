import { applyRequestTimeout } from "../../helpers/timeout"

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

it("rejects a stalled request after 15 s", async () => {
	const request = applyRequestTimeout(new Promise(() => {}))

	jest.advanceTimersByTime(15_000)

	await expect(request).rejects.toMatchObject({ details: { reason: "timeout" } })
})

it("resolves a request that replies just before the timeout", async () => {
	const request = applyRequestTimeout(new Promise((resolve) => setTimeout(resolve, 14_999, "reply")))

	await jest.advanceTimersByTimeAsync(15_000)

	expect(await request).toBe("reply")
})
