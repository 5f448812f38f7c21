import { difference } from "es-toolkit"
import * as cloudFunctions from "../../../functions/src"
import { createActorFixture } from "../../rules/support/accessTable"
import { invokeCallable } from "../../support/invokeCallable"

const DENIAL_REASONS = [
	"unauthenticated",
	"permission-denied",
	"class-archived",
	"account-being-deleted",
	"sign-in-failed",
]
// Jest cannot run the first one's dynamic import, and would print the second one's log.
const EMULATED_CALLABLES = ["parseRosterFile", "redeemSignInCode"]
const ID_TOKEN = { firebase: { sign_in_provider: "google.com" } }

export const callables = new Map(
	Object.entries(cloudFunctions).filter(([, cloudFunction]) => cloudFunction.__endpoint.callableTrigger),
)

/** Runs the handler in this process, because the emulator serves all test files one request at a time. */
function runCallable(account, name, data) {
	if (EMULATED_CALLABLES.includes(name)) return invokeCallable(account, name, data)
	return callables.get(name).run({ auth: account && { uid: account.id, token: ID_TOKEN }, data })
}

/** A failure such as "not-found" counts as authorized, so a denied actor cannot pass by failing otherwise. */
async function isAuthorized(name, actorName, fixture, buildInput) {
	try {
		await runCallable(actorName === "signedOut" ? null : fixture.actors[actorName], name, buildInput(fixture))
		return true
	} catch (error) {
		if (!error.details?.reason || error.details.reason === "invalid-input") throw error
		return !DENIAL_REASONS.includes(error.details.reason)
	}
}

/**
 * Defines one test for each row `[callable name, authorized actor names, buildInput]`. The test calls the
 * function with `buildInput(fixture)` as every actor. The rows share one fixture, in order.
 */
export function defineCallableTable(title, seedDocuments, rows) {
	describe(title, () => {
		let fixture

		beforeAll(async () => {
			fixture = await createActorFixture()
			Object.assign(fixture, await seedDocuments(fixture))
		})

		it.each(rows)("%s is authorized for %j only", async (name, expectedNames, buildInput) => {
			// The other actors go first, because an authorized call can delete the input's documents.
			const otherNames = difference(Object.keys(fixture.actors), expectedNames)
			const results = await Promise.all(
				otherNames.map((actorName) => isAuthorized(name, actorName, fixture, buildInput)),
			)
			const authorizedNames = otherNames.filter((_actorName, index) => results[index])
			for (const actorName of expectedNames) {
				if (await isAuthorized(name, actorName, fixture, buildInput)) authorizedNames.push(actorName)
			}
			expect(authorizedNames).toEqual(expectedNames)
		})
	})
}
