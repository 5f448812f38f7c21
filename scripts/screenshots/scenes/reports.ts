import type { Page } from "playwright-core"
import { demoAccounts } from "../../../dev/accounts/demoAccounts"
import type { Scene } from "../scene"

const { teacher, parent, twinsParent, unconfirmedParent } = demoAccounts
const LIST_PATH = "/classes/class-3-2/reports"
const REPORT_PATH = `${LIST_PATH}/minjun`
const CHILD_PAGE_PATH = "/classes/class-3-2/more"

function scrollToTimeline(page: Page): Promise<void> {
	return page.getByText("Notes by subject").evaluate((element) => element.scrollIntoView())
}

export const reportScenes: Scene[] = [
	{ name: "reports-teacher-list", account: teacher, path: LIST_PATH },
	{
		name: "reports-teacher-export",
		account: teacher,
		path: LIST_PATH,
		prepare: (page) => page.getByRole("button", { name: "Export PDF or CSV" }).click(),
	},
	{ name: "reports-teacher-report", account: teacher, path: REPORT_PATH },
	{
		name: "reports-teacher-range",
		account: teacher,
		path: `${LIST_PATH}/zoe`,
		async prepare(page) {
			await page.getByRole("tab", { name: "By reason" }).click()
			await page.getByRole("button", { name: "Filter by date" }).click()
			await page.getByRole("radio", { name: "Custom dates" }).click()
			await page.getByText("Points in these dates").scrollIntoViewIfNeeded()
		},
	},
	{
		name: "reports-teacher-as-parent",
		account: teacher,
		path: REPORT_PATH,
		prepare: (page) => page.getByRole("button", { name: "View as parent" }).click(),
	},
	{ name: "reports-teacher-timeline", account: teacher, path: REPORT_PATH, prepare: scrollToTimeline },
	{ name: "reports-parent-timeline", account: parent, path: CHILD_PAGE_PATH, prepare: scrollToTimeline },
	{ name: "reports-teacher-comment", account: teacher, path: `${REPORT_PATH}/comment` },
	{ name: "reports-parent-child", account: parent, path: CHILD_PAGE_PATH },
	{
		name: "reports-parent-sibling",
		account: parent,
		path: CHILD_PAGE_PATH,
		prepare: (page) => page.getByRole("radio", { name: /Yuna/ }).click(),
	},
	{
		name: "reports-parent-twins",
		account: twinsParent,
		path: CHILD_PAGE_PATH,
		prepare: (page) => page.getByRole("radio", { name: "Taiwo" }).click(),
	},
	{ name: "reports-parent-unconfirmed", account: unconfirmedParent, path: CHILD_PAGE_PATH },
]
