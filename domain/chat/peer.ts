import type { Peer } from "../calls/activeCall"
import type { SchoolClass } from "../classes/schoolClass"
import { formatRelationToStudent } from "../roster/parentLink"
import type { Thread } from "./thread"

/** The other participant of `thread`, as `userId` sees them. */
export function buildPeer(
	thread: Thread,
	userId: string,
	schoolClass: SchoolClass,
	studentName: string,
): Peer {
	if (userId === thread.teacherId) {
		return {
			id: thread.parentId,
			name: thread.parentName,
			photoFileId: thread.parentPhotoFileId,
			description: formatRelationToStudent(thread.relation, studentName),
		}
	}
	return {
		id: thread.teacherId,
		name: schoolClass.teacherName,
		photoFileId: schoolClass.teacherPhotoFileId,
		description: `About ${studentName}`,
	}
}
