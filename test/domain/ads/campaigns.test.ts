import fc from "fast-check"
import { buildCampaign } from "../../../dev/seed/builders/campaignFields"
import { campaignContentSchema } from "../../../domain/ads/campaign"
import {
	calculateAmountDue,
	fillDailyStatistics,
	isBehindPace,
	listCreativeTotals,
	listReportPeriods,
} from "../../../domain/ads/campaignReport"
import { getCampaignStatus } from "../../../domain/ads/campaignStatus"
import { parseScaledInteger, toDecimalText } from "../../../domain/ads/money"

const DATES = { startDate: "2030-03-01", endDate: "2030-04-09" }

it.each([
	[{ state: "draft" }, "2030-03-05", "draft"],
	[{}, "2030-02-28", "scheduled"],
	[{}, "2030-03-01", "active"],
	[{ state: "paused" }, "2030-03-05", "paused"],
	[{ state: "paused" }, "2030-04-10", "ended"],
	[{ impressionCount: 100_000 }, "2030-03-05", "ended"],
	[{ impressionCount: 100_000, booking: null }, "2030-03-05", "active"],
])("a campaign with %j on %s is %s", (overrides, date, expectedStatus) => {
	expect(getCampaignStatus(buildCampaign({ ...DATES, ...overrides }), Date.parse(date))).toBe(expectedStatus)
})

it.each([
	[46_000, false],
	[44_000, true],
])("isBehindPace with %i of 100,000 impressions at mid-flight is %s", (impressionCount, expected) => {
	expect(isBehindPace(buildCampaign({ ...DATES, impressionCount }), Date.parse("2030-03-21"))).toBe(expected)
})

describe("destinationUrl", () => {
	const schema = campaignContentSchema.shape.destinationUrl

	it.each(["http://example.com", "javascript:alert(1)", "example.com", "https://", ""])(
		"rejects %j",
		(url) => {
			expect(schema.safeParse(url).error.issues[0].message).toBe(
				"Enter a web address that starts with https://",
			)
		},
	)

	it("normalizes a pasted address", () => {
		expect(schema.parse(" HTTPS://Example.com/books?ref=a \n")).toBe("https://example.com/books?ref=a")
	})
})

describe("amount due", () => {
	it.each([
		[0, 0],
		[999, 1248],
		[10_000, 12_500],
		[10_400, 12_500],
	])("for %i of 10,000 impressions at a CPM of 1250 is %i", (impressionCount, expectedAmount) => {
		expect(calculateAmountDue({ impressionGoal: 10_000, cpmMinorUnits: 1250 }, impressionCount)).toBe(
			expectedAmount,
		)
	})

	it("equals integer arithmetic up to the limits of the goal and price", () => {
		const property = fc.property(
			fc.integer({ min: 1, max: 1e8 }),
			fc.integer({ min: 1, max: 1e7 }),
			(impressionGoal, cpmMinorUnits) => {
				const amount = calculateAmountDue({ impressionGoal, cpmMinorUnits }, impressionGoal)
				expect(BigInt(amount)).toBe((BigInt(impressionGoal) * BigInt(cpmMinorUnits)) / 1000n)
			},
		)
		fc.assert(property, { seed: 1 })
	})
})

describe("typed numbers", () => {
	it.each([
		["12.5", 2, 1250],
		["12,50", 2, 1250],
		[" $1,200.05 ", 2, 120_005],
		[".29", 2, 29],
		["15,000", 0, 15_000],
		["15 000", 0, 15_000],
		["￦１５０００", 0, 15_000],
		["12.505", 2, NaN],
		["10.000", 0, NaN],
		["1,2,3", 2, NaN],
		["-5", 2, NaN],
		["1e3", 0, NaN],
		["", 2, NaN],
	])("parses %j with %i fraction digits as %d", (text, digitCount, expected) => {
		expect(parseScaledInteger(text, digitCount)).toBe(expected)
	})

	it("parses every formatted price to the same minor units", () => {
		const property = fc.property(fc.integer({ min: 1, max: 1e7 }), (minorUnits) => {
			expect(parseScaledInteger(toDecimalText(minorUnits, "USD"), 2)).toBe(minorUnits)
		})
		fc.assert(property, { seed: 1 })
	})
})

describe("report", () => {
	it.each([
		["2030-02-20", []],
		["2030-03-01", [{ startDate: "2030-03-01", endDate: "2030-03-01" }]],
		[
			"2030-06-01",
			[
				{ startDate: "2030-03-10", endDate: "2030-04-09" },
				{ startDate: "2030-03-01", endDate: "2030-03-09" },
			],
		],
	])("lists the periods up to %s", (today, expectedPeriods) => {
		expect(listReportPeriods(buildCampaign(DATES), Date.parse(today))).toEqual(expectedPeriods)
	})

	it("fills days without statistics with zeros", () => {
		const days = fillDailyStatistics([{ date: "2030-03-02", impressionCount: 7 }], {
			startDate: "2030-03-01",
			endDate: "2030-03-03",
		})

		expect(days.map((day) => day.impressionCount)).toEqual([0, 7, 0])
	})

	it("keeps the totals of a removed creative", () => {
		const campaign = buildCampaign({
			creativeCounts: { removed: { headline: "Old offer", impressionCount: 9, clickCount: 1 } },
		})

		expect(listCreativeTotals(campaign)).toEqual([
			{ id: "creative-1", headline: "Winter reading boxes", impressionCount: 0, clickCount: 0 },
			{ id: "removed", headline: "Old offer", impressionCount: 9, clickCount: 1 },
		])
	})
})
