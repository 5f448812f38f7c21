import { formatClassName, schoolClassSchema } from "../../../domain/classes/schoolClass"
import type { Notice } from "../../../domain/notices/notice"
import { getClassRef } from "../admin"
import { findDocument } from "../documents"
import { sendNotifications } from "../notifications/sendNotifications"

interface NoticeEvent {
	classId: string
	notice: Notice
	/** Distinguishes the notifications of one notice. A recipient gets each `eventId` once. */
	eventId: string
	heading: string
}

export async function sendNoticeNotifications(
	parentIds: string[],
	{ classId, notice, eventId, heading }: NoticeEvent,
): Promise<void> {
	const schoolClass = await findDocument(schoolClassSchema, getClassRef(classId))
	if (!schoolClass) return
	await sendNotifications(parentIds, {
		id: `notice_${classId}_${notice.id}_${eventId}`,
		classId,
		senderId: schoolClass.teacherId,
		channel: "notices",
		title: `${heading} · ${formatClassName(schoolClass.name)}`,
		body: notice.title,
		path: `/classes/${classId}/notices/${notice.id}`,
	})
}
