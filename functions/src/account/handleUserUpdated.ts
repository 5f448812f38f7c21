import { onDocumentUpdated } from "firebase-functions/firestore"
import { getProfileMediaItem } from "../../../domain/account/profile"
import { userSchema } from "../../../domain/auth/user"
import { parseDocument } from "../../../domain/documents"
import { deleteDetachedFiles } from "../media/mediaFiles"
import { updateProfileCopies } from "./profileCopies"

/** Publishes a new name or photo to the user's classes, then deletes the replaced photo. */
export const handleUserUpdated = onDocumentUpdated(
	{ document: "users/{userId}", retry: true },
	async ({ data }) => {
		if (!data) return
		const before = parseDocument(userSchema, data.before)
		const after = parseDocument(userSchema, data.after)
		if (before.displayName === after.displayName && before.photoFileId === after.photoFileId) return
		const current = await updateProfileCopies(after.id, after.role)
		if (before.photoFileId !== null && before.photoFileId !== current?.photoFileId)
			await deleteDetachedFiles(getProfileMediaItem(after.id), [before.photoFileId])
	},
)
