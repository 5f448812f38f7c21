import type { Page } from "playwright-core"
import { demoAccounts } from "../../../dev/accounts/demoAccounts"
import type { Scene } from "../scene"

const account = demoAccounts.teacher
const path = "/classes/class-3-2/records"

async function recordTwoSeconds(page: Page): Promise<void> {
	await page.getByRole("button", { name: "Start recording" }).click()
	await page.getByText("0:02").waitFor()
}

async function startSharing(page: Page, studentName: string, sheetTitle: string): Promise<void> {
	await page.getByRole("button", { name: `Options for the record about ${studentName}` }).click()
	await page.getByRole("button", { name: "Share with parents" }).click()
	await page.getByText(sheetTitle).waitFor()
}

export const recordScenes: Scene[] = [
	{ name: "records-teacher-timeline", account, path },
	{ name: "records-teacher-empty", account: demoAccounts.secondTeacher, path: "/classes/class-1-4/records" },
	{
		name: "records-teacher-video",
		account,
		path: `${path}?studentId=amara`,
		prepare: (page) => page.getByRole("button", { name: "Play video" }).click(),
	},
	{
		name: "records-teacher-share",
		account,
		path: `${path}?studentId=amara`,
		prepare: (page) => startSharing(page, "Amara", "Share with these families?"),
	},
	{
		name: "records-teacher-share-names",
		account,
		path: `${path}?studentId=ben`,
		prepare: (page) => startSharing(page, "Ben", "Take the names out first"),
	},
	{ name: "records-teacher-new", account, path: `${path}/new` },
	{
		name: "records-teacher-incomplete",
		account,
		path: `${path}/new?kind=video`,
		prepare: (page) => page.getByRole("button", { name: "Save record" }).click(),
	},
	{
		name: "records-teacher-recording",
		account,
		path: `${path}/new?kind=audio&studentId=hana`,
		prepare: recordTwoSeconds,
	},
	{
		name: "records-teacher-recorded",
		account,
		path: `${path}/new?kind=audio&studentId=hana`,
		async prepare(page) {
			await recordTwoSeconds(page)
			await page.getByRole("button", { name: "Stop recording" }).click()
			await page.getByRole("button", { name: "Play recording" }).click()
		},
	},
	{ name: "records-teacher-edit", account, path: `${path}/paper-bridge/edit` },
]
