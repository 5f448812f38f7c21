import { useRef, useState } from "react"
import type { AuthProvider } from "../../domain/auth/user"
import { toFailure, type Failure } from "../../domain/failures"
import { useAppDispatch } from "../../hooks/useStore"
import { signInWithProvider } from "../../services/auth/session"

interface SignInState {
	startSignIn: (provider: AuthProvider) => void
	pendingProvider: AuthProvider | null
	failure: Failure | null
}

/** Unlike `useOperation`, this needs no session and sets no timeout on the provider's page. */
export function useSignIn(): SignInState {
	const dispatch = useAppDispatch()
	const isRunningRef = useRef(false)
	const [pendingProvider, setPendingProvider] = useState<AuthProvider | null>(null)
	const [failure, setFailure] = useState<Failure | null>(null)

	function startSignIn(provider: AuthProvider): void {
		if (isRunningRef.current) return
		isRunningRef.current = true
		setPendingProvider(provider)
		setFailure(null)
		dispatch(signInWithProvider(provider))
			.catch((error: unknown) => setFailure(toFailure(error)))
			.finally(() => {
				isRunningRef.current = false
				setPendingProvider(null)
			})
	}

	return { startSignIn, pendingProvider, failure }
}
