import { readdirSync, readFileSync, writeFileSync } from "node:fs"
import type { Page } from "playwright-core"
import type { TextProps } from "react-native"
import { EXPORT_DIRECTORY } from "../browser/webApp"

const BUNDLE_DIRECTORY = `${EXPORT_DIRECTORY}/_expo/static/js/web`
/** Time for components that depend on `fontScale` to render. */
const RENDER_DELAY_MS = 100

interface ReactFiber {
	type: unknown
	return: ReactFiber | null
	memoizedProps: TextProps | null
}

/** react-native-web reports a constant `fontScale`. Makes the exported bundle read it from a global. */
export function exposeFontScale(): void {
	for (const fileName of readdirSync(BUNDLE_DIRECTORY)) {
		const filePath = `${BUNDLE_DIRECTORY}/${fileName}`
		const source = readFileSync(filePath, "utf8")
		writeFileSync(filePath, source.replaceAll("fontScale: 1,", "fontScale: globalThis.fontScale ?? 1,"))
	}
}

/** Runs in the page. react-native-web drops the scaling props, so they are read from React's tree. */
function scaleTextElements(elements: Element[], fontScale: number): void {
	const animationId = "font-scale"
	for (const animation of document.getAnimations()) if (animation.id === animationId) animation.cancel()
	// Nested text inherits its size, so every size is read before any is changed.
	const keyframes = elements.map((element) => {
		let fiber: ReactFiber | null | undefined = Object.entries(element).find(([key]) =>
			key.startsWith("__reactFiber"),
		)?.[1].return
		let scale = fontScale
		for (; fiber && fiber.type !== "div"; fiber = fiber.return) {
			const { allowFontScaling = true, maxFontSizeMultiplier } = fiber.memoizedProps ?? {}
			scale = Math.min(scale, allowFontScaling ? (maxFontSizeMultiplier ?? scale) : 1)
		}
		const { fontSize, lineHeight } = getComputedStyle(element)
		return {
			fontSize: `calc(${fontSize} * ${scale})`,
			lineHeight: lineHeight === "normal" ? lineHeight : `calc(${lineHeight} * ${scale})`,
		}
	})
	if (fontScale === 1) return
	keyframes.forEach((keyframe, index) =>
		elements[index]?.animate(keyframe, { id: animationId, fill: "forwards" }),
	)
}

/** Scales the mounted text as a phone's text size setting does. Requires `exposeFontScale`. */
export async function setFontScale(page: Page, fontScale: number): Promise<void> {
	await page.evaluate(
		`globalThis.fontScale = ${fontScale}; visualViewport.dispatchEvent(new Event("resize"))`,
	)
	await page.waitForTimeout(RENDER_DELAY_MS)
	await page.locator('[dir="auto"], [dir="auto"] :is(span, a)').evaluateAll(scaleTextElements, fontScale)
}
