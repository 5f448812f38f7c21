import fc from "fast-check"
import { isDateInRange, listRangePresets } from "../../domain/reports/dateRange"
import { getNextEditTime } from "../../domain/reports/termComment"
import { groupByDay, mergeSources } from "../../domain/reports/timeline"
import { addDays } from "../../domain/time"

describe("timeline", () => {
	const buildItem = (time) => ({
		id: `item-${time}`,
		date: addDays("2027-01-01", Math.floor(time / 10)),
		createdAt: time,
	})
	const itemsArbitrary = fc.uniqueArray(fc.record({ time: fc.nat(200), sourceIndex: fc.nat(2) }), {
		selector: (item) => item.time,
		maxLength: 40,
		size: "max",
	})

	it("shows a prefix of the full order at every page, and reaches its end", () => {
		const property = fc.property(itemsArbitrary, (rows) => {
			const sortedRows = [...rows].sort((first, second) => second.time - first.time)
			const expectedItems = sortedRows.map((row) => buildItem(row.time))
			const limitCounts = [1, 2, 3]
			let merged
			do {
				const sources = limitCounts.map((limitCount, index) => {
					const items = sortedRows
						.filter((row) => row.sourceIndex === index)
						.slice(0, limitCount)
						.map((row) => buildItem(row.time))
					return { index, items, hasMore: items.length === limitCount }
				})
				merged = mergeSources(sources)
				expect(merged.items).toEqual(expectedItems.slice(0, merged.items.length))
				if (merged.limitingSource) limitCounts[merged.limitingSource.index] *= 2
			} while (merged.limitingSource)
			expect(merged.items).toEqual(expectedItems)
		})

		fc.assert(property, { seed: 20270107, numRuns: 100 })
	})

	it("puts a backdated item under its date", () => {
		const days = groupByDay([
			{ id: "backdated", date: "2027-01-04", createdAt: 2 },
			{ id: "current", date: "2027-01-07", createdAt: 1 },
		])

		expect(days).toMatchObject([
			{ id: "2027-01-07", items: [{ id: "current" }] },
			{ id: "2027-01-04", items: [{ id: "backdated" }] },
		])
	})
})

describe("date ranges", () => {
	it("lists the presets across a year boundary", () => {
		expect(listRangePresets("2027-01-07")).toEqual([
			{ label: "This week", startDate: "2027-01-04", endDate: "2027-01-07" },
			{ label: "Last week", startDate: "2026-12-28", endDate: "2027-01-03" },
			{ label: "This month", startDate: "2027-01-01", endDate: "2027-01-07" },
			{ label: "Last month", startDate: "2026-12-01", endDate: "2026-12-31" },
			{ label: "Last 90 days", startDate: "2026-10-10", endDate: "2027-01-07" },
		])
	})

	it.each([
		["2027-01-03", false],
		["2027-01-04", true],
		["2027-01-07", true],
		["2027-01-08", false],
	])("matches %s: %s", (date, expected) => {
		expect(isDateInRange(date, { startDate: "2027-01-04", endDate: "2027-01-07" })).toBe(expected)
	})
})

describe("term comments", () => {
	it("orders an edit after a save from a clock that runs ahead", () => {
		expect(getNextEditTime({ editedAt: 5000 }, 1000)).toBe(5001)
	})
})
