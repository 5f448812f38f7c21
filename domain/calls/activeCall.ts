import { z } from "zod"
import { idSchema } from "../schemas"
import { callScopeSchema } from "./callLog"

/** The other participant, as a screen shows them. */
export const peerSchema = z.object({
	id: idSchema,
	name: z.string(),
	photoFileId: idSchema.nullable(),
	/** "Minjun's mother" or "About Minjun". */
	description: z.string(),
})
export type Peer = z.infer<typeof peerSchema>

/** A user's ringing or connected call. Its existence makes the user busy. */
export const activeCallSchema = callScopeSchema.extend({
	/** Set for the callee while the call rings. */
	incomingCaller: peerSchema.nullable(),
})
