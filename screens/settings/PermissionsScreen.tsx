import type { ReactNode } from "react"
import { OPTIONAL_PERMISSIONS } from "../../components/settings/optionalPermissions"
import { PermissionCard } from "../../components/settings/PermissionCard"
import { usePermissionStatuses } from "../../components/settings/usePermissionStatuses"
import { Banner, PageScroll, Screen } from "../../components/ui"
import { useDependencies } from "../../hooks/useDependencies"

const INTRODUCTION = "Bellpost asks when a feature first needs one. Saying no turns off only that feature."
const BROWSER_HINT = "To change one, open the site settings beside your browser's address bar."

export function PermissionsScreen(): ReactNode {
	const { openSettings } = useDependencies().permissions
	const statuses = usePermissionStatuses()
	return (
		<Screen title="Permissions">
			<PageScroll>
				<Banner
					tone="blue"
					icon="shield-checkmark"
					title="All of these are optional"
					message={openSettings ? INTRODUCTION : `${INTRODUCTION} ${BROWSER_HINT}`}
				/>
				{OPTIONAL_PERMISSIONS.map((permission) => (
					<PermissionCard key={permission.name} permission={permission} status={statuses[permission.name]} />
				))}
			</PageScroll>
		</Screen>
	)
}
