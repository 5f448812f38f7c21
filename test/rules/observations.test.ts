import {
	collection,
	deleteDoc,
	doc,
	getDoc,
	getDocs,
	limit,
	orderBy,
	query,
	serverTimestamp,
	setDoc,
	updateDoc,
	where,
} from "firebase/firestore"
import { randomUUID } from "node:crypto"
import { seedNote } from "../../dev/seed/builders/notes"
import { seedRecord } from "../../dev/seed/builders/records"
import { markClassArchived } from "../support/fixtures"
import { CONFIRMED_PARENTS, defineAccessTable, NOBODY } from "./support/accessTable"

const FAMILY_AND_TEACHER = ["teacher", ...CONFIRMED_PARENTS]
const PRIVATE = { shared: false, sharedAt: null }
const IS_SHARED = where("shared", "==", true)
const VIDEO = {
	fileId: "f1",
	thumbnailFileId: null,
	kind: "video",
	name: "Video.mp4",
	mime: "video/mp4",
	sizeBytes: 10,
	durationSec: 4,
}

const buildNoteFields = ({ student }) => ({ studentId: student.id, area: "Math", photo: null })
const buildRecordFields = ({ student }) => ({ studentIds: [student.id], kind: "note", attachment: null })

function createItem(overrides = {}) {
	return (request) =>
		setDoc(doc(request.db, request.classPath, request.collectionName, randomUUID()), {
			...request.buildOwnFields(request),
			...PRIVATE,
			text: "Counts to 100.",
			date: "2027-01-05",
			createdAt: new Date(),
			...overrides,
		})
}

/** `itemName` is a key of the fixture. */
function getItemRef(request, itemName) {
	return doc(request.db, request.classPath, request.collectionName, request[itemName].id)
}

function listItems({ db, classPath, collectionName }, ...filters) {
	const dateRange = [where("date", ">=", "0000-01-01"), where("date", "<=", "9999-12-31")]
	const order = [orderBy("date", "desc"), orderBy("createdAt", "desc")]
	return getDocs(
		query(collection(db, classPath, collectionName), ...filters, ...dateRange, ...order, limit(20)),
	)
}

const COMMON_ROWS = [
	["get a private item", ["teacher"], (request) => getDoc(getItemRef(request, "privateItem"))],
	["get a shared item", FAMILY_AND_TEACHER, (request) => getDoc(getItemRef(request, "sharedItem"))],
	["list the class", ["teacher"], (request) => listItems(request)],
	["list the shared items of the class", ["teacher"], (request) => listItems(request, IS_SHARED)],
	["list a student", ["teacher"], (request) => listItems(request, request.studentFilter)],
	[
		"list the shared items of a student",
		FAMILY_AND_TEACHER,
		(request) => listItems(request, request.studentFilter, IS_SHARED),
	],
	["create with 5,000 characters", ["teacher"], createItem({ text: "가".repeat(5000) })],
	["create shared", ["teacher"], createItem({ shared: true, sharedAt: serverTimestamp() })],
	["create shared without sharedAt", NOBODY, createItem({ shared: true })],
	["create with 5,001 characters", NOBODY, createItem({ text: "a".repeat(5001) })],
	["create without content", NOBODY, createItem({ text: "" })],
	["create with a malformed date", NOBODY, createItem({ date: "5 Jan" })],
	["create with an unknown key", NOBODY, createItem({ studentName: "Minjun" })],
	[
		"replace with a tombstone",
		["teacher"],
		(request) => setDoc(getItemRef(request, "deletedItem"), { deletedAt: serverTimestamp() }),
	],
	[
		"add deletedAt and keep the content",
		NOBODY,
		(request) => updateDoc(getItemRef(request, "sharedItem"), { deletedAt: serverTimestamp() }),
	],
	["delete without a tombstone", NOBODY, (request) => deleteDoc(getItemRef(request, "privateItem"))],
]

async function seedNoteFixture({ classId, student }) {
	const seedItem = (shared) => seedNote(classId, { studentId: student.id, shared })
	return {
		collectionName: "progressNotes",
		buildOwnFields: buildNoteFields,
		studentFilter: where("studentId", "==", student.id),
		privateItem: await seedItem(false),
		sharedItem: await seedItem(true),
		movedItem: await seedItem(true),
		deletedItem: await seedItem(true),
	}
}

defineAccessTable("progressNotes", seedNoteFixture, [
	...COMMON_ROWS,
	["list a subject", ["teacher"], (request) => listItems(request, where("area", "==", "Math"))],
	["create with a 31-character subject", NOBODY, createItem({ area: "a".repeat(31) })],
	["create with a video as the photo", NOBODY, createItem({ photo: VIDEO })],
	["create for a purged student", NOBODY, createItem({ studentId: "purged" })],
	[
		"move and keep shared",
		NOBODY,
		(request) => updateDoc(getItemRef(request, "sharedItem"), { studentId: request.classmate.id }),
	],
	[
		"move and unshare",
		["teacher"],
		(request) => updateDoc(getItemRef(request, "movedItem"), { studentId: request.classmate.id, ...PRIVATE }),
	],
])

async function seedRecordFixture({ classId, student, classmate }) {
	const groupIds = [student.id, classmate.id]
	const seedItem = (shared) => seedRecord(classId, { studentIds: [student.id], shared })
	return {
		collectionName: "classRecords",
		buildOwnFields: buildRecordFields,
		studentFilter: where("studentIds", "array-contains", student.id),
		groupIds,
		privateItem: await seedItem(false),
		sharedItem: await seedItem(true),
		extendedItem: await seedItem(true),
		deletedItem: await seedItem(true),
		groupItem: await seedRecord(classId, { studentIds: groupIds, shared: true }),
	}
}

function createRecording(kind, durationSec) {
	return createItem({ kind, attachment: { ...VIDEO, kind, durationSec } })
}

defineAccessTable("classRecords", seedRecordFixture, [
	...COMMON_ROWS,
	[
		"get a shared group record",
		[...FAMILY_AND_TEACHER, "classmateParent"],
		(request) => getDoc(getItemRef(request, "groupItem")),
	],
	[
		"resolve the classmate's ID in a group record to a name",
		["teacher", "classmateParent"],
		({ db, classPath, classmate }) => getDoc(doc(db, classPath, "students", classmate.id)),
	],
	["create a video without text", ["teacher"], createItem({ kind: "video", attachment: VIDEO, text: "" })],
	["create a video of 300.9 s", ["teacher"], createRecording("video", 300.9)],
	["create a video of 301 s", NOBODY, createRecording("video", 301)],
	["create a video of unknown duration", ["teacher"], createRecording("video", null)],
	["create audio of 3,600 s", ["teacher"], createRecording("audio", 3600)],
	["create audio of 3,601 s", NOBODY, createRecording("audio", 3601)],
	["create a video without a file", NOBODY, createItem({ kind: "video" })],
	["create a photo with a video file", NOBODY, createItem({ kind: "photo", attachment: VIDEO })],
	["create without students", NOBODY, createItem({ studentIds: [] })],
	["create for a purged student", NOBODY, createItem({ studentIds: ["purged"] })],
	[
		"create for 100 students",
		["teacher"],
		createItem({ studentIds: Array.from({ length: 100 }, () => randomUUID()) }),
	],
	[
		"create for 101 students",
		NOBODY,
		createItem({ studentIds: Array.from({ length: 101 }, () => randomUUID()) }),
	],
	[
		"add a student and keep shared",
		NOBODY,
		(request) => updateDoc(getItemRef(request, "sharedItem"), { studentIds: request.groupIds }),
	],
	[
		"add a student and unshare",
		["teacher"],
		(request) => updateDoc(getItemRef(request, "extendedItem"), { studentIds: request.groupIds, ...PRIVATE }),
	],
])

function writeList(listName, entries) {
	return ({ db, classPath }) => setDoc(doc(db, classPath, "noteLists", listName), { entries })
}

defineAccessTable("noteLists and observation summaries", async () => ({}), [
	["get the subjects", ["teacher"], ({ db, classPath }) => getDoc(doc(db, classPath, "noteLists", "areas"))],
	["write subjects at every limit", ["teacher"], writeList("areas", Array(20).fill("가".repeat(30)))],
	["write no subjects", NOBODY, writeList("areas", [])],
	["write 21 subjects", NOBODY, writeList("areas", Array(21).fill("Art"))],
	["write a 31-character subject", NOBODY, writeList("areas", ["Art", "a".repeat(31)])],
	["write phrases at every limit", ["teacher"], writeList("phrases", Array(50).fill("가".repeat(200)))],
	["write no phrases", ["teacher"], writeList("phrases", [])],
	["write a 201-character phrase", NOBODY, writeList("phrases", ["a".repeat(201)])],
	["write an unknown list", NOBODY, writeList("other", ["Art"])],
	[
		"list the summaries",
		["teacher"],
		({ db, classPath }) => getDocs(collection(db, classPath, "observationSummaries")),
	],
	[
		"get a summary",
		["teacher"],
		({ db, classPath, student }) => getDoc(doc(db, classPath, "observationSummaries", student.id)),
	],
	[
		"get a shared summary",
		FAMILY_AND_TEACHER,
		({ db, classPath, student }) => getDoc(doc(db, classPath, "sharedObservationSummaries", student.id)),
	],
	...["observationSummaries", "sharedObservationSummaries"].map((collectionName) => [
		`write ${collectionName}`,
		NOBODY,
		({ db, classPath, student }) =>
			setDoc(doc(db, classPath, collectionName, student.id), { recordCount: 1 }),
	]),
])

defineAccessTable("observations in an archived class", ({ classId }) => markClassArchived(classId), [
	["list notes", ["teacher"], (request) => listItems({ ...request, collectionName: "progressNotes" })],
	[
		"create a note",
		NOBODY,
		(request) =>
			createItem()({ ...request, collectionName: "progressNotes", buildOwnFields: buildNoteFields }),
	],
	[
		"create a record",
		NOBODY,
		(request) =>
			createItem()({ ...request, collectionName: "classRecords", buildOwnFields: buildRecordFields }),
	],
	["write subjects", NOBODY, writeList("areas", ["Art"])],
])
