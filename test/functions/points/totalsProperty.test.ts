import { sumBy } from "es-toolkit"
import fc from "fast-check"
import { seedClass, seedStudent } from "../../../dev/seed/builders/classes"
import { calculateTotals } from "../../../domain/points/classPointSummary"
import { getNetAmount } from "../../../domain/points/pointSummary"
import { getClassCollection } from "../../../functions/src/admin"
import * as callables from "../../../functions/src/points"
import { createTeacher, readAll } from "../../support/fixtures"

const STUDENT_IDS = ["amara", "ben", "chloe"]
const WEEK_START = "2024-01-08"
const WEEK_START_MS = Date.parse("2024-01-08T00:00+09:00")

const detailArbitraries = {
	amount: fc.integer({ min: -10, max: 10 }).filter((amount) => amount !== 0),
	reason: fc.constantFrom("Teamwork", "Off task", "__proto__"),
	shared: fc.boolean(),
}

// With three award IDs, most commands retry, undo or edit an earlier award.
const commandArbitrary = fc.record({
	name: fc.constantFrom(
		"awardPoints",
		"awardPoints",
		"awardPoints",
		"awardPoints",
		"updatePointEntries",
		"updatePointEntries",
		"updatePointEntries",
		"deletePointEntries",
		"revokeAward",
	),
	awardId: fc.constantFrom("a1", "a2", "a3"),
	studentIds: fc.subarray(STUDENT_IDS, { minLength: 1 }),
	awardedAt: fc.constantFrom(WEEK_START_MS - 1, WEEK_START_MS),
	changes: fc.record(detailArbitraries, { requiredKeys: [] }),
	...detailArbitraries,
})

/** The reference model: the entries that `commands` should leave. */
function computeExpectedEntries(commands) {
	const awards = new Map()
	for (const { name, awardId, studentIds, changes, ...fields } of commands) {
		const entries = awards.get(awardId)
		const isSelected = (entry) => studentIds.includes(entry.studentId)
		if (name === "awardPoints" && !entries)
			awards.set(
				awardId,
				studentIds.map((studentId) => ({ studentId, ...fields })),
			)
		if (name === "updatePointEntries" && entries)
			awards.set(
				awardId,
				entries.map((entry) => (isSelected(entry) ? { ...entry, ...changes } : entry)),
			)
		if (name === "deletePointEntries")
			awards.set(awardId, entries?.filter((entry) => !isSelected(entry)) ?? [])
		if (name === "revokeAward") awards.set(awardId, [])
	}
	return [...awards.values()].flat()
}

function sumAmounts(entries) {
	return sumBy(entries, (entry) => entry.amount)
}

function computeExpectedTotals(entries) {
	const total = sumAmounts(entries)
	const sharedTotal = sumAmounts(entries.filter((entry) => entry.shared))
	return {
		gridAllTime: total,
		gridThisWeek: sumAmounts(entries.filter((entry) => entry.awardedAt >= WEEK_START_MS)),
		history: total,
		teacher: { entries: total, weeks: total, reasons: total },
		parent: { entries: sharedTotal, weeks: sharedTotal, reasons: sharedTotal },
	}
}

async function readStoredTotals(classId) {
	const collectionNames = [
		"classPointSummaries",
		"pointAwards",
		"pointEntries",
		"pointSummaries",
		"sharedPointSummaries",
	]
	const [[classSummary = { totals: [] }], awards, entries, summaries, sharedSummaries] = await Promise.all(
		collectionNames.map((name) => readAll(getClassCollection(classId, name))),
	)
	return STUDENT_IDS.map((studentId) => {
		const filterByStudent = (documents) => documents.filter((document) => document.studentId === studentId)
		const sumReport = (reportEntries, reportSummaries) => ({
			entries: sumAmounts(filterByStudent(reportEntries)),
			weeks: sumBy(filterByStudent(reportSummaries)[0]?.weeks ?? [], getNetAmount),
			reasons: sumBy(filterByStudent(reportSummaries)[0]?.reasons ?? [], getNetAmount),
		})
		const grid = calculateTotals(
			classSummary,
			{ addedEntries: [], removedEntries: [] },
			{ studentId, weekStart: WEEK_START },
		)
		return {
			gridAllTime: grid.allTime,
			gridThisWeek: grid.thisWeek,
			history: sumAmounts(filterByStudent(awards.flatMap((award) => award.entries))),
			teacher: sumReport(entries, summaries),
			parent: sumReport(
				entries.filter((entry) => entry.shared),
				sharedSummaries,
			),
		}
	})
}

it("keeps the grid, the reports and the entries equal after any sequence of commands", async () => {
	const teacher = await createTeacher()
	const property = fc.asyncProperty(
		fc.array(commandArbitrary, { minLength: 6, maxLength: 14 }),
		async (commands) => {
			const classId = await seedClass(teacher)
			await Promise.all(STUDENT_IDS.map((id, number) => seedStudent(classId, { id, name: id, number })))

			for (const { name, ...input } of commands) {
				await callables[name]
					.run({ auth: { uid: teacher.id }, data: { classId, ...input } })
					.catch((error) => {
						expect([name, error.details]).toEqual(["updatePointEntries", { reason: "not-found" }])
					})
			}

			const entries = computeExpectedEntries(commands)
			const expectedTotals = STUDENT_IDS.map((id) =>
				computeExpectedTotals(entries.filter((entry) => entry.studentId === id)),
			)
			expect(await readStoredTotals(classId)).toEqual(expectedTotals)
		},
	)

	await fc.assert(property, { seed: 20270107, numRuns: 12 })
})
