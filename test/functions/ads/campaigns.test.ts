import { seedAdReport, seedCampaign } from "../../../dev/seed/builders/ads"
import { buildCampaign, buildCreative } from "../../../dev/seed/builders/campaignFields"
import { seedAttachment } from "../../../dev/seed/builders/media"
import { getCampaignMediaItem } from "../../../domain/ads/campaign"
import { addDays } from "../../../domain/time"
import { getAdReportRef, getCampaignRef } from "../../../functions/src/ads/references"
import { mediaFiles } from "../../../functions/src/media/mediaFiles"
import { requestIsolatedAd } from "../../support/ads"
import { createOperator, createParent, createTeacher } from "../../support/fixtures"
import { expectFailure, invokeCallable } from "../../support/invokeCallable"

let operator, parent, teacher

beforeAll(async () => {
	operator = await createOperator()
	parent = await createParent()
	teacher = await createTeacher()
})

function buildSaveInput(campaign, changes = {}) {
	return { ...campaign, campaignId: campaign.id, isLaunching: false, ...changes }
}

function saveCampaign(campaign, changes) {
	return invokeCallable(operator, "saveCampaign", buildSaveInput(campaign, changes))
}

function setState(campaign, state) {
	return invokeCallable(operator, "setCampaignState", { campaignId: campaign.id, state })
}

function requestAd(campaign) {
	return requestIsolatedAd(campaign.id, (request) => invokeCallable(parent, "serveAd", request))
}

async function readCampaign(campaign) {
	return (await getCampaignRef(campaign.id).get()).data()
}

it.each([
	["saveCampaign", buildSaveInput(buildCampaign())],
	["setCampaignState", { campaignId: "c1", state: "paused" }],
	["deleteCampaign", { campaignId: "c1" }],
	["resolveAdReport", { campaignId: "c1", creativeId: "creative-1", resolution: "dismiss" }],
])("denies %s to a teacher and a parent", async (name, input) => {
	await expectFailure(invokeCallable(teacher, name, input), "permission-denied")
	await expectFailure(invokeCallable(parent, name, input), "permission-denied")
})

describe("saveCampaign", () => {
	it("creates a draft and ignores a state or count in the input", async () => {
		const campaign = buildCampaign({ state: "launched", impressionCount: 500 })

		await saveCampaign(campaign)

		expect(await readCampaign(campaign)).toMatchObject({ state: "draft", impressionCount: 0 })
	})

	it("serves a campaign as soon as it is launched", async () => {
		const campaign = buildCampaign()

		await saveCampaign(campaign, { isLaunching: true })

		expect(await requestAd(campaign)).toMatchObject({
			advertiser: { name: "Maple Street Books" },
			isHouse: false,
		})
	})

	it("keeps the state and counts when a launch request is repeated", async () => {
		const campaign = await seedCampaign({ state: "paused", impressionCount: 40 })

		await saveCampaign(campaign, { name: "Renamed", isLaunching: true, impressionCount: 0 })

		expect(await readCampaign(campaign)).toMatchObject({
			name: "Renamed",
			state: "paused",
			impressionCount: 40,
		})
	})

	it("gives one advertiser ID to names that differ in case and spacing", async () => {
		const campaign = buildCampaign({ advertiserName: "Maple Street Books" })

		await saveCampaign(campaign, { advertiserName: " maple  street BOOKS" })

		expect((await readCampaign(campaign)).advertiserId).toBe(campaign.advertiserId)
	})

	it.each([
		[{ destinationUrl: "http://example.com" }, "invalid-input"],
		[{ endDate: "2020-01-01" }, "invalid-input"],
		[{ timeZone: "Mars/Olympus" }, "invalid-input"],
		[{ creatives: [] }, "invalid-input"],
		[{ startDate: "2020-01-01", endDate: "2020-01-31", isLaunching: true }, "campaign-dates-passed"],
	])("rejects %j with %s", async (changes, reason) => {
		await expectFailure(saveCampaign(buildCampaign(), changes), reason)
	})

	it.each(["startDate", "endDate"])("rejects a %s that excludes delivered days", async (fieldName) => {
		const campaign = await seedCampaign({ state: "paused", impressionCount: 40 })

		await expectFailure(
			saveCampaign(campaign, { [fieldName]: addDays(campaign.startDate, 2) }),
			"campaign-dates-delivered",
		)
	})

	it("rejects a price for a house campaign that has delivered", async () => {
		const campaign = await seedCampaign({ state: "paused", booking: null, impressionCount: 40 })

		await expectFailure(
			saveCampaign(campaign, { booking: buildCampaign().booking }),
			"campaign-kind-delivered",
		)
	})

	it("deletes an image that was replaced", async () => {
		const { id } = buildCampaign()
		const image = await seedAttachment(getCampaignMediaItem(id), operator.id, {
			name: "Ad.jpg",
			mime: "image/jpeg",
			content: Buffer.from("x"),
		})
		const campaign = await seedCampaign({
			id,
			state: "draft",
			creatives: [buildCreative({ imageFileId: image.fileId })],
		})

		await saveCampaign(campaign, { creatives: [buildCreative()] })

		expect((await mediaFiles.doc(image.fileId).get()).exists).toBe(false)
	})
})

describe("lifecycle", () => {
	it("stops serving a paused campaign", async () => {
		const campaign = await seedCampaign()

		await setState(campaign, "paused")

		expect(await requestAd(campaign)).toBeNull()
	})

	it("serves a resumed campaign", async () => {
		const campaign = await seedCampaign({ state: "paused" })

		await setState(campaign, "launched")

		expect(await requestAd(campaign)).toMatchObject({ campaignId: campaign.id })
	})

	it.each([
		[{ state: "ended" }, "launched", "campaign-ended"],
		[{ state: "draft" }, "paused", "campaign-not-launched"],
		[{ state: "paused", takenDownCreativeIds: ["creative-1"] }, "launched", "creatives-taken-down"],
	])("rejects a change from %j to %s with %s", async (fields, state, reason) => {
		await expectFailure(setState(await seedCampaign(fields), state), reason)
	})

	it("deletes a draft", async () => {
		const campaign = await seedCampaign({ state: "draft" })

		await invokeCallable(operator, "deleteCampaign", { campaignId: campaign.id })

		expect(await readCampaign(campaign)).toBeUndefined()
	})

	it("rejects the deletion of a campaign that was launched", async () => {
		const campaign = await seedCampaign({ state: "ended" })

		await expectFailure(
			invokeCallable(operator, "deleteCampaign", { campaignId: campaign.id }),
			"campaign-launched",
		)
	})
})

describe("reported ads", () => {
	async function resolveReport(campaign, resolution) {
		await seedAdReport(campaign, campaign.creatives[0], { other: 1 })
		await invokeCallable(operator, "resolveAdReport", {
			campaignId: campaign.id,
			creativeId: "creative-1",
			resolution,
		})
	}

	it("counts one anonymous report for each served ad, by reason", async () => {
		const campaign = await seedCampaign()
		const first = await requestAd(campaign)
		const second = await requestAd(campaign)

		await invokeCallable(parent, "reportAd", { token: first.token, reason: "misleading" })
		await invokeCallable(parent, "reportAd", { token: first.token, reason: "misleading" })
		await invokeCallable(parent, "reportAd", { token: second.token, reason: "broken" })

		const report = (await getAdReportRef(campaign.id, "creative-1").get()).data()
		expect(report).toMatchObject({ reportCount: 2, reasonCounts: { misleading: 1, broken: 1 } })
		expect(JSON.stringify(report)).not.toContain(parent.id)
	})

	it("clears the reports and keeps serving after a dismissal", async () => {
		const campaign = await seedCampaign()

		await resolveReport(campaign, "dismiss")

		expect((await getAdReportRef(campaign.id, "creative-1").get()).exists).toBe(false)
		expect(await requestAd(campaign)).toMatchObject({ creative: { id: "creative-1" } })
	})

	it("keeps serving the other creative after a takedown", async () => {
		const campaign = await seedCampaign({ creatives: [buildCreative(), buildCreative({ id: "creative-2" })] })

		await resolveReport(campaign, "takeDown")

		expect(await requestAd(campaign)).toMatchObject({ creative: { id: "creative-2" } })
	})

	it("pauses a campaign whose only creative is taken down", async () => {
		const campaign = await seedCampaign()

		await resolveReport(campaign, "takeDown")

		expect(await readCampaign(campaign)).toMatchObject({
			state: "paused",
			takenDownCreativeIds: ["creative-1"],
		})
	})
})
