import { hash, randomUUID } from "node:crypto"
import { DAY_MS } from "../../../domain/time"
import { firestore, getUserRef } from "../../../functions/src/admin"
import { expectFailure, invokeCallable } from "../../support/invokeCallable"
import { createSignInFlow } from "../../support/signIn/signInFlow"
import { startSignInServer } from "../../support/signIn/signInServer"
import { waitUntil } from "../../support/waitUntil"

let server, subject, tokenRef

beforeAll(async () => (server = await startSignInServer()))
afterAll(() => void server.stop())

beforeEach(async () => {
	subject = randomUUID()
	tokenRef = firestore.collection("appleTokens").doc(hash("sha256", subject))
	await server.runCommand("setRevocationAvailable", true)
})

/** Signs in at the provider and at the Auth emulator. Resolves with an account that has no profile yet. */
async function authenticate() {
	const { idToken } = await createSignInFlow(server, "apple", { sub: subject }).obtainCredential()
	const response = await fetch(
		`http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/identitytoolkit.googleapis.com/v1/accounts:signInWithIdp?key=test`,
		{
			method: "POST",
			headers: { "Content-Type": "application/json", Connection: "close" },
			body: JSON.stringify({
				requestUri: "http://localhost",
				postBody: `providerId=apple.com&id_token=${idToken}`,
			}),
		},
	)
	const result = await response.json()
	return { id: result.localId, idToken: result.idToken }
}

async function signIn() {
	const account = await authenticate()
	await invokeCallable(account, "createUserProfile", { fallbackName: "Sora Kim" })
	return account
}

// The emulator runs the trigger too, but has no provider settings.
async function deleteAccount(account) {
	await invokeCallable(account, "requestAccountDeletion", {})
	await server.runCommand("runDeletionTrigger", account.id)
}

async function purgeAccount(account, requestAgeDays = 1) {
	await getUserRef(account.id).update({ deletionRequestedAt: new Date(Date.now() - requestAgeDays * DAY_MS) })
	await server.runCommand("runPurgeJob")
}

/** `isValid` is the provider's state of the latest refresh token that it issued. */
async function readTokenState() {
	return {
		isValid: await server.runCommand("hasValidToken", subject),
		isStored: (await tokenRef.get()).exists,
	}
}

it("revokes the latest token when the account is deleted", async () => {
	await signIn()
	const account = await signIn()

	await deleteAccount(account)

	expect(await readTokenState()).toEqual({ isValid: false, isStored: false })
})

it("schedules no revocation for an active account, even after an abandoned sign-in", async () => {
	const account = await signIn()

	await authenticate()

	expect((await tokenRef.get()).data()).toMatchObject({ userId: account.id, revokeAt: null })
})

it("revokes the token of a sign-in that reached no profile", async () => {
	await deleteAccount(await signIn())
	await expectFailure(signIn(), "account-being-deleted")
	const { revokeAt } = (await tokenRef.get()).data()
	await tokenRef.update({ revokeAt: new Date(revokeAt.toMillis() - DAY_MS) })

	await server.runCommand("runPurgeJob")

	expect(await readTokenState()).toEqual({ isValid: false, isStored: false })
})

it("purges an account that has no stored token", async () => {
	const account = await signIn()
	await tokenRef.delete()
	await deleteAccount(account)

	await purgeAccount(account)

	expect((await getUserRef(account.id).get()).exists).toBe(false)
})

describe("after a deletion whose revocation failed", () => {
	let account

	beforeEach(async () => {
		account = await signIn()
		await server.runCommand("setRevocationAvailable", false)
		await deleteAccount(account)
	})

	it("logs the failure without the token", async () => {
		await waitUntil(() => expect(server.log).toContain(`revocation of Apple token ${tokenRef.id} failed`))

		expect(server.log).not.toContain((await tokenRef.get()).get("refreshToken"))
	})

	it("purges the account and keeps the token without the user ID", async () => {
		await purgeAccount(account)

		expect((await getUserRef(account.id).get()).exists).toBe(false)
		expect((await tokenRef.get()).get("userId")).toBeNull()
	})

	it("revokes the token in a later run of the purge job", async () => {
		await purgeAccount(account, 13)
		await server.runCommand("setRevocationAvailable", true)

		await server.runCommand("runPurgeJob")

		expect(await readTokenState()).toEqual({ isValid: false, isStored: false })
	})

	it("deletes the token after 14 days", async () => {
		await purgeAccount(account, 14)

		expect(await readTokenState()).toEqual({ isValid: true, isStored: false })
	})

	it("does not revoke the token of the same person's new account", async () => {
		await purgeAccount(account)
		await signIn()
		await server.runCommand("setRevocationAvailable", true)

		await server.runCommand("runPurgeJob")

		expect(await readTokenState()).toEqual({ isValid: true, isStored: true })
	})
})
