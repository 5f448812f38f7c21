import { range } from "es-toolkit"
import { drawSignature } from "../../scripts/browser/signaturePad"
import { createFormFixture } from "../support/correspondenceFixtures"
import { openPageAs } from "./support/appPages"

/** Opens a form that is long enough to scroll and asks only for a signature. */
async function openSignatureForm(browserOptions) {
	const fixture = await createFormFixture({
		body: "Details\n".repeat(40),
		questions: [],
		signatureRequired: true,
	})
	const page = await openPageAs(fixture.family.parent, browserOptions)
	await page.goto(fixture.path)
	return { ...fixture, page }
}

it("stores a signature drawn with the mouse", async () => {
	const { page, readRevisions } = await openSignatureForm({ viewport: { width: 1280, height: 800 } })
	await drawSignature(page)

	await page.getByRole("button", { name: "Submit" }).click()

	await page.getByText("Signed by Sora Kim, mother").waitFor()
	const [{ signature }] = await readRevisions()
	expect(signature.strokes).toEqual([expect.stringMatching(/^(\d+,\d+ ){20}/)])
})

it("does not scroll the form while a finger draws", async () => {
	const { page } = await openSignatureForm({ hasTouch: true })
	const pad = page.getByRole("img", { name: /^Signature pad/ })
	await pad.scrollIntoViewIfNeeded()
	const box = await pad.boundingBox()
	const session = await page.context().newCDPSession(page)

	for (const step of range(10)) {
		const touchPoints = [{ x: box.x + 100, y: box.y + 10 + step * 12 }]
		await session.send("Input.dispatchTouchEvent", {
			type: step === 0 ? "touchStart" : "touchMove",
			touchPoints,
		})
	}
	await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] })

	await page.getByRole("img", { name: "Signature pad, signed" }).waitFor()
	expect(await pad.boundingBox()).toEqual(box)
})
