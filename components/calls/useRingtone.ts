import { useEffect } from "react"
import { Vibration } from "react-native"
import { getCallNotificationId } from "../../domain/calls/callLog"
import { logError } from "../../helpers/logError"
import { useDependencies } from "../../hooks/useDependencies"
import { useSubscription } from "../../hooks/useSubscription"
import { profileSubscription } from "../../services/auth/profile"

const RING_INTERVAL_MS = 3000

/**
 * Vibrates while the component is mounted, and rings unless the user has turned sounds off. Unmounting also
 * dismisses the call's "Incoming call" notification.
 */
export function useRingtone(callId: string): void {
	const { notifier } = useDependencies()
	const isSoundEnabled = useSubscription(profileSubscription, {}).data?.isSoundEnabled ?? false

	useEffect(() => {
		function playRing(): void {
			Vibration.vibrate()
			if (isSoundEnabled) notifier.playSound("calls").catch(logError)
		}
		playRing()
		const timer = setInterval(playRing, RING_INTERVAL_MS)
		return () => clearInterval(timer)
	}, [notifier, isSoundEnabled])

	useEffect(() => {
		return () => void notifier.dismissNotification(getCallNotificationId(callId, "ringing")).catch(logError)
	}, [notifier, callId])
}
