import { screen, waitFor } from "@testing-library/react-native"
import { randomUUID } from "node:crypto"
import { seedAdReport, seedCampaign } from "../../../dev/seed/builders/ads"
import { buildCreative } from "../../../dev/seed/builders/campaignFields"
import { seedArticle } from "../../../dev/seed/builders/education"
import { firestore } from "../../../functions/src/admin"
import { getCampaignRef } from "../../../functions/src/ads/references"
import { getArticleSummaryRef } from "../../../functions/src/education/articles"
import { mediaFiles } from "../../../functions/src/media/mediaFiles"
import { createTeacher, readAll } from "../../support/fixtures"
import { fillCampaign, renderOperatorApp } from "../../support/operatorScreens"
import { fillField, pressButton, pressControl, renderAppAs, restartApp } from "../../support/renderApp"
import { waitUntil } from "../../support/waitUntil"

function seedEndedCampaign() {
	const counts = { impressionCount: 1200, clickCount: 18 }
	const booking = { impressionGoal: 1000, cpmMinorUnits: 1250, currency: "USD" }
	return seedCampaign({ startDate: "2020-03-01", endDate: "2020-03-02", booking }, [
		{
			date: "2020-03-02",
			...counts,
			creativeCounts: { "creative-1": { ...counts, headline: "Winter reading boxes" } },
		},
	])
}

it("shows a teacher no operator screen", async () => {
	await renderAppAs(await createTeacher(), "/operator/campaigns/new")

	expect(await screen.findByText("You don't have access to this")).toBeOnTheScreen()
	expect(screen.queryByLabelText("Campaign name")).toBeNull()
})

describe("campaign editor", () => {
	it("launches a campaign with its price in minor units and its image", async () => {
		const name = randomUUID()
		await fillCampaign(await renderOperatorApp("/operator/campaigns/new"), name)
		await fillField("Impression goal", "20,000")
		await fillField("CPM price", "12,5")
		await pressControl("radio", "EUR")

		await pressButton("Launch")

		await screen.findByText("Campaign launched")
		const [campaign] = await readAll(firestore.collection("adCampaigns").where("name", "==", name))
		expect(campaign).toMatchObject({
			state: "launched",
			booking: { impressionGoal: 20_000, cpmMinorUnits: 1250, currency: "EUR" },
		})
		expect((await mediaFiles.doc(campaign.creatives[0].imageFileId).get()).data()).toMatchObject({
			itemId: campaign.id,
			isComplete: true,
		})
	})

	it("saves a house campaign without a goal or price", async () => {
		const name = randomUUID()
		await fillCampaign(await renderOperatorApp("/operator/campaigns/new"), name)
		await pressControl("switch", "House campaign")

		await pressButton("Save draft")

		await screen.findByText("Campaign saved")
		expect(await readAll(firestore.collection("adCampaigns").where("name", "==", name))).toMatchObject([
			{ state: "draft", booking: null },
		])
	})

	it("names each invalid field", async () => {
		await renderOperatorApp("/operator/campaigns/new")
		await fillField("Destination", "http://example.com")

		await pressButton("Launch")

		for (const message of [
			"Enter a web address that starts with https://",
			"Enter a whole number, such as 10,000",
			"Add an image",
		])
			expect(await screen.findByText(message)).toBeOnTheScreen()
	})

	it("previews a typed headline, also after a restart", async () => {
		const device = await renderOperatorApp("/operator/campaigns/new")

		await fillField("Headline", "Half-written")
		expect(screen.getByText("Half-written")).toBeOnTheScreen()

		await restartApp(device, "/operator/campaigns/new")
		expect(await screen.findByText("Half-written")).toBeOnTheScreen()
	})

	it("keeps the ID of the remaining creative when another is removed", async () => {
		const remaining = buildCreative({ id: "creative-2", headline: "Second" })
		const campaign = await seedCampaign({ state: "paused", creatives: [buildCreative(), remaining] })
		await renderOperatorApp(`/operator/campaigns/${campaign.id}/edit`)

		await pressButton("Remove creative 1")
		await pressButton("Remove creative")
		await pressButton("Save changes")

		await screen.findByText("Campaign saved")
		expect((await getCampaignRef(campaign.id).get()).get("creatives")).toEqual([remaining])
	})
})

it("pauses and resumes a campaign from the list in one tap each", async () => {
	// The latest last day sorts first among the campaigns of all tests.
	await seedCampaign({ id: "screen-longest", name: "Longest", endDate: "2999-01-01" })
	await renderOperatorApp("/operator/campaigns")

	await pressButton("Pause Longest")
	await pressButton("Resume Longest")

	expect(await screen.findByLabelText("Pause Longest")).toBeOnTheScreen()
})

describe("campaign report", () => {
	it("shows the capped amount due, the click-through rate and the daily values", async () => {
		await renderOperatorApp(`/operator/campaigns/${(await seedEndedCampaign()).id}`)

		expect(await screen.findByLabelText("Daily impressions. Mar 1: 0, Mar 2: 1200")).toBeOnTheScreen()
		expect(screen.getByText("$12.50")).toBeOnTheScreen()
		expect(screen.getByText("1.50%")).toBeOnTheScreen()
	})

	it("exports a CSV", async () => {
		const { sharing, deviceFiles } = await renderOperatorApp(
			`/operator/campaigns/${(await seedEndedCampaign()).id}`,
		)

		await pressButton("Export CSV")

		await waitUntil(() => expect(sharing.shareFile).toHaveBeenCalled())
		expect(deviceFiles.getContent(sharing.shareFile.mock.calls[0][0].uri).toString()).toContain(
			"2020-03-02,Winter reading boxes,1200,18,1.50%",
		)
	})
})

it("takes down a reported ad", async () => {
	const campaign = await seedCampaign({
		id: "screen-reported",
		creatives: [buildCreative({ headline: "Free kit" })],
	})
	// The highest count sorts first among the reports of all tests.
	await seedAdReport(campaign, campaign.creatives[0], { misleading: 900 })
	await renderOperatorApp("/operator/reported-ads")

	await pressButton("Take down Free kit")
	await pressButton("Take down ad")

	await screen.findByText("Ad taken down")
	expect((await getCampaignRef(campaign.id).get()).get("takenDownCreativeIds")).toEqual(["creative-1"])
})

describe("article editor", () => {
	it("publishes an article from its preview", async () => {
		const title = randomUUID()
		await renderOperatorApp("/operator/articles/new")
		await fillField("Title", title)
		await fillField("Text", "## First step")

		await pressControl("tab", "Preview")
		await waitFor(() =>
			expect(screen.UNSAFE_getByType("WebView").props.source.html).toContain("<h2>First step</h2>"),
		)
		await pressButton("Publish")

		await screen.findByText("Article published")
		expect(await readAll(firestore.collection("articles").where("title", "==", title))).toMatchObject([
			{ status: "published", body: "## First step" },
		])
	})

	it("returns from the preview to an invalid field", async () => {
		await renderOperatorApp("/operator/articles/new")
		await pressControl("tab", "Preview")

		await pressButton("Publish")

		expect(await screen.findByText("Write the article before you publish it")).toBeOnTheScreen()
	})

	it("deletes the staged attachments of a discarded draft", async () => {
		const device = await renderOperatorApp("/operator/articles/new")
		device.mediaPicker.selectFile()
		await pressButton("Add attachment")
		await pressButton("Choose photos")
		await screen.findByRole("button", { name: /^Remove /, disabled: false })
		await restartApp(device, "/operator/articles/new")

		await pressButton("Discard")
		await pressButton("Discard unsaved work")

		await waitUntil(() => expect(device.deviceFiles.listUris("uploads")).toEqual([]))
	})

	it("unpublishes an article", async () => {
		const article = await seedArticle()
		await renderOperatorApp(`/operator/articles/${article.id}`)

		await pressButton("Unpublish")

		await screen.findByText("Article unpublished")
		expect((await getArticleSummaryRef(article.id).get()).get("status")).toBe("draft")
	})
})
