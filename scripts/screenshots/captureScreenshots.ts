import { parseArgs } from "node:util"
import type { Page } from "playwright-core"
import { runScript } from "../../dev/runner/processes"
import { seedDemoData } from "../../dev/seed/seedDemoData"
import { openAppPage, PHONE_VIEWPORT, waitForContent } from "../browser/appPage"
import { launchChromium } from "../browser/chromium"
import { exportWebApp, serveWebApp } from "../browser/webApp"
import { assertAccessible } from "./accessibilityAudit"
import type { Scene } from "./scene"
import { scenes } from "./scenes"

/** Time for listeners that rows open themselves, and for a sheet's fade. */
const SETTLE_DELAY_MS = 700

async function captureScene(page: Page, scene: Scene, filePath: string, isAudited: boolean): Promise<void> {
	page.on("pageerror", (error) => console.error(`${scene.name}: ${error.stack}`))
	page.on(
		"console",
		(message) => message.type() === "warning" && console.warn(`${scene.name}: ${message.text()}`),
	)
	await page.goto(scene.path)
	await waitForContent(page)
	await scene.prepare?.(page)
	await page.waitForTimeout(SETTLE_DELAY_MS)
	await waitForContent(page)
	await page.screenshot({ path: filePath })
	console.log(filePath)
	if (isAudited) await assertAccessible(page)
}

// Usage: npm run screenshots -- [name pattern] [--width 320] [--height 1600] [--audit] [--skip-build] [--skip-seed]
runScript(async () => {
	const { values, positionals } = parseArgs({
		allowPositionals: true,
		options: {
			width: { type: "string" },
			height: { type: "string" },
			audit: { type: "boolean", default: false },
			"skip-build": { type: "boolean" },
			"skip-seed": { type: "boolean" },
		},
	})
	const namePattern = new RegExp(positionals[0] ?? "")
	const viewport = {
		width: Number(values.width ?? PHONE_VIEWPORT.width),
		height: Number(values.height ?? PHONE_VIEWPORT.height),
	}
	const outputDirectory = values.width ? `screenshots/${values.width}` : "screenshots"

	if (!values["skip-build"]) exportWebApp()
	if (!values["skip-seed"]) await seedDemoData(Date.now())
	const server = await serveWebApp()
	const browser = await launchChromium([
		"--use-fake-device-for-media-stream",
		"--use-fake-ui-for-media-stream",
	])
	const failedNames: string[] = []
	for (const scene of scenes.filter(({ name }) => namePattern.test(name))) {
		const page = await openAppPage(browser, server.url, scene.account, { viewport })
		await captureScene(page, scene, `${outputDirectory}/${scene.name}.png`, values.audit).catch(
			async (error: unknown) => {
				console.error(`${scene.name}: ${String(error)}`)
				failedNames.push(scene.name)
				await page.screenshot({ path: `${outputDirectory}/failed/${scene.name}.png` })
			},
		)
		await page.context().close()
		await scene.cleanUp?.()
	}
	await browser.close()
	if (failedNames.length > 0)
		throw new Error(`These scenes failed: ${failedNames.join(", ")}. See ${outputDirectory}/failed.`)
})
