import { REQUEST_TIMEOUT_MS } from "../../helpers/timeout"
import { CallController } from "../../services/calls/callController"
import { startCall } from "../../services/calls/callOperations"
import { createDevice, startServices } from "../support/device/testDevice"

jest.mock("../../services/calls/callOperations", () => ({ startCall: jest.fn() }))

const SCOPE = { classId: "c1", threadId: "t1", callId: "call-1" }

afterEach(() => jest.useRealTimers())

it("hangs up a call that the server places after the request has timed out", async () => {
	const device = createDevice({ id: "u1", role: "teacher" })
	const { store } = startServices(device)
	const outbox = { enqueueWrite: jest.fn(async () => {}) }
	let resolveRequest
	startCall.mockReturnValue(new Promise((resolve) => (resolveRequest = resolve)))
	jest.useFakeTimers()
	new CallController(device, store, outbox, { ...SCOPE, isIncoming: false }).start()
	await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS)

	resolveRequest({ call: { ...SCOPE, id: "call-1" }, iceServers: [] })
	await jest.advanceTimersByTimeAsync(0)

	expect(outbox.enqueueWrite.mock.calls.map(([, , update]) => update)).toEqual([
		{ ...SCOPE, action: { kind: "reportDrop" } },
		{ ...SCOPE, action: { kind: "hangUp" } },
	])
})
