import type { Account } from "../../dev/accounts/demoAccounts"
import type { Step } from "./steps"

/** One screen of the demo school. */
export interface Scene {
	/** The start of its file names: "<area>-<role>-<screen>". */
	name: string
	/** Null for signed out. */
	account: Account | null
	path: string
	/** Adds data or routes before the page loads. */
	setUp?: Step
	/** Brings the loaded screen into the state to capture. */
	prepare?: Step
	/** Undoes server state that would affect later scenes. */
	cleanUp?: () => Promise<unknown>
}
