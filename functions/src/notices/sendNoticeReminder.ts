import { FieldValue } from "firebase-admin/firestore"
import { parseDocuments } from "../../../domain/documents"
import { noticeSchema } from "../../../domain/notices/notice"
import {
	findReminderRecipientIds,
	isNoticeUnread,
	noticeReadSchema,
	sendNoticeReminderSchema,
} from "../../../domain/notices/noticeRead"
import { parentLinkSchema } from "../../../domain/roster/parentLink"
import { studentSchema } from "../../../domain/roster/student"
import { getClassCollection } from "../admin"
import { assertClassTeacher } from "../authorization"
import { defineCallable } from "../callable"
import { readDocument } from "../documents"
import { getNoticeReadSummaryRef, getNoticeRef } from "./references"
import { sendNoticeNotifications } from "./sendNoticeNotifications"

export const sendNoticeReminder = defineCallable(
	sendNoticeReminderSchema,
	async ({ classId, noticeId, reminderId }, user) => {
		await assertClassTeacher(user.id, classId)
		const [notice, students, links, reads] = await Promise.all([
			readDocument(noticeSchema, getNoticeRef(classId, noticeId)),
			getClassCollection(classId, "students").where("archived", "==", false).get(),
			getClassCollection(classId, "parentLinks").get(),
			// The summary may lag behind the reads.
			getClassCollection(classId, "noticeReads").where("noticeId", "==", noticeId).get(),
		])
		const readerIds = parseDocuments(noticeReadSchema, reads)
			.filter((read) => !isNoticeUnread(notice, read))
			.map((read) => read.userId)
		const recipientIds = findReminderRecipientIds(
			parseDocuments(studentSchema, students),
			parseDocuments(parentLinkSchema, links),
			readerIds,
		)

		await sendNoticeNotifications(recipientIds, {
			classId,
			notice,
			eventId: reminderId,
			heading: "Please read",
		})
		await getNoticeReadSummaryRef(classId, noticeId).set(
			{ remindedAt: FieldValue.serverTimestamp() },
			{ merge: true },
		)
		return { recipientCount: recipientIds.length }
	},
)
