import type { DocumentReference, Transaction } from "firebase-admin/firestore"
import { parseDocument, parseDocuments } from "../../../domain/documents"
import { AppError } from "../../../domain/failures"
import { studentSchema, type Student } from "../../../domain/roster/student"
import { getClassCollection } from "../admin"

export function getStudentRef(classId: string, studentId: string): DocumentReference {
	return getClassCollection(classId, "students").doc(studentId)
}

export async function readStudent(
	transaction: Transaction,
	classId: string,
	studentId: string,
): Promise<Student> {
	const snapshot = await transaction.get(getStudentRef(classId, studentId))
	if (!snapshot.exists) throw new AppError("student-not-found", `student ${studentId} does not exist`)
	return parseDocument(studentSchema, snapshot)
}

export async function readActiveStudents(transaction: Transaction, classId: string): Promise<Student[]> {
	return parseDocuments(
		studentSchema,
		await transaction.get(getClassCollection(classId, "students").where("archived", "==", false)),
	)
}
