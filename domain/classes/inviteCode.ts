import { z } from "zod"
import { classScopeSchema, instantSchema } from "../schemas"

/** Omits the look-alikes 0 and O, 1, I and L, 2 and Z, 5 and S, 8 and B, and U and V. */
export const INVITE_CODE_ALPHABET = "34679ACDEFGHJKMNPQRTWXY"
export const INVITE_CODE_LENGTH = 6
export const INVITE_CODE_LIFETIME_DAYS = 30
export const MAX_FAILED_CODES_PER_HOUR = 10

/** Accepts any case, full-width characters, and spaces or dashes between the characters. */
export function normalizeInviteCode(text: string): string {
	return text
		.normalize("NFKC")
		.toUpperCase()
		.replace(/[^\p{L}\p{N}]/gu, "")
}

/** Validates an invite or transfer code as typed. `label` names it in the error message. */
export function buildCodeSchema(length: number, label: string): z.ZodString {
	return z
		.string()
		.overwrite(normalizeInviteCode)
		.regex(new RegExp(`^[A-Z0-9]{${length}}$`), `Enter the ${length} letters and numbers of the ${label}`)
}

export const inviteCodeSchema = buildCodeSchema(INVITE_CODE_LENGTH, "code")

/** A class's current code, which only its teacher reads. */
export const classInviteSchema = z.object({ code: z.string(), expiresAt: instantSchema })
export type ClassInvite = z.infer<typeof classInviteSchema>

/** `previousCode` makes a retry idempotent: a code that was already replaced is not replaced again. */
export const renewInviteCodeSchema = classScopeSchema.extend({ previousCode: z.string().nullable() })

export function buildJoinUrl(webAppUrl: string, code: string): string {
	return `${webAppUrl.replace(/\/$/, "")}/join/${code}`
}
