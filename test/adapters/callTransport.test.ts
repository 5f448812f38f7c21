import { DeviceEventEmitter } from "react-native"
import InCallManager from "react-native-incall-manager"
import { phoneWebRtcPlatform } from "../../adapters/phone/webRtcPlatform"
import { WebRtcCallTransport } from "../../adapters/webrtc/webRtcCallTransport"
import { FakeCallTransport } from "../../dev/fakes/fakeCallTransport"
import { getCallScope } from "../../domain/calls/callLog"
import { AudioOutputManager, nativeState } from "../support/device/fakeWebRtcLibrary"
import { MemoryDeviceFiles } from "../support/device/memoryDeviceFiles"
import { createSignedInDevice } from "../support/device/testDevice"
import { createConnectedCall, createTestThread } from "../support/threadFixtures"
import { waitUntil } from "../support/waitUntil"

jest.mock("@fishjam-cloud/react-native-webrtc", () => require("../support/device/fakeWebRtcLibrary"))
jest.mock("react-native-incall-manager", () => ({
	startProximitySensor: jest.fn(),
	stopProximitySensor: jest.fn(),
	turnScreenOff: jest.fn(),
	turnScreenOn: jest.fn(),
}))

const openTransports = []

function buildConnection(fields = {}) {
	return {
		...fields,
		iceServers: [{ urls: "stun:stun.example.org" }],
		onStateChange: jest.fn(),
		onRecordingFull: jest.fn(),
	}
}

function createFakeSides() {
	return [new MemoryDeviceFiles(), new MemoryDeviceFiles()].map((deviceFiles) => {
		const transport = new FakeCallTransport(deviceFiles, new Int16Array())
		return {
			transport,
			deviceFiles,
			connection: buildConnection(),
			receiveSamples: (samples) => transport.receiveSamples(samples),
			loseConnection: () => transport.reportState("failed"),
			isSendingAudio: () => transport.connection !== null && !transport.isMuted,
		}
	})
}

/** The caller and the callee, with real signaling and rules and a stand-in for the native library. */
async function createWebRtcSides() {
	const fixture = await createTestThread()
	const call = await createConnectedCall(fixture)
	const devices = await Promise.all([fixture.teacher, fixture.parent].map(createSignedInDevice))
	return devices.map(({ firestore, deviceFiles, userId }, index) => {
		const transport = new WebRtcCallTransport(firestore, deviceFiles, phoneWebRtcPlatform)
		const getPeerConnection = () => nativeState.peerConnections[index]
		openTransports.push(transport)
		return {
			transport,
			deviceFiles,
			connection: buildConnection({ ...getCallScope(call), userId, peerId: devices[1 - index].userId }),
			receiveSamples: (samples) => getPeerConnection().remoteTrack.onData?.({ data: samples.buffer }),
			loseConnection: () => getPeerConnection().setConnectionState("failed"),
			isSendingAudio: () =>
				getPeerConnection().localTrack.enabled && !nativeState.microphones[index].isReleased,
		}
	})
}

/** Connects both sides and returns the caller's. */
async function connectSides([caller, callee]) {
	await caller.transport.start(caller.connection)
	await callee.transport.answer(callee.connection)
	for (const { connection } of [caller, callee])
		await waitUntil(() => expect(connection.onStateChange).toHaveBeenLastCalledWith("connected"))
	return caller
}

function endTransports() {
	for (const transport of openTransports.splice(0)) transport.end()
	Object.assign(nativeState, { peerConnections: [], microphones: [] })
}

describe.each([
	["FakeCallTransport", createFakeSides],
	["WebRtcCallTransport", createWebRtcSides],
])("%s", (_name, createSides) => {
	afterEach(endTransports)

	it("keeps a mute from before the connection until it is turned off", async () => {
		const sides = await createSides()
		sides[0].transport.mute(true)

		const caller = await connectSides(sides)

		expect(caller.isSendingAudio()).toBe(false)
		caller.transport.mute(false)
		expect(caller.isSendingAudio()).toBe(true)
	})

	it("stages exactly the audio that arrives while recording", async () => {
		const { transport, receiveSamples, deviceFiles } = await connectSides(await createSides())

		receiveSamples(Int16Array.of(1))
		await transport.setRecording(true)
		receiveSamples(Int16Array.of(2, 3))
		const stopping = transport.setRecording(false)
		receiveSamples(Int16Array.of(4))
		transport.end()

		const file = await deviceFiles.findFile({ area: "uploads", id: (await stopping).fileId })
		expect([...deviceFiles.getContent(file.uri)]).toEqual([2, 0, 3, 0])
	})

	it("leaves the audio of an unfinished track recoverable under the ID from its start", async () => {
		const { transport, receiveSamples, deviceFiles } = await connectSides(await createSides())

		const track = await transport.setRecording(true)
		receiveSamples(Int16Array.of(2, 3))

		const file = await deviceFiles.recoverFile({ area: "uploads", id: track.fileId }, track)
		expect([...deviceFiles.getContent(file.uri)]).toEqual([2, 0, 3, 0])
	})

	it("writes each batch as it arrives and stops at 60 minutes", async () => {
		const { transport, receiveSamples, deviceFiles, connection } = await connectSides(await createSides())
		let sizeBytes = 0
		deviceFiles.createWriter = () => ({
			append: (bytes) => (sizeBytes += bytes.length),
			commit: async () => ({ sizeBytes }),
		})
		const sevenMinutes = new Int16Array(7 * 60 * 8000)

		await transport.setRecording(true)
		for (let batchIndex = 0; batchIndex < 10; batchIndex++) receiveSamples(sevenMinutes)

		expect(sizeBytes).toBe(57_600_000)
		expect(connection.onRecordingFull).toHaveBeenCalledTimes(1)
		expect(await transport.setRecording(false)).toMatchObject({ durationSec: 3600 })
	})

	it("reports a lost connection", async () => {
		const caller = await connectSides(await createSides())

		caller.loseConnection()

		expect(caller.connection.onStateChange).toHaveBeenLastCalledWith("failed")
	})

	it("releases the microphone and reports nothing after the end", async () => {
		const caller = await connectSides(await createSides())

		caller.transport.end()
		caller.loseConnection()

		expect(caller.isSendingAudio()).toBe(false)
		expect(caller.connection.onStateChange.mock.calls).toEqual([["connected"]])
	})

	it("releases a microphone that opens after the end", async () => {
		const [caller] = await createSides()

		const starting = caller.transport.start(caller.connection)
		caller.transport.end()
		await starting

		expect(caller.isSendingAudio()).toBe(false)
	})
})

describe("signaling", () => {
	afterEach(endTransports)

	it("gives each peer connection the ICE servers, the other's description and each candidate once", async () => {
		await connectSides(await createWebRtcSides())

		await waitUntil(() =>
			expect(nativeState.peerConnections).toMatchObject(
				["answer", "offer"].map((type) => ({
					configuration: { iceServers: [{ urls: "stun:stun.example.org" }] },
					remoteDescription: { type, sdp: `sdp of the ${type}` },
					remoteCandidates: [`first of the ${type}`, `second of the ${type}`],
				})),
			),
		)
	})
})

it.each([
	[true, "speaker-id"],
	[false, "wiredHeadset-id"],
])("on Android, setSpeaker(%s) selects %s", async (isOn, expectedId) => {
	await phoneWebRtcPlatform.setSpeaker(isOn)

	expect(AudioOutputManager.android.selectAudioOutput).toHaveBeenLastCalledWith(expectedId)
})

describe("the proximity lock", () => {
	beforeEach(() => jest.clearAllMocks())

	it("turns the screen off at the ear and on when it is released there", () => {
		const releaseLock = phoneWebRtcPlatform.acquireProximityLock()
		DeviceEventEmitter.emit("Proximity", { isNear: true })
		expect(InCallManager.turnScreenOff).toHaveBeenCalledTimes(1)

		releaseLock()

		expect(InCallManager.turnScreenOn).toHaveBeenCalledTimes(1)
	})

	it("stops the sensor and leaves a screen alone that it never turned off", () => {
		const releaseLock = phoneWebRtcPlatform.acquireProximityLock()

		releaseLock()

		expect(InCallManager.stopProximitySensor).toHaveBeenCalledTimes(1)
		expect(InCallManager.turnScreenOn).not.toHaveBeenCalled()
	})
})
