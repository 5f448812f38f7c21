import { AppError } from "../../../domain/failures"
import { mediaFileSchema, removeMediaFileSchema } from "../../../domain/media/mediaFile"
import { assertClassMember } from "../authorization"
import { defineCallable } from "../callable"
import { findDocument } from "../documents"
import { isFileInUse } from "./fileUsage"
import { deleteMediaFile, mediaFiles } from "./mediaFiles"

/** Removes an upload that its item does not use. A file in use is deleted with its item. */
export const removeMediaFile = defineCallable(removeMediaFileSchema, async ({ fileId }, user) => {
	const file = await findDocument(mediaFileSchema, mediaFiles.doc(fileId))
	if (!file) return
	if (file.ownerId !== user.id)
		throw new AppError("permission-denied", `user ${user.id} does not own file ${fileId}`)
	if (file.classId !== null) await assertClassMember(user.id, file.classId)
	if (await isFileInUse(file)) throw new AppError("permission-denied", `file ${fileId} is in use by its item`)
	await deleteMediaFile(mediaFiles.doc(fileId))
})
