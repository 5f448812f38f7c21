import type { Page } from "playwright-core"
import { demoAccounts, type Account } from "../../../dev/accounts/demoAccounts"
import { getDemoThreadScope } from "../../../dev/seed/demo/chat"
import { getThreadLinkPath } from "../../../domain/chat/thread"
import type { Scene } from "../scene"

const { teacher, parent, secondParent, unconfirmedParent } = demoAccounts
const LIST_PATH = "/classes/class-3-2/threads"

function getRoomPath(account: Account, studentId: string): string {
	return getThreadLinkPath(getDemoThreadScope(account.id, studentId))
}

async function queueMessageOffline(page: Page): Promise<void> {
	await page.getByText("Voice call").waitFor()
	await page.context().setOffline(true)
	await page
		.getByRole("textbox", { name: "Message" })
		.fill("He'll be 20 minutes late tomorrow, dentist visit.")
	await page.getByRole("button", { name: "Send" }).click()
}

async function openTwoPanes(page: Page): Promise<void> {
	await page.setViewportSize({ width: 1280, height: 800 })
	await page.getByText("Choose a chat").waitFor()
	await page.getByRole("button", { name: /^Sora Kim/ }).click()
}

const ROOM_PATH = getRoomPath(parent, "minjun")

export const chatScenes: Scene[] = [
	{ name: "chat-teacher-list", account: teacher, path: LIST_PATH },
	{ name: "chat-teacher-room", account: teacher, path: ROOM_PATH },
	{
		name: "chat-teacher-unconfirmed",
		account: teacher,
		path: getRoomPath(unconfirmedParent, "farah"),
		prepare: (page) =>
			page
				.getByRole("textbox", { name: "Message" })
				.fill("I'm at the side gate from 3:00 every day. Please come and say hello when you can."),
	},
	{ name: "chat-teacher-office-hours", account: teacher, path: "/classes/class-3-2/office-hours" },
	{ name: "chat-teacher-pc", account: teacher, path: LIST_PATH, prepare: openTwoPanes },
	{ name: "chat-parent-list", account: parent, path: LIST_PATH },
	{ name: "chat-parent-offline", account: parent, path: ROOM_PATH, prepare: queueMessageOffline },
	{
		name: "chat-parent-photo-menu",
		account: secondParent,
		path: getRoomPath(secondParent, "minjun"),
		prepare: (page) => page.getByRole("button", { name: "Add a photo" }).click(),
	},
]
