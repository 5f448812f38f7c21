import type { ReactNode } from "react"
import { NamePrompt } from "../components/auth/NamePrompt"
import { CallOverlay } from "../components/calls/CallOverlay"
import { useAccessEviction } from "../hooks/useAccessEviction"
import { useNotificationDelivery } from "../hooks/useNotificationDelivery"
import { useWorkRecovery } from "../hooks/useWorkRecovery"

/** What runs on every screen for as long as a user is signed in. */
export function SessionServices(): ReactNode {
	useAccessEviction()
	useNotificationDelivery()
	useWorkRecovery()
	return (
		<>
			<NamePrompt />
			<CallOverlay />
		</>
	)
}
