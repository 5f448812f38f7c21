import { invariant, uniqBy } from "es-toolkit"
import { parseArgs } from "node:util"
import type { Page } from "playwright-core"
import { runWithoutTriggers } from "../../dev/emulators/triggers"
import { runScript } from "../../dev/runner/processes"
import { seedDemoData } from "../../dev/seed/seedDemoData"
import { openAppPage, PHONE_VIEWPORT } from "../browser/appPage"
import { launchChromium } from "../browser/chromium"
import { exportWebApp, serveWebApp } from "../browser/webApp"
import { captureLoadedScene, captureStalledScene, type CaptureOptions } from "./captureScene"
import { deleteContent, lengthenNames } from "./dataVariants"
import { exposeFontScale } from "./fontScale"
import type { Scene } from "./scene"
import { scenes } from "./scenes"
import { views } from "./views"

interface DataState {
	/** Changes the demo school after seeding. */
	transformData?: () => Promise<void>
	/** Whether the content that a scene's steps need is there. Without it, each route is captured once. */
	hasContent: boolean
	captureScene: (page: Page, scene: Scene, options: CaptureOptions) => Promise<void>
}

const DATA_STATES: Record<string, DataState> = {
	demo: { hasContent: true, captureScene: captureLoadedScene },
	long: { transformData: lengthenNames, hasContent: true, captureScene: captureLoadedScene },
	empty: { transformData: deleteContent, hasContent: false, captureScene: captureLoadedScene },
	stalled: { hasContent: false, captureScene: captureStalledScene },
}

/** The first signed-in scene of each path and role, without its steps. */
function selectRouteScenes(candidates: Scene[]): Scene[] {
	return uniqBy(
		candidates.filter(({ account, setUp }) => account && !setUp),
		({ account, path }) => `${account?.role} ${path.split("?")[0]}`,
	).map(({ name, account, path }) => ({ name, account, path }))
}

function logPageErrors(page: Page, sceneName: string): void {
	page.on("pageerror", (error) => console.error(`${sceneName}: ${error.stack}`))
	page.on(
		"console",
		(message) => message.type() === "warning" && console.warn(`${sceneName}: ${message.text()}`),
	)
}

// Usage: npm run screenshots -- [name pattern] [--data demo|long|empty|stalled] [--views 390,320,1280,large-text,offline]
//   [--height 1600] [--audit] [--skip-build] [--skip-seed]
runScript(async () => {
	const { values, positionals } = parseArgs({
		allowPositionals: true,
		options: {
			data: { type: "string", default: "demo" },
			views: { type: "string" },
			height: { type: "string" },
			audit: { type: "boolean", default: false },
			"skip-build": { type: "boolean" },
			"skip-seed": { type: "boolean" },
		},
	})
	const dataState = DATA_STATES[values.data]
	invariant(dataState, `--data is "${values.data}"; expected one of ${Object.keys(DATA_STATES).join(", ")}`)
	const options = {
		outputDirectory: `screenshots/${values.data}`,
		views: views.filter(({ name }) => values.views?.split(",").includes(name) ?? true),
		height: Number(values.height ?? PHONE_VIEWPORT.height),
		isAudited: values.audit,
	}
	const namePattern = new RegExp(positionals[0] ?? "")
	const matchedScenes = scenes.filter(({ name }) => namePattern.test(name))

	if (!values["skip-build"]) exportWebApp()
	exposeFontScale()
	if (!values["skip-seed"]) await seedDemoData(Date.now())
	if (dataState.transformData) await runWithoutTriggers(dataState.transformData)
	const server = await serveWebApp()
	const browser = await launchChromium([
		"--use-fake-device-for-media-stream",
		"--use-fake-ui-for-media-stream",
	])
	const viewport = { width: PHONE_VIEWPORT.width, height: options.height }
	const failedNames: string[] = []
	for (const scene of dataState.hasContent ? matchedScenes : selectRouteScenes(matchedScenes)) {
		const page = await openAppPage(browser, server.url, scene.account, {
			viewport,
			// Chromium denies every permission that is not listed.
			permissions: ["notifications", "microphone"],
		})
		logPageErrors(page, scene.name)
		await dataState.captureScene(page, scene, options).catch(async (error: unknown) => {
			console.error(`${scene.name}: ${String(error)}`)
			failedNames.push(scene.name)
			await page.screenshot({ path: `${options.outputDirectory}/failed/${scene.name}.png` })
		})
		await page.context().close()
		await scene.cleanUp?.()
	}
	await browser.close()
	if (failedNames.length > 0)
		throw new Error(`These scenes failed: ${failedNames.join(", ")}. See ${options.outputDirectory}/failed.`)
})
