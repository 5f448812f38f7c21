import { demoAccounts } from "../../../dev/accounts/demoAccounts"
import { createEmulatorCredential } from "../../../dev/accounts/emulatorCredential"
import type { Scene } from "../scene"

export const authScenes: Scene[] = [
	{ name: "auth-welcome", account: null, path: "/" },
	{ name: "auth-data-handling", account: null, path: "/your-data" },
	{ name: "auth-teacher-sign-in", account: null, path: "/sign-in/teacher" },
	{
		name: "auth-teacher-sign-in-failed",
		account: null,
		path: "/sign-in/teacher",
		async prepare(page) {
			await page.route("**/createUserProfile", (route) => route.abort())
			await page.getByRole("button", { name: "Continue with school account" }).click()
			await page.getByRole("button", { name: demoAccounts.newTeacher.name }).click()
			await page.getByText("Sign-in failed, try again").waitFor()
		},
	},
	{ name: "auth-parent-sign-in", account: null, path: "/sign-in/parent" },
	{
		name: "auth-parent-sign-in-offline",
		account: null,
		path: "/sign-in/parent",
		prepare: (page) => page.context().setOffline(true),
	},
	{
		name: "auth-parent-name-prompt",
		account: null,
		path: "/sign-in/parent",
		async prepare(page) {
			const { token } = createEmulatorCredential({ id: "parent-unnamed", name: "", role: "parent" })
			await page.route("**/accounts:signInWithCustomToken*", (route) =>
				route.continue({ postData: { token, returnSecureToken: true } }),
			)
			await page.getByRole("button", { name: "Continue with Kakao" }).click()
			await page.getByRole("button", { name: demoAccounts.newParent.name }).click()
			await page.getByText("What's your name?").waitFor()
		},
	},
]
