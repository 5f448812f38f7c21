import {
	classPreviewSchema,
	joinTargetSchema,
	toStudentChoice,
	type ClassPreview,
} from "../../../domain/classes/joinClass"
import { firestore } from "../admin"
import { defineCallable } from "../callable"
import { readLinks } from "../roster/parentLinks"
import { readJoinableClass, resolveClassId } from "./joinableClass"

export const previewClass = defineCallable(joinTargetSchema, async (target, user): Promise<ClassPreview> => {
	const classId = await resolveClassId(user, target)
	const [schoolClass, ownLinks] = await firestore.runTransaction(
		(transaction) =>
			Promise.all([
				readJoinableClass(transaction, classId, user.id),
				readLinks(transaction, classId, "parentId", user.id),
			]),
		{ readOnly: true },
	)
	const students = schoolClass.students.map((student) => ({
		...toStudentChoice(student, schoolClass.students),
		isLinked: ownLinks.some((link) => link.studentId === student.id),
	}))
	// The roster's order would reveal the hidden numbers.
	students.sort((student, otherStudent) => student.name.localeCompare(otherStudent.name))
	return classPreviewSchema.parse({ ...schoolClass, students })
})
