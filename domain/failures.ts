import { z } from "zod"
import { failureMessages } from "./failureMessages"

export type FailureReason = keyof typeof failureMessages

function isFailureReason(value: unknown): value is FailureReason {
	return typeof value === "string" && Object.hasOwn(failureMessages, value)
}

export const failureSchema = z.object({
	reason: z.custom<FailureReason>(isFailureReason),
	/** User-visible name of what failed, such as a file name or "Row 4". */
	subject: z.string().nullish(),
})
export type Failure = z.infer<typeof failureSchema>

/** An expected failure. `message` is for logs; users see the text that `reason` maps to. */
export class AppError extends Error {
	readonly details: Failure

	constructor(reason: FailureReason, message: string, subject?: string) {
		super(message)
		this.name = "AppError"
		this.details = subject === undefined ? { reason } : { reason, subject }
	}
}

const REASON_BY_FIREBASE_CODE: Record<string, FailureReason> = {
	"permission-denied": "permission-denied",
	unauthenticated: "unauthenticated",
	"not-found": "not-found",
	"deadline-exceeded": "timeout",
	unavailable: "unavailable",
	aborted: "unavailable",
	"resource-exhausted": "unavailable",
	// The Firestore SDK reports a failed HTTP request as "unknown", and the Functions SDK as "internal".
	unknown: "unavailable",
	internal: "unavailable",
	"auth/network-request-failed": "unavailable",
}

const detailedErrorSchema = z.object({ details: failureSchema })
const codedErrorSchema = z.object({ code: z.string() })

/** Classifies an AppError, a callable's error or a Firebase SDK error. */
export function toFailure(error: unknown): Failure {
	const detailedError = detailedErrorSchema.safeParse(error)
	if (detailedError.success) return detailedError.data.details
	const code = codedErrorSchema.safeParse(error).data?.code ?? ""
	return { reason: REASON_BY_FIREBASE_CODE[code.replace("functions/", "")] ?? "unknown" }
}

/** Whether sending the same request again can succeed. */
export function isTransientFailure({ reason }: Failure): boolean {
	return reason === "offline" || reason === "timeout" || reason === "unavailable"
}

export function getFailureMessage({ reason, subject }: Failure): string {
	return subject ? `${subject}: ${failureMessages[reason]}` : failureMessages[reason]
}

/** One line for each failure. */
export function formatFailures(failures: Failure[]): string {
	return failures.map(getFailureMessage).join("\n")
}
