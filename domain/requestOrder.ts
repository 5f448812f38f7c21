import { z } from "zod"
import { AppError, type Failure } from "./failures"
import { instantSchema } from "./schemas"

/** Sent beside a callable's input: when the user acted, by the device's clock. Without it, a request is unordered. */
export const requestTimeSchema = z.object({ requestedAt: instantSchema })
export type RequestTime = z.infer<typeof requestTimeSchema>

/** The same account has changed the target with a later request, whose time is `latestRequestedAt`. */
export class SupersededRequestError extends AppError {
	override readonly details: Failure & { latestRequestedAt: number }

	constructor(requestedAt: number, latestRequestedAt: number) {
		super("request-superseded", `requestedAt ${requestedAt} precedes ${latestRequestedAt}`)
		this.details = { reason: "request-superseded", latestRequestedAt }
	}
}

const supersededErrorSchema = z.object({ details: z.object({ latestRequestedAt: instantSchema }) })

/** Null unless `error` is a callable's reply to a superseded request. */
export function findLatestRequestedAt(error: unknown): number | null {
	return supersededErrorSchema.safeParse(error).data?.details.latestRequestedAt ?? null
}
