import { useEffect } from "react"
import { suppressNotifications } from "../services/notifications/notifications"
import { useIsScreenActive } from "./useIsScreenActive"
import { useAppDispatch } from "./useStore"

/** Raises no notification that would open `path` while the user can see this screen. */
export function useNotificationSuppression(path: string): void {
	const dispatch = useAppDispatch()
	const isScreenActive = useIsScreenActive()
	useEffect(
		() => (isScreenActive ? dispatch(suppressNotifications(path)) : undefined),
		[dispatch, path, isScreenActive],
	)
}
