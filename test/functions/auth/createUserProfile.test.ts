import { getUserRef } from "../../../functions/src/admin"
import { buildAccount } from "../../support/fixtures"
import { expectFailure, invokeCallable } from "../../support/invokeCallable"

function buildAccountWithClaims(claims) {
	return { ...buildAccount("user", "Sam Lee"), claims }
}

it.each([
	["teacher", { authProvider: "education", isTeacher: true }],
	["parent", { authProvider: "kakao" }],
	["parent", { firebase: { sign_in_provider: "google.com" } }],
	["parent", { firebase: { sign_in_provider: "apple.com" } }],
])("assigns the role %s to a token with %j", async (role, claims) => {
	const account = buildAccountWithClaims(claims)

	expect(await invokeCallable(account, "createUserProfile")).toEqual({ userId: account.id, role })
})

it("creates no profile for an education account without the teacher claim", async () => {
	const account = buildAccountWithClaims({ authProvider: "education" })

	await expectFailure(invokeCallable(account, "createUserProfile"), "sign-in-failed")

	expect((await getUserRef(account.id).get()).exists).toBe(false)
})
