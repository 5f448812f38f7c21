import { decodeJwt } from "jose"
import { hash } from "node:crypto"
import { expectFailure } from "../../support/invokeCallable"
import { createSignInFlow, readQuery } from "../../support/signIn/signInFlow"
import { startSignInServer } from "../../support/signIn/signInServer"
import { waitUntil } from "../../support/waitUntil"

const TEACHER_CLAIMS = { name: "Ms. Park", roles: ["staff", "teacher"] }

let server
beforeAll(async () => (server = await startSignInServer()))
beforeEach(() => void (server.log = ""))
afterAll(() => void server.stop())

function obtainCredential(provider, login) {
	return createSignInFlow(server, provider, login).obtainCredential()
}

it.each([
	["the ID token", { claims: TEACHER_CLAIMS }],
	["UserInfo", { userInfoClaims: TEACHER_CLAIMS }],
])("issues a teacher's custom token when the teacher claim is in %s", async (_source, login) => {
	const { token } = await obtainCredential("education", login)

	expect(decodeJwt(token).claims).toEqual({ authProvider: "education", isTeacher: true, name: "Ms. Park" })
})

it("issues no credential for a student's education account", async () => {
	const login = { claims: { name: "Minjun", roles: ["student"] } }

	await expectFailure(obtainCredential("education", login), "sign-in-failed")

	await waitUntil(() => expect(server.log).toContain("claim roles has none of the configured teacher values"))
})

it("ignores a teacher claim from Kakao", async () => {
	const { token } = await obtainCredential("kakao", { claims: { nickname: "소라", roles: ["teacher"] } })

	expect(decodeJwt(token).claims).toEqual({ authProvider: "kakao", name: "소라" })
})

it("derives one valid user ID from a subject at every sign-in", async () => {
	const login = { sub: "https://school.test/users|42" }

	const first = decodeJwt((await obtainCredential("kakao", login)).token)
	const second = decodeJwt((await obtainCredential("kakao", login)).token)

	expect(first.uid).toMatch(/^kakao-[0-9a-f]{32}$/)
	expect(second.uid).toBe(first.uid)
})

it("returns Google's ID token", async () => {
	const credential = await obtainCredential("google", { sub: "g1", claims: { name: "Sora Kim" } })

	expect(credential).toMatchObject({ kind: "idToken", providerId: "google.com", displayName: "Sora Kim" })
	expect(decodeJwt(credential.idToken)).toMatchObject({ sub: "g1", aud: "google-client" })
})

it("accepts Apple's form post and returns the name and the raw nonce", async () => {
	const flow = createSignInFlow(server, "apple", {
		appleUser: { name: { firstName: "Sora", lastName: "Kim" } },
	})
	const formPost = await flow.authorizeAtProvider()

	const credential = await flow.redeemCode((await flow.returnToApp(formPost)).code)

	expect(formPost.form).toHaveProperty("code")
	expect(credential).toMatchObject({ kind: "idToken", providerId: "apple.com", displayName: "Sora Kim" })
	expect(decodeJwt(credential.idToken).nonce).toBe(hash("sha256", credential.rawNonce))
})

it.each([
	["a wrong audience", { idTokenOverrides: { aud: "another-client" } }, "(audience)"],
	["a wrong issuer", { idTokenOverrides: { iss: "https://issuer.test" } }, "(issuer)"],
	["a wrong nonce", { idTokenOverrides: { nonce: "another-nonce" } }, "nonce"],
	["a past expiry", { idTokenOverrides: { exp: 1 } }, "(expiration time)"],
	["a wrong signature", { hasWrongSignature: true }, "signature verification failed"],
])("rejects an ID token with %s", async (_defect, login, expectedCause) => {
	await expectFailure(obtainCredential("education", { ...login, claims: TEACHER_CLAIMS }), "sign-in-failed")

	await waitUntil(() => expect(server.log).toContain(expectedCause))
	expect(server.log).not.toContain("Ms. Park")
})

it.each([
	["google", "access_denied", "cancelled"],
	["apple", "user_cancelled_authorize", "cancelled"],
	["google", "server_error", "failed"],
	["education", "access_denied", "failed"],
])("reports the %s error %s as %s", async (provider, error, status) => {
	expect(await createSignInFlow(server, provider, { error }).returnToApp()).toEqual({ status })
})

it("asks for a new login although the browser has the previous teacher's session", async () => {
	const { browser, obtainCredential } = createSignInFlow(server, "education", { claims: TEACHER_CLAIMS })
	await obtainCredential()
	const flow = createSignInFlow(server, "education")

	const authorizationRequest = await browser.getNextRequest(flow.startRequest)

	expect(readQuery(authorizationRequest.url).prompt).toBe("login")
	expect((await browser.getNextRequest(authorizationRequest)).url).toContain("/interaction/")
})
