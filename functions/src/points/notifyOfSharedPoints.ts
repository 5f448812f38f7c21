import { formatClassName, type SchoolClass } from "../../../domain/classes/schoolClass"
import { parseDocuments } from "../../../domain/documents"
import type { PointEntry } from "../../../domain/points/pointEntry"
import { getChildPagePath } from "../../../domain/reports/reportScope"
import { parentLinkSchema } from "../../../domain/roster/parentLink"
import { studentSchema } from "../../../domain/roster/student"
import { toCalendarDate } from "../../../domain/time"
import { getClassCollection } from "../admin"
import { findDocument } from "../documents"
import { sendNotifications } from "../notifications/sendNotifications"
import { getStudentRef } from "../roster/students"

async function notifyConfirmedParents(
	schoolClass: SchoolClass,
	studentId: string,
	today: string,
): Promise<void> {
	const classId = schoolClass.id
	const [student, links] = await Promise.all([
		findDocument(studentSchema, getStudentRef(classId, studentId)),
		getClassCollection(classId, "parentLinks")
			.where("studentId", "==", studentId)
			.where("status", "==", "confirmed")
			.get(),
	])
	if (!student || student.archived) return
	const parentIds = parseDocuments(parentLinkSchema, links).map((link) => link.parentId)
	await sendNotifications(parentIds, {
		// The ID limits each parent to one notification a day for each child.
		id: `points_${classId}_${studentId}_${today}`,
		classId,
		senderId: schoolClass.teacherId,
		channel: "notices",
		title: `Points update · ${formatClassName(schoolClass.name)}`,
		body: `See what's new for ${student.name}.`,
		path: getChildPagePath({ classId, studentId }),
	})
}

/** Notifies the parents of the `entries` that became shared today. Idempotent. */
export async function notifyOfSharedPoints(
	schoolClass: SchoolClass,
	entries: PointEntry[],
	nowMs: number,
): Promise<void> {
	const today = toCalendarDate(nowMs, schoolClass.timeZone)
	await Promise.all(
		entries
			.filter(({ sharedAt }) => sharedAt !== null && toCalendarDate(sharedAt, schoolClass.timeZone) === today)
			.map((entry) => notifyConfirmedParents(schoolClass, entry.studentId, today)),
	)
}
