import { z } from "zod"
import { idSchema } from "../schemas"

/** The ID is derived from the name, so hiding an advertiser covers all of its campaigns. */
export const advertiserSchema = z.object({ id: idSchema, name: z.string() })
export type Advertiser = z.infer<typeof advertiserSchema>
