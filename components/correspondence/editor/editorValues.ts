import { z } from "zod"
import { correspondenceContentSchema } from "../../../domain/correspondence/correspondence"
import { draftContentSchema } from "../../../domain/correspondence/correspondenceInput"
import { findPublicationErrors } from "../../../domain/correspondence/publication"
import { addValidation } from "../../../domain/correspondence/validationError"

// The ID is a form value so that restored values keep the form that their uploads belong to.
const ID_FIELD = { correspondenceId: z.string() }

export const editorValuesSchema = correspondenceContentSchema.extend(ID_FIELD)
export type EditorValues = z.infer<typeof editorValuesSchema>

export const draftValuesSchema: z.ZodType<EditorValues, EditorValues> = draftContentSchema.extend(ID_FIELD)
export const publicationValuesSchema = addValidation(draftValuesSchema, (values) =>
	findPublicationErrors(values, Date.now()),
)
