import { act, fireEvent, screen } from "@testing-library/react-native"
import { getCallScope } from "../../../domain/calls/callLog"
import { requestHeartbeat } from "../../../domain/calls/callTransitions"
import { AppError } from "../../../domain/failures"
import { getUserRef } from "../../../functions/src/admin"
import { modifyCall } from "../../../functions/src/calls/callStore"
import { pressButton, pressControl, renderAppAs, restartApp, setIsOnline } from "../../support/renderApp"
import {
	answerCallAs,
	backdateCallExpiry,
	buildClosedOfficeHours,
	createTestThread,
	readCall,
	readCalls,
	startCallAs,
	updateCallAs,
} from "../../support/threadFixtures"
import { waitUntil } from "../../support/waitUntil"

function expectCall(call, fields) {
	return waitUntil(async () => expect(await readCall(call)).toMatchObject(fields))
}

/** Opens the parent's app, in the thread unless `path` is given, and rings it from the teacher. */
async function ringParent(fixture, path = fixture.path) {
	const device = await renderAppAs(fixture.parent, path)
	const call = await startCallAs(fixture.teacher, fixture.scope)
	await screen.findByText("Incoming call")
	return { ...fixture, device, call }
}

async function acceptCallAsParent() {
	const fixture = await ringParent(await createTestThread())
	await pressButton("Accept")
	await screen.findByText(/^Connected/)
	return fixture
}

describe("an incoming call", () => {
	it("rings outside the class and can be declined", async () => {
		const { device, call } = await ringParent(await createTestThread(), "/")
		await waitUntil(() => expect(device.notifier.playSound).toHaveBeenCalledWith("calls"))

		await pressButton("Decline")

		await expectCall(call, { status: "ended", endReason: "declined" })
		expect(screen.queryByText("Incoming call")).toBeNull()
	})

	it("dismisses its notification when the ringing stops", async () => {
		const { notifier } = (await ringParent(await createTestThread(), "/")).device
		await waitUntil(() => expect(notifier.shownNotifications).toMatchObject([{ body: "Incoming call" }]))

		await pressButton("Decline")

		await waitUntil(() => expect(notifier.shownNotifications).toEqual([]))
	})

	it("makes no sound when sounds are off", async () => {
		const fixture = await createTestThread()
		await getUserRef(fixture.parent.id).update({ isSoundEnabled: false })

		const { device } = await ringParent(fixture)
		await pressButton("Accept")
		await screen.findByText(/^Connected/)

		expect(device.notifier.playSound).not.toHaveBeenCalled()
	})

	it("stops ringing when another device answers", async () => {
		const { parent, device, call } = await ringParent(await createTestThread())

		await answerCallAs(parent, call)

		await waitUntil(() => expect(screen.queryByText("Incoming call")).not.toBeOnTheScreen())
		expect(device.callTransport.connection).toBeNull()
	})

	it("does not connect when it is accepted after the server's deadline", async () => {
		const { device, call } = await ringParent(await createTestThread())
		const acceptButton = screen.getByRole("button", { name: "Accept" })
		device.permissions.requestAccess = () => backdateCallExpiry(call).then(() => true)

		fireEvent.press(acceptButton)

		expect(await screen.findByText("Missed call")).toBeOnTheScreen()
		expect(screen.queryByText(/will see your call/)).toBeNull()
		expect(device.callTransport.connection).toBeNull()
	})

	it("is declined with the microphone message when the microphone is denied", async () => {
		const { device, call } = await ringParent(await createTestThread())
		device.permissions.deniedNames.add("microphone")

		await pressButton("Accept")

		expect(await screen.findByText("Microphone access is off")).toBeOnTheScreen()
		await expectCall(call, { endReason: "declined" })
	})
})

describe("an outgoing call", () => {
	it("ends when the server's deadline passes, and says that the callee will see it", async () => {
		const { teacher, scope, path } = await createTestThread()
		await renderAppAs(teacher, path)
		await pressButton("Call Sora Kim")
		await screen.findByText("Ringing…")

		await waitUntil(async () => backdateCallExpiry((await readCalls(scope))[0]))

		expect(
			await screen.findByText("Sora Kim will see your call when they next open Bellpost."),
		).toBeOnTheScreen()
		expect(await readCalls(scope)).toMatchObject([{ status: "missed" }])
	})

	it("from a parent outside office hours ends at once and appears in the thread", async () => {
		const { parent, path } = await createTestThread(buildClosedOfficeHours())
		await renderAppAs(parent, path)

		await pressButton("Call Ms. Park")
		await screen.findByText("Ms. Park will see your call when they next open Bellpost.")
		await pressButton("Close")

		expect(await screen.findByText("Outside office hours")).toBeOnTheScreen()
	})

	it("is not placed offline", async () => {
		const { teacher, path } = await createTestThread()
		const device = await renderAppAs(teacher, path)
		await screen.findByText("No messages yet")
		await setIsOnline(device, false)

		await pressButton("Call Sora Kim")

		expect(await screen.findByText("You're offline. Connect to the internet to call.")).toBeOnTheScreen()
		expect(screen.queryByText("Ringing…")).toBeNull()
	})
})

describe("a connected call", () => {
	it("passes mute and speaker to the transport", async () => {
		const { device } = await acceptCallAsParent()

		await pressControl("switch", "Mute")
		await pressControl("switch", "Speaker")

		expect(device.callTransport).toMatchObject({ isMuted: true, isSpeakerOn: true })
	})

	it.each([
		["switch", "Speaker"],
		["button", "End call"],
	])("holds the proximity lock until the %s %s is pressed", async (role, name) => {
		const { device } = await acceptCallAsParent()
		expect(device.callTransport.hasProximityLock).toBe(true)

		await pressControl(role, name)

		expect(device.callTransport.hasProximityLock).toBe(false)
	})

	it("replies to a heartbeat request while minimized", async () => {
		const { call } = await acceptCallAsParent()
		await pressButton("Minimize call")

		await modifyCall(getCallScope(call), (storedCall) => requestHeartbeat(storedCall, Date.now()))

		await expectCall(call, { status: "connected", expiresAt: null })
	})

	it("ends when the other side hangs up", async () => {
		const { teacher, device, call } = await acceptCallAsParent()

		await updateCallAs(teacher, call, { kind: "hangUp" })

		await waitUntil(() => expect(device.callTransport.connection).toBeNull())
		expect(await screen.findByText(/^\d+ sec$/)).toBeOnTheScreen()
	})

	it("reports a dropped connection to the server once the device is back online", async () => {
		const { device, call } = await acceptCallAsParent()
		await setIsOnline(device, false)

		await act(async () => device.callTransport.reportState("failed"))
		await screen.findByText(/^The connection was lost/)
		await setIsOnline(device, true)

		await expectCall(call, { status: "failed", endReason: "dropped" })
	})
})

describe("a recording", () => {
	it("starts only after the other screen has acknowledged it", async () => {
		const { teacher, parent, device, call } = await acceptCallAsParent()
		await pressControl("switch", "Record")
		await expectCall(call, { recordingRequest: { acknowledgedIds: [parent.id] } })
		expect(device.callTransport.isRecording).toBe(false)

		const recordingId = (await readCall(call)).recordingRequest.id
		await updateCallAs(teacher, call, { kind: "acknowledgeRecording", recordingId })

		expect(await screen.findByText("This call is being recorded")).toBeOnTheScreen()
		expect(device.callTransport.isRecording).toBe(true)
	})

	it("survives a rejected upload and a restart, and plays after the retry", async () => {
		const { teacher, device, call, path } = await acceptCallAsParent()
		jest
			.spyOn(device.mediaStore, "upload")
			.mockRejectedValue(new AppError("permission-denied", "upload denied"))
		await updateCallAs(teacher, call, { kind: "requestRecording", recordingId: "r1" })
		await updateCallAs(teacher, call, { kind: "acknowledgeRecording", recordingId: "r1" })
		await screen.findByText(/^Ms. Park started it/)
		await pressButton("End call")
		await screen.findByText(/^Not sent/)
		await restartApp(device, path)

		await pressButton("Retry")
		await pressButton("Play recording")

		await waitUntil(() => expect(device.audio.playbacks[0].content.toString("latin1", 8, 12)).toBe("WAVE"))
	})
})
