import { useEffect, useEffectEvent } from "react"
import type { NotificationRequest } from "../domain/notifications/notificationRequest"
import { logError } from "../helpers/logError"
import { profileSubscription } from "../services/auth/profile"
import { showUnlessSuppressed } from "../services/notifications/notifications"
import { useSession } from "./useSession"
import { useAppDispatch } from "./useStore"
import { useSubscription } from "./useSubscription"

/** Turns the account's push messages into device notifications. It waits for the profile's sound setting. */
export function useNotificationDelivery(): void {
	const dispatch = useAppDispatch()
	const { userId, pushGateway } = useSession().context
	const profile = useSubscription(profileSubscription, {}).data
	const hasProfile = Boolean(profile)

	const handleMessage = useEffectEvent((message: NotificationRequest) => {
		dispatch(showUnlessSuppressed(message, profile?.isSoundEnabled === true)).catch(logError)
	})

	useEffect(() => pushGateway.onMessage((message) => handleMessage(message)), [pushGateway])
	useEffect(() => (hasProfile ? pushGateway.register(userId) : undefined), [pushGateway, userId, hasProfile])
}
