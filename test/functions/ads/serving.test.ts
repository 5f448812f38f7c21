import { range } from "es-toolkit"
import { randomUUID } from "node:crypto"
import { seedCampaign } from "../../../dev/seed/builders/ads"
import { adRequestSchema } from "../../../domain/ads/serving"
import { HOUR_MS } from "../../../domain/time"
import { firestore } from "../../../functions/src/admin"
import { consumeAdQuota } from "../../../functions/src/ads/adRateLimits"
import { deleteExpiredAdData } from "../../../functions/src/ads/deleteExpiredAdData"
import { countAdEvent } from "../../../functions/src/ads/recordAdEvent"
import { getCampaignRef, getTokenRef } from "../../../functions/src/ads/references"
import { handleAdRequest } from "../../../functions/src/ads/serveAd"
import { OPEN_AD_REQUEST, requestIsolatedAd } from "../../support/ads"
import { createParent, readAll } from "../../support/fixtures"
import { expectFailure, invokeCallable } from "../../support/invokeCallable"

// These campaigns run in the future, so no other test can be served one.
const NOW_MS = Date.parse("2100-03-05T20:00Z")

function buildUser(isOperator = false) {
	return { id: randomUUID(), isOperator }
}

function buildRateLimitQuery(user) {
	return firestore.collection("adRateLimits").where("userId", "==", user.id)
}

async function setRateCounters(user, counters) {
	await (await buildRateLimitQuery(user).get()).docs[0].ref.update(counters)
}

async function createServingFixture(user = buildUser()) {
	const campaign = await seedCampaign({
		startDate: "2100-03-01",
		endDate: "2100-03-10",
		timeZone: "Asia/Seoul",
	})
	const requestAd = (overrides) =>
		requestIsolatedAd(campaign.id, (request) => handleAdRequest(request, user, NOW_MS), overrides)
	const { token } = await requestAd()
	return {
		campaign,
		user,
		token,
		requestAd,
		sendEvent: (kind, nowMs = NOW_MS) => countAdEvent({ token, kind }, user, nowMs),
		async readCounts() {
			const { impressionCount, clickCount } = (await getCampaignRef(campaign.id).get()).data()
			return { impressionCount, clickCount }
		},
	}
}

describe("requests", () => {
	it("have only the category and the two exclusion lists", () => {
		expect(Object.keys(adRequestSchema.shape)).toEqual([
			"category",
			"excludedAdvertiserIds",
			"excludedCampaignIds",
		])
	})

	it("are rejected with any other field", async () => {
		await expectFailure(
			invokeCallable(await createParent(), "serveAd", { ...OPEN_AD_REQUEST, grade: 3 }),
			"invalid-input",
		)
	})

	it.each([
		["serveAd", OPEN_AD_REQUEST],
		["recordAdEvent", { token: "t1", kind: "click" }],
		["reportAd", { token: "t1", reason: "other" }],
	])("to %s are rejected when signed out", async (name, input) => {
		await expectFailure(invokeCallable(null, name, input), "unauthenticated")
	})

	it("leave neither the user nor the exclusions in the token", async () => {
		const { user, requestAd } = await createServingFixture()

		const { token } = await requestAd({
			excludedAdvertiserIds: ["hidden-advertiser"],
			excludedCampaignIds: ["hidden-campaign"],
		})

		expect(JSON.stringify((await getTokenRef(token).get()).data())).not.toMatch(
			new RegExp(`${user.id}|hidden-`),
		)
	})

	it("leave only counters under the user's ID", async () => {
		const { user, sendEvent } = await createServingFixture()

		await sendEvent("click")

		const [{ id, expiresAt, ...fields }] = await readAll(buildRateLimitQuery(user))
		expect(fields).toEqual({ userId: user.id, requestCount: 1, impressionCount: 1, clickCount: 1 })
	})

	it("return the destination unchanged", async () => {
		const { requestAd } = await createServingFixture()

		expect((await requestAd()).destinationUrl).toBe("https://example.com/reading-boxes")
	})

	it.each([{ state: "paused" }, { impressionCount: 100_000 }])(
		"skip a campaign changed to %j since the index was built",
		async (changes) => {
			const { campaign, requestAd } = await createServingFixture()

			await getCampaignRef(campaign.id).update(changes)

			expect(await requestAd()).toBeNull()
		},
	)

	it("return no ad past 120 in an hour", async () => {
		const { user, requestAd } = await createServingFixture()
		await setRateCounters(user, { requestCount: 119 })

		expect(await requestAd()).not.toBeNull()
		expect(await requestAd()).toBeNull()
	})
})

describe("events", () => {
	it.each([
		[[], 0, 0],
		[["impression", "impression"], 1, 0],
		[["click"], 1, 1],
		[["impression", "click", "impression", "click"], 1, 1],
	])("%j of one token count %i impressions and %i clicks", async (kinds, impressionCount, clickCount) => {
		const { sendEvent, readCounts } = await createServingFixture()

		for (const kind of kinds) await sendEvent(kind)

		expect(await readCounts()).toEqual({ impressionCount, clickCount })
	})

	it("count once when they arrive concurrently", async () => {
		const { sendEvent, readCounts } = await createServingFixture()

		await Promise.all(range(3).flatMap(() => [sendEvent("impression"), sendEvent("click")]))

		expect(await readCounts()).toEqual({ impressionCount: 1, clickCount: 1 })
	})

	it("add up in one anonymous document for the day in the campaign's time zone", async () => {
		const { campaign, requestAd, sendEvent } = await createServingFixture()

		await sendEvent("click")
		await countAdEvent({ token: (await requestAd()).token, kind: "impression" }, buildUser(), NOW_MS)

		const counts = { impressionCount: 2, clickCount: 1 }
		expect(await readAll(getCampaignRef(campaign.id).collection("adStatistics"))).toEqual([
			{
				id: "2100-03-06",
				date: "2100-03-06",
				...counts,
				creativeCounts: { "creative-1": { ...counts, headline: "Winter reading boxes" } },
			},
		])
	})

	it("count for the last day when the ad was served before its end", async () => {
		const { campaign, user } = await createServingFixture()
		const { token } = await requestIsolatedAd(campaign.id, (request) =>
			handleAdRequest(request, user, Date.parse("2100-03-10T23:59+09:00")),
		)

		await countAdEvent({ token, kind: "click" }, user, Date.parse("2100-03-11T00:01+09:00"))

		expect(await readAll(getCampaignRef(campaign.id).collection("adStatistics"))).toMatchObject([
			{ date: "2100-03-10", impressionCount: 1, clickCount: 1 },
		])
	})

	it.each([
		["a forged token", ({ user }) => countAdEvent({ token: randomUUID(), kind: "click" }, user, NOW_MS)],
		["an expired token", ({ sendEvent }) => sendEvent("click", NOW_MS + HOUR_MS)],
		["an operator", ({ token }) => countAdEvent({ token, kind: "click" }, buildUser(true), NOW_MS)],
	])("count nothing for %s", async (_title, sendInvalidEvent) => {
		const fixture = await createServingFixture()

		expect(await sendInvalidEvent(fixture)).toBe(false)
		expect(await fixture.readCounts()).toEqual({ impressionCount: 0, clickCount: 0 })
	})

	it("count nothing for a token that was served to an operator", async () => {
		const { token } = await createServingFixture(buildUser(true))

		expect(await countAdEvent({ token, kind: "click" }, buildUser(), NOW_MS)).toBe(false)
	})

	it.each([
		["impression", { impressionCount: 29 }, 1],
		["impression", { impressionCount: 30 }, 0],
		["click", { impressionCount: 30 }, 0],
		["click", { clickCount: 10 }, 0],
	])("of kind %s after %j in the hour count %i impressions", async (kind, counters, impressionCount) => {
		const { user, sendEvent, readCounts } = await createServingFixture()
		await setRateCounters(user, counters)

		await sendEvent(kind)

		expect(await readCounts()).toEqual({ impressionCount, clickCount: 0 })
	})
})

describe("deleteExpiredAdData", () => {
	it("deletes an expired token and keeps a valid one", async () => {
		const { token: validToken, requestAd } = await createServingFixture()
		const { token: expiredToken } = await requestAd()
		await getTokenRef(expiredToken).update({ expiresAt: new Date(Date.now() - 1) })

		await deleteExpiredAdData(Date.now())

		expect((await getTokenRef(expiredToken).get()).exists).toBe(false)
		expect((await getTokenRef(validToken).get()).exists).toBe(true)
	})

	it("deletes the counters of past hours only", async () => {
		const user = buildUser()
		await consumeAdQuota(user.id, ["requestCount"], Date.now() - HOUR_MS)
		await consumeAdQuota(user.id, ["clickCount"], NOW_MS)

		await deleteExpiredAdData(Date.now())

		expect(await readAll(buildRateLimitQuery(user))).toMatchObject([{ clickCount: 1 }])
	})
})
