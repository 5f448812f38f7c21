import type { DocumentReference, Transaction } from "firebase-admin/firestore"
import { parseDocument, parseDocuments } from "../../../domain/documents"
import { AppError } from "../../../domain/failures"
import { studentSchema, type Student } from "../../../domain/roster/student"
import type { StudentScope } from "../../../domain/schemas"
import { getClassCollection } from "../admin"
import { assertClassTeacher } from "../authorization"
import { runOrderedTransaction, type RequestOrigin } from "../requestOrder/requestOrder"

export function getStudentRef(classId: string, studentId: string): DocumentReference {
	return getClassCollection(classId, "students").doc(studentId)
}

/** Authorizes the class's teacher, then runs `updateStudent` in a transaction that is ordered for the student. */
export async function runStudentUpdate(
	origin: RequestOrigin,
	{ classId, studentId }: StudentScope,
	updateStudent: (transaction: Transaction, student: Student, studentRef: DocumentReference) => Promise<void>,
): Promise<void> {
	await assertClassTeacher(origin.userId, classId)
	const studentRef = getStudentRef(classId, studentId)
	await runOrderedTransaction(origin, [studentRef], async (transaction) => {
		const snapshot = await transaction.get(studentRef)
		if (!snapshot.exists) throw new AppError("student-not-found", `student ${studentId} does not exist`)
		await updateStudent(transaction, parseDocument(studentSchema, snapshot), studentRef)
	})
}

export async function readActiveStudents(transaction: Transaction, classId: string): Promise<Student[]> {
	return parseDocuments(
		studentSchema,
		await transaction.get(getClassCollection(classId, "students").where("archived", "==", false)),
	)
}
