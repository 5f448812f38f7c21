import { noop } from "es-toolkit/function/noop"
import { doc, updateDoc, type DocumentReference } from "firebase/firestore"
import { getProfileMediaItem } from "../../domain/account/profile"
import { userSchema, type User } from "../../domain/auth/user"
import type { PickedFile } from "../../domain/media/localFile"
import type { ServiceContext } from "../context"
import { releaseAttachment, stageResizedPhoto, uploadAttachment } from "../media/attachments"
import { defineDocumentSubscription } from "../subscriptions/firestoreSubscriptions"

const PROFILE_PHOTO_DIMENSION_PX = 512

export function getProfileRef({ firestore, userId }: ServiceContext): DocumentReference {
	return doc(firestore, "users", userId)
}

export const profileSubscription = defineDocumentSubscription("profile", userSchema, getProfileRef)

export function updateProfile(
	context: ServiceContext,
	changes: Partial<Pick<User, "displayName" | "photoFileId" | "isSoundEnabled">>,
): Promise<void> {
	return updateDoc(getProfileRef(context), changes)
}

async function uploadProfilePhoto(context: ServiceContext, photo: PickedFile): Promise<string> {
	const attachment = await stageResizedPhoto(context, photo, PROFILE_PHOTO_DIMENSION_PX)
	try {
		await uploadAttachment(context, attachment, getProfileMediaItem(context.userId), noop)
		return attachment.fileId
	} finally {
		await releaseAttachment(context, attachment)
	}
}

/** Null removes the photo. A trigger deletes the previous photo's file. */
export async function setProfilePhoto(context: ServiceContext, photo: PickedFile | null): Promise<void> {
	await updateProfile(context, { photoFileId: photo && (await uploadProfilePhoto(context, photo)) })
}
