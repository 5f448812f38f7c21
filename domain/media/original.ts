import { z } from "zod"
import { idSchema, instantSchema } from "../schemas"
import { attachmentSchema, mediaKindSchema } from "./attachment"

/** Where a picked file goes once it is compressed. */
const originalTargetSchema = z.discriminatedUnion("kind", [
	z.object({ kind: z.literal("album"), classId: idSchema, albumId: idSchema }),
	z.object({ kind: z.literal("chat"), classId: idSchema, threadId: idSchema }),
	z.object({ kind: z.literal("draft"), name: z.string() }),
])
export type OriginalTarget = z.infer<typeof originalTargetSchema>

/** A picked file or a recording that has not reached its outbox item or draft yet. */
export const originalSchema = z.object({
	/** Also the ID of the staged file and of the outbox item, so that a repeated attempt doubles nothing. */
	fileId: idSchema,
	thumbnailFileId: idSchema,
	target: originalTargetSchema,
	/** `batchId` and `pickedAt` are shared by the files picked together; `index` is their order. */
	batchId: idSchema,
	pickedAt: instantSchema,
	index: z.int(),
	/** Of a recording, only `kind` and `durationSec` are known before it is read. */
	file: z.object({
		/** The picker's temporary file. It is read only if the move to the originals area did not happen. */
		uri: z.string(),
		kind: mediaKindSchema,
		name: z.string(),
		mime: z.string(),
		sizeBytes: z.number(),
		durationSec: z.number().nullable(),
	}),
	/** How often compression has started. */
	attemptCount: z.int(),
	/** Null until the file is compressed. */
	attachment: attachmentSchema.nullable(),
})
export type Original = z.infer<typeof originalSchema>
