import { useEffect, useState, type ReactNode } from "react"
import { logError } from "../../helpers/logError"
import { useDependencies } from "../../hooks/useDependencies"
import { useIsScreenActive } from "../../hooks/useIsScreenActive"
import { usePermissionRequest } from "../../hooks/usePermissionRequest"
import { showFailureToast } from "../../lib/toast"
import { Banner } from "../ui"

/** Joining or creating a class prompts on that device only. This offers the prompt on the account's others. */
export function NotificationPermissionBanner(): ReactNode {
	const { permissions } = useDependencies()
	const requestPermission = usePermissionRequest()
	const isScreenActive = useIsScreenActive()
	const [isVisible, setIsVisible] = useState(false)

	useEffect(() => {
		if (!isScreenActive) return
		permissions.getStatus("notifications").then((status) => setIsVisible(status === "undetermined"), logError)
	}, [permissions, isScreenActive])

	function handlePress(): void {
		setIsVisible(false)
		requestPermission("notifications").catch(showFailureToast)
	}

	return (
		isVisible && (
			<Banner
				tone="blue"
				icon="notifications"
				title="Notifications are off on this device"
				action={{ label: "Turn on", onPress: handlePress }}
			/>
		)
	)
}
