import { isWithinOfficeHours } from "../../../domain/chat/officeHours"
import {
	canAccessThread,
	getPeerId,
	getThreadLinkPath,
	threadSchema,
	type ThreadScope,
} from "../../../domain/chat/thread"
import { membershipSchema } from "../../../domain/classes/membership"
import { formatClassName, schoolClassSchema } from "../../../domain/classes/schoolClass"
import { getClassRef, getMembershipRef } from "../admin"
import { findDocument } from "../documents"
import { sendNotifications } from "../notifications/sendNotifications"
import { getThreadRef } from "./threads"

interface ThreadNotification {
	id: string
	senderId: string
	channel: "chat" | "calls"
	body: string
	sentAt: number
	isSilent?: boolean
}

/** Notifies the participant who is not the sender; a teacher, silently outside office hours. */
export async function notifyPeer(
	scope: ThreadScope,
	{ sentAt, isSilent = false, ...content }: ThreadNotification,
): Promise<void> {
	const { classId } = scope
	const [thread, schoolClass] = await Promise.all([
		findDocument(threadSchema, getThreadRef(scope)),
		findDocument(schoolClassSchema, getClassRef(classId)),
	])
	if (!thread || !schoolClass) return
	const recipientId = getPeerId(thread, content.senderId)
	const membership = await findDocument(membershipSchema, getMembershipRef(classId, recipientId))
	if (!membership || !canAccessThread(thread, membership)) return

	const isForTeacher = recipientId === thread.teacherId
	await sendNotifications([recipientId], {
		...content,
		classId,
		title: `${isForTeacher ? thread.parentName : schoolClass.teacherName} · ${formatClassName(schoolClass.name)}`,
		path: getThreadLinkPath(scope),
		isSilent: isSilent || (isForTeacher && !isWithinOfficeHours(schoolClass, sentAt)),
	})
}
