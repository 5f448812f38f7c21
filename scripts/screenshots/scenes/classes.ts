import type { Page } from "playwright-core"
import { demoAccounts } from "../../../dev/accounts/demoAccounts"
import { seedUser } from "../../../dev/seed/builders/classes"
import type { Scene } from "../scene"
import { GUARD_TARGETS, stallRequests } from "../stallRequests"
import { clickControl } from "../steps"

const { teacher, secondTeacher, parent, newParent, twinsParent, unconfirmedParent, operator } = demoAccounts
const CLASS_PATH = "/classes/class-3-2"

async function submitCode(page: Page, expectedText: string): Promise<void> {
	await page.getByRole("button", { name: "Continue" }).click()
	await page.getByText(expectedText).waitFor()
}

export const classScenes: Scene[] = [
	{ name: "classes-teacher-list", account: teacher, path: "/" },
	{ name: "classes-teacher-create", account: teacher, path: "/create-class" },
	{ name: "classes-teacher-more", account: teacher, path: `${CLASS_PATH}/more` },
	{ name: "classes-teacher-expired-code", account: secondTeacher, path: "/classes/class-1-4/more" },
	{ name: "classes-teacher-settings", account: teacher, path: `${CLASS_PATH}/settings` },
	{ name: "classes-teacher-edit", account: teacher, path: `${CLASS_PATH}/settings/edit` },
	{ name: "classes-operator-list", account: operator, path: "/" },
	{ name: "classes-parent-list", account: parent, path: "/" },
	{
		name: "classes-parent-notifications-off",
		account: parent,
		path: "/",
		setUp: (page) => page.context().clearPermissions(),
	},
	{ name: "classes-parent-no-classes", account: newParent, path: "/", setUp: () => seedUser(newParent) },
	{
		name: "classes-parent-to-do-failed",
		account: parent,
		path: "/",
		setUp: (page) => stallRequests(page, GUARD_TARGETS),
		prepare: (page) => page.getByText("Some forms may be missing").first().waitFor(),
	},
	{
		name: "classes-parent-wrong-code",
		account: parent,
		path: "/join/K7M4QQ",
		prepare: (page) => submitCode(page, "Code not found"),
	},
	{
		name: "classes-parent-pick-child",
		account: operator,
		path: "/join/K7M4QX",
		async prepare(page) {
			await submitCode(page, "Who is your child?")
			await page.getByRole("checkbox", { name: "Leo" }).click()
		},
	},
	{ name: "classes-parent-children", account: twinsParent, path: `${CLASS_PATH}/children` },
	{ name: "classes-parent-add-sibling", account: parent, path: `${CLASS_PATH}/children/add` },
	{
		name: "classes-parent-wrong-child",
		account: unconfirmedParent,
		path: `${CLASS_PATH}/children`,
		prepare: clickControl("button", "is not my child"),
	},
]
