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

/** The notification opens the form, for one child when there is a `studentId`. */
type FormNotificationScope = CorrespondenceScope & { studentId?: string }

function buildFormNotification(
	{ classId, correspondenceId, studentId }: FormNotificationScope,
	content: FormNotificationContent,
): NotificationContent {
	const formPath = `/classes/${classId}/correspondence/${correspondenceId}`
	const path = studentId ? `${formPath}?studentId=${studentId}` : formPath
	return { ...content, classId, senderId: null, channel: "notices", path }
}

export function sendFormNotification(
	recipientIds: string[],
	scope: FormNotificationScope,
	content: FormNotificationContent,
): Promise<void> {
	return sendNotifications(recipientIds, buildFormNotification(scope, content))
}

interface PreparedNotification {
	parentIds: string[]
	content: NotificationContent
}

/** Addresses a response's signer only while linked: a blocked parent's answer to a closed form is retained. */
export async function prepareSignerNotification(
	parentId: string,
	scope: ResponseScope,
	content: FormNotificationContent,
): Promise<PreparedNotification> {
	const link = await getLinkRef(scope.classId, getParentLinkId(parentId, scope.studentId)).get()
	return { parentIds: link.exists ? [parentId] : [], content: buildFormNotification(scope, content) }
}

interface ParentNotification {
	id: string
	heading: string
	/** Also notifies the families who answered that they take no slot or course. */
	isIncludingDeclined?: boolean
}

/** Addresses a notification to each parent who has yet to answer for an active student. */
export async function prepareParentNotification(
	classId: string,
	form: Correspondence,
	{ id, heading, isIncludingDeclined = false }: ParentNotification,
): Promise<PreparedNotification> {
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
			({ isDeclined }) => !(isIncludingDeclined && isDeclined),
		),
	)
	const parentIds = uniq(unansweredLinks.map((link) => link.parentId))
	const title = `${heading} · ${formatClassName(schoolClass.name)}`
	const scope = { classId, correspondenceId: form.id }
	return { parentIds, content: buildFormNotification(scope, { id, title, body: form.title }) }
}

/** Resolves with the number of recipients. */
export async function notifyUnansweredParents(
	classId: string,
	form: Correspondence,
	notification: ParentNotification,
): Promise<number> {
	const { parentIds, content } = await prepareParentNotification(classId, form, notification)
	await sendNotifications(parentIds, content)
	return parentIds.length
}
