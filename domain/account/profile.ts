import { z } from "zod"
import { displayNameSchema } from "../auth/user"
import type { MediaItem } from "../media/mediaFile"

export const profileNameSchema = z.object({ displayName: displayNameSchema })
export type ProfileName = z.infer<typeof profileNameSchema>

/** `fallbackName` applies when the Firebase ID token holds no name. */
export const createUserProfileSchema = z.object({ fallbackName: z.string() })

/** The account to delete is always the one in the ID token. */
export const accountDeletionSchema = z.object({})

export function getProfileMediaItem(userId: string): MediaItem {
	return { classId: null, itemCollection: "users", itemId: userId }
}
