import { FieldValue, type DocumentReference } from "firebase-admin/firestore"
import { onDocumentCreated } from "firebase-functions/firestore"
import { parseDocuments } from "../../../domain/documents"
import { AppError } from "../../../domain/failures"
import { instantSchema, studentScopeSchema, type StudentScope } from "../../../domain/schemas"
import { HOUR_MS } from "../../../domain/time"
import { firestore, getClassCollection } from "../admin"
import { assertClassTeacher } from "../authorization"
import { defineCallable } from "../callable"
import { getStudentRef } from "../roster/students"
import { deleteStudentData } from "./deleteStudentData"
import { runPurges } from "./runPurges"

/** Exists from the teacher's confirmation until the last of the student's data is deleted. */
const studentPurgeSchema = studentScopeSchema.extend({ requestedAt: instantSchema })

function getStudentPurgeRef({ classId, studentId }: StudentScope): DocumentReference {
	return getClassCollection(classId, "studentPurges").doc(studentId)
}

async function completeStudentPurge(scope: StudentScope): Promise<void> {
	const purgeRef = getStudentPurgeRef(scope)
	if (!(await purgeRef.get()).exists) return
	await deleteStudentData(scope)
	await purgeRef.delete()
}

/** Deletes the roster entry and leaves the rest to a trigger, since videos take longer than a request may. */
export const purgeStudent = defineCallable(studentScopeSchema, async (scope, user) => {
	await assertClassTeacher(user.id, scope.classId)
	await firestore.runTransaction(async (transaction) => {
		const student = await transaction.get(getStudentRef(scope.classId, scope.studentId))
		if (!student.exists) return
		if (!student.get("archived"))
			throw new AppError("student-not-archived", `student ${scope.studentId} is not archived`)
		transaction.delete(student.ref)
		transaction.set(getStudentPurgeRef(scope), { ...scope, requestedAt: FieldValue.serverTimestamp() })
	})
})

export const handleStudentPurgeCreated = onDocumentCreated(
	{ document: "classes/{classId}/studentPurges/{studentId}", retry: true, timeoutSeconds: 540 },
	({ params }) => completeStudentPurge(params),
)

/** Completes the purges whose trigger failed. */
export async function resumeStudentPurges(nowMs: number): Promise<void> {
	const snapshot = await firestore
		.collectionGroup("studentPurges")
		.where("requestedAt", "<=", new Date(nowMs - HOUR_MS))
		.get()
	const purges = parseDocuments(studentPurgeSchema, snapshot).map(({ requestedAt, ...scope }) => ({
		label: `student ${scope.studentId} of class ${scope.classId}`,
		requestedAt,
		run: () => completeStudentPurge(scope),
	}))
	await runPurges(purges, nowMs)
}
