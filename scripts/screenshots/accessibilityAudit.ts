import axe, { type AxeResults } from "axe-core"
import type { Page } from "playwright-core"

/** Rejects with every serious or critical axe-core finding on the page. */
export async function assertAccessible(page: Page): Promise<void> {
	await page.evaluate(axe.source)
	// The article's frame runs no script, so axe cannot enter it.
	const { violations } = await page.evaluate<AxeResults>(
		'axe.run({ resultTypes: ["violations"], iframes: false })',
	)
	const findings = violations
		.filter(({ impact }) => impact === "serious" || impact === "critical")
		.map(({ id, nodes }) => `${id} on ${nodes.length} elements, such as ${nodes[0]?.html}`)
	if (findings.length > 0) throw new Error(`axe-core found ${findings.join("; ")}`)
}
