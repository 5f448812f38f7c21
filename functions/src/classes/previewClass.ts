import { classPreviewSchema, joinTargetSchema, type ClassPreview } from "../../../domain/classes/joinClass"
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
	const students = schoolClass.students.map(({ id, name, number }) => ({
		name,
		number,
		isLinked: ownLinks.some((link) => link.studentId === id),
	}))
	return classPreviewSchema.parse({ ...schoolClass, students })
})
