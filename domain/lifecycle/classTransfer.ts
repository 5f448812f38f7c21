import { z } from "zod"
import { buildCodeSchema } from "../classes/inviteCode"
import { schoolClassSchema } from "../classes/schoolClass"
import { classScopeSchema, instantSchema } from "../schemas"

/** Longer than an invite code, because it opens every private note of a class. */
export const TRANSFER_CODE_LENGTH = 8
export const TRANSFER_CODE_LIFETIME_DAYS = 3

export const transferCodeInputSchema = z.object({
	code: buildCodeSchema(TRANSFER_CODE_LENGTH, "transfer code"),
})

/** A class's pending transfer, which only its teacher reads. */
export const classTransferSchema = z.object({ code: z.string(), expiresAt: instantSchema })
export type ClassTransfer = z.infer<typeof classTransferSchema>

/** What a teacher sees of a class before accepting it. It names no student. */
export const transferPreviewSchema = schoolClassSchema
	.pick({ id: true, name: true, school: true, teacherName: true, grade: true, year: true })
	.extend({ studentCount: z.int() })
export type TransferPreview = z.infer<typeof transferPreviewSchema>

/** `classId` makes a retry idempotent: the first request consumes `code`. */
export const acceptTransferSchema = transferCodeInputSchema.extend(classScopeSchema.shape)
