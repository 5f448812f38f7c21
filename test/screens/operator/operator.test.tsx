import { act, cleanupAsync, screen, waitFor } from "@testing-library/react-native"
import { randomUUID } from "node:crypto"
import { getUserKey } from "../../../adapters/storedValues"
import { seedAdReport, seedCampaign } from "../../../dev/seed/builders/ads"
import { buildCreative } from "../../../dev/seed/builders/campaignFields"
import { seedArticle } from "../../../dev/seed/builders/education"
import { firestore } from "../../../functions/src/admin"
import { getCampaignRef } from "../../../functions/src/ads/references"
import { getArticleSummaryRef } from "../../../functions/src/education/articles"
import { mediaFiles } from "../../../functions/src/media/mediaFiles"
import { readUnsentWork } from "../../../services/auth/unsentWork"
import { createOperator, createTeacher, readAll } from "../../support/fixtures"
import {
	fillField,
	pressButton,
	pressControl,
	renderAppAs,
	restartApp,
	setIsOnline,
} from "../../support/renderApp"
import { waitUntil } from "../../support/waitUntil"

async function renderOperatorApp(path) {
	return renderAppAs(await createOperator(), path)
}

async function fillCampaign(device, name) {
	await fillField("Campaign name", name)
	await fillField("Advertiser", "Otter Lane")
	await fillField("Destination", "https://example.com/swim")
	await fillField("Headline", "Learn to swim")
	await fillField("One line of text", "Small groups.")
	await fillField("Image description", "A swim ring")
	device.mediaPicker.selectFile()
	await pressButton("Choose image")
	await screen.findByText("Replace image")
}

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

describe("a staged image", () => {
	const CAMPAIGN_PATH = "/operator/campaigns/new"
	const ARTICLE_PATH = "/operator/articles/new"

	async function chooseImage(device, noun) {
		device.mediaPicker.selectFile()
		await pressButton(`Choose ${noun}`)
		await screen.findByText(`Replace ${noun}`)
	}

	it.each([
		[CAMPAIGN_PATH, "image"],
		[ARTICLE_PATH, "cover"],
	])("of %s lasts until its draft is discarded", async (path, noun) => {
		const device = await renderOperatorApp(path)
		await chooseImage(device, noun)
		await restartApp(device, path)
		await pressButton("Discard")
		expect(device.deviceFiles.listUris("uploads")).toHaveLength(1)

		await pressButton("Discard unsaved work")

		expect(device.deviceFiles.listUris("uploads")).toEqual([])
	})

	it("is deleted when the cover is removed", async () => {
		const device = await renderOperatorApp(ARTICLE_PATH)
		await chooseImage(device, "cover")

		await pressButton("Remove cover")

		expect(device.deviceFiles.listUris("uploads")).toEqual([])
	})

	it("is deleted with the draft of a deleted article", async () => {
		const device = await renderOperatorApp(`/operator/articles/${(await seedArticle()).id}`)
		await chooseImage(device, "cover")

		await pressButton("Delete")
		await pressButton("Delete article")

		await screen.findByText("Article deleted")
		expect(device.deviceFiles.listUris("uploads")).toEqual([])
		expect(await readUnsentWork(device.storage, device.userId)).toEqual([])
	})

	it("is deleted with its own creative only", async () => {
		const device = await renderOperatorApp(CAMPAIGN_PATH)
		await chooseImage(device, "image")
		await pressButton("Add a creative")
		device.mediaPicker.selectFile()
		await pressButton("Choose image")
		await waitFor(() => expect(screen.getAllByText("Replace image")).toHaveLength(2))
		const [, secondUri] = device.deviceFiles.listUris("uploads")

		await pressButton("Remove creative 1")
		await pressButton("Remove creative")

		expect(device.deviceFiles.listUris("uploads")).toEqual([secondUri])
	})

	it("is deleted when its field closed during the compression", async () => {
		const { mediaPicker, mediaProcessor, deviceFiles } = await renderOperatorApp(ARTICLE_PATH)
		let finishResize
		jest
			.spyOn(mediaProcessor, "resizePhoto")
			.mockImplementation((photo) => new Promise((resolve) => (finishResize = () => resolve(photo))))
		mediaPicker.selectFile()
		await pressButton("Choose cover")
		await pressButton("Back")

		await act(async () => finishResize())

		expect(deviceFiles.listUris("uploads")).toEqual([])
	})
})

describe("a new item that was committed after its request timed out", () => {
	/** Reopens the form offline with the draft of the saved item, which a device keeps without a reply. */
	async function saveWithoutReply(device, kind) {
		const draftKey = getUserKey(device.userId, `drafts/${kind}/new`)
		const draftJson = await device.storage.getItem(draftKey)
		await pressButton("Save draft")
		await screen.findByText(/ saved$/)
		await cleanupAsync()
		await device.storage.setItem(draftKey, draftJson)
		await setIsOnline(device, false)
		await restartApp(device, `/operator/${kind}s/new`)
		await screen.findByText("Picked up where you left off")
	}

	async function reconnectDevice(device) {
		await setIsOnline(device, true)
		await waitFor(() => expect(screen.queryByText("Picked up where you left off")).not.toBeOnTheScreen())
	}

	it("is not overwritten by the next article", async () => {
		const body = randomUUID()
		const device = await renderOperatorApp("/operator/articles/new")
		await fillField("Title", "First")
		await fillField("Text", body)
		await saveWithoutReply(device, "article")
		await fillField("Title", "Second")
		await reconnectDevice(device)

		await pressButton("Save draft")

		await screen.findByText("Article saved")
		const articles = await readAll(firestore.collection("articles").where("body", "==", body))
		expect(articles.map(({ title }) => title).sort()).toEqual(["First", "Second"])
	})

	it("is not offered as an unsaved campaign", async () => {
		const device = await renderOperatorApp("/operator/campaigns/new")
		await fillCampaign(device, "First")
		await pressControl("switch", "House campaign")
		await saveWithoutReply(device, "campaign")

		await reconnectDevice(device)

		expect(screen.getByLabelText("Campaign name")).toHaveDisplayValue("")
	})

	it("leaves the next campaign its text, without the first one's image", async () => {
		const device = await renderOperatorApp("/operator/campaigns/new")
		await fillCampaign(device, "First")
		await pressControl("switch", "House campaign")
		await saveWithoutReply(device, "campaign")
		await fillField("Campaign name", "Second")

		await reconnectDevice(device)

		expect(screen.getByLabelText("Campaign name")).toHaveDisplayValue("Second")
		expect(screen.getByText("Choose image")).toBeOnTheScreen()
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
