import { isEqual } from "es-toolkit"
import fc from "fast-check"
import { deleteDoc, doc, serverTimestamp, setDoc, updateDoc } from "firebase/firestore/lite"
import { REQUEST_TIMEOUT_MS } from "../../helpers/timeout"
import { createAlbum } from "../../services/albums/albumOperations"
import { albumsSubscription } from "../../services/albums/albumSubscriptions"
import { messagesSubscription } from "../../services/chat/chatSubscriptions"
import { sendMessageWrite } from "../../services/chat/outboxWrites"
import { createSignedInDevice, startServices } from "../support/device/testDevice"
import { createTestThread } from "../support/threadFixtures"
import { FaultyListenChannel } from "./support/faultyListenChannel"

const SEED = Number(process.env.FAULT_SEED ?? 20270107)
const WRITES_PER_OUTAGE = 4
/** The SDK resumes its channel after the short outage, and opens a new one after the long outage. */
const OUTAGE_DURATIONS_MS = [1000, 600_000, 1000]

afterEach(() => {
	Object.assign(globalThis, globalThis.nodeNetworking)
	jest.useRealTimers()
})

/** A teacher's other device. `state` is what the server holds after its writes. */
function createWriter(device, scope) {
	const state = { texts: [], albumTitles: new Map() }

	async function writeAlbum(albumId, isDeletion) {
		const albumRef = doc(device.restFirestore, "classes", scope.classId, "albums", albumId)
		const title = `Album ${state.texts.length}`
		if (isDeletion && state.albumTitles.delete(albumId)) return deleteDoc(albumRef)
		if (state.albumTitles.has(albumId)) await updateDoc(albumRef, { title })
		else await setDoc(albumRef, { title, date: "2026-10-09", createdAt: serverTimestamp() })
		state.albumTitles.set(albumId, title)
	}

	/** Sends a message, then creates, renames or deletes an album. */
	async function applyWrite({ albumId, isDeletion }) {
		const text = `m${state.texts.length}`
		await sendMessageWrite.send(device, { ...scope, messageId: text, text, photo: null })
		state.texts.push(text)
		await writeAlbum(albumId, isDeletion)
	}

	return { state, applyWrite }
}

/** `history` holds each state that the parent's store has shown. */
function startReader(device, scope) {
	const { store, openSubscription } = startServices(device)
	const getMessages = openSubscription(messagesSubscription, { ...scope, limitCount: 30 })
	const getAlbums = openSubscription(albumsSubscription, { classId: scope.classId, limitCount: 30 })
	const getState = () => ({
		texts: (getMessages()?.data ?? []).map(({ text }) => text).reverse(),
		albumTitles: new Map(getAlbums()?.data?.map(({ id, title }) => [id, title])),
	})
	const history = []
	store.subscribe(() => history.push(getState()))
	return { getState, history }
}

it.each(["drop", "stall"])("converges after each %s of the Listen channel", async (fault) => {
	const { teacher, parent, scope } = await createTestThread()
	const [teacherDevice, parentDevice] = await Promise.all([teacher, parent].map(createSignedInDevice))
	const writes = fc.sample(fc.record({ albumId: fc.constantFrom("a", "b", "c"), isDeletion: fc.boolean() }), {
		seed: SEED,
		numRuns: WRITES_PER_OUTAGE * OUTAGE_DURATIONS_MS.length,
	})
	const writer = createWriter(teacherDevice, scope)
	await writer.applyWrite({ albumId: "a", isDeletion: false })
	const channel = new FaultyListenChannel()
	globalThis.XMLHttpRequest = channel.createRequestClass()
	jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] })
	const reader = startReader(parentDevice, scope)
	const waitForConvergence = () => channel.runClockUntil(() => isEqual(reader.getState(), writer.state))
	await waitForConvergence()

	for (const durationMs of OUTAGE_DURATIONS_MS) {
		const stateBeforeOutage = reader.getState()
		channel.startOutage(fault)
		for (const write of writes.splice(0, WRITES_PER_OUTAGE)) await writer.applyWrite(write)
		await channel.endOutage(durationMs)
		expect(reader.getState()).toEqual(stateBeforeOutage)

		await waitForConvergence()
		expect(reader.getState()).toEqual(writer.state)
	}

	expect(channel.sessionIds.size).toBeGreaterThan(1)
	// Each state extends the one before it, so no message was ever hidden, doubled or reordered.
	reader.history.forEach(({ texts }, index) => {
		expect(texts).toEqual(writer.state.texts.slice(0, texts.length))
		expect(texts.length).toBeGreaterThanOrEqual(reader.history[index - 1]?.texts.length ?? 0)
	})
})

describe("one stalled request on an open channel", () => {
	/** Resolves once the teacher's device follows the albums. */
	async function openChannel() {
		const { teacher, scope } = await createTestThread()
		const device = await createSignedInDevice(teacher)
		const channel = new FaultyListenChannel()
		globalThis.XMLHttpRequest = channel.createRequestClass()
		jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] })
		const { openSubscription } = startServices(device)
		const getAlbums = openSubscription(albumsSubscription, { classId: scope.classId, limitCount: 30 })
		await channel.runClockUntil(() => getAlbums()?.isLive)
		return { scope, device, channel, openSubscription }
	}

	async function advancePastTimeout(channel) {
		await channel.runClockUntil(() => channel.stalledText === null)
		await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS)
	}

	it("delays a new listener only until the timeout", async () => {
		const { scope, channel, openSubscription } = await openChannel()
		channel.stalledText = "messages"
		const getMessages = openSubscription(messagesSubscription, { ...scope, limitCount: 30 })

		await advancePastTimeout(channel)
		await channel.runClockUntil(() => getMessages().isLive)

		expect(getMessages()).toEqual({ data: [], isLive: true, failure: null })
	})

	it("delays a write only until the timeout", async () => {
		const { scope, device, channel } = await openChannel()
		channel.stalledText = "Picnic"
		const handleAcknowledgement = jest.fn()
		const album = { classId: scope.classId, albumId: "a", details: { title: "Picnic", date: "2026-10-09" } }
		void createAlbum(device, album).then(handleAcknowledgement)

		await advancePastTimeout(channel)
		await channel.runClockUntil(() => handleAcknowledgement.mock.calls.length > 0)

		expect(handleAcknowledgement).toHaveBeenCalled()
	})
})
