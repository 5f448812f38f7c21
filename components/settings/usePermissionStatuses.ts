import { useEffect, useState } from "react"
import type { PermissionName, PermissionStatus } from "../../adapters/permissions"
import { logError } from "../../helpers/logError"
import { useDependencies } from "../../hooks/useDependencies"
import { useIsScreenActive } from "../../hooks/useIsScreenActive"
import { OPTIONAL_PERMISSIONS } from "./optionalPermissions"

// A browser's site settings and a split-screen Settings app change permissions while the app stays active.
const POLL_INTERVAL_MS = 1000

type PermissionStatuses = Partial<Record<PermissionName, PermissionStatus>>

/** Each optional permission's current status, read without prompting. A status is absent until known. */
export function usePermissionStatuses(): PermissionStatuses {
	const { permissions } = useDependencies()
	const isScreenActive = useIsScreenActive()
	const [statuses, setStatuses] = useState<PermissionStatuses>({})

	useEffect(() => {
		if (!isScreenActive) return

		async function refreshStatus(name: PermissionName): Promise<void> {
			const status = await permissions.getStatus(name)
			setStatuses((current) => (current[name] === status ? current : { ...current, [name]: status }))
		}

		function refreshStatuses(): void {
			for (const { name } of OPTIONAL_PERMISSIONS) refreshStatus(name).catch(logError)
		}

		refreshStatuses()
		const timer = setInterval(refreshStatuses, POLL_INTERVAL_MS)
		return () => clearInterval(timer)
	}, [permissions, isScreenActive])

	return statuses
}
