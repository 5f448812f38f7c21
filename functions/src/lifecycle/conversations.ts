import type { Query } from "firebase-admin/firestore"
import { activeCallSchema } from "../../../domain/calls/activeCall"
import { isCallActive } from "../../../domain/calls/callLog"
import { finishCall } from "../../../domain/calls/callTransitions"
import { getThreadMediaItem } from "../../../domain/chat/thread"
import { getOwningClassId } from "../admin"
import { deleteDocumentTree } from "../bulkWrites"
import { activeCalls, modifyCall } from "../calls/callStore"
import { findDocument } from "../documents"
import { deleteItemFiles } from "../media/mediaFiles"

/** Drops the user's ringing or connected call; with `classId`, only a call in that class. */
export async function dropActiveCall(userId: string, classId?: string): Promise<void> {
	const scope = await findDocument(activeCallSchema, activeCalls.doc(userId))
	if (!scope || (classId !== undefined && scope.classId !== classId)) return
	await modifyCall(scope, (call) => (isCallActive(call) ? finishCall(call, "dropped", Date.now()) : call))
}

/** Deletes the threads with their messages, calls, photos and recordings. */
export async function deleteMatchingThreads(query: Query): Promise<void> {
	for (const { ref } of (await query.select().get()).docs) {
		await deleteItemFiles(getThreadMediaItem({ classId: getOwningClassId(ref), threadId: ref.id }))
		await deleteDocumentTree(ref)
	}
}
