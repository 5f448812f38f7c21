import { invariant } from "es-toolkit/util/invariant"
import { createContext, use } from "react"
import type { Session } from "../domain/auth/user"
import type { ServiceContext } from "../services/context"
import type { Outbox } from "../services/outbox/outbox"

export interface ActiveSession extends Session {
	context: ServiceContext
	outbox: Outbox
}

export const SessionContext = createContext<ActiveSession | null>(null)

export function useSession(): ActiveSession {
	const session = use(SessionContext)
	invariant(session, "useSession was called while signed out")
	return session
}

export function useIsSignedIn(): boolean {
	return use(SessionContext) !== null
}

export function useIsSignedOut(): boolean {
	return !useIsSignedIn()
}
