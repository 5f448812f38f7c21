import { demoAccounts } from "../../../dev/accounts/demoAccounts"
import type { Scene } from "../scene"

const { teacher, parent, twinsParent } = demoAccounts

export const guardScenes: Scene[] = [
	{ name: "guards-parent-teacher-page", account: parent, path: "/classes/class-3-2/roster" },
	{ name: "guards-parent-operator-page", account: parent, path: "/operator/campaigns" },
	{ name: "guards-parent-other-class", account: twinsParent, path: "/classes/class-1-4/notices" },
	{ name: "guards-teacher-parent-page", account: teacher, path: "/classes/class-3-2/children" },
	{ name: "guards-teacher-invitation", account: teacher, path: "/join/K7M4QX" },
	{ name: "guards-teacher-other-class", account: teacher, path: "/classes/class-1-4/notices" },
	{ name: "guards-teacher-archived-class", account: teacher, path: "/classes/class-2-1/notices/new" },
]
