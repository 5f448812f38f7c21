import { demoAccounts } from "../../../dev/accounts/demoAccounts"
import type { Scene } from "../scene"

const { teacher, parent } = demoAccounts
const LIST_PATH = "/classes/class-3-2/notices"

export const noticeScenes: Scene[] = [
	{ name: "notices-teacher-list", account: teacher, path: LIST_PATH },
	{ name: "notices-teacher-detail", account: teacher, path: `${LIST_PATH}/museum-packing` },
	{ name: "notices-teacher-edit", account: teacher, path: `${LIST_PATH}/museum-packing/edit` },
	{
		name: "notices-teacher-attach",
		account: teacher,
		path: `${LIST_PATH}/new`,
		prepare: (page) => page.getByRole("button", { name: "Add attachment" }).click(),
	},
	{ name: "notices-parent-list", account: parent, path: LIST_PATH },
]
