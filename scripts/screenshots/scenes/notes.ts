import type { Page } from "playwright-core"
import { demoAccounts } from "../../../dev/accounts/demoAccounts"
import type { Scene } from "../scene"

const account = demoAccounts.teacher
const path = "/classes/class-3-2/notes"

function openNoteMenu(page: Page): Promise<void> {
	return page.getByRole("button", { name: "Options for the note about Minjun" }).first().click()
}

export const noteScenes: Scene[] = [
	{ name: "notes-teacher-list", account, path },
	{ name: "notes-teacher-student", account, path: `${path}?studentId=minjun` },
	{
		name: "notes-teacher-search",
		account,
		path,
		prepare: (page) => page.getByLabel("Search notes").fill("ruler"),
	},
	{
		name: "notes-teacher-no-match",
		account,
		path,
		prepare: (page) => page.getByLabel("Search notes").fill("volcano"),
	},
	{
		name: "notes-teacher-filter",
		account,
		path,
		prepare: (page) => page.getByRole("button", { name: "All students" }).click(),
	},
	{
		name: "notes-teacher-coverage",
		account,
		path,
		prepare: (page) => page.getByRole("tab", { name: "Coverage" }).click(),
	},
	{ name: "notes-teacher-menu", account, path, prepare: openNoteMenu },
	{
		name: "notes-teacher-move",
		account,
		path,
		async prepare(page) {
			await openNoteMenu(page)
			await page.getByRole("button", { name: "Move to another student" }).click()
			await page.getByRole("radio", { name: "Mateo" }).click()
		},
	},
	{ name: "notes-teacher-new", account, path: `${path}/new` },
	{
		name: "notes-teacher-write",
		account,
		path: `${path}/new?studentId=leo&area=Math`,
		prepare: (page) => page.getByLabel("Note", { exact: true }).fill("Counted back in fours from 40."),
	},
	{
		name: "notes-teacher-next",
		account,
		path: `${path}/new?studentId=leo&area=Math`,
		async prepare(page) {
			await page.getByRole("button", { name: "Worked independently." }).click()
			await page.context().setOffline(true)
			await page.getByRole("button", { name: "Save and next" }).click()
		},
	},
	{
		name: "notes-teacher-queued",
		account,
		path,
		async prepare(page) {
			await page.context().setOffline(true)
			await page.getByRole("button", { name: "New note" }).click()
			await page.getByRole("checkbox", { name: "Leo" }).click()
			await page.keyboard.type("Counted back in fours from 40.")
			await page.getByRole("button", { name: "Save note" }).click()
		},
	},
	{ name: "notes-teacher-edit", account, path: `${path}/note-minjun-1/edit` },
	{ name: "notes-teacher-subjects", account, path: `${path}/lists` },
	{
		name: "notes-teacher-new-phrase",
		account,
		path: `${path}/lists?listName=phrases`,
		prepare: (page) => page.getByRole("button", { name: "Add a phrase" }).click(),
	},
]
