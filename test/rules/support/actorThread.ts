import { seedThread } from "../../../dev/seed/builders/chat"

export const PARTICIPANTS = ["teacher", "parent"]

/** The thread between an access table's `teacher` and `parent`. */
export async function seedActorThread({ classId, classPath, student, actors }) {
	const scope = await seedThread(classId, {
		teacherId: actors.teacher.id,
		parentId: actors.parent.id,
		studentId: student.id,
	})
	return { scope, threadPath: `${classPath}/threads/${scope.threadId}` }
}
