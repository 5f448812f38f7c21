import { seedServableCampaigns } from "../../dev/seed/builders/ads"
import { seedArticle } from "../../dev/seed/builders/education"
import { getCampaignRef } from "../../functions/src/ads/references"
import { requestIsolatedAd } from "../support/ads"
import { createParent } from "../support/fixtures"
import { invokeCallable } from "../support/invokeCallable"
import { waitUntil } from "../support/waitUntil"
import { openPageAs } from "./support/appPages"

/** Requests to example.com are answered in the browser and listed in `outsideUrls`. */
async function openParentPage() {
	const parent = await createParent()
	const page = await openPageAs(parent)
	const outsideUrls = []
	await page.context().route("https://example.com/**", (route) => {
		outsideUrls.push(route.request().url())
		return route.fulfill({ body: "" })
	})
	return { parent, page, outsideUrls }
}

async function openLinkInNewTab(page, link) {
	const [tab] = await Promise.all([page.context().waitForEvent("page"), link.press("Enter")])
	await tab.waitForLoadState()
	return tab
}

it("counts an impression for a banner in view, and then its click", async () => {
	await seedArticle()
	const [campaign] = await seedServableCampaigns(1)
	const { parent, page } = await openParentPage()
	const ad = await requestIsolatedAd(campaign.id, (request) => invokeCallable(parent, "serveAd", request))
	await page.route("**/serveAd", (route) => route.fulfill({ json: { result: ad } }))
	const readCampaign = async () => (await getCampaignRef(campaign.id).get()).data()
	await page.goto("/education")
	const banner = page.getByRole("button", { name: "Winter reading boxes" })

	await waitUntil(async () => {
		// The list's height changes as it measures the rows that scroll into view.
		await banner.scrollIntoViewIfNeeded()
		expect(await readCampaign()).toMatchObject({ impressionCount: 1, clickCount: 0 })
	})
	const tab = await openLinkInNewTab(page, banner)

	expect(tab.url()).toBe("https://example.com/reading-boxes")
	await waitUntil(async () =>
		expect(await readCampaign()).toMatchObject({ impressionCount: 1, clickCount: 1 }),
	)
})

it("requests nothing from outside for an article until a link is opened in a new tab", async () => {
	const body =
		'![Pixel](https://example.com/a.png)\n\n<img src="https://example.com/b.png">\n\n[Guide](https://example.com/guide)'
	const article = await seedArticle({ body })
	const { page, outsideUrls } = await openParentPage()
	await page.goto(`/education/${article.id}`)

	await openLinkInNewTab(page, page.frameLocator("iframe").getByRole("link", { name: "Guide" }))

	expect(outsideUrls).toEqual(["https://example.com/guide"])
})
