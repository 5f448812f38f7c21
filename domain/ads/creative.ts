import { z } from "zod"
import { buildRequiredTextSchema, idSchema } from "../schemas"

export const MAX_CREATIVE_COUNT = 5

export const adCreativeSchema = z.object({
	id: idSchema,
	imageFileId: z.string().min(1, "Add an image").pipe(idSchema),
	imageAltText: buildRequiredTextSchema(120, "Describe the image"),
	headline: buildRequiredTextSchema(40, "Enter a headline"),
	tagline: buildRequiredTextSchema(60, "Enter one line of text"),
	callToAction: buildRequiredTextSchema(20, "Enter a call to action"),
})
export type AdCreative = z.infer<typeof adCreativeSchema>
