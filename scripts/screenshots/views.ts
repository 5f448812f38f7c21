import type { Page } from "playwright-core"
import { PHONE_VIEWPORT } from "../browser/appPage"
import { setFontScale } from "./fontScale"

/** One picture of a loaded page. */
export interface View {
	name: string
	width: number
	fontScale?: number
	isOffline?: boolean
}

/** Time for a list to measure and mount its rows. */
const LAYOUT_DELAY_MS = 400

// Offline is last, because reconnecting would send what a scene has queued.
export const views: View[] = [
	{ name: "390", width: PHONE_VIEWPORT.width },
	{ name: "320", width: 320 },
	{ name: "1280", width: 1280 },
	{ name: "large-text", width: PHONE_VIEWPORT.width, fontScale: 2 },
	{ name: "offline", width: PHONE_VIEWPORT.width, isOffline: true },
]

export async function applyView(page: Page, view: View, height: number): Promise<void> {
	if (view.isOffline) await page.context().setOffline(true)
	await page.setViewportSize({ width: view.width, height })
	await page.waitForTimeout(LAYOUT_DELAY_MS)
	await setFontScale(page, view.fontScale ?? 1)
	await page.waitForTimeout(LAYOUT_DELAY_MS)
}
