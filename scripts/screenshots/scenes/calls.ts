import { invariant } from "es-toolkit"
import type { Page } from "playwright-core"
import { demoAccounts, type Account } from "../../../dev/accounts/demoAccounts"
import { getDemoThreadScope } from "../../../dev/seed/demo/chat"
import { getThreadLinkPath } from "../../../domain/chat/thread"
import { DAY_MS } from "../../../domain/time"
import { expireCalls } from "../../../functions/src/calls/expireCalls"
import { openAppPage } from "../../browser/appPage"
import type { Scene } from "../scene"

const { teacher, secondParent: parent } = demoAccounts
const ROOM_PATH = getThreadLinkPath(getDemoThreadScope(parent.id, "minjun"))

/** Opens the room as the other participant, for as long as `page` is open. */
async function openPeerPage(page: Page, account: Account): Promise<Page> {
	const browser = page.context().browser()
	invariant(browser, "the page has no browser")
	const peerPage = await openAppPage(browser, new URL(page.url()).origin, account)
	page.on("close", () => void peerPage.context().close())
	await peerPage.goto(ROOM_PATH)
	return peerPage
}

async function placeCall(teacherPage: Page): Promise<void> {
	await teacherPage.getByRole("button", { name: `Call ${parent.name}` }).click()
	await teacherPage.getByText("Ringing…").waitFor()
}

async function receiveCall(parentPage: Page): Promise<void> {
	await placeCall(await openPeerPage(parentPage, teacher))
	await parentPage.getByRole("button", { name: "Accept" }).waitFor()
}

async function recordCall(teacherPage: Page): Promise<void> {
	const parentPage = await openPeerPage(teacherPage, parent)
	await placeCall(teacherPage)
	await parentPage.getByRole("button", { name: "Accept" }).click()
	await teacherPage.getByRole("switch", { name: "Record" }).click()
	await teacherPage.getByText("This call is being recorded").waitFor()
}

async function minimizeCall(teacherPage: Page): Promise<void> {
	await recordCall(teacherPage)
	await teacherPage.getByRole("button", { name: "Minimize call" }).click()
}

/** Ends every call, so that none rings in a later scene. A connected call takes two runs of the job. */
async function endCalls(): Promise<void> {
	await expireCalls(Date.now())
	await expireCalls(Date.now() + DAY_MS)
}

async function placeUnansweredCall(teacherPage: Page): Promise<void> {
	await placeCall(teacherPage)
	await teacherPage.getByText("Ringing", { exact: true }).waitFor()
	await endCalls()
	await teacherPage.getByRole("button", { name: "Close" }).waitFor()
}

export const callScenes: Scene[] = [
	{ name: "calls-teacher-ringing", account: teacher, prepare: placeCall },
	{ name: "calls-parent-incoming", account: parent, prepare: receiveCall },
	{ name: "calls-teacher-recording", account: teacher, prepare: recordCall },
	{ name: "calls-teacher-minimized", account: teacher, prepare: minimizeCall },
	{ name: "calls-teacher-unanswered", account: teacher, prepare: placeUnansweredCall },
].map((scene) => ({ ...scene, path: ROOM_PATH, cleanUp: endCalls }))
