import { randomUUID } from "node:crypto"
import { getCallDocumentPath, getCallScope } from "../../../domain/calls/callLog"
import { firestore, getMembershipRef } from "../../../functions/src/admin"
import { activeCalls } from "../../../functions/src/calls/callStore"
import { expireCalls } from "../../../functions/src/calls/expireCalls"
import { readIceServers } from "../../../functions/src/calls/iceServers"
import { placeCall } from "../../../functions/src/calls/startCall"
import { handleCallLogWritten } from "../../../functions/src/calls/triggers"
import { markClassArchived, readNotifications } from "../../support/fixtures"
import { expectFailure, invokeCallable } from "../../support/invokeCallable"
import {
	answerCallAs,
	backdateCallExpiry,
	buildClosedOfficeHours,
	createConnectedCall,
	createFatherThread,
	createTestThread,
	readCall,
	readCalls,
	readThread,
	startCallAs,
	updateCallAs,
} from "../../support/threadFixtures"
import { waitUntil } from "../../support/waitUntil"

async function readActiveCall(account) {
	return (await activeCalls.doc(account.id).get()).data()
}

function expectCallNotification(account, fields) {
	return waitUntil(async () =>
		expect(await readNotifications(account)).toContainEqual(
			expect.objectContaining({ channel: "calls", ...fields }),
		),
	)
}

describe("startCall", () => {
	it("rings a parent, also outside office hours", async () => {
		const { teacher, parent, scope, path } = await createTestThread(buildClosedOfficeHours())

		const call = await startCallAs(teacher, scope)

		expect(await readActiveCall(parent)).toMatchObject({
			callId: call.id,
			incomingCaller: { name: "Ms. Park", description: "About Minjun" },
		})
		await expectCallNotification(parent, { body: "Incoming call", path, isSilent: false })
	})

	it("logs a parent's call outside office hours as missed without ringing", async () => {
		const { teacher, parent, scope } = await createTestThread(buildClosedOfficeHours())

		expect(await startCallAs(parent, scope)).toMatchObject({
			status: "missed",
			endReason: "outsideOfficeHours",
		})

		expect(await readActiveCall(teacher)).toBeUndefined()
		await expectCallNotification(teacher, { body: "Missed call", isSilent: true })
		await waitUntil(async () =>
			expect(await readThread(scope)).toMatchObject({
				teacherUnreadCount: 1,
				lastMessage: { kind: "missedCall" },
			}),
		)
	})

	it("rejects the same child's other parent", async () => {
		const fixture = await createTestThread()
		const { father } = await createFatherThread(fixture)

		await expectFailure(startCallAs(father, fixture.scope), "permission-denied")
	})

	it("rejects a call in an archived class", async () => {
		const { classId, teacher, scope } = await createTestThread()
		await markClassArchived(classId)

		await expectFailure(startCallAs(teacher, scope), "class-archived")
	})

	it("places one call when the request is repeated", async () => {
		const { teacher, scope } = await createTestThread()

		await startCallAs(teacher, scope, "call-1")
		await startCallAs(teacher, scope, "call-1")

		expect(await readCalls(scope)).toMatchObject([{ status: "ringing" }])
	})

	it("logs a call to a busy user as missed and leaves their call unchanged", async () => {
		const fixture = await createTestThread()
		const { father, fatherScope } = await createFatherThread(fixture)
		const call = await createConnectedCall(fixture)

		expect(await startCallAs(father, fatherScope)).toMatchObject({ status: "missed", endReason: "busy" })

		expect(await readActiveCall(fixture.teacher)).toMatchObject({ callId: call.id })
	})

	it("rejects a caller who is in a call with someone else", async () => {
		const fixture = await createTestThread()
		const { fatherScope } = await createFatherThread(fixture)
		await createConnectedCall(fixture)

		await expectFailure(startCallAs(fixture.teacher, fatherScope), "already-in-call")
	})

	it("replaces the caller's earlier call with the same person", async () => {
		const fixture = await createTestThread()
		await createConnectedCall(fixture)

		const call = await startCallAs(fixture.teacher, fixture.scope)

		expect(await readCalls(fixture.scope)).toMatchObject([{ status: "failed" }, { status: "ringing" }])
		expect(await readActiveCall(fixture.parent)).toMatchObject({ callId: call.id })
	})

	it("keeps a call when the caller's earlier request arrives after it", async () => {
		const { teacher, scope } = await createTestThread()
		await invokeCallable(teacher, "startCall", { ...scope, callId: "call-2", requestedAt: 2000 })

		await expectFailure(
			invokeCallable(teacher, "startCall", { ...scope, callId: "call-1", requestedAt: 1000 }),
			"request-superseded",
		)

		expect(await readCalls(scope)).toMatchObject([{ id: "call-2", status: "ringing" }])
	})

	it("rings a callee whose earlier call has expired", async () => {
		const fixture = await createTestThread()
		const { father, fatherScope } = await createFatherThread(fixture)
		await backdateCallExpiry(await startCallAs(fixture.parent, fixture.scope))

		expect(await startCallAs(father, fatherScope)).toMatchObject({ status: "ringing" })
	})

	it("connects two users who call each other at once", async () => {
		const { teacher, parent, scope } = await createTestThread()

		await Promise.all(
			[teacher, parent].map(({ id }) => placeCall({ ...scope, callId: randomUUID() }, id, Date.now())),
		)

		expect(await readCalls(scope)).toMatchObject([{ status: "connected" }])
	})
})

describe("updateCall", () => {
	it.each(["answer", "hangUp"])("rejects %s from the same child's other parent", async (kind) => {
		const fixture = await createTestThread()
		const { father } = await createFatherThread(fixture)
		const call = await startCallAs(fixture.teacher, fixture.scope)

		await expectFailure(updateCallAs(father, call, { kind, answerId: "a1" }), "permission-denied")
	})

	it("rejects an answer from a parent who was unlinked during the ring", async () => {
		const { classId, teacher, parent, scope } = await createTestThread()
		const call = await startCallAs(teacher, scope)
		await getMembershipRef(classId, parent.id).delete()

		await expectFailure(answerCallAs(parent, call), "permission-denied")
	})

	it("frees both users and deletes their signals on hang-up", async () => {
		const { teacher, parent, scope } = await createTestThread()
		const call = await createConnectedCall({ teacher, parent, scope })
		const signalRef = firestore.doc(`${getCallDocumentPath(getCallScope(call))}/signals/${teacher.id}`)
		await signalRef.set({ sdp: "v=0", candidates: [] })

		await updateCallAs(parent, call, { kind: "hangUp" })

		const snapshots = await firestore.getAll(
			signalRef,
			activeCalls.doc(teacher.id),
			activeCalls.doc(parent.id),
		)
		expect(snapshots.map((snapshot) => snapshot.exists)).toEqual([false, false, false])
	})
})

describe("the notification of a ringing call", () => {
	async function readNotificationBodies(account) {
		return (await readNotifications(account)).map(({ body }) => body)
	}

	it.each([
		["teacher", "hangUp", ["Missed call"]],
		["parent", "answer", []],
	])("is deleted after the %s's %s", async (role, kind, expectedBodies) => {
		const fixture = await createTestThread()
		const call = await startCallAs(fixture.teacher, fixture.scope)
		await expectCallNotification(fixture.parent, { body: "Incoming call" })

		await updateCallAs(fixture[role], call, { kind, answerId: "a1" })

		await waitUntil(async () => expect(await readNotificationBodies(fixture.parent)).toEqual(expectedBodies))
	})

	it("is not restored by an event that arrives after the call has ended", async () => {
		const { teacher, parent, scope } = await createTestThread()
		const params = { ...scope, callId: "call-1" }
		const callRef = firestore.doc(getCallDocumentPath(params))
		const before = await callRef.get()
		const call = await startCallAs(teacher, scope, params.callId)
		const after = await callRef.get()
		await expectCallNotification(parent, { body: "Incoming call" })
		await updateCallAs(parent, call, { kind: "decline" })

		await handleCallLogWritten.run({ data: { before, after }, params })

		expect(await readNotificationBodies(parent)).toEqual([])
	})
})

describe("expireCalls", () => {
	it("makes an unanswered call missed although no app is running", async () => {
		const { teacher, parent, scope } = await createTestThread()
		const call = await startCallAs(teacher, scope)
		await backdateCallExpiry(call)

		await expireCalls(Date.now())

		expect(await readCall(call)).toMatchObject({ status: "missed", endReason: "unanswered" })
		expect(await readActiveCall(parent)).toBeUndefined()
	})

	it("frees the users of a call that was deleted with its thread", async () => {
		const { teacher, parent, scope } = await createTestThread()
		const call = await startCallAs(teacher, scope)
		await firestore.doc(getCallDocumentPath(getCallScope(call))).delete()

		await expireCalls(Date.now())

		expect(await readActiveCall(teacher)).toBeUndefined()
		expect(await readActiveCall(parent)).toBeUndefined()
	})
})

describe("readIceServers", () => {
	afterEach(() => delete process.env.CALL_ICE_SERVERS)

	it.each([
		["", []],
		[
			'[{"urls":"turn:turn.example.org","username":"u","credential":"c"}]',
			[{ urls: "turn:turn.example.org", username: "u", credential: "c" }],
		],
	])("parses %j", (value, expected) => {
		process.env.CALL_ICE_SERVERS = value

		expect(readIceServers()).toEqual(expected)
	})

	it("names the variable when it is malformed", () => {
		process.env.CALL_ICE_SERVERS = "stun:stun.example.org"

		expect(readIceServers).toThrow("CALL_ICE_SERVERS")
	})
})
