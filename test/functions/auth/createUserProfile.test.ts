import { getUserRef } from "../../../functions/src/admin"
import { buildAccount } from "../../support/fixtures"
import { expectFailure, invokeCallable } from "../../support/invokeCallable"

function buildAccountWithClaims(claims = { authProvider: "kakao" }) {
	return { ...buildAccount("user", "Sam Lee"), claims }
}

function createProfile(account, input = {}) {
	return invokeCallable(account, "createUserProfile", { fallbackName: "", ...input })
}

async function readProfile(account) {
	return (await getUserRef(account.id).get()).data()
}

it.each([
	["teacher", { authProvider: "education", isTeacher: true }],
	["parent", { authProvider: "kakao" }],
	["parent", { authProvider: "kakao", isTeacher: true }],
	["parent", { firebase: { sign_in_provider: "google.com" } }],
	["parent", { firebase: { sign_in_provider: "apple.com" } }],
])("assigns the role %s to a token with %j", async (role, claims) => {
	const account = buildAccountWithClaims(claims)

	expect(await createProfile(account)).toEqual({ userId: account.id, role })
})

it.each([
	{ authProvider: "education" },
	{ firebase: { sign_in_provider: "anonymous" } },
	{ firebase: { sign_in_provider: "password" }, authProvider: "education", isTeacher: true },
])("creates no profile for a token with %j", async (claims) => {
	const account = buildAccountWithClaims(claims)

	await expectFailure(createProfile(account), "sign-in-failed")

	expect(await readProfile(account)).toBeUndefined()
})

it("rejects a signed-out request", () => expectFailure(createProfile(null), "unauthenticated"))

it("takes no role from the input", async () => {
	const account = buildAccountWithClaims()

	await createProfile(account, { role: "teacher", isOperator: true })

	expect(await readProfile(account)).toMatchObject({ role: "parent", isOperator: false })
})

it.each([
	["Sam Lee", "Sora Kim", "Sam Lee"],
	[undefined, "Sora Kim", "Sora Kim"],
	[undefined, "", ""],
])("with token name %j and fallback %j stores %j", async (name, fallbackName, displayName) => {
	const account = { ...buildAccountWithClaims(), name }

	await createProfile(account, { fallbackName })

	expect(await readProfile(account)).toMatchObject({ displayName })
})

it("keeps an edited profile at the next sign-in", async () => {
	const account = buildAccountWithClaims()
	await createProfile(account)
	await getUserRef(account.id).update({ displayName: "Samantha Lee" })

	await createProfile(account)

	expect(await readProfile(account)).toMatchObject({ displayName: "Samantha Lee" })
})

it("rejects an account that is being deleted", async () => {
	const account = buildAccountWithClaims()
	await createProfile(account)
	await getUserRef(account.id).update({ deletionRequestedAt: new Date() })

	await expectFailure(createProfile(account), "account-being-deleted")
})
