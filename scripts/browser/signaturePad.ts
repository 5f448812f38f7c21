import { invariant, range } from "es-toolkit"
import type { Page } from "playwright-core"

/** Draws a looping stroke on the signature pad with the mouse. */
export async function drawSignature(page: Page): Promise<void> {
	const pad = page.getByRole("img", { name: /^Signature pad/ })
	await pad.scrollIntoViewIfNeeded()
	const box = await pad.boundingBox()
	invariant(box, "the signature pad is not visible")
	await page.mouse.move(box.x + 40, box.y + 70)
	await page.mouse.down()
	for (const step of range(60)) {
		await page.mouse.move(
			box.x + 40 + step * 3 + 12 * Math.sin(step / 2),
			box.y + 50 + (20 + step / 5) * Math.cos(step / 2),
		)
	}
	await page.mouse.up()
}
