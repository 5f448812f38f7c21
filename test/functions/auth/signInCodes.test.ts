import { hash } from "node:crypto"
import { firestore } from "../../../functions/src/admin"
import { deleteExpiredSignInRecords } from "../../../functions/src/auth/signInRecords"
import { expectFailure, getFunctionUrl } from "../../support/invokeCallable"
import { createSignInFlow, readQuery } from "../../support/signIn/signInFlow"
import { startSignInServer } from "../../support/signIn/signInServer"

// Never requested: a flow stops at the return URL.
const WEB_APP_ORIGIN = "https://app.bellpost.test"

let server
beforeAll(async () => (server = await startSignInServer([WEB_APP_ORIGIN])))
afterAll(() => void server.stop())

function createFlow() {
	return createSignInFlow(server, "kakao")
}

function getRecordRef(collectionName, key) {
	return firestore.collection(collectionName).doc(hash("sha256", key))
}

function expireRecord(collectionName, key) {
	return getRecordRef(collectionName, key).update({ expiresAt: new Date(Date.now() - 1) })
}

describe("the return URL", () => {
	it("carries a sign-in code and nothing from the provider", async () => {
		const flow = createFlow()
		const providerRedirect = await flow.authorizeAtProvider()

		const result = await flow.returnToApp(providerRedirect)

		expect(result).toEqual({ status: "authorized", code: expect.stringMatching(/^[\w-]{43}$/) })
		expect(providerRedirect.url).not.toContain(result.code)
	})

	it("may be on a configured web origin", async () => {
		const flow = createSignInFlow(server, "kakao", {}, `${WEB_APP_ORIGIN}/sign-in-complete`)

		expect(await flow.obtainCredential()).toMatchObject({ kind: "customToken" })
	})

	it("gets no redirect when it is not in the allowlist", async () => {
		const { browser, startRequest } = createSignInFlow(
			server,
			"kakao",
			{},
			"https://other.test/sign-in-complete",
		)

		const response = await browser.sendRequest(startRequest)

		expect(response.status).toBe(400)
		expect(await response.text()).toContain("Sign-in failed, try again")
	})
})

describe("a sign-in code", () => {
	it("is rejected when replayed", async () => {
		const flow = createFlow()
		const { code } = await flow.returnToApp()
		await flow.redeemCode(code)

		await expectFailure(flow.redeemCode(code), "sign-in-failed")
	})

	it("yields one credential when sent twice at once", async () => {
		const flow = createFlow()
		const { code } = await flow.returnToApp()

		const results = await Promise.allSettled([flow.redeemCode(code), flow.redeemCode(code)])

		expect(results.map(({ status }) => status).sort()).toEqual(["fulfilled", "rejected"])
	})

	it("is rejected with another device's secret", async () => {
		const { code } = await createFlow().returnToApp()

		await expectFailure(createFlow().redeemCode(code), "sign-in-failed")
	})

	it("is rejected after it expires", async () => {
		const flow = createFlow()
		const { code } = await flow.returnToApp()
		await expireRecord("signInCodes", code)

		await expectFailure(flow.redeemCode(code), "sign-in-failed")
	})

	it.each(["", "a/b", "__name__"])("is rejected when it is %j", (code) =>
		expectFailure(createFlow().redeemCode(code), "sign-in-failed"),
	)
})

describe("an attempt", () => {
	it("yields nothing to its starting device after another browser has completed it", async () => {
		const flow = createFlow()
		const authorizationRequest = await flow.browser.getNextRequest(flow.startRequest)
		const { state, redirect_uri: redirectUri } = readQuery(authorizationRequest.url)
		expect(await createFlow().returnToApp(authorizationRequest)).toMatchObject({ status: "authorized" })

		await expectFailure(flow.redeemCode(state), "sign-in-failed")
		await expect(flow.returnToApp({ url: `${redirectUri}?state=${state}` })).rejects.toThrow("status 400")
	})

	it("cannot use the provider's code from another attempt", async () => {
		const otherCode = readQuery((await createFlow().authorizeAtProvider()).url).code
		const flow = createFlow()
		const url = new URL((await flow.authorizeAtProvider()).url)
		url.searchParams.set("code", otherCode)

		const { code } = await flow.returnToApp({ url: url.href })

		await expectFailure(flow.redeemCode(code), "sign-in-failed")
	})

	it("is rejected at another provider's redirect URI", async () => {
		const flow = createFlow()
		const { url } = await flow.authorizeAtProvider()

		await expect(flow.returnToApp({ url: url.replace("/kakao?", "/google?") })).rejects.toThrow("status 400")
	})

	it("returns a failure to the app after it expires", async () => {
		const flow = createFlow()
		const providerRedirect = await flow.authorizeAtProvider()
		await expireRecord("signInAttempts", readQuery(providerRedirect.url).state)

		expect(await flow.returnToApp(providerRedirect)).toEqual({ status: "failed" })
	})

	it("returns a failure to the app when its provider is not configured, as in the emulator", async () => {
		const emulator = { functionsUrl: getFunctionUrl("").replace(/\/$/, "") }

		expect(await createSignInFlow(emulator, "google").returnToApp()).toEqual({ status: "failed" })
	})
})

it.each([
	["signInAttempts", async () => readQuery((await createFlow().authorizeAtProvider()).url).state],
	["signInCodes", async () => (await createFlow().returnToApp()).code],
])("deletes only the expired %s", async (collectionName, createRecord) => {
	const expiredKey = await createRecord()
	const currentKey = await createRecord()
	await expireRecord(collectionName, expiredKey)

	await deleteExpiredSignInRecords(Date.now())

	expect((await getRecordRef(collectionName, expiredKey).get()).exists).toBe(false)
	expect((await getRecordRef(collectionName, currentKey).get()).exists).toBe(true)
})
