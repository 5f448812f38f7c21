import { createTestClass } from "../support/fixtures"
import { openPageAs } from "./support/appPages"

it("keeps a sheet's typed text when the discard that Escape starts is cancelled", async () => {
	const { classId, teacher } = await createTestClass()
	const page = await openPageAs(teacher)
	await page.goto(`/classes/${classId}/notes/lists`)
	await page.getByRole("button", { name: "Add a subject" }).click()
	const input = page.getByRole("dialog").getByRole("textbox", { name: "Subject" })
	await input.fill("Music")

	await input.press("Escape")
	await page.getByRole("button", { name: "Keep editing" }).click()

	expect(await input.inputValue()).toBe("Music")
})
