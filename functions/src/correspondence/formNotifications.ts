import { uniq } from "es-toolkit"
import { formatClassName, schoolClassSchema } from "../../../domain/classes/schoolClass"
import type { Correspondence, CorrespondenceScope } from "../../../domain/correspondence/correspondence"
import { correspondenceResponseSchema, type ResponseScope } from "../../../domain/correspondence/response"
import { findUnansweredLinks } from "../../../domain/correspondence/submissionStatus"
import { parseDocuments } from "../../../domain/documents"
import { getParentLinkId, parentLinkSchema } from "../../../domain/roster/parentLink"
import { getClassCollection, getClassRef } from "../admin"
import { readDocument } from "../documents"
import { sendNotifications, type NotificationContent } from "../notifications/sendNotifications"
import { getLinkRef } from "../roster/parentLinks"

type FormNotificationContent = Pick<NotificationContent, "id" | "title" | "body">

/** Sends a notification that opens the form, for one child when `scope` has a `studentId`. */
export function sendFormNotification(
	recipientIds: string[],
	{ classId, correspondenceId, studentId }: CorrespondenceScope & { studentId?: string },
	content: FormNotificationContent,
): Promise<void> {
	const formPath = `/classes/${classId}/correspondence/${correspondenceId}`
	const path = studentId ? `${formPath}?studentId=${studentId}` : formPath
	return sendNotifications(recipientIds, { ...content, classId, senderId: null, channel: "notices", path })
}

/** Notifies a response's signer only while linked: a blocked parent's answer to a closed form is retained. */
export async function notifySigner(
	parentId: string,
	scope: ResponseScope,
	content: FormNotificationContent,
): Promise<void> {
	const link = await getLinkRef(scope.classId, getParentLinkId(parentId, scope.studentId)).get()
	if (link.exists) await sendFormNotification([parentId], scope, content)
}

interface ParentNotification {
	id: string
	heading: string
	/** Also notifies the families who answered that they take no slot or course. */
	includesDeclined?: boolean
}

/** Notifies each parent who has yet to answer for an active student. Resolves with their count. */
export async function notifyUnansweredParents(
	classId: string,
	form: Correspondence,
	{ id, heading, includesDeclined = false }: ParentNotification,
): Promise<number> {
	const [schoolClass, students, links, responses] = await Promise.all([
		readDocument(schoolClassSchema, getClassRef(classId)),
		getClassCollection(classId, "students").where("archived", "==", false).select().get(),
		getClassCollection(classId, "parentLinks").get(),
		getClassCollection(classId, "responses").where("correspondenceId", "==", form.id).get(),
	])
	const activeLinks = parseDocuments(parentLinkSchema, links).filter((link) =>
		students.docs.some((student) => student.id === link.studentId),
	)
	const unansweredLinks = findUnansweredLinks(
		activeLinks,
		parseDocuments(correspondenceResponseSchema, responses).filter(
			({ isDeclined }) => !(includesDeclined && isDeclined),
		),
	)
	const parentIds = uniq(unansweredLinks.map((link) => link.parentId))
	const title = `${heading} · ${formatClassName(schoolClass.name)}`
	await sendFormNotification(
		parentIds,
		{ classId, correspondenceId: form.id },
		{ id, title, body: form.title },
	)
	return parentIds.length
}
