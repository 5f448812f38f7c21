import { DiagnosticsScreen } from "../../screens/settings/DiagnosticsScreen"
import { PermissionsScreen } from "../../screens/settings/PermissionsScreen"
import { ProfileEditScreen } from "../../screens/settings/ProfileEditScreen"
import { SettingsScreen } from "../../screens/settings/SettingsScreen"

export const settingsRoutes = {
	Settings: { screen: SettingsScreen, linking: "settings" },
	ProfileEdit: { screen: ProfileEditScreen, linking: "settings/profile" },
	Permissions: { screen: PermissionsScreen, linking: "settings/permissions" },
	Diagnostics: { screen: DiagnosticsScreen, linking: "settings/diagnostics" },
}
