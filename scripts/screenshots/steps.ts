import type { Page } from "playwright-core"

export type Step = (page: Page) => Promise<unknown>

/** Clicks the first enabled control whose accessible name contains `name`. */
export function clickControl(role: "button" | "tab" | "radio" | "checkbox", name: string | RegExp): Step {
	return (page) => page.getByRole(role, { name, disabled: false }).first().click()
}

export function chainSteps(...steps: Step[]): Step {
	return async (page) => {
		for (const runStep of steps) await runStep(page)
	}
}
