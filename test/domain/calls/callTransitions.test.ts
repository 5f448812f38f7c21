import fc from "fast-check"
import { isCallActive } from "../../../domain/calls/callLog"
import {
	applyCallAction,
	applyExpiry,
	createRingingCall,
	requestHeartbeat,
} from "../../../domain/calls/callTransitions"
import { mixTracks } from "../../../domain/calls/recordingTrack"

const ANSWER = { kind: "answer", answerId: "a1" }
const REQUEST = { kind: "requestRecording", recordingId: "r1" }
const ACKNOWLEDGE = { kind: "acknowledgeRecording", recordingId: "r1" }
const STOP = { kind: "stopRecording", recordingId: "r1" }

function applyActions(call, steps) {
	return steps.reduce((current, [userId, action]) => applyCallAction(current, userId, action, 1000), call)
}

const ringingCall = createRingingCall(
	{ classId: "c", threadId: "t", callId: "k" },
	{ callerId: "caller", calleeId: "callee" },
	0,
)
const connectedCall = applyActions(ringingCall, [["callee", ANSWER]])
const recordingCall = applyActions(connectedCall, [
	["caller", REQUEST],
	["caller", ACKNOWLEDGE],
	["callee", ACKNOWLEDGE],
])

it.each([
	["ringing", "callee", "answer", "connected", null],
	["ringing", "caller", "answer", "ringing", null],
	["ringing", "callee", "decline", "ended", "declined"],
	["ringing", "caller", "hangUp", "missed", "cancelled"],
	["connected", "callee", "decline", "connected", null],
	["connected", "callee", "hangUp", "ended", "hungUp"],
	["connected", "caller", "reportDrop", "failed", "dropped"],
])("in a %s call, the %s's %s gives %s", (initialStatus, userId, kind, status, endReason) => {
	const call = initialStatus === "ringing" ? ringingCall : connectedCall

	expect(applyActions(call, [[userId, { kind, answerId: "a1" }]])).toMatchObject({ status, endReason })
})

it.each([
	[44_999, "connected"],
	[45_000, "missed"],
])("an answer after %d ms leaves the call %s", (nowMs, expected) => {
	expect(applyCallAction(ringingCall, "callee", ANSWER, nowMs).status).toBe(expected)
})

it("keeps the first answerId when a second device answers", () => {
	expect(applyActions(connectedCall, [["callee", { kind: "answer", answerId: "a2" }]]).answerId).toBe("a1")
})

it("fails a connected call whose requested heartbeat times out", () => {
	expect(applyExpiry(requestHeartbeat(connectedCall, 60_000), 120_000).status).toBe("failed")
})

it("keeps a connected call after a heartbeat", () => {
	const call = applyCallAction(
		requestHeartbeat(connectedCall, 60_000),
		"caller",
		{ kind: "heartbeat" },
		61_000,
	)

	expect(applyExpiry(call, 120_000).status).toBe("connected")
})

it("lets the other participant stop a recording", () => {
	expect(applyCallAction(recordingCall, "callee", STOP, 5000)).toMatchObject({
		recordingRequest: null,
		recordings: [{ id: "r1", startedAt: 1000, endedAt: 5000 }],
	})
})

it("does not restart a stopped recording when its request is replayed", () => {
	expect(
		applyActions(recordingCall, [
			["callee", STOP],
			["caller", REQUEST],
		]).recordingRequest,
	).toBeNull()
})

describe("for any sequence of actions", () => {
	const actions = [ANSWER, REQUEST, ACKNOWLEDGE, STOP, { kind: "heartbeat" }, { kind: "decline" }]
	const stepLists = fc.array(fc.tuple(fc.constantFrom("caller", "callee"), fc.constantFrom(...actions)), {
		maxLength: 20,
		size: "max",
	})

	it("records nothing without the callee's acknowledgement", () => {
		const property = fc.property(stepLists, (steps) => {
			const otherSteps = steps.filter(([userId, action]) => userId !== "callee" || action !== ACKNOWLEDGE)
			expect(applyActions(connectedCall, otherSteps).recordings).toEqual([])
		})
		fc.assert(property, { seed: 5 })
	})

	it("never reopens an ended call", () => {
		const property = fc.property(stepLists, (steps) => {
			expect(isCallActive(applyActions(ringingCall, [["caller", { kind: "hangUp" }], ...steps]))).toBe(false)
		})
		fc.assert(property, { seed: 5 })
	})
})

it.each([
	["sums tracks of different lengths", [[1, 2, 3], [10]], Infinity, [11, 2, 3]],
	[
		"clips without wrapping",
		[
			[30000, -30000],
			[30000, -30000],
		],
		Infinity,
		[32767, -32768],
	],
	["stops at maxSampleCount", [[1, 2, 3]], 2, [1, 2]],
])("mixTracks %s", (_behavior, tracks, maxSampleCount, expected) => {
	expect([
		...mixTracks(
			tracks.map((samples) => Int16Array.from(samples)),
			maxSampleCount,
		),
	]).toEqual(expected)
})
