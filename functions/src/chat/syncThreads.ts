import { union } from "es-toolkit"
import type { DocumentData } from "firebase-admin/firestore"
import { threadSchema } from "../../../domain/chat/thread"
import { schoolClassSchema } from "../../../domain/classes/schoolClass"
import { parseDocument, parseDocuments } from "../../../domain/documents"
import { getParentLinkId, parentLinkSchema, type ParentLink } from "../../../domain/roster/parentLink"
import { firestore, getClassCollection, getClassRef } from "../admin"
import { findDocument } from "../documents"
import { getLinkRef } from "../roster/parentLinks"
import { getThreadId, getThreadRef } from "./threads"

const EMPTY_SUMMARY = { lastMessage: null, teacherUnreadCount: 0, parentUnreadCount: 0 }

function getLinkFields({ parentName, parentPhotoFileId, relation, status }: ParentLink): DocumentData {
	return { parentName, parentPhotoFileId, relation, linkStatus: status, isActive: true }
}

export function buildNewThread(teacherId: string, link: ParentLink): DocumentData {
	const { classId, parentId, studentId } = link
	return { classId, teacherId, parentId, studentId, ...getLinkFields(link), ...EMPTY_SUMMARY }
}

/** Makes the current teacher's thread match the current state of one parent link. Idempotent. */
export function syncThread(classId: string, linkId: string): Promise<void> {
	return firestore.runTransaction(async (transaction) => {
		const [classSnapshot, linkSnapshot] = await transaction.getAll(
			getClassRef(classId),
			getLinkRef(classId, linkId),
		)
		if (!classSnapshot?.exists) return
		const { teacherId } = parseDocument(schoolClassSchema, classSnapshot)
		const newThreadRef = getThreadRef({ classId, threadId: getThreadId(teacherId, linkId) })
		// Threads stored before version 1.2.0 keep their IDs, which files and notifications refer to.
		const unhashedThreadRef = getThreadRef({ classId, threadId: `${teacherId}_${linkId}` })
		const thread = (await transaction.getAll(unhashedThreadRef, newThreadRef)).find(({ exists }) => exists)
		if (!linkSnapshot?.exists) {
			if (thread) transaction.update(thread.ref, { isActive: false })
			return
		}
		const link = parseDocument(parentLinkSchema, linkSnapshot)
		if (thread) transaction.update(thread.ref, getLinkFields(link))
		else transaction.set(newThreadRef, buildNewThread(teacherId, link))
	})
}

/** Gives every parent link a thread with the current teacher and deactivates all other threads. Idempotent. */
export async function syncClassThreads(classId: string): Promise<void> {
	const [schoolClass, links, activeThreads] = await Promise.all([
		findDocument(schoolClassSchema, getClassRef(classId)),
		getClassCollection(classId, "parentLinks").select().get(),
		getClassCollection(classId, "threads").where("isActive", "==", true).get(),
	])
	if (!schoolClass) return
	const threads = parseDocuments(threadSchema, activeThreads)
	const linkIds = union(
		links.docs.map((link) => link.id),
		threads.map((thread) => getParentLinkId(thread.parentId, thread.studentId)),
	)
	await Promise.all([
		...threads
			.filter((thread) => thread.teacherId !== schoolClass.teacherId)
			.map((thread) => getThreadRef({ classId, threadId: thread.id }).update({ isActive: false })),
		...linkIds.map((linkId) => syncThread(classId, linkId)),
	])
}
