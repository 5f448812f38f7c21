import { z } from "zod"
import { attachmentSchema } from "../media/attachment"
import { observationSchema, type ObservationKey } from "../observations/observation"
import { idSchema, type ClassScope } from "../schemas"

export const recordKindSchema = z.enum(["photo", "video", "audio", "note"])
export type RecordKind = z.infer<typeof recordKindSchema>

/** Parents read the whole document, so it names students by ID only. */
export const classRecordSchema = observationSchema.extend({
	studentIds: z.array(idSchema),
	kind: recordKindSchema,
	/** Null exactly when `kind` is "note". */
	attachment: attachmentSchema.nullable(),
})
export type ClassRecord = z.infer<typeof classRecordSchema>

export type RecordScope = ClassScope & { recordId: string }

export function getRecordKey({ classId, recordId }: RecordScope): ObservationKey {
	return { classId, itemCollection: "classRecords", itemId: recordId }
}
