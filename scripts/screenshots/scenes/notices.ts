import type { Page } from "playwright-core"
import { demoAccounts } from "../../../dev/accounts/demoAccounts"
import type { Scene } from "../scene"
import { clickControl } from "../steps"

const { teacher, parent } = demoAccounts
const LIST_PATH = "/classes/class-3-2/notices"
const NOTICE_PATH = `${LIST_PATH}/museum-packing`
const DRAFTS_PATH = "/classes/class-3-2/notice-drafts"

async function restoreUnsavedNotice(page: Page): Promise<void> {
	await page.getByLabel("Title").fill("Swimming starts next week")
	await page.reload()
}

export const noticeScenes: Scene[] = [
	{ name: "notices-teacher-list", account: teacher, path: LIST_PATH },
	{ name: "notices-teacher-detail", account: teacher, path: NOTICE_PATH },
	{ name: "notices-teacher-readers", account: teacher, path: `${LIST_PATH}/library-day` },
	{
		name: "notices-teacher-menu",
		account: teacher,
		path: NOTICE_PATH,
		prepare: clickControl("button", "Notice options"),
	},
	{ name: "notices-teacher-edit", account: teacher, path: `${NOTICE_PATH}/edit` },
	{
		name: "notices-teacher-compose",
		account: teacher,
		path: `${LIST_PATH}/new`,
		prepare: restoreUnsavedNotice,
	},
	{ name: "notices-teacher-drafts", account: teacher, path: DRAFTS_PATH },
	{ name: "notices-teacher-scheduled", account: teacher, path: `${DRAFTS_PATH}/picture-day` },
	{ name: "notices-parent-list", account: parent, path: LIST_PATH },
	{ name: "notices-parent-detail", account: parent, path: `${LIST_PATH}/art-wall` },
]
