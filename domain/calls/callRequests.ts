import { z } from "zod"
import { idSchema } from "../schemas"
import { callLogSchema, callScopeSchema } from "./callLog"

const callActionSchema = z.discriminatedUnion("kind", [
	z.object({ kind: z.literal("answer"), answerId: idSchema }),
	z.object({ kind: z.enum(["decline", "hangUp", "reportDrop", "heartbeat"]) }),
	z.object({
		kind: z.enum(["requestRecording", "acknowledgeRecording", "stopRecording"]),
		recordingId: idSchema,
	}),
])
export type CallAction = z.infer<typeof callActionSchema>

export const callUpdateSchema = callScopeSchema.extend({ action: callActionSchema })
export type CallUpdate = z.infer<typeof callUpdateSchema>

export const iceServerListSchema = z.array(
	z.object({
		urls: z.union([z.string(), z.array(z.string())]),
		username: z.string().optional(),
		credential: z.string().optional(),
	}),
)
export type IceServer = z.infer<typeof iceServerListSchema>[number]

/** `call` is null when the call does not exist. */
export const callReplySchema = z.object({ call: callLogSchema.nullable(), iceServers: iceServerListSchema })
export type CallReply = z.infer<typeof callReplySchema>
