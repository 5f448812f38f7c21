import { mainDemoClass } from "../../../dev/seed/demoSchool"
import { drawSignature } from "../../../scripts/browser/signaturePad"

/** From the class list to a 28-student class with a published consent. Resolves with the tap count. */
export async function createClassWithConsent(page) {
	let tapCount = 0
	async function pressControl(role, name) {
		tapCount++
		await page.getByRole(role, { name }).last().click()
	}
	async function fillField(name, text) {
		await pressControl("textbox", name)
		await page.keyboard.insertText(text)
	}

	await pressControl("button", "Create class")
	await fillField("Class name", "3-2")
	await fillField("School", "Riverside Elementary")
	await pressControl("radio", /^3$/)
	await pressControl("button", "Create class")
	await fillField("Paste your class list", mainDemoClass.students.map((student) => student.name).join("\n"))
	await pressControl("button", "Preview")
	await pressControl("button", "Add 28 students")
	await pressControl("tab", "Correspondence")
	await pressControl("button", "New form")
	await pressControl("button", "Trip consent")
	await pressControl("button", "Publish")
	await page.getByText("0/28 submitted").waitFor()
	return tapCount
}

export async function readInviteCode(page) {
	await page.getByRole("tab", { name: "More" }).click()
	return page.getByText(/^[A-Z0-9]{6}$/).textContent()
}

export async function joinAndSignConsent(page, inviteCode) {
	await page.getByRole("button", { name: "Join class" }).first().click()
	await page.getByLabel("Invite code").fill(inviteCode)
	await page.getByRole("button", { name: "Continue" }).click()
	await page.getByRole("checkbox", { name: "Minjun" }).click()
	await page.getByRole("radio", { name: "Mother" }).click()
	await page.getByRole("button", { name: "Join class" }).click()
	await page.getByRole("tab", { name: "Correspondence" }).click()
	await page.getByRole("button", { name: "Class trip consent" }).click()
	await page.getByRole("radio", { name: "Yes, I give permission" }).click()
	await drawSignature(page)
	await page.getByRole("button", { name: "Submit" }).click()
	await page.getByText(/^Signed by /).waitFor()
}
