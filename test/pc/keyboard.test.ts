import { openAppPage } from "../../scripts/browser/appPage"
import { launchChromium } from "../../scripts/browser/chromium"
import { serveWebApp } from "../../scripts/browser/webApp"
import { createTestClass } from "../support/fixtures"

let browser, server, page, classId

beforeAll(async () => {
	server = await serveWebApp()
	browser = await launchChromium()
	const testClass = await createTestClass()
	classId = testClass.classId
	page = await openAppPage(browser, server.url, testClass.teacher)
})

afterAll(async () => {
	await browser.close()
	server.close()
})

describe("Space", () => {
	beforeAll(async () => {
		await page.goto(`/classes/${classId}/points`)
		await page.getByRole("checkbox").first().click()
	})

	it.each([
		["checkbox", "aria-checked"],
		["radio", "aria-checked"],
		["switch", "aria-checked"],
		["tab", "aria-selected"],
	])("changes the state of a %s", async (role, stateAttribute) => {
		const control = page.getByRole(role).last()
		const initialState = await control.getAttribute(stateAttribute)

		await control.press("Space")

		expect(await control.getAttribute(stateAttribute)).not.toBe(initialState)
	})
})

it("grows a multiline input to fit its text", async () => {
	await page.goto(`/classes/${classId}/notes/new`)
	const input = page.getByLabel("Note", { exact: true })

	await input.fill("Read aloud.\n".repeat(20))

	expect(await input.evaluate((element) => element.scrollHeight - element.clientHeight)).toBe(0)
})
