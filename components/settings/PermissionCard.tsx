import type { ReactNode } from "react"
import type { PermissionStatus } from "../../adapters/permissions"
import { useDependencies } from "../../hooks/useDependencies"
import { usePermissionRequest } from "../../hooks/usePermissionRequest"
import { showFailureToast } from "../../lib/toast"
import { Button, Card, Column, IconBadge, Row, Tag, Text } from "../ui"
import { PERMISSION_STATUS_TAGS, type OptionalPermission } from "./optionalPermissions"

interface PermissionCardProps {
	permission: OptionalPermission
	status: PermissionStatus | undefined
}

function PermissionAction({ permission: { name, title }, status }: PermissionCardProps): ReactNode {
	const { openSettings } = useDependencies().permissions
	const requestPermission = usePermissionRequest()

	// The other permissions each have an action that asks for them. Receiving a notification is not an action.
	if (name === "notifications" && status === "undetermined") {
		return (
			<Button
				label="Turn on"
				accessibilityLabel="Turn on notifications"
				variant="secondary"
				isCompact
				onPress={() => void requestPermission(name).catch(showFailureToast)}
			/>
		)
	}
	if (!openSettings) return null
	return (
		<Button
			label="Open settings"
			accessibilityLabel={`Open settings for ${title}`}
			variant={status === "denied" ? "secondary" : "text"}
			isCompact
			onPress={() => void openSettings(name).catch(showFailureToast)}
		/>
	)
}

export function PermissionCard({ permission, status }: PermissionCardProps): ReactNode {
	const { icon, tone, title, purpose } = permission
	const tag = status ? PERMISSION_STATUS_TAGS[status] : { label: "Checking" }
	return (
		<Card>
			<Row gap="md">
				<IconBadge icon={icon} tone={tone} />
				<Column isFlexible>
					<Text role="heading" variant="strong">
						{title}
					</Text>
					<Text variant="detail" color="secondaryText">
						{purpose}
					</Text>
				</Column>
			</Row>
			<Row gap="sm" justify="space-between" canWrap>
				<Row accessible role="status" aria-label={`${title}: ${tag.label}`}>
					<Tag {...tag} />
				</Row>
				<PermissionAction permission={permission} status={status} />
			</Row>
		</Card>
	)
}
