import { invariant } from "es-toolkit/util/invariant"
import { createContext, use } from "react"
import type { AppDependencies } from "../adapters/dependencies"

export const DependenciesContext = createContext<AppDependencies | null>(null)

export function useDependencies(): AppDependencies {
	const dependencies = use(DependenciesContext)
	invariant(dependencies, "useDependencies was called outside <App>")
	return dependencies
}
