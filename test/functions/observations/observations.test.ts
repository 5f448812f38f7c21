import { randomUUID } from "node:crypto"
import { seedAttachment } from "../../../dev/seed/builders/media"
import { seedNote, seedNotes } from "../../../dev/seed/builders/notes"
import { seedRecord, seedRecords } from "../../../dev/seed/builders/records"
import { HOUR_MS, MINUTE_MS } from "../../../domain/time"
import { getClassCollection } from "../../../functions/src/admin"
import { mediaFiles } from "../../../functions/src/media/mediaFiles"
import { purgeDeletedObservationFiles } from "../../../functions/src/observations/deletedObservationFiles"
import { readAll } from "../../support/fixtures"
import { waitUntil } from "../../support/waitUntil"

const PHOTO = { kind: "photo", name: "Photo.jpg", mime: "image/jpeg", content: Buffer.from("photo") }

let classId

beforeEach(() => {
	classId = randomUUID()
})

const getNoteRef = (noteId) => getClassCollection(classId, "progressNotes").doc(noteId)
const readSummaries = () => readAll(getClassCollection(classId, "observationSummaries"))
const readSharedSummaries = () => readAll(getClassCollection(classId, "sharedObservationSummaries"))
const seedPhoto = (itemCollection, itemId) =>
	seedAttachment({ classId, itemCollection, itemId }, "teacher", PHOTO)

async function readFileIds() {
	return (await readAll(mediaFiles.where("classId", "==", classId))).map(({ id }) => id)
}

describe("summaries", () => {
	it("reveals nothing of private items in the shared summary", async () => {
		await seedRecord(classId, { studentIds: ["ben"] })
		await seedNotes(classId, [
			{ studentId: "ben", area: "Math", date: "2027-01-04", shared: true },
			{ studentId: "ben", area: "Math", date: "2027-01-06" },
			{ studentId: "ben", area: "Behavior", date: "2027-01-06" },
		])

		expect(await readSharedSummaries()).toEqual([
			{
				id: "ben",
				studentId: "ben",
				recordCount: 0,
				areas: [{ area: "Math", noteCount: 1, latestDate: "2027-01-04" }],
			},
		])
	})

	it("counts all of a student's records, and the shared ones separately", async () => {
		await seedRecords(classId, [
			{ studentIds: ["ben"] },
			{ studentIds: ["ben", "leo"], shared: true },
			{ studentIds: ["leo"], shared: true },
		])

		expect(await readSummaries()).toMatchObject([
			{ id: "ben", recordCount: 2 },
			{ id: "leo", recordCount: 2 },
		])
		expect(await readSharedSummaries()).toMatchObject([
			{ id: "ben", recordCount: 1 },
			{ id: "leo", recordCount: 2 },
		])
	})

	it("returns to the earlier date when the latest note is deleted", async () => {
		await seedNotes(classId, [
			{ studentId: "ben", date: "2027-01-04" },
			{ studentId: "ben", date: "2027-01-06", id: "latest" },
		])

		await getNoteRef("latest").set({ deletedAt: new Date() })

		await waitUntil(async () =>
			expect(await readSummaries()).toMatchObject([{ areas: [{ noteCount: 1, latestDate: "2027-01-04" }] }]),
		)
	})

	it("counts a moved note for its new student only", async () => {
		const note = await seedNote(classId, { studentId: "ben" })

		await getNoteRef(note.id).update({ studentId: "leo" })

		await waitUntil(async () => expect(await readSummaries()).toMatchObject([{ id: "leo" }]))
	})

	it("counts a group record for each student once it is shared", async () => {
		const record = await seedRecord(classId, { studentIds: ["ben", "leo"] })

		await getClassCollection(classId, "classRecords")
			.doc(record.id)
			.update({ shared: true, sharedAt: new Date() })

		await waitUntil(async () =>
			expect(await readSharedSummaries()).toMatchObject([
				{ id: "ben", recordCount: 1 },
				{ id: "leo", recordCount: 1 },
			]),
		)
	})
})

describe("files", () => {
	it("deletes the photo that an edit replaced", async () => {
		await seedNote(classId, { id: "note", studentId: "ben", photo: await seedPhoto("progressNotes", "note") })
		const photo = await seedPhoto("progressNotes", "note")

		await getNoteRef("note").update({ photo })

		await waitUntil(async () => expect(await readFileIds()).toEqual([photo.fileId]))
	})

	it("leaves no file or summary of a purged record", async () => {
		const attachment = await seedPhoto("classRecords", "record")
		await seedRecord(classId, { id: "record", studentIds: ["ben"], kind: "photo", attachment, shared: true })

		await getClassCollection(classId, "classRecords").doc("record").delete()

		await waitUntil(async () =>
			expect(await Promise.all([readFileIds(), readSummaries(), readSharedSummaries()])).toEqual([
				[],
				[],
				[],
			]),
		)
	})

	it.each(["progressNotes", "classRecords"])(
		"purges files of deleted %s only after the undo period",
		async (itemCollection) => {
			const items = getClassCollection(classId, itemCollection)
			await seedPhoto(itemCollection, "old")
			await items.doc("old").set({ deletedAt: new Date(Date.now() - 2 * HOUR_MS) })
			const recentPhoto = await seedPhoto(itemCollection, "recent")
			await items.doc("recent").set({ deletedAt: new Date(Date.now() - MINUTE_MS) })

			await purgeDeletedObservationFiles(Date.now())

			expect(await readFileIds()).toEqual([recentPhoto.fileId])
			expect(await readAll(items)).toHaveLength(2)
		},
	)
})
