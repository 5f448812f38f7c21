import type { DocumentReference } from "firebase-admin/firestore"
import { userSchema, type Role, type User } from "../../../domain/auth/user"
import { firestore, getUserRef } from "../admin"
import { parseOptionalDocument } from "../documents"

/** A profile is readable only by its owner, so others see these fields on a class or a parent link. */
const COPY_FIELDS = {
	teacher: { userId: "teacherId", name: "teacherName", photoFileId: "teacherPhotoFileId" },
	parent: { userId: "parentId", name: "parentName", photoFileId: "parentPhotoFileId" },
}

async function findCopyRefs(userId: string, role: Role): Promise<DocumentReference[]> {
	const query =
		role === "teacher"
			? firestore.collection("classes").where("teacherId", "==", userId)
			: firestore.collectionGroup("parentLinks").where("parentId", "==", userId)
	return (await query.select().get()).docs.map((document) => document.ref)
}

/**
 * Copies the profile as it is now, not as an event describes it, so that the order of events does not
 * matter. Resolves with that profile, or null if it no longer exists.
 */
export async function updateProfileCopies(userId: string, role: Role): Promise<User | null> {
	const fields = COPY_FIELDS[role]
	const copyRefs = await findCopyRefs(userId, role)
	return firestore.runTransaction(async (transaction) => {
		const [userSnapshot, ...copies] = await transaction.getAll(getUserRef(userId), ...copyRefs)
		const user = parseOptionalDocument(userSchema, userSnapshot)
		if (!user || user.deletionRequestedAt !== null) return user
		// Since the query, a class may have been transferred or a link deleted.
		for (const copy of copies.filter((snapshot) => snapshot.get(fields.userId) === userId)) {
			transaction.update(copy.ref, {
				[fields.name]: user.displayName,
				[fields.photoFileId]: user.photoFileId,
			})
		}
		return user
	})
}
