import type { Page } from "playwright-core"
import { demoAccounts } from "../../../dev/accounts/demoAccounts"
import type { Scene } from "../scene"

function defineScene(name: string, subpath: string, prepare?: Scene["prepare"]): Scene {
	return {
		name: `points-teacher-${name}`,
		account: demoAccounts.teacher,
		path: `/classes/class-3-2/points${subpath}`,
		prepare,
	}
}

async function selectStudents(page: Page): Promise<void> {
	for (const name of ["Chloe", "Farah", "Hana"]) await page.getByRole("checkbox", { name }).click()
}

async function awardOffline(page: Page): Promise<void> {
	await page.getByRole("checkbox", { name: /Amara.* points/ }).waitFor()
	await selectStudents(page)
	await page.context().setOffline(true)
	await page.getByRole("button", { name: /^Give/ }).click()
}

function openMenu(page: Page): Promise<void> {
	return page.getByRole("button", { name: "History, insights and presets" }).click()
}

function openGroupAward(page: Page): Promise<void> {
	return page
		.getByRole("button", { name: /^\+\d.* and / })
		.first()
		.click()
}

export const pointScenes: Scene[] = [
	defineScene("grid", ""),
	defineScene("award", "", selectStudents),
	defineScene("custom", "", async (page) => {
		await page.getByRole("checkbox", { name: "Ben" }).click()
		await page.getByRole("radio", { name: "Custom" }).click()
		await page.getByRole("button", { name: /^Give/ }).click()
	}),
	defineScene("undo", "", awardOffline),
	defineScene("hidden", "", (page) => page.getByRole("button", { name: "Hide totals" }).click()),
	defineScene("menu", "", openMenu),
	defineScene("history", "/history"),
	defineScene("queued", "", async (page) => {
		await awardOffline(page)
		await openMenu(page)
		await page.getByRole("button", { name: /Correct, share/ }).click()
	}),
	defineScene("edit", "/history", openGroupAward),
	defineScene("delete", "/history", async (page) => {
		await openGroupAward(page)
		await page.getByRole("button", { name: "Delete" }).click()
	}),
	defineScene("insights", "/insights"),
	defineScene("settings", "/settings"),
	defineScene("preset", "/settings", (page) => page.getByRole("button", { name: /Kindness/ }).click()),
	defineScene("group", "/settings", (page) => page.getByRole("button", { name: /Otters/ }).click()),
]
