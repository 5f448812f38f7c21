import type { AppDependencies } from "../adapters/dependencies"

/** The first parameter of every service function: the dependencies and the signed-in account. */
export interface ServiceContext extends AppDependencies {
	userId: string
}

/** An online-only request. It must be idempotent, because a timeout does not cancel it before a retry. */
export type Operation<Input, Output = void> = (context: ServiceContext, input: Input) => Promise<Output>
