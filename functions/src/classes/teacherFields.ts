import type { User } from "../../../domain/auth/user"
import type { SchoolClass } from "../../../domain/classes/schoolClass"

/** displayName is empty until the user enters one; the profile trigger then replaces this copy. */
export function getTeacherFields(
	teacher: User,
): Pick<SchoolClass, "teacherId" | "teacherName" | "teacherPhotoFileId"> {
	return {
		teacherId: teacher.id,
		teacherName: teacher.displayName || "Teacher",
		teacherPhotoFileId: teacher.photoFileId,
	}
}
