import {
	HttpsError,
	onCall,
	type CallableFunction,
	type CallableOptions,
	type CallableRequest,
	type FunctionsErrorCode,
} from "firebase-functions/https"
import type { z } from "zod"
import { userSchema, type User } from "../../domain/auth/user"
import { AppError, type FailureReason } from "../../domain/failures"
import { requestTimeSchema } from "../../domain/requestOrder"
import { getUserRef } from "./admin"
import { findDocument } from "./documents"
import type { RequestOrigin } from "./requestOrder/requestOrder"

const ERROR_CODES: Partial<Record<FailureReason, FunctionsErrorCode>> = {
	unauthenticated: "unauthenticated",
	"permission-denied": "permission-denied",
	"not-found": "not-found",
	"invalid-input": "invalid-argument",
}

type AuthData = NonNullable<CallableRequest["auth"]>

export function assertAuthenticated(auth: AuthData | undefined): asserts auth is AuthData {
	if (!auth) throw new AppError("unauthenticated", "the request has no ID token")
}

export function getRequestOrigin(auth: AuthData, data: unknown): RequestOrigin {
	return { userId: auth.uid, requestedAt: requestTimeSchema.safeParse(data).data?.requestedAt ?? null }
}

/** A callable that needs no profile. It validates the input and sends an AppError's reason to the client. */
export function definePublicCallable<Input, Output>(
	inputSchema: z.ZodType<Input>,
	handleRequest: (input: Input, request: CallableRequest<unknown>) => Promise<Output>,
	options: CallableOptions = {},
): CallableFunction<unknown, Promise<Output>> {
	return onCall(options, async (request) => {
		try {
			const input = inputSchema.safeParse(request.data)
			if (!input.success) throw new AppError("invalid-input", input.error.message)
			return await handleRequest(input.data, request)
		} catch (error) {
			if (!(error instanceof AppError)) throw error
			throw new HttpsError(
				ERROR_CODES[error.details.reason] ?? "failed-precondition",
				error.message,
				error.details,
			)
		}
	})
}

/** A callable for a signed-in user whose account is not being deleted. */
export function defineCallable<Input, Output>(
	inputSchema: z.ZodType<Input>,
	handleRequest: (input: Input, user: User, origin: RequestOrigin) => Promise<Output>,
	options: CallableOptions = {},
): CallableFunction<unknown, Promise<Output>> {
	return definePublicCallable(
		inputSchema,
		async (input, { auth, data }) => {
			assertAuthenticated(auth)
			const user = await findDocument(userSchema, getUserRef(auth.uid))
			if (!user || user.deletionRequestedAt !== null)
				throw new AppError("permission-denied", `user ${auth.uid} has no active profile`)
			return handleRequest(input, user, getRequestOrigin(auth, data))
		},
		options,
	)
}
