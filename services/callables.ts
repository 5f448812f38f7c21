import { httpsCallable } from "firebase/functions"
import type { z } from "zod"
import { AppError } from "../domain/failures"
import type { FirebaseClients } from "../lib/firebase"

type CallableOperation<Input, Output> = (
	context: Pick<FirebaseClients, "functions">,
	input: Input,
) => Promise<Output>

/** The client side of a callable that returns nothing. */
export function defineCommand<Input>(
	name: string,
	inputSchema: z.ZodType<unknown, Input>,
): CallableOperation<Input, unknown> {
	return async ({ functions }, input) => {
		const validation = inputSchema.safeParse(input)
		if (!validation.success)
			throw new AppError("invalid-input", `input of ${name}: ${validation.error.message}`)
		return (await httpsCallable(functions, name)(input)).data
	}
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
