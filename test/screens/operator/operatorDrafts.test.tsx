import { act, cleanupAsync, screen, waitFor } from "@testing-library/react-native"
import { randomUUID } from "node:crypto"
import { getUserKey } from "../../../adapters/storedValues"
import { seedArticle } from "../../../dev/seed/builders/education"
import { firestore } from "../../../functions/src/admin"
import { readUnsentWork } from "../../../services/auth/unsentWork"
import { readAll } from "../../support/fixtures"
import { fillCampaign, renderOperatorApp } from "../../support/operatorScreens"
import { fillField, pressButton, pressControl, restartApp, setIsOnline } from "../../support/renderApp"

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
