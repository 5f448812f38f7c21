import { build } from "esbuild"
import express from "express"
import { once } from "node:events"
import { launchChromium } from "../../scripts/browser/chromium"
import { startSignInServer } from "../support/signIn/signInServer"

let browser, webServer, signInServer, pageUrl

async function bundlePage() {
	const { outputFiles } = await build({
		entryPoints: [require.resolve("../support/signIn/popupPage.ts")],
		bundle: true,
		write: false,
		alias: { "react-native": "react-native-web" },
		resolveExtensions: [".web.ts", ".web.tsx", ".web.js", ".ts", ".tsx", ".js"],
		define: { __DEV__: "false", global: "globalThis", "process.env.EXPO_OS": '"web"' },
	})
	return outputFiles[0].text
}

beforeAll(async () => {
	const script = await bundlePage()
	webServer = express()
		.get("/page.js", (_request, response) => response.type("js").send(script))
		.use((_request, response) => response.send(`<button>Continue</button><script src="/page.js"></script>`))
		.listen(0, "127.0.0.1")
	await once(webServer, "listening")
	const origin = `http://127.0.0.1:${webServer.address().port}`
	signInServer = await startSignInServer([origin])
	pageUrl = `${origin}/?${new URLSearchParams({ functionsUrl: signInServer.functionsUrl })}`
	browser = await launchChromium()
})

afterAll(async () => {
	await browser.close()
	signInServer.stop()
	webServer.close()
})

async function openPage() {
	const page = await browser.newPage()
	await page.goto(pageUrl)
	return page
}

async function openPopup(page) {
	const [popup] = await Promise.all([page.waitForEvent("popup"), page.getByRole("button").click()])
	await popup.getByLabel("Login").waitFor()
	return popup
}

function readResult(page) {
	return page.evaluate("window.signInResult")
}

it("returns the credential to the opener and closes the popup", async () => {
	const page = await openPage()
	const popup = await openPopup(page)
	const login = { sub: "a1", appleUser: { name: { firstName: "소라", lastName: "김" } } }

	await popup.getByLabel("Login").fill(JSON.stringify(login))
	await Promise.all([popup.waitForEvent("close"), popup.getByRole("button").dispatchEvent("click")])

	expect(await readResult(page)).toMatchObject({ providerId: "apple.com", displayName: "김소라" })
})

it("resolves with null when the user closes the popup", async () => {
	const page = await openPage()

	await (await openPopup(page)).close()

	expect(await readResult(page)).toBeNull()
})

it("reports a blocked popup", async () => {
	const page = await openPage()
	await page.evaluate("void (window.open = () => null)")

	await page.getByRole("button").click()

	expect(await readResult(page)).toEqual({ reason: "popup-blocked" })
})
