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

it.each([
	["checkbox", { checked: true }],
	["radio", { name: "Custom", checked: false }],
	["switch", { name: "Share with parents", checked: false }],
	["tab", { name: "This week", selected: false }],
])("changes the state of a %s with Space", async (role, initialState) => {
	await page.goto(`/classes/${classId}/points`)
	await page.getByRole("checkbox").first().click()
	const controlInInitialState = page.getByRole(role, initialState)

	await controlInInitialState.press("Space")

	expect(await controlInInitialState.count()).toBe(0)
})

it("grows a multiline input to fit its text", async () => {
	await page.goto(`/classes/${classId}/notes/new`)
	const input = page.getByLabel("Note", { exact: true })

	await input.fill("Read aloud.\n".repeat(20))

	expect(await input.evaluate((element) => element.scrollHeight - element.clientHeight)).toBe(0)
})
