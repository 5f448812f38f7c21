import {
	collection,
	deleteDoc,
	doc,
	documentId,
	getDoc,
	getDocs,
	limit,
	orderBy,
	query,
	setDoc,
	where,
} from "firebase/firestore"
import { seedCorrespondence } from "../../dev/seed/builders/correspondence"
import { defineAccessTable, MEMBERS, NOBODY, STUDENT_PARENTS } from "./support/accessTable"

async function seedForms({ classId, student, actors }) {
	await seedCorrespondence(classId, { id: "draft", status: "draft" })
	await seedCorrespondence(classId, { id: "open", signatureRequired: true }, [
		{ studentId: student.id, author: actors.parent, values: ["Yes"] },
	])
}

function getDocument(collectionName, id) {
	return ({ db, classPath }) => getDoc(doc(db, classPath, collectionName, id))
}

function listDocuments(collectionName, buildConstraints = () => []) {
	return (request) =>
		getDocs(query(collection(request.db, request.classPath, collectionName), ...buildConstraints(request)))
}

function listRevisions(getAuthorId) {
	return listDocuments("responseRevisions", (request) => [
		where("correspondenceId", "==", "open"),
		where("studentId", "==", request.student.id),
		where("authorId", "==", getAuthorId(request)),
	])
}

const COLLECTION_NAMES = [
	"correspondence",
	"responses",
	"responseRevisions",
	"submissionStatuses",
	"submissionSummaries",
]

defineAccessTable("correspondence", seedForms, [
	["get an open form", MEMBERS, getDocument("correspondence", "open")],
	["get a draft", ["teacher"], getDocument("correspondence", "draft")],
	["get a deleted form", MEMBERS, getDocument("correspondence", "deleted")],
	["list open forms", MEMBERS, listDocuments("correspondence", () => [where("status", "==", "open")])],
	["list drafts", ["teacher"], listDocuments("correspondence", () => [where("status", "==", "draft")])],
	[
		"list closed forms",
		MEMBERS,
		listDocuments("correspondence", () => [
			where("status", "==", "closed"),
			orderBy("dueAt", "desc"),
			limit(20),
		]),
	],
	["delete a form", NOBODY, ({ db, classPath }) => deleteDoc(doc(db, classPath, "correspondence", "open"))],
	[
		"list a form's responses",
		["teacher"],
		listDocuments("responses", () => [where("correspondenceId", "==", "open")]),
	],
	[
		"get a response",
		["teacher"],
		(request) => getDocument("responses", `open_${request.student.id}`)(request),
	],
	[
		"list a student's revisions",
		["teacher"],
		listDocuments("responseRevisions", ({ student }) => [where("studentId", "==", student.id)]),
	],
	["list the signer's revisions", ["teacher", "parent"], listRevisions(({ actors }) => actors.parent.id)],
	["list one's own revisions", ["teacher", ...STUDENT_PARENTS], listRevisions(({ actor }) => actor.id)],
	[
		"list a student's statuses",
		["teacher", ...STUDENT_PARENTS],
		listDocuments("submissionStatuses", ({ student }) => [where(documentId(), "in", [student.id])]),
	],
	["list all statuses", ["teacher"], listDocuments("submissionStatuses")],
	["get a summary", ["teacher"], getDocument("submissionSummaries", "open")],
	...COLLECTION_NAMES.map((name) => [
		`write ${name}`,
		NOBODY,
		({ db, classPath }) => setDoc(doc(db, classPath, name, "open"), {}),
	]),
])
