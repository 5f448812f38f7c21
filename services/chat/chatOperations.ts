import { doc, setDoc, updateDoc } from "firebase/firestore"
import type { OfficeHours } from "../../domain/chat/officeHours"
import type { ThreadScope } from "../../domain/chat/thread"
import type { ClassScope } from "../../domain/schemas"
import type { ServiceContext } from "../context"
import { getClassRef } from "../references"
import { getThreadCollection } from "./chatSubscriptions"

export function markThreadRead(
	context: ServiceContext,
	{ lastReadAt, ...scope }: ThreadScope & { lastReadAt: number },
): Promise<void> {
	const { userId } = context
	return setDoc(doc(getThreadCollection(context, scope, "readCursors"), userId), {
		userId,
		lastReadAt: new Date(lastReadAt),
	})
}

export function saveOfficeHours(
	context: ServiceContext,
	{ classId, ...officeHours }: ClassScope & OfficeHours,
): Promise<void> {
	return updateDoc(getClassRef(context, classId), officeHours)
}
