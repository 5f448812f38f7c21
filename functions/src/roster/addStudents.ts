import { differenceBy } from "es-toolkit"
import { parseDocuments } from "../../../domain/documents"
import { AppError } from "../../../domain/failures"
import { addStudentsSchema, assertClassSize, studentSchema } from "../../../domain/roster/student"
import { firestore, getClassCollection } from "../admin"
import { assertClassTeacher } from "../authorization"
import { defineCallable } from "../callable"
import { getStudentRef } from "./students"

/** Adds all of the students or none. A retry updates the students that it already added. */
export const addStudents = defineCallable(addStudentsSchema, async ({ classId, students }, user) => {
	await assertClassTeacher(user.id, classId)
	await firestore.runTransaction(async (transaction) => {
		const storedStudents = parseDocuments(
			studentSchema,
			await transaction.get(getClassCollection(classId, "students")),
		)
		const otherStudents = differenceBy(storedStudents, students, ({ id }) => id).filter(
			({ archived }) => !archived,
		)
		const addedStudents = differenceBy(
			students,
			storedStudents.filter(({ archived }) => archived),
			({ id }) => id,
		)
		assertClassSize(otherStudents.length + addedStudents.length)

		const usedNumbers = new Set(otherStudents.map((student) => student.number))
		for (const { id, name, number } of addedStudents) {
			if (usedNumbers.has(number))
				throw new AppError("student-number-taken", `number ${number} is in use`, `No. ${number}`)
			usedNumbers.add(number)
			transaction.set(getStudentRef(classId, id), { name, number, archived: false })
		}
	})
})
