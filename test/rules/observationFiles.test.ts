import { doc, getDoc } from "firebase/firestore"
import { randomUUID } from "node:crypto"
import { seedAttachment } from "../../dev/seed/builders/media"
import { seedNote } from "../../dev/seed/builders/notes"
import { seedRecord } from "../../dev/seed/builders/records"
import { getClassCollection } from "../../functions/src/admin"
import { CONFIRMED_PARENTS, defineAccessTable } from "./support/accessTable"

const PHOTO = { kind: "photo", name: "Photo.jpg", mime: "image/jpeg", content: Buffer.from("photo") }
const PRIVATE = { shared: false, sharedAt: null }

/** Seeds a shared item with a photo for each key of `changes`, applies that change and returns the file IDs. */
async function seedChangedItems({ classId, actors }, itemCollection, seedItem, changes) {
	const fileIds = {}
	for (const [state, changeItem] of Object.entries(changes)) {
		const itemId = randomUUID()
		const photo = await seedAttachment({ classId, itemCollection, itemId }, actors.teacher.id, PHOTO)
		await seedItem(itemId, photo)
		await changeItem(getClassCollection(classId, itemCollection).doc(itemId))
		fileIds[state] = photo.fileId
	}
	return { fileIds }
}

const COMMON_CHANGES = {
	shared: async () => {},
	unshared: (itemRef) => itemRef.update(PRIVATE),
	deleted: (itemRef) => itemRef.set({ deletedAt: new Date() }),
}

function buildRows(readersByState) {
	return Object.entries(readersByState).flatMap(([state, readers]) => [
		[
			`get the file of the ${state} item`,
			readers,
			({ db, fileIds }) => getDoc(doc(db, "mediaFiles", fileIds[state])),
		],
		[
			`get a chunk of the ${state} item`,
			readers,
			({ db, fileIds }) => getDoc(doc(db, "mediaFiles", fileIds[state], "chunks", "0")),
		],
	])
}

const COMMON_READERS = {
	shared: ["teacher", ...CONFIRMED_PARENTS],
	unshared: ["teacher"],
	deleted: ["teacher"],
}

defineAccessTable(
	"files of a progress note",
	(fixture) =>
		seedChangedItems(
			fixture,
			"progressNotes",
			(id, photo) => seedNote(fixture.classId, { id, photo, studentId: fixture.student.id, shared: true }),
			{
				...COMMON_CHANGES,
				moved: (noteRef) => noteRef.update({ studentId: fixture.classmate.id, ...PRIVATE }),
			},
		),
	buildRows({ ...COMMON_READERS, moved: ["teacher"] }),
)

defineAccessTable(
	"files of a class record",
	({ classId, student, classmate, actors }) =>
		seedChangedItems(
			{ classId, actors },
			"classRecords",
			(id, attachment) =>
				seedRecord(classId, { id, attachment, kind: "photo", studentIds: [student.id], shared: true }),
			{
				...COMMON_CHANGES,
				group: (recordRef) => recordRef.update({ studentIds: [student.id, classmate.id] }),
			},
		),
	buildRows({ ...COMMON_READERS, group: ["teacher", ...CONFIRMED_PARENTS, "classmateParent"] }),
)
