import { DiagnosticsScreen } from "../../screens/settings/DiagnosticsScreen"
import { PermissionsScreen } from "../../screens/settings/PermissionsScreen"
import { ProfileEditScreen } from "../../screens/settings/ProfileEditScreen"
import { RejectedItemsScreen } from "../../screens/settings/RejectedItemsScreen"
import { SettingsScreen } from "../../screens/settings/SettingsScreen"

export const settingsRoutes = {
	Settings: { screen: SettingsScreen, linking: "settings" },
	ProfileEdit: { screen: ProfileEditScreen, linking: "settings/profile" },
	Permissions: { screen: PermissionsScreen, linking: "settings/permissions" },
	Diagnostics: { screen: DiagnosticsScreen, linking: "settings/diagnostics" },
	RejectedItems: { screen: RejectedItemsScreen, linking: "not-sent" },
}
