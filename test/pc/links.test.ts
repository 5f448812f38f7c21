import { seedNotice } from "../../dev/seed/builders/notices"
import { openAppPage } from "../../scripts/browser/appPage"
import { launchChromium } from "../../scripts/browser/chromium"
import { serveWebApp } from "../../scripts/browser/webApp"
import { createTestClass } from "../support/fixtures"

let browser, server

beforeAll(async () => {
	server = await serveWebApp()
	browser = await launchChromium()
})

afterAll(async () => {
	await browser.close()
	server.close()
})

it("opens a link in a notice with Enter", async () => {
	const { classId, parent } = await createTestClass()
	const url = `${server.url}/metadata.json`
	const noticeId = await seedNotice(classId, { body: `See ${url}` })
	const page = await openAppPage(browser, server.url, parent)
	await page.goto(`/classes/${classId}/notices/${noticeId}`)

	const [tab] = await Promise.all([
		page.context().waitForEvent("page"),
		page.getByRole("link", { name: url }).press("Enter"),
	])

	await tab.waitForLoadState()
	expect(tab.url()).toBe(url)
})

it("opens the data page from Welcome with Enter", async () => {
	const page = await openAppPage(browser, server.url, null)
	await page.goto("/welcome")

	await page.getByRole("link", { name: "How we handle your data" }).press("Enter")

	await page.getByRole("heading", { name: "What we keep" }).waitFor()
	expect(await page.getByRole("button", { name: "Back" }).isVisible()).toBe(true)
})
