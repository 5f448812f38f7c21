import { collection, deleteDoc, doc, getDoc, getDocs, setDoc, updateDoc } from "firebase/firestore"
import { seedTransferCode } from "../../dev/seed/builders/transfers"
import { defineAccessTable, NOBODY } from "./support/accessTable"

const getTransferRef = ({ db, classPath }) => doc(db, classPath, "settings", "transfer")

defineAccessTable("lifecycle documents", async ({ classId }) => ({ code: await seedTransferCode(classId) }), [
	["get the class's transfer", ["teacher"], (fixture) => getDoc(getTransferRef(fixture))],
	[
		"extend the class's transfer",
		NOBODY,
		(fixture) => updateDoc(getTransferRef(fixture), { expiresAt: new Date() }),
	],
	["delete the class's transfer", NOBODY, (fixture) => deleteDoc(getTransferRef(fixture))],
	["get a transfer code", NOBODY, ({ db, code }) => getDoc(doc(db, "transferCodes", code))],
	["list transfer codes", NOBODY, ({ db }) => getDocs(collection(db, "transferCodes"))],
	[
		"create a transfer code",
		NOBODY,
		({ db, classId }) => setDoc(doc(db, "transferCodes", "ZZZZ0000"), { classId }),
	],
	["list student purges", NOBODY, ({ db, classPath }) => getDocs(collection(db, classPath, "studentPurges"))],
	[
		"create a student purge",
		NOBODY,
		({ db, classPath, student }) =>
			setDoc(doc(db, classPath, "studentPurges", student.id), { studentId: student.id }),
	],
	[
		"set one's own deletionRequestedAt",
		NOBODY,
		({ db, actor }) => updateDoc(doc(db, "users", actor.id), { deletionRequestedAt: new Date() }),
	],
])
