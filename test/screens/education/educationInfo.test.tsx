import { screen, waitFor } from "@testing-library/react-native"
import { Linking, View } from "react-native"
import { seedArticle } from "../../../dev/seed/builders/education"
import { seedAttachment } from "../../../dev/seed/builders/media"
import { getArticleMediaItem } from "../../../domain/education/article"
import { createSignedInDevice } from "../../support/device/testDevice"
import { createParent, createTeacher } from "../../support/fixtures"
import {
	pressButton,
	pressControl,
	renderApp,
	renderAppAs,
	restartApp,
	setIsOnline,
} from "../../support/renderApp"
import { waitUntil } from "../../support/waitUntil"

const HEADLINE = "Winter reading boxes"

beforeAll(async () => {
	await seedArticle({ id: "screen-current" })
	await seedArticle({ id: "screen-dice", month: "2400-01", category: "materials", title: "Dice games" })
	await seedArticle({ id: "screen-feedback", month: "2400-01", category: "trends", title: "Useful feedback" })
})

beforeEach(() => Linking.openURL.mockReset().mockResolvedValue(true))
afterEach(() => View.prototype.measureInWindow.mockReset())

function findWebView() {
	return waitFor(() => screen.UNSAFE_getByType("WebView"))
}

async function createDeviceWithAdSpies() {
	const device = await createSignedInDevice(await createParent())
	for (const methodName of Object.keys(device.adSlot)) jest.spyOn(device.adSlot, methodName)
	return device
}

async function renderBanner() {
	const device = await renderApp(await createDeviceWithAdSpies(), "/education")
	await screen.findByText(HEADLINE)
	return device
}

describe("articles", () => {
	it("filters by month and category", async () => {
		await renderAppAs(await createTeacher(), "/education")

		await pressControl("radio", "January 2400")
		await pressControl("tab", "Trends")

		expect(await screen.findByText("Useful feedback")).toBeOnTheScreen()
		expect(screen.queryByText("Dice games")).toBeNull()
	})

	it("shows an opened article after an offline restart", async () => {
		const device = await renderAppAs(await createParent(), "/education/screen-dice")
		await findWebView()
		await setIsOnline(device, false)

		await restartApp(device, "/education/screen-dice")

		expect((await findWebView()).props.source.html).toContain("Fold a strip in <strong>half</strong>.")
	})

	it("runs no script and hands only web links to the system", async () => {
		await renderAppAs(await createParent(), "/education/screen-dice")
		const { javaScriptEnabled, onOpenWindow, onShouldStartLoadWithRequest } = (await findWebView()).props

		onOpenWindow({ nativeEvent: { targetUrl: "https://example.com/a" } })
		const decisions = ["about:blank", "https://example.com/b", "bellpost://settings"].map((url) =>
			onShouldStartLoadWithRequest({ url }),
		)

		expect(javaScriptEnabled).toBe(false)
		expect(decisions).toEqual([true, false, false])
		expect(Linking.openURL.mock.calls).toEqual([["https://example.com/a"], ["https://example.com/b"]])
	})

	it("downloads an attachment", async () => {
		const file = {
			kind: "document",
			name: "Sheet.pdf",
			mime: "application/pdf",
			content: Buffer.from("I predict"),
		}
		await seedArticle({
			id: "screen-sheet",
			attachments: [await seedAttachment(getArticleMediaItem("screen-sheet"), "operator", file)],
		})
		const { sharing, deviceFiles } = await renderAppAs(await createParent(), "/education/screen-sheet")

		await pressButton("Sheet.pdf")

		await waitUntil(() => expect(sharing.openFile).toHaveBeenCalled())
		expect(deviceFiles.getContent(sharing.openFile.mock.calls[0][0].uri).toString()).toBe("I predict")
	})

	it("shows an unpublished article as no longer available", async () => {
		const article = await seedArticle({ status: "draft" })

		await renderAppAs(await createParent(), `/education/${article.id}`)

		expect(await screen.findByText("No longer available")).toBeOnTheScreen()
	})
})

describe("banner", () => {
	it("is requested with the category on screen and nothing else", async () => {
		const { adSlot } = await renderBanner()

		await pressControl("tab", "Materials")

		expect(adSlot.requestAd).toHaveBeenLastCalledWith({
			category: "materials",
			excludedAdvertiserIds: [],
			excludedCampaignIds: [],
		})
	})

	it.each([
		["is pending", () => new Promise(() => {})],
		["returns no ad", async () => null],
		["fails", () => Promise.reject(new Error("serveAd is unavailable"))],
	])("is absent from the loaded list when the request %s", async (_title, requestAd) => {
		const warn = jest.spyOn(console, "warn").mockImplementation(() => {})
		const device = await createDeviceWithAdSpies()
		device.adSlot.requestAd.mockImplementation(requestAd)

		await renderApp(device, "/education")
		await waitFor(() => expect(device.adSlot.requestAd).toHaveBeenCalled())

		expect(await screen.findAllByText(/min read/)).not.toHaveLength(0)
		expect(screen.queryByText("Ad")).toBeNull()
		warn.mockRestore()
	})

	it("disappears offline", async () => {
		const device = await renderBanner()

		await setIsOnline(device, false)

		expect(screen.queryByText(HEADLINE)).toBeNull()
	})

	it("records an impression once it is in view", async () => {
		const { adSlot } = await renderBanner()

		View.prototype.measureInWindow.mockImplementation((onMeasure) => onMeasure(0, 100, 390, 120))

		await waitFor(() =>
			expect(adSlot.recordEvent.mock.calls).toEqual([[{ token: expect.any(String), kind: "impression" }]]),
		)
	})

	it("records a click and opens the destination unchanged", async () => {
		const { adSlot } = await renderBanner()

		await pressButton(/Winter reading boxes/)

		expect(adSlot.recordEvent).toHaveBeenCalledWith({ token: expect.any(String), kind: "click" })
		expect(Linking.openURL).toHaveBeenCalledWith("https://example.com/reading-boxes")
	})

	it("excludes a campaign after its third impression of the day", async () => {
		const { adSlot } = await renderBanner()

		for (const category of ["Materials", "All", "Materials"]) {
			await pressButton(/Winter reading boxes/)
			await pressControl("tab", category)
		}

		expect(adSlot.requestAd.mock.calls.map(([request]) => request.excludedCampaignIds)).toEqual([
			[],
			[],
			[],
			["reading-boxes"],
		])
	})

	it("explains what chose it", async () => {
		await renderBanner()
		await pressControl("tab", "Materials")

		await pressButton("Ad options")
		await pressButton("Why this ad?")

		expect(screen.getByText("Nothing about you or a child was used")).toBeOnTheScreen()
		expect(screen.getByText("You're viewing Teaching materials")).toBeOnTheScreen()
	})

	it("is reported and removed in three taps", async () => {
		const { adSlot } = await renderBanner()

		await pressButton("Ad options")
		await pressButton("Report ad")
		await pressButton("Misleading or a scam")

		expect(adSlot.reportAd).toHaveBeenCalledWith({ token: expect.any(String), reason: "misleading" })
		await waitFor(() => expect(screen.queryByText(HEADLINE)).toBeNull())
	})

	it("is removed and excluded from later requests when its advertiser is hidden", async () => {
		const { adSlot } = await renderBanner()

		await pressButton("Ad options")
		await pressButton("Hide this advertiser")
		expect(screen.queryByText(HEADLINE)).toBeNull()

		await pressControl("tab", "Materials")
		expect(adSlot.requestAd.mock.lastCall[0].excludedAdvertiserIds).toEqual(["maple-street-books"])
	})

	it("returns when a hidden advertiser is restored after a restart", async () => {
		const device = await renderBanner()
		await pressButton("Ad options")
		await pressButton("Hide this advertiser")
		await restartApp(device, "/education")

		await pressButton("Hidden advertisers")
		await pressButton("Restore Maple Street Books")
		await renderApp(device, "/education")

		expect(await screen.findByText(HEADLINE)).toBeOnTheScreen()
	})
})
