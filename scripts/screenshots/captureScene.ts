import type { Page } from "playwright-core"
import { REQUEST_TIMEOUT_MS } from "../../helpers/timeout"
import { waitForContent } from "../browser/appPage"
import { assertAccessible } from "./accessibilityAudit"
import type { Scene } from "./scene"
import { GUARD_TARGETS, stallRequests } from "./stallRequests"
import { applyView, type View } from "./views"

/** Time for listeners that rows open themselves, and for a sheet's fade. */
const SETTLE_DELAY_MS = 700
const GUARDED_PATH_PATTERN = /^\/(classes|operator)\//

export interface CaptureOptions {
	outputDirectory: string
	views: View[]
	height: number
	isAudited: boolean
}

async function saveScreenshot(page: Page, filePath: string): Promise<void> {
	await page.screenshot({ path: filePath })
	console.log(filePath)
}

/** Loads the scene once and captures each view of it. */
export async function captureLoadedScene(page: Page, scene: Scene, options: CaptureOptions): Promise<void> {
	await scene.setUp?.(page)
	await page.goto(scene.path)
	await waitForContent(page)
	await scene.prepare?.(page)
	await page.waitForTimeout(SETTLE_DELAY_MS)
	await waitForContent(page)
	if (options.isAudited) await assertAccessible(page)
	for (const view of options.views) {
		await applyView(page, view, options.height)
		await saveScreenshot(page, `${options.outputDirectory}/${scene.name}.${view.name}.png`)
	}
}

/** Captures the scene's route without its data: loading, timed out, and offline with nothing saved. */
export async function captureStalledScene(page: Page, scene: Scene, options: CaptureOptions): Promise<void> {
	const transitions = {
		loading: () =>
			page
				.getByRole("heading", { name: /^(?!Class$)/ })
				.first()
				.waitFor(),
		error: () => page.clock.fastForward(REQUEST_TIMEOUT_MS),
		offline: () => page.context().setOffline(true),
	}
	await page.clock.install()
	await stallRequests(page, GUARDED_PATH_PATTERN.test(scene.path) ? GUARD_TARGETS : undefined)
	await page.goto(scene.path)
	for (const [stateName, enterState] of Object.entries(transitions)) {
		await enterState()
		await page.waitForTimeout(SETTLE_DELAY_MS)
		await saveScreenshot(page, `${options.outputDirectory}/${scene.name}.${stateName}.png`)
		if (options.isAudited) await assertAccessible(page)
	}
}
