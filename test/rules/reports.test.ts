import { collection, deleteDoc, doc, getDoc, getDocs, setDoc } from "firebase/firestore"
import { seedTermComment } from "../../dev/seed/builders/reports"
import { buildTermCommentQuery } from "../../services/reports/termCommentSubscriptions"
import { markClassArchived } from "../support/fixtures"
import { CONFIRMED_PARENTS, defineAccessTable, NOBODY } from "./support/accessTable"

async function seedComments({ classId, student, classmate }) {
	await seedTermComment(classId, { studentId: student.id, shared: true })
	await seedTermComment(classId, { studentId: classmate.id, shared: false })
}

function listComments(audience) {
	return ({ db, classId, student }) =>
		getDocs(buildTermCommentQuery({ firestore: db }, { classId, studentId: student.id, audience }))
}

function writeComment(overrides = {}, documentId = undefined) {
	return ({ db, classPath, student }) =>
		setDoc(doc(db, classPath, "termComments", documentId ?? student.id), {
			studentId: student.id,
			text: "A good term.",
			shared: true,
			editedAt: new Date(),
			...overrides,
		})
}

defineAccessTable("termComments", seedComments, [
	["run the parent's query", ["teacher", ...CONFIRMED_PARENTS], listComments("parent")],
	["run the teacher's query", ["teacher"], listComments("teacher")],
	[
		"get a private comment",
		["teacher"],
		({ db, classPath, classmate }) => getDoc(doc(db, classPath, "termComments", classmate.id)),
	],
	["list all", ["teacher"], ({ db, classPath }) => getDocs(collection(db, classPath, "termComments"))],
	["write 5,000 characters", ["teacher"], writeComment({ text: "가".repeat(5000) })],
	["write 5,001 characters", NOBODY, writeComment({ text: "a".repeat(5001) })],
	["share an empty comment", NOBODY, writeComment({ text: "" })],
	["write another student's ID", NOBODY, writeComment({ studentId: "other" })],
	["write for an unknown student", NOBODY, writeComment({ studentId: "unknown" }, "unknown")],
	["write an unknown key", NOBODY, writeComment({ grade: "A" })],
	[
		"delete",
		NOBODY,
		({ db, classPath, student }) => deleteDoc(doc(db, classPath, "termComments", student.id)),
	],
])

defineAccessTable("termComments in an archived class", ({ classId }) => markClassArchived(classId), [
	["write", NOBODY, writeComment()],
])
