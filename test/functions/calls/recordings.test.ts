import { randomUUID } from "node:crypto"
import { WaveFile } from "wavefile"
import { seedFinishedCall } from "../../../dev/seed/builders/calls"
import { getCallDocumentPath, getCallScope } from "../../../domain/calls/callLog"
import { getThreadMediaItem } from "../../../domain/chat/thread"
import { firestore } from "../../../functions/src/admin"
import { modifyCall } from "../../../functions/src/calls/callStore"
import { mixRecording } from "../../../functions/src/calls/mixRecording"
import { readFileChunk, writeMediaFile } from "../../../functions/src/media/fileContent"
import { mediaFiles } from "../../../functions/src/media/mediaFiles"
import { readAll } from "../../support/fixtures"
import { createTestThread, readCall } from "../../support/threadFixtures"
import { waitUntil } from "../../support/waitUntil"

/** A finished call whose recording lasted 1 ms, which is 8 samples, and has no track yet. */
async function createRecordedCall() {
	const { teacher, parent, scope } = await createTestThread()
	const call = await seedFinishedCall(scope, { callerId: teacher.id, calleeId: parent.id, durationSec: 1 })
	const recording = { id: "r1", startedAt: 0, endedAt: 1, fileId: null, durationSec: 0, trackCount: 0 }
	await modifyCall(getCallScope(call), () => ({ ...call, recordings: [recording] }))
	return { teacher, parent, call }
}

async function uploadTrack(call, { id: userId }, samples, item = getThreadMediaItem(call)) {
	const fileId = randomUUID()
	await writeMediaFile(
		{ id: fileId, item, ownerId: userId, name: "a.pcm", mime: "application/octet-stream" },
		Buffer.from(Int16Array.from(samples).buffer),
	)
	await firestore
		.doc(`${getCallDocumentPath(getCallScope(call))}/recordingTracks/r1_${userId}`)
		.set({ recordingId: "r1", userId, fileId })
}

function waitForMixSamples(call, trackCount) {
	return waitUntil(async () => {
		const [recording] = (await readCall(call)).recordings
		expect(recording.trackCount).toBe(trackCount)
		return [...new WaveFile(await readFileChunk(recording.fileId, 0)).getSamples()]
	})
}

it("keeps the one track that arrived", async () => {
	const { teacher, call } = await createRecordedCall()

	await uploadTrack(call, teacher, [1, -2, 3])

	expect(await waitForMixSamples(call, 1)).toEqual([1, -2, 3])
})

it("replaces the tracks and the first mix with a mix of both, also when the trigger repeats", async () => {
	const { teacher, parent, call } = await createRecordedCall()
	await uploadTrack(call, teacher, [1, -2, 3])
	await waitForMixSamples(call, 1)
	await uploadTrack(call, parent, [10, 20])
	await waitForMixSamples(call, 2)

	await mixRecording(getCallScope(call), "r1")

	expect(await waitForMixSamples(call, 2)).toEqual([11, 18, 3])
	expect(await readAll(mediaFiles.where("itemId", "==", call.threadId))).toMatchObject([
		{ mime: "audio/wav" },
	])
})

it("keeps the mix when a concurrent trigger finds the tracks already deleted", async () => {
	const { teacher, parent, call } = await createRecordedCall()
	const unmixedCall = await readCall(call)
	await uploadTrack(call, teacher, [1, -2, 3])
	await waitForMixSamples(call, 1)
	await uploadTrack(call, parent, [10, 20])
	await waitForMixSamples(call, 2)
	await mixRecording(getCallScope(call), "r1")
	// The slower trigger read the call before the mix was attached.
	await modifyCall(getCallScope(call), () => unmixedCall)

	await mixRecording(getCallScope(call), "r1")

	expect(await waitForMixSamples(call, 2)).toEqual([11, 18, 3])
})

it("drops audio from after the recording was stopped", async () => {
	const { teacher, call } = await createRecordedCall()

	await uploadTrack(call, teacher, [1, 2, 3, 4, 5, 6, 7, 8, 9, 10])

	expect(await waitForMixSamples(call, 1)).toEqual([1, 2, 3, 4, 5, 6, 7, 8])
})

it("takes no audio from a file of another thread", async () => {
	const { teacher, parent, call } = await createRecordedCall()

	await uploadTrack(call, teacher, [1, 2])
	await uploadTrack(call, parent, [10, 20], { ...getThreadMediaItem(call), itemId: "other-thread" })

	expect(await waitForMixSamples(call, 2)).toEqual([1, 2])
})
