import { StackActions, useLinkBuilder } from "@react-navigation/native"
import { useEffect, useState, type ReactNode } from "react"
import { useDependencies } from "../hooks/useDependencies"
import { useIsSignedIn } from "../hooks/useSession"
import { navigationRef } from "./navigationRef"

/** Opens a tapped notification's screen on top of the current one. */
export function NotificationLinks({ children }: { children: ReactNode }): ReactNode {
	const { notifier } = useDependencies()
	const { buildAction } = useLinkBuilder()
	const isSignedIn = useIsSignedIn()
	// Held in state so that a tap that launched the app is dispatched after the navigator has mounted.
	const [pendingPath, setPendingPath] = useState<string | null>(null)

	useEffect(() => notifier.onOpen(setPendingPath), [notifier])

	useEffect(() => {
		if (pendingPath === null) return
		setPendingPath(null)
		const action = buildAction(pendingPath)
		if (isSignedIn && action.type === "NAVIGATE")
			navigationRef.dispatch(StackActions.push(action.payload.name, action.payload.params))
	}, [pendingPath, isSignedIn, buildAction])

	return children
}
