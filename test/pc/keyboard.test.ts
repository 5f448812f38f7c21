import { createTestClass } from "../support/fixtures"
import { openPageAs } from "./support/appPages"

let page, classId

beforeEach(async () => {
	const testClass = await createTestClass()
	classId = testClass.classId
	page = await openPageAs(testClass.teacher)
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
