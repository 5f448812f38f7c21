import { createCampaignAdSlot } from "../../adapters/firestore/adSlot"
import { createFakeAdSlot } from "../../dev/fakes/fakeAdSlot"
import { seedServableCampaigns } from "../../dev/seed/builders/ads"
import { servedAdSchema } from "../../domain/ads/serving"
import { OPEN_AD_REQUEST, requestIsolatedAd } from "../support/ads"
import { createSignedInDevice } from "../support/device/testDevice"
import { createParent } from "../support/fixtures"
import { expectFailure } from "../support/invokeCallable"

async function createFakeFixture() {
	const adSlot = createFakeAdSlot()
	return { adSlot, requestAd: (overrides) => adSlot.requestAd({ ...OPEN_AD_REQUEST, ...overrides }) }
}

async function createCampaignFixture() {
	const [campaign] = await seedServableCampaigns(1)
	const device = await createSignedInDevice(await createParent())
	// Another test's campaign has no image file. `requestIsolatedAd` discards its ad.
	const mediaStore = {
		getUrl: async (id) => (id === campaign.creatives[0].imageFileId ? device.mediaStore.getUrl(id) : ""),
	}
	const adSlot = createCampaignAdSlot(device, mediaStore)
	return { adSlot, requestAd: (overrides) => requestIsolatedAd(campaign.id, adSlot.requestAd, overrides) }
}

describe.each([
	["fake AdSlot", createFakeFixture],
	["campaign AdSlot", createCampaignFixture],
])("%s", (_name, createFixture) => {
	let adSlot, requestAd, ad

	beforeEach(async () => {
		const fixture = await createFixture()
		adSlot = fixture.adSlot
		requestAd = fixture.requestAd
		ad = await requestAd()
	})

	it("serves a complete ad with a local image", () => {
		expect(ad).toEqual({ ...servedAdSchema.parse(ad), imageUri: expect.stringMatching(/^(data|memory):/) })
	})

	it("issues a new token for each ad", async () => {
		expect((await requestAd()).token).not.toBe(ad.token)
	})

	it("serves nothing from an excluded advertiser", async () => {
		expect(await requestAd({ excludedAdvertiserIds: [ad.advertiser.id] })).toBeNull()
	})

	it("serves nothing from an excluded campaign", async () => {
		expect(await requestAd({ excludedCampaignIds: [ad.campaignId] })).toBeNull()
	})

	it.each([
		["impression", "impression", false],
		["impression", "click", true],
		["click", "impression", false],
		["click", "click", false],
	])("after one %s, counting of a later %s is %s", async (firstKind, secondKind, expected) => {
		expect(await adSlot.recordEvent({ token: ad.token, kind: firstKind })).toBe(true)
		expect(await adSlot.recordEvent({ token: ad.token, kind: secondKind })).toBe(expected)
	})

	it("counts nothing for an unknown token", async () => {
		expect(await adSlot.recordEvent({ token: "forged", kind: "click" })).toBe(false)
	})

	it("accepts a report only for a served ad", async () => {
		await expect(adSlot.reportAd({ token: ad.token, reason: "other" })).resolves.toBeUndefined()
		await expectFailure(adSlot.reportAd({ token: "forged", reason: "other" }), "not-found")
	})
})
