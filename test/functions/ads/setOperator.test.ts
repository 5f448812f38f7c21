import { execFile } from "node:child_process"
import { promisify } from "node:util"
import { getUserRef } from "../../../functions/src/admin"
import { createOperator, createParent } from "../../support/fixtures"

/** The child process inherits the emulator addresses. */
function runSetOperator(...commandArguments) {
	return promisify(execFile)(
		process.execPath,
		["--import", "tsx", "scripts/setOperator.ts", ...commandArguments],
		{ env: process.env },
	)
}

it.each([
	["grant", true, createParent],
	["revoke", false, createOperator],
])("%s sets isOperator to %s", async (action, expected, createAccount) => {
	const account = await createAccount()

	await runSetOperator(action, account.id)

	expect((await getUserRef(account.id).get()).get("isOperator")).toBe(expected)
})

it("fails for a user without a profile", async () => {
	await expect(runSetOperator("grant", "absent-user")).rejects.toMatchObject({
		code: 1,
		stderr: expect.stringContaining("User absent-user has no profile"),
	})
})
