import type { z } from "zod"
import { AppError } from "../domain/failures"
import { invokeCallable, type CallableClients } from "../lib/invokeCallable"
import { addRequestTime } from "./requestOrder"

type CallableOperation<Input, Output> = (context: CallableClients, input: Input) => Promise<Output>

/** The client side of a callable that returns nothing. */
export function defineCommand<Input>(
	name: string,
	inputSchema: z.ZodType<unknown, Input>,
): CallableOperation<Input, unknown> {
	return async (context, input) => {
		const validation = inputSchema.safeParse(input)
		if (!validation.success)
			throw new AppError("invalid-input", `input of ${name}: ${validation.error.message}`)
		return invokeCallable(context, name, input)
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
	const sendCommand = defineCommand(name, inputSchema)
	return async (context, input) => outputSchema.parse(await sendCommand(context, input))
}
