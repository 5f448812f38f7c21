import { openAppPage } from "../../scripts/browser/appPage"
import { launchChromium } from "../../scripts/browser/chromium"
import { serveWebApp } from "../../scripts/browser/webApp"
import { createTestClass } from "../support/fixtures"

let browser, server

beforeAll(async () => {
	server = await serveWebApp()
	browser = await launchChromium(["--use-fake-device-for-media-stream"])
})

afterAll(async () => {
	await browser.close()
	server.close()
})

it("offers a playable recording after a reload interrupts it", async () => {
	const { classId, teacher } = await createTestClass()
	const page = await openAppPage(browser, server.url, teacher, { permissions: ["microphone"] })
	await page.goto(`/classes/${classId}/records/new?kind=audio`)
	await page.getByRole("button", { name: "Start recording" }).click()
	await page
		.getByRole("timer")
		.filter({ hasNotText: /^0:0[0-2]$/ })
		.waitFor()

	await page.reload()
	await page.getByRole("button", { name: "Play recording" }).click()

	await expect(page.getByRole("button", { name: "Pause recording" }).waitFor()).resolves.toBeUndefined()
})
