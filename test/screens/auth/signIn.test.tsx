import { screen } from "@testing-library/react-native"
import { openAuthSessionAsync } from "expo-web-browser"
import { randomUUID } from "node:crypto"
import { createOAuthClient } from "../../../adapters/universal/oauthClient"
import { seedNotice } from "../../../dev/seed/builders/notices"
import { PHONE_RETURN_URL } from "../../../domain/account/signInProtocol"
import { getUserRef } from "../../../functions/src/admin"
import { createDevice } from "../../support/device/testDevice"
import { buildAccount, createTestClass } from "../../support/fixtures"
import {
	fillField,
	pressButton,
	pressControl,
	renderApp,
	restartApp,
	setIsOnline,
} from "../../support/renderApp"
import { ScriptedBrowser } from "../../support/signIn/scriptedBrowser"
import { startSignInServer } from "../../support/signIn/signInServer"
import { signInThroughScreens } from "../../support/signInThroughScreens"
import { waitUntil } from "../../support/waitUntil"

jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }))

async function readProfile(device) {
	return (await getUserRef(device.auth.currentUser.uid).get()).data()
}

describe("with the release OAuth client", () => {
	let server
	beforeAll(async () => (server = await startSignInServer()))
	afterAll(() => void server.stop())

	/** Opens a role's sign-in screen on a phone whose browser submits `login` at the provider. */
	function renderSignIn(role, login = {}) {
		openAuthSessionAsync.mockImplementation(async (url, returnUrl) => ({
			type: "success",
			...(await new ScriptedBrowser({ sub: randomUUID(), ...login }).navigateUntil({ url }, returnUrl)),
		}))
		const device = createDevice(null)
		const options = {
			functions: device.functions,
			functionsUrl: server.functionsUrl,
			returnUrl: PHONE_RETURN_URL,
		}
		return renderApp({ ...device, oauthClient: createOAuthClient(options) }, `/sign-in/${role}`)
	}

	it.each([
		["teacher", "education", "school account", { claims: { name: "Sam Lee", roles: ["teacher"] } }],
		["parent", "google", "Google", { claims: { name: "Sam Lee" } }],
		["parent", "apple", "Apple", { appleUser: { name: { firstName: "Sam", lastName: "Lee" } } }],
		["parent", "kakao", "Kakao", { claims: { nickname: "Sam Lee" } }],
	])("signs a %s in with the %s provider", async (role, authProvider, providerName, login) => {
		const device = await renderSignIn(role, login)

		await pressButton(`Continue with ${providerName}`)

		await screen.findByText("My classes")
		expect(await readProfile(device)).toMatchObject({ role, authProvider, displayName: "Sam Lee" })
	})

	it("shows the failure and creates no account for a student", async () => {
		const device = await renderSignIn("teacher", { claims: { name: "Minjun", roles: ["student"] } })

		await pressButton("Continue with school account")

		expect(await screen.findByText("Sign-in failed, try again")).toBeOnTheScreen()
		expect(device.auth.currentUser).toBeNull()
	})

	it("shows no failure when the user closes the browser", async () => {
		await renderSignIn("parent")
		openAuthSessionAsync.mockResolvedValue({ type: "cancel" })

		await pressButton("Continue with Google")

		await screen.findByRole("button", { name: "Continue with Google", disabled: false })
		expect(screen.queryByText("Sign-in failed, try again")).toBeNull()
	})

	it("says so when the browser blocks the popup", async () => {
		await renderSignIn("parent")
		openAuthSessionAsync.mockRejectedValue({ code: "ERR_WEB_BROWSER_BLOCKED" })

		await pressButton("Continue with Google")

		expect(await screen.findByText(/Allow pop-ups for this site/)).toBeOnTheScreen()
	})
})

it("disables sign-in while offline", async () => {
	const device = await renderApp(createDevice(null), "/sign-in/parent")

	await setIsOnline(device, false)

	expect(screen.getByText("Connect to the internet to sign in.")).toBeOnTheScreen()
	expect(screen.getByRole("button", { name: "Continue with Apple" })).toBeDisabled()
})

it("takes the role from the account and not from the button on Welcome", async () => {
	const device = await renderApp(createDevice(buildAccount("parent", "Sora Kim")))

	await signInThroughScreens("teacher")

	expect(await readProfile(device)).toMatchObject({ role: "parent" })
})

it("asks for no permission at launch, sign-in or restart", async () => {
	const { parent } = await createTestClass()
	const device = await renderApp(createDevice(parent))

	await signInThroughScreens("parent")
	await screen.findByText("Class 3-2")
	await restartApp(device)
	await screen.findByText("Class 3-2")

	expect(device.permissions.requestedNames).toEqual([])
})

it("opens a link that arrived while signed out after sign-in", async () => {
	const { classId, parent } = await createTestClass()
	const noticeId = await seedNotice(classId, { title: "Sports day" })
	await renderApp(createDevice(parent), `/classes/${classId}/notices/${noticeId}`)

	await signInThroughScreens("parent")

	expect(await screen.findByText("Sports day")).toBeOnTheScreen()
})

it("requires a name when the provider shared none", async () => {
	const device = await renderApp(createDevice(buildAccount("parent", undefined)))
	await signInThroughScreens("parent")
	await pressButton("Continue")
	await screen.findByText("Enter your name")

	await fillField("Your name", " Sora Kim ")
	await pressButton("Continue")

	await waitUntil(async () => expect(await readProfile(device)).toMatchObject({ displayName: "Sora Kim" }))
	expect(screen.queryByText("What's your name?")).toBeNull()
})

it("opens the data-handling page from Welcome", async () => {
	await renderApp(createDevice(null))

	await pressControl("link", "How we handle your data")

	expect(await screen.findByText("Who sees it")).toBeOnTheScreen()
})

it("leads from a link to the data-handling page to Welcome", async () => {
	await renderApp(createDevice(null), "/your-data")

	await pressButton("Sign in")

	expect(await screen.findByText("I'm a parent")).toBeOnTheScreen()
})
