import { getThreadMediaItem, type ThreadScope } from "../../../domain/chat/thread"
import { getParentLinkId } from "../../../domain/roster/parentLink"
import { MINUTE_MS } from "../../../domain/time"
import { getClassRef } from "../../../functions/src/admin"
import { getThreadId } from "../../../functions/src/chat/threads"
import { seedMessages, seedReadCursor, seedThread, type MessageSeed } from "../builders/chat"
import { seedAttachment } from "../builders/media"
import { demoClasses, getDemoInstant, mainDemoClass, type DemoClass, type DemoLink } from "../demoSchool"
import { createSamplePhoto } from "../sampleFiles"
import { DEMO_CONVERSATIONS, PHOTO_MARKER, VOLCANO_SVG, type DemoLine } from "./chatContent"

export function getDemoThreadScope(parentId: string, studentId: string): ThreadScope {
	return {
		classId: mainDemoClass.id,
		threadId: getThreadId(mainDemoClass.teacher.id, getParentLinkId(parentId, studentId)),
	}
}

async function buildMessage(
	scope: ThreadScope,
	senderId: string,
	[, time, text]: DemoLine,
	nowMs: number,
): Promise<MessageSeed> {
	const sentAt = typeof time === "number" ? nowMs - time * MINUTE_MS : getDemoInstant(nowMs, ...time)
	if (text !== PHOTO_MARKER) return { senderId, sentAt, text }
	const photo = await createSamplePhoto("Volcano.jpg", VOLCANO_SVG)
	return { senderId, sentAt, photo: await seedAttachment(getThreadMediaItem(scope), senderId, photo) }
}

async function seedDemoThread(
	{ id: classId, teacher }: DemoClass,
	{ parent, studentId }: DemoLink,
	nowMs: number,
): Promise<void> {
	const scope = await seedThread(classId, { teacherId: teacher.id, parentId: parent.id, studentId })
	const conversation = DEMO_CONVERSATIONS.find(
		(candidate) => candidate.parentName === parent.name && candidate.studentId === studentId,
	)
	if (!conversation) return
	const userIds = { teacher: teacher.id, parent: parent.id }
	const messages = await Promise.all(
		conversation.lines.map((line) => buildMessage(scope, userIds[line[0]], line, nowMs)),
	)
	const lastReadAt = messages.at(-1 - conversation.unreadCount)?.sentAt ?? 0
	await Promise.all(Object.values(userIds).map((userId) => seedReadCursor(scope, userId, lastReadAt)))
	await seedMessages(
		scope,
		messages.map((message, index) => ({ ...message, id: `message-${index + 1}` })),
	)
}

export async function seedDemoChat(nowMs: number): Promise<void> {
	await Promise.all([
		getClassRef(mainDemoClass.id).update({ officeHoursStart: "08:30", officeHoursEnd: "17:00" }),
		...demoClasses.flatMap((demoClass) =>
			demoClass.links.map((link) => seedDemoThread(demoClass, link, nowMs)),
		),
	])
}
