import { createParent, createTeacher } from "../support/fixtures"
import { openPageAs } from "./support/appPages"
import { createClassWithConsent, joinAndSignConsent, readInviteCode } from "./support/coreJobSteps"

async function openClassList(account) {
	const page = await openPageAs(account, { permissions: ["notifications"] })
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
