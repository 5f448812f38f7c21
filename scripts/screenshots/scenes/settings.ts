import { demoAccounts } from "../../../dev/accounts/demoAccounts"
import type { Scene } from "../scene"
import { clickControl } from "../steps"

const { teacher, parent } = demoAccounts

export const settingsScenes: Scene[] = [
	{ name: "settings-teacher-home", account: teacher, path: "/settings" },
	{ name: "settings-parent-profile", account: parent, path: "/settings/profile" },
	{
		name: "settings-parent-photo-menu",
		account: parent,
		path: "/settings/profile",
		prepare: clickControl("button", "Add photo"),
	},
	{ name: "settings-parent-permissions", account: parent, path: "/settings/permissions" },
	{ name: "settings-parent-diagnostics", account: parent, path: "/settings/diagnostics" },
	{
		name: "settings-parent-sign-out",
		account: parent,
		path: "/settings",
		prepare: clickControl("button", "Sign out"),
	},
]
