import { httpsCallable } from "firebase/functions"
import type { z } from "zod"
import { AppError } from "../domain/failures"
import type { FirebaseClients } from "../lib/firebase"
import { addRequestTime } from "./requestOrder"

type CallableOperation<Input, Output> = (
	context: Pick<FirebaseClients, "auth" | "functions">,
	input: Input,
) => Promise<Output>

/** The client side of a callable that returns nothing. */
export function defineCommand<Input>(
	name: string,
	inputSchema: z.ZodType<unknown, Input>,
): CallableOperation<Input, unknown> {
	return async ({ auth, functions }, input) => {
		const validation = inputSchema.safeParse(input)
		if (!validation.success)
			throw new AppError("invalid-input", `input of ${name}: ${validation.error.message}`)
		// If the token refresh fails, the Functions SDK sends no token, which hides the network failure.
		await auth.authStateReady()
		await auth.currentUser?.getIdToken()
		return (await httpsCallable(functions, name)(input)).data
	}
}

/** As `defineCommand`, for a callable that rejects a request which arrives after a later one. */
export function defineOrderedCommand<Input extends object>(
	name: string,
	inputSchema: z.ZodType<unknown, Input>,
): CallableOperation<Input, unknown> {
	return addRequestTime(defineCommand(name, inputSchema))
}

/** The client side of a callable that returns a result. */
export function defineRequest<Input, Output>(
	name: string,
	inputSchema: z.ZodType<unknown, Input>,
	outputSchema: z.ZodType<Output>,
): CallableOperation<Input, Output> {
	const invokeCallable = defineCommand(name, inputSchema)
	return async (context, input) => outputSchema.parse(await invokeCallable(context, input))
}
