import { randomUUID } from "node:crypto"
import { doc, serverTimestamp, setDoc, updateDoc } from "firebase/firestore"
import { defineAccessTable, NOBODY } from "./support/accessTable"

// A stored value that its schema rejects would fail every reader's list and every retry of its trigger.

const BEFORE_EPOCH = new Date(-1)
const AFTER_MAX_INSTANT = new Date("9999-06-01")
const RESERVED_ID = "__id__"
const PHOTO = {
	fileId: "f1",
	thumbnailFileId: null,
	kind: "photo",
	name: "A.jpg",
	mime: "image/jpeg",
	sizeBytes: 9,
	durationSec: null,
}
const OBSERVATION = {
	text: "Counts to 100.",
	date: "2028-02-29",
	shared: false,
	sharedAt: null,
	createdAt: new Date(),
}

const VALID_DOCUMENTS = {
	progressNotes: ({ student }) => ({ ...OBSERVATION, studentId: student.id, area: "Math", photo: PHOTO }),
	classRecords: () => ({ ...OBSERVATION, studentIds: ["s1", "s2"], kind: "note", attachment: null }),
	noteLists: () => ({ entries: ["Art", "Social skills"] }),
	studentGroups: () => ({ name: "Otters", studentIds: ["s1", "s2"] }),
	pointPresets: () => ({
		reason: "협동",
		amount: 2,
		shared: false,
		icon: "people",
		sortIndex: 0,
		isDeleted: false,
	}),
	termComments: ({ student }) => ({ studentId: student.id, text: "", shared: false, editedAt: new Date() }),
	noticeDrafts: () => ({
		title: "Trip",
		body: "",
		attachments: [],
		otherClassIds: [],
		scheduledAt: null,
		updatedAt: serverTimestamp(),
	}),
}

const INVALID_FIELDS = [
	["progressNotes", "February 29 of a common year", { date: "2027-02-29" }],
	["progressNotes", "April 31", { date: "2027-04-31" }],
	["progressNotes", "createdAt before 1970", { createdAt: BEFORE_EPOCH }],
	["progressNotes", "createdAt in 9999", { createdAt: AFTER_MAX_INSTANT }],
	["progressNotes", "sharedAt before 1970", { shared: true, sharedAt: BEFORE_EPOCH }],
	["progressNotes", "a durationSec of NaN", { photo: { ...PHOTO, durationSec: NaN } }],
	["progressNotes", "an infinite durationSec", { photo: { ...PHOTO, durationSec: Infinity } }],
	["progressNotes", "a 16-digit sizeBytes", { photo: { ...PHOTO, sizeBytes: Number.MAX_SAFE_INTEGER } }],
	["progressNotes", "a fractional sizeBytes", { photo: { ...PHOTO, sizeBytes: 1.5 } }],
	["progressNotes", "a text sizeBytes", { photo: { ...PHOTO, sizeBytes: "9" } }],
	["progressNotes", "a reserved fileId", { photo: { ...PHOTO, fileId: RESERVED_ID } }],
	["classRecords", "a path as a student ID", { studentIds: ["s1", "a/b"] }],
	["classRecords", "a number as a student ID", { studentIds: ["s1", 2] }],
	["classRecords", "a reserved student ID", { studentIds: ["s1", RESERVED_ID] }],
	["noteLists", "a number as an entry", { entries: [1] }],
	["studentGroups", "a comma in a student ID", { studentIds: ["s1,s2"] }],
	["studentGroups", "a space in a student ID", { studentIds: ["s1 s2"] }],
	["studentGroups", "a 257-character student ID", { studentIds: ["a".repeat(257)] }],
	["pointPresets", "a reason of Unicode spaces", { reason: "\u00A0\u3000\uFEFF" }],
	["pointPresets", "a 16-digit sortIndex", { sortIndex: Number.MAX_SAFE_INTEGER }],
	["termComments", "editedAt before 1970", { editedAt: BEFORE_EPOCH }],
	["noticeDrafts", "scheduledAt before 1970", { scheduledAt: BEFORE_EPOCH }],
	["noticeDrafts", "a reserved class ID", { otherClassIds: [RESERVED_ID] }],
]

function writeDocument(collectionName, overrides = {}) {
	return (request) => {
		const id = { noteLists: "areas", termComments: request.student.id }[collectionName] ?? randomUUID()
		const data = { ...VALID_DOCUMENTS[collectionName](request), ...overrides }
		return setDoc(doc(request.db, request.classPath, collectionName, id), data)
	}
}

defineAccessTable("values that the domain schemas reject", () => ({}), [
	...Object.keys(VALID_DOCUMENTS).map((name) => [`write valid ${name}`, ["teacher"], writeDocument(name)]),
	...INVALID_FIELDS.map(([name, description, fields]) => [
		`write ${name} with ${description}`,
		NOBODY,
		writeDocument(name, fields),
	]),
	[
		"update a profile with a reserved photoFileId",
		NOBODY,
		({ db, actor }) => updateDoc(doc(db, "users", actor.id), { photoFileId: RESERVED_ID }),
	],
])
