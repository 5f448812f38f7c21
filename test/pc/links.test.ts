import { seedNotice } from "../../dev/seed/builders/notices"
import { createTestClass } from "../support/fixtures"
import { getAppUrl, openPageAs } from "./support/appPages"

it("opens a link in a notice with Enter", async () => {
	const { classId, parent } = await createTestClass()
	const url = `${getAppUrl()}/metadata.json`
	const noticeId = await seedNotice(classId, { body: `See ${url}` })
	const page = await openPageAs(parent)
	await page.goto(`/classes/${classId}/notices/${noticeId}`)

	const [tab] = await Promise.all([
		page.context().waitForEvent("page"),
		page.getByRole("link", { name: url }).press("Enter"),
	])

	await tab.waitForLoadState()
	expect(tab.url()).toBe(url)
})

it("opens the data page from Welcome with Enter", async () => {
	const page = await openPageAs(null)
	await page.goto("/welcome")

	await page.getByRole("link", { name: "How we handle your data" }).press("Enter")

	await page.getByRole("heading", { name: "What we keep" }).waitFor()
	expect(await page.getByRole("button", { name: "Back" }).isVisible()).toBe(true)
})
