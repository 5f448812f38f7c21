import { onDocumentUpdated } from "firebase-functions/firestore"
import { formatClassName, schoolClassSchema } from "../../../domain/classes/schoolClass"
import { parseDocument } from "../../../domain/documents"
import { getClassRef, getUserRef } from "../admin"
import { syncClassThreads } from "../chat/syncThreads"
import { findDocument } from "../documents"
import { listParentIds, sendNotifications } from "../notifications/sendNotifications"
import { dropActiveCall } from "./conversations"

/** They hold the names of students and parents, and previews of messages. */
async function deleteClassNotifications(userId: string, classId: string, retainedId: string): Promise<void> {
	const { docs } = await getUserRef(userId)
		.collection("notificationRequests")
		.where("classId", "==", classId)
		.select()
		.get()
	await Promise.all(docs.filter(({ id }) => id !== retainedId).map(({ ref }) => ref.delete()))
}

/** Gives the parents threads with the new teacher, and notifies them and the previous teacher. */
export const handleClassTransferred = onDocumentUpdated(
	{ document: "classes/{classId}", retry: true },
	async ({ data, params: { classId } }) => {
		if (!data || data.before.get("teacherId") === data.after.get("teacherId")) return
		const previousTeacherId = parseDocument(schoolClassSchema, data.before).teacherId
		const schoolClass = await findDocument(schoolClassSchema, getClassRef(classId))
		// The class was deleted or transferred again before this event was delivered.
		if (!schoolClass || schoolClass.teacherId !== data.after.get("teacherId")) return

		await dropActiveCall(previousTeacherId, classId)
		await syncClassThreads(classId)

		const { name, teacherId, teacherName } = schoolClass
		const id = `transfer_${classId}_${data.after.updateTime.toMillis()}`
		const notification = { id, classId, senderId: teacherId, channel: "notices" as const }
		await deleteClassNotifications(previousTeacherId, classId, id)
		// A late event must not write under a profile that has been purged.
		if ((await getUserRef(previousTeacherId).get()).exists) {
			await sendNotifications([previousTeacherId], {
				...notification,
				title: `Class transferred · ${formatClassName(name)}`,
				body: `${teacherName} has taken over this class.`,
				path: "/",
			})
		}
		await sendNotifications(await listParentIds(classId), {
			...notification,
			title: `New teacher · ${formatClassName(name)}`,
			body: `${teacherName} now teaches this class. You have a new chat with them.`,
			path: `/classes/${classId}/threads`,
		})
	},
)
