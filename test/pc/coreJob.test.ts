import { launchChromium } from "../../scripts/browser/chromium"
import { openAppPage } from "../../scripts/browser/appPage"
import { serveWebApp } from "../../scripts/browser/webApp"
import { createParent, createTeacher } from "../support/fixtures"
import { createClassWithConsent, joinAndSignConsent, readInviteCode } from "./support/coreJobSteps"

let browser, server

beforeAll(async () => {
	server = await serveWebApp()
	browser = await launchChromium()
})

afterAll(async () => {
	await browser.close()
	server.close()
})

async function openClassList(account) {
	const page = await openAppPage(browser, server.url, account, { permissions: ["notifications"] })
	await page.goto("/")
	return page
}

it("takes a new teacher from a pasted class list to a new parent's signed consent", async () => {
	const teacherPage = await openClassList(await createTeacher())
	const tapCount = await createClassWithConsent(teacherPage)
	expect(tapCount).toBeLessThanOrEqual(15)

	await joinAndSignConsent(await openClassList(await createParent()), await readInviteCode(teacherPage))

	await teacherPage.getByRole("tab", { name: "Correspondence" }).click()
	expect(await teacherPage.getByText(/^1\/\d+ submitted/).textContent()).toBe("1/28 submitted")
})
