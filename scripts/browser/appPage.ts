import type { Browser, BrowserContextOptions, Page } from "playwright-core"
import { z } from "zod"
import type { Account } from "../../dev/accounts/demoAccounts"
import { createEmulatorCredential } from "../../dev/accounts/emulatorCredential"
import { LOOPBACK_HOST, readPortOffset } from "../../dev/emulators/environment"
import { getEmulatorPorts, PORT_OFFSET_STORAGE_KEY } from "../../dev/emulators/ports"
import { HOUR_MS } from "../../domain/time"

export const PHONE_VIEWPORT = { width: 390, height: 844 }

/** The localStorage entries of a browser in which `account` has signed in. */
async function createSessionEntries(account: Account): Promise<Record<string, unknown>> {
	const authOrigin = `http://${LOOPBACK_HOST}:${getEmulatorPorts(readPortOffset()).auth}`
	const response = await fetch(
		`${authOrigin}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=emulator`,
		{
			method: "POST",
			headers: { "Content-Type": "application/json" },
			body: JSON.stringify({ token: createEmulatorCredential(account).token, returnSecureToken: true }),
		},
	)
	const { idToken, refreshToken } = z
		.object({ idToken: z.string(), refreshToken: z.string() })
		.parse(await response.json())
	const stsTokenManager = { accessToken: idToken, refreshToken, expirationTime: Date.now() + HOUR_MS }
	return {
		"firebase:authUser:emulator:[DEFAULT]": {
			uid: account.id,
			emailVerified: false,
			isAnonymous: false,
			stsTokenManager,
		},
		session: { userId: account.id, role: account.role },
	}
}

/** Opens a blank page in a new browser profile, signed in unless `account` is null. `page.goto` takes app paths. */
export async function openAppPage(
	browser: Browser,
	appUrl: string,
	account: Account | null,
	options: BrowserContextOptions = {},
): Promise<Page> {
	const entries = {
		[PORT_OFFSET_STORAGE_KEY]: readPortOffset(),
		...(account && (await createSessionEntries(account))),
	}
	const localStorage = Object.entries(entries).map(([name, value]) => ({
		name,
		value: JSON.stringify(value),
	}))
	const storageState = { cookies: [], origins: [{ origin: appUrl, localStorage }] }
	const context = await browser.newContext({
		baseURL: appUrl,
		viewport: PHONE_VIEWPORT,
		storageState,
		...options,
	})
	return context.newPage()
}

/** Resolves when a screen is shown and none of its data or images is still loading. */
export async function waitForContent(page: Page): Promise<void> {
	await page.getByRole("heading").first().waitFor()
	await page
		.locator('[aria-label="Loading"]:visible, [aria-busy="true"]:visible')
		.first()
		.waitFor({ state: "hidden" })
}
