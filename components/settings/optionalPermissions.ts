import type { PermissionName, PermissionStatus } from "../../adapters/permissions"
import type { IconName } from "../../helpers/iconName"
import type { Tone } from "../../helpers/theme"
import type { TagProps } from "../ui"

export interface OptionalPermission {
	name: PermissionName
	title: string
	purpose: string
	icon: IconName
	tone: Tone
}

export const OPTIONAL_PERMISSIONS: OptionalPermission[] = [
	{
		name: "notifications",
		title: "Notifications",
		purpose: "To tell you about notices, forms, messages and calls.",
		icon: "notifications",
		tone: "primary",
	},
	{
		name: "camera",
		title: "Camera",
		purpose: "To take photos and videos.",
		icon: "camera",
		tone: "blue",
	},
	{
		name: "microphone",
		title: "Microphone",
		purpose: "For voice calls and recordings.",
		icon: "mic",
		tone: "violet",
	},
	{
		name: "photoLibrary",
		title: "Photos",
		purpose: "To save photos to this device. Bellpost can't browse yours.",
		icon: "images",
		tone: "success",
	},
]

export const PERMISSION_STATUS_TAGS: Record<PermissionStatus, TagProps> = {
	granted: { label: "Allowed", tone: "success", icon: "checkmark" },
	denied: { label: "Off", tone: "warning", icon: "close" },
	undetermined: { label: "Not asked yet" },
}
