import { assertNumberUnused, updateStudentSchema } from "../../../domain/roster/student"
import { defineCallable } from "../callable"
import { readActiveStudents, runStudentUpdate } from "./students"

/** Only a changed number is checked, so that stored students who share a number can still be renamed. */
export const updateStudent = defineCallable(
	updateStudentSchema,
	({ name, number, ...scope }, _user, origin) =>
		runStudentUpdate(origin, scope, async (transaction, student, studentRef) => {
			if (number !== student.number)
				assertNumberUnused(number, await readActiveStudents(transaction, scope.classId))
			transaction.update(studentRef, { name, number })
		}),
)
