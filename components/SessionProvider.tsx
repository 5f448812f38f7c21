import { useEffect, useMemo, type ReactNode } from "react"
import { useDependencies } from "../hooks/useDependencies"
import { SessionContext, type ActiveSession } from "../hooks/useSession"
import { useAppSelector, useAppStore } from "../hooks/useStore"
import { showErrorToast } from "../lib/toast"
import { restoreSession } from "../services/auth/session"
import { Outbox } from "../services/outbox/outbox"
import { outboxWrites } from "../services/outbox/outboxWrites"
import { selectIsSessionRestored, selectSession } from "../store/sessionSlice"

function showWorkKeptToast(): void {
	showErrorToast("You were signed out. Sign in with the same account to get your unsent work back.")
}

/** Restores the session and, while one is active, provides its service context and runs its outbox. */
export function SessionProvider({ children }: { children: ReactNode }): ReactNode {
	const dependencies = useDependencies()
	const store = useAppStore()
	const isRestored = useAppSelector(selectIsSessionRestored)
	const session = useAppSelector(selectSession)

	const activeSession = useMemo((): ActiveSession | null => {
		if (!session) return null
		const context = { ...dependencies, userId: session.userId }
		return { ...session, context, outbox: new Outbox(context, store, outboxWrites) }
	}, [dependencies, store, session])

	useEffect(() => store.dispatch(restoreSession(showWorkKeptToast)), [store])
	useEffect(() => activeSession?.outbox.start(), [activeSession])

	return isRestored && <SessionContext value={activeSession}>{children}</SessionContext>
}
