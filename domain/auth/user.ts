import { z } from "zod"
import { buildRequiredTextSchema, idSchema, instantSchema, MAX_NAME_LENGTH } from "../schemas"

export const roleSchema = z.enum(["teacher", "parent"])
export type Role = z.infer<typeof roleSchema>

export const authProviderSchema = z.enum(["education", "google", "apple", "kakao"])
export type AuthProvider = z.infer<typeof authProviderSchema>

export const displayNameSchema = buildRequiredTextSchema(MAX_NAME_LENGTH, "Enter your name")

export const userSchema = z.object({
	id: idSchema,
	role: roleSchema,
	authProvider: authProviderSchema,
	displayName: z.string(),
	photoFileId: idSchema.nullable(),
	isSoundEnabled: z.boolean(),
	isOperator: z.boolean(),
	createdAt: instantSchema,
	deletionRequestedAt: instantSchema.nullable(),
})
export type User = z.infer<typeof userSchema>

/** What a device stores about the signed-in account, and the result of `createUserProfile`. */
export const sessionSchema = z.object({ userId: idSchema, role: roleSchema })
export type Session = z.infer<typeof sessionSchema>
