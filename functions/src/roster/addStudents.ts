import { differenceBy } from "es-toolkit"
import { parseDocuments } from "../../../domain/documents"
import {
	addStudentsSchema,
	assertClassSize,
	assertNumberUnused,
	studentSchema,
} from "../../../domain/roster/student"
import { getClassCollection } from "../admin"
import { assertClassTeacher } from "../authorization"
import { defineCallable } from "../callable"
import { runOrderedTransaction } from "../requestOrder/requestOrder"
import { getStudentRef } from "./students"

/** Adds all of the students or none. A retry updates the students that it already added. */
export const addStudents = defineCallable(addStudentsSchema, async ({ classId, students }, user, origin) => {
	await assertClassTeacher(user.id, classId)
	assertClassSize(students.length)
	const studentRefs = students.map(({ id }) => getStudentRef(classId, id))
	await runOrderedTransaction(origin, studentRefs, async (transaction) => {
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

		for (const [index, { id, name, number }] of addedStudents.entries()) {
			assertNumberUnused(number, [...otherStudents, ...addedStudents.slice(0, index)])
			transaction.set(getStudentRef(classId, id), { name, number, archived: false })
		}
	})
})
