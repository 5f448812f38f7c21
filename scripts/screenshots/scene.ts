import type { Page } from "playwright-core"
import type { Account } from "../../dev/accounts/demoAccounts"

/** One screenshot of the demo school. */
export interface Scene {
	/** The file name, without extension: "<area>-<role>-<screen>". */
	name: string
	/** Null for signed out. */
	account: Account | null
	path: string
	/** Brings the loaded screen into the state to capture. */
	prepare?: (page: Page) => Promise<unknown>
	/** Undoes server state that would affect later scenes. */
	cleanUp?: () => Promise<unknown>
}
