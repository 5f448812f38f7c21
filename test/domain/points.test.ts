import { calculateTotals, getPendingDiff } from "../../domain/points/classPointSummary"
import { buildAwardEntries, groupAwardEntries } from "../../domain/points/pointAward"
import { pointDetailsSchema, stepAmount } from "../../domain/points/pointEntry"
import { resolvePresets } from "../../domain/points/pointPreset"
import {
	buildEmptyStudentSummary,
	listRecentWeeks,
	summarizeEntries,
	updateStudentSummary,
} from "../../domain/points/pointSummary"

const TIME_ZONE = "Asia/Seoul"
const NOW_MS = Date.parse("2027-01-07T10:00+09:00")
const AWARD = {
	classId: "c1",
	awardId: "a1",
	studentIds: ["minjun"],
	amount: 2,
	reason: "Teamwork",
	shared: false,
	awardedAt: NOW_MS,
}

function buildEntries(overrides) {
	return buildAwardEntries({ ...AWARD, ...overrides }, TIME_ZONE, NOW_MS)
}

describe("award details", () => {
	it.each([
		[-11, false],
		[-10, true],
		[0, false],
		[1.5, false],
		[10, true],
		[11, false],
	])("validates the amount %d as %s", (amount, isValid) => {
		expect(pointDetailsSchema.safeParse({ ...AWARD, amount }).success).toBe(isValid)
	})

	it.each([
		["  Great   effort ", "Great effort"],
		["협동".normalize("NFD"), "협동"],
	])("normalizes the reason %j", (reason, expected) => {
		expect(pointDetailsSchema.parse({ ...AWARD, reason }).reason).toBe(expected)
	})

	it.each([
		[1, -1, -1],
		[-1, 1, 1],
		[2, 1, 3],
	])("steps %d by %d to %d", (amount, direction, expected) => {
		expect(stepAmount(amount, direction)).toBe(expected)
	})
})

describe("award entries", () => {
	it("dates an award in the class's time zone", () => {
		expect(buildEntries({ awardedAt: Date.parse("2027-01-03T15:00Z") })[0].date).toBe("2027-01-04")
	})

	it("limits awardedAt to nowMs", () => {
		expect(buildEntries({ awardedAt: Date.parse("2030-01-01") })[0].date).toBe("2027-01-07")
	})

	it("creates one entry for a repeated student ID", () => {
		expect(buildEntries({ studentIds: ["minjun", "minjun"] })).toHaveLength(1)
	})

	it("groups a corrected entry apart from the rest", () => {
		const [first, ...others] = buildEntries({ studentIds: ["amara", "ben", "chloe"] })

		expect(groupAwardEntries({ id: "a1", entries: [{ ...first, amount: 5 }, ...others] })).toMatchObject([
			{ amount: 5, studentIds: ["amara"] },
			{ amount: 2, studentIds: ["ben", "chloe"] },
		])
	})
})

describe("summaries", () => {
	it.each(["__proto__", "constructor", "a.b/c"])("sums the reason %j like any other", (reason) => {
		expect(summarizeEntries(buildEntries({ reason })).reasons).toEqual([
			{ key: reason, earned: 2, deducted: 0 },
		])
	})

	it("fills the weeks without points", () => {
		const summary = summarizeEntries(
			buildEntries({ amount: -1, awardedAt: Date.parse("2026-12-27T12:00+09:00") }),
		)

		expect(listRecentWeeks(summary, "2027-01-07", 3)).toEqual([
			{ key: "2026-12-21", earned: 0, deducted: 1 },
			{ key: "2026-12-28", earned: 0, deducted: 0 },
			{ key: "2027-01-04", earned: 0, deducted: 0 },
		])
	})
})

describe("totals with the outbox", () => {
	const totals = [
		{ studentId: "minjun", total: 10, latestWeek: { key: "2027-01-04", earned: 4, deducted: 1 } },
	]

	function calculateMinjunTotals({
		recentAwardIds = [],
		awards = [],
		undoneAwards = [],
		weekStart = "2027-01-04",
	}) {
		const summary = { totals, recentAwardIds }
		return calculateTotals(summary, getPendingDiff(summary, { awards, undoneAwards }, TIME_ZONE), {
			studentId: "minjun",
			weekStart,
		})
	}

	it.each([
		["adds a queued award", { awards: [AWARD] }, 12, 5],
		["counts a committed but unacknowledged award once", { awards: [AWARD], recentAwardIds: ["a1"] }, 10, 3],
		[
			"subtracts a committed award with a queued undo",
			{ undoneAwards: [AWARD], recentAwardIds: ["a1"] },
			8,
			1,
		],
		["ignores a queued award with a queued undo", { awards: [AWARD], undoneAwards: [AWARD] }, 10, 3],
		["ignores a committed undo", { undoneAwards: [AWARD] }, 10, 3],
		["leaves last week's queued award out of this week", { awards: [AWARD], weekStart: "2027-01-11" }, 12, 0],
	])("%s", (_title, state, allTime, thisWeek) => {
		expect(calculateMinjunTotals(state)).toMatchObject({ allTime, thisWeek })
	})
})

describe("a student's saved summary with the outbox", () => {
	function addAward(summary, overrides) {
		return updateStudentSummary(summary, { removedEntries: [], addedEntries: buildEntries(overrides) })
	}
	const earlierSummary = addAward(buildEmptyStudentSummary("minjun"), { awardId: "a0", amount: 5 })
	const laterSummary = addAward(earlierSummary)

	it.each([
		["ignores the undo of an award made after it was saved", earlierSummary, { undoneAwards: [AWARD] }, 5],
		["subtracts an undone award that it includes", laterSummary, { undoneAwards: [AWARD] }, 5],
		["adds a queued award", earlierSummary, { awards: [AWARD] }, 7],
		["counts a committed but unacknowledged award once", laterSummary, { awards: [AWARD] }, 7],
		["ignores a classmate's award", earlierSummary, { awards: [{ ...AWARD, studentIds: ["ben"] }] }, 5],
	])("%s", (_title, summary, requests, earned) => {
		const diff = getPendingDiff(summary, { awards: [], undoneAwards: [], ...requests }, TIME_ZONE)

		expect(updateStudentSummary(summary, diff)).toMatchObject({ weeks: [{ earned }], reasons: [{ earned }] })
	})
})

describe("presets", () => {
	it("shares no default preset", () => {
		expect(resolvePresets([]).map((preset) => preset.shared)).toEqual([false, false, false, false, false])
	})

	it("applies stored edits and deletions to the defaults", () => {
		const [teamwork, greatEffort] = resolvePresets([])

		const presets = resolvePresets([
			{ ...greatEffort, reason: "Grit" },
			{ ...teamwork, isDeleted: true },
		])

		expect(presets.map((preset) => preset.reason)).toEqual(["Grit", "Kindness", "Homework", "Off task"])
	})
})
