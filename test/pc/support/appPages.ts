import { openAppPage } from "../../../scripts/browser/appPage"
import { launchChromium } from "../../../scripts/browser/chromium"
import { serveWebApp } from "../../../scripts/browser/webApp"

let browser, server

beforeAll(async () => {
	server = await serveWebApp()
	browser = await launchChromium()
})

afterEach(() => Promise.all(browser.contexts().map((context) => context.close())))

afterAll(async () => {
	await browser.close()
	server.close()
})

export function getAppUrl() {
	return server.url
}

/** A blank page that lasts for one test, signed in unless `account` is null. */
export function openPageAs(account, contextOptions) {
	return openAppPage(browser, server.url, account, contextOptions)
}
