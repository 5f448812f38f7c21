import { noop } from "es-toolkit"
import type { Page } from "playwright-core"
import { EMULATOR_PROJECT_ID } from "../../dev/emulators/ports"

/** Matches the listen requests for the memberships, a class and a profile, which route guards wait for. */
export const GUARD_TARGETS =
	/"memberships","allDescendants"|"documents":\["[^"]*\/documents\/(classes|users)\/[^/"]+"/

/** Leaves each listener unanswered for whose listen request `isStalled` returns true. */
export async function stallListeners(page: Page, isStalled: (target: string) => boolean): Promise<void> {
	await page.route(/Firestore\/Listen\/channel/, (route) => {
		const postData = route.request().postData()
		if (!postData) return route.continue()
		// All listeners share one channel. The SDK ignores results for a target ID that it did not assign.
		const messages = [...new URLSearchParams(postData)].map(([name, message]) => [
			name,
			isStalled(message) ? message.replace('"targetId":', '"targetId":1000') : message,
		])
		return route.continue({ postData: new URLSearchParams(messages).toString() })
	})
}

/** Leaves every listener, REST read and callable unanswered, except listeners that match `allowedTargets`. */
export async function stallRequests(page: Page, allowedTargets?: RegExp): Promise<void> {
	await page.route(new RegExp(`:\\d+/(v1/projects/)?${EMULATOR_PROJECT_ID}/`), noop)
	await stallListeners(page, (target) => !allowedTargets?.test(target))
}
