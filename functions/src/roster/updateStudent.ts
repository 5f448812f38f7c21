import { assertNumberUnused, updateStudentSchema } from "../../../domain/roster/student"
import { assertClassTeacher } from "../authorization"
import { defineCallable } from "../callable"
import { runOrderedTransaction } from "../requestOrder/requestOrder"
import { getStudentRef, readActiveStudents, readStudent } from "./students"

/** Only a changed number is checked, so that stored students who share a number can still be renamed. */
export const updateStudent = defineCallable(
	updateStudentSchema,
	async ({ classId, studentId, name, number }, user, origin) => {
		await assertClassTeacher(user.id, classId)
		const studentRef = getStudentRef(classId, studentId)
		await runOrderedTransaction(origin, [studentRef], async (transaction) => {
			const student = await readStudent(transaction, classId, studentId)
			if (number !== student.number)
				assertNumberUnused(number, await readActiveStudents(transaction, classId))
			transaction.update(studentRef, { name, number })
		})
	},
)
