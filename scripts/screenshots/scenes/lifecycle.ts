import { demoAccounts } from "../../../dev/accounts/demoAccounts"
import type { Scene } from "../scene"
import { clickControl } from "../steps"

const { teacher, secondTeacher, parent } = demoAccounts

export const lifecycleScenes: Scene[] = [
	{
		name: "lifecycle-teacher-archive",
		account: teacher,
		path: "/classes/class-3-2/settings",
		prepare: clickControl("button", "Archive class"),
	},
	{ name: "lifecycle-teacher-restore", account: teacher, path: "/classes/class-2-1/settings" },
	{ name: "lifecycle-parent-past-class", account: parent, path: "/classes/class-2-1/notices" },
	{ name: "lifecycle-teacher-transfer", account: teacher, path: "/classes/class-3-2/settings/transfer" },
	{
		name: "lifecycle-teacher-transfer-code",
		account: secondTeacher,
		path: "/classes/class-1-4/settings/transfer",
	},
	{ name: "lifecycle-teacher-enter-code", account: teacher, path: "/take-over-class" },
	{
		name: "lifecycle-teacher-accept",
		account: teacher,
		path: "/take-over-class",
		async prepare(page) {
			await page.getByRole("textbox", { name: "Transfer code" }).fill("W4RK7MHT")
			await page.getByRole("button", { name: "Continue" }).click()
			await page.getByRole("button", { name: "Take over class" }).waitFor()
		},
	},
	{
		name: "lifecycle-teacher-purge-student",
		account: teacher,
		path: "/classes/class-3-2/roster/archived",
		prepare: clickControl("button", "Erase Oscar"),
	},
	{ name: "lifecycle-teacher-delete-data", account: teacher, path: "/settings/delete-data" },
	{ name: "lifecycle-parent-delete-data", account: parent, path: "/settings/delete-data" },
	{
		name: "lifecycle-parent-delete-confirmation",
		account: parent,
		path: "/settings/delete-data",
		prepare: clickControl("button", "Delete my data"),
	},
]
