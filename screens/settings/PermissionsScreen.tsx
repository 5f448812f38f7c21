import type { ReactNode } from "react"
import { OPTIONAL_PERMISSIONS } from "../../components/settings/optionalPermissions"
import { PermissionCard } from "../../components/settings/PermissionCard"
import { usePermissionStatuses } from "../../components/settings/usePermissionStatuses"
import { Banner, PageScroll, Screen, Text } from "../../components/ui"
import { useDependencies } from "../../hooks/useDependencies"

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
					message="Bellpost asks when a feature first needs one. Saying no turns off only that feature."
				/>
				{OPTIONAL_PERMISSIONS.map((permission) => (
					<PermissionCard key={permission.name} permission={permission} status={statuses[permission.name]} />
				))}
				{!openSettings && (
					<Text variant="detail" color="secondaryText" isCentered>
						To change a permission, open the site settings beside your browser's address bar.
					</Text>
				)}
			</PageScroll>
		</Screen>
	)
}
