import { act, fireEvent, screen } from "@testing-library/react-native"
import { randomUUID } from "node:crypto"
import { seedThread } from "../../../dev/seed/builders/chat"
import { seedAttachment } from "../../../dev/seed/builders/media"
import { seedRecord } from "../../../dev/seed/builders/records"
import { getRecordKey } from "../../../domain/records/classRecord"
import { getClassCollection } from "../../../functions/src/admin"
import { createTestClass, readAll } from "../../support/fixtures"
import { invokeCallable } from "../../support/invokeCallable"
import { pressButton, renderAppAs } from "../../support/renderApp"
import { waitUntil } from "../../support/waitUntil"

let fixture

beforeEach(async () => {
	fixture = await createTestClass()
})

/** Resolves when the parent's call rings on the teacher's phone. */
async function startCall() {
	const { classId, teacher, parent, student } = fixture
	const thread = await seedThread(classId, {
		teacherId: teacher.id,
		parentId: parent.id,
		studentId: student.id,
	})
	await invokeCallable(parent, "startCall", { ...thread, callId: randomUUID() })
	await screen.findByText(parent.name)
}

describe("recording", () => {
	async function openRecorder() {
		const { classId, teacher, student } = fixture
		const { audio } = await renderAppAs(
			teacher,
			`/classes/${classId}/records/new?kind=audio&studentId=${student.id}`,
		)
		return { classId, audio }
	}

	it("stops at 60 minutes with a recording that can be saved", async () => {
		const { classId, audio } = await openRecorder()
		await pressButton("Start recording")

		await act(async () => audio.recordings[0].onProgress(3601.2))
		await pressButton("Save record")

		await waitUntil(async () =>
			expect(await readAll(getClassCollection(classId, "classRecords"))).toMatchObject([
				{ kind: "audio", attachment: { name: "Audio.aac", durationSec: 3600 } },
			]),
		)
	})

	it("stops and keeps the recording when a call starts", async () => {
		const { audio } = await openRecorder()
		await pressButton("Start recording")
		await act(async () => audio.recordings[0].onProgress(65))

		await startCall()

		await screen.findByText("Remove recording")
		expect(screen.getByText("1:05")).toBeOnTheScreen()
		expect(audio.recordings).toMatchObject([{ status: "stopped" }])
	})

	it("does not open the microphone during a call", async () => {
		const { audio } = await openRecorder()
		await startCall()

		await pressButton("Start recording")

		await screen.findByText("You can record after the call.")
		expect(audio.recordings).toEqual([])
	})

	it("reports a microphone that fails to start", async () => {
		const { audio } = await openRecorder()
		jest.spyOn(audio, "startRecording").mockRejectedValue(new Error("microphone is busy"))

		await pressButton("Start recording")

		expect(await screen.findByText(/The microphone couldn't record/)).toBeOnTheScreen()
	})

	it("releases the microphone once the teacher confirms leaving", async () => {
		const { audio } = await openRecorder()
		await pressButton("Start recording")

		await pressButton("Back")
		expect(audio.recordings).toMatchObject([{ status: "recording" }])
		await pressButton("Leave")

		await waitUntil(() => expect(audio.recordings).toMatchObject([{ status: "stopped" }]))
	})
})

describe("playback", () => {
	/** Opens a timeline of two recordings and plays the older one. */
	async function playOlderRecording() {
		const { classId, teacher, student } = fixture
		for (const id of ["older", "newer"]) {
			const file = {
				kind: "audio",
				name: "Audio.m4a",
				mime: "audio/mp4",
				content: Buffer.from(id),
				durationSec: 90,
			}
			const attachment = await seedAttachment(getRecordKey({ classId, recordId: id }), teacher.id, file)
			await seedRecord(classId, { id, studentIds: [student.id], kind: "audio", attachment })
		}
		const { audio } = await renderAppAs(teacher, `/classes/${classId}/records`)
		await pressButton("Play recording")
		await screen.findByLabelText("Pause recording")
		return audio.playbacks
	}

	it("pauses and seeks", async () => {
		const playbacks = await playOlderRecording()

		await pressButton("Pause recording")
		const seekBar = screen.getByRole("slider", { disabled: false })
		fireEvent(seekBar, "accessibilityAction", { nativeEvent: { actionName: "increment" } })

		expect(playbacks).toMatchObject([{ status: "paused", positionSec: 10 }])
		expect(screen.getByText("0:10")).toBeOnTheScreen()
	})

	it("seeks with the left and right arrow keys", async () => {
		const playbacks = await playOlderRecording()
		const seekBar = screen.getByRole("slider", { disabled: false })

		for (const key of ["ArrowRight", "ArrowRight", "ArrowLeft", "Tab"])
			fireEvent(seekBar, "keyDown", { nativeEvent: { key } })

		expect(playbacks).toMatchObject([{ positionSec: 10 }])
	})

	it("plays one recording at a time", async () => {
		const playbacks = await playOlderRecording()

		await pressButton("Play recording")

		await waitUntil(() =>
			expect(playbacks.map(({ content, status }) => `${content} ${status}`)).toEqual([
				"older stopped",
				"newer playing",
			]),
		)
	})

	it("plays nothing from the start of a call", async () => {
		const playbacks = await playOlderRecording()

		await startCall()
		await pressButton("Play recording")

		await screen.findByText("You can play this after the call.")
		expect(playbacks).toMatchObject([{ status: "stopped" }])
	})
})
