import { sortBy } from "es-toolkit/array/sortBy"
import { uniq } from "es-toolkit/array/uniq"
import type { ObservationSummary } from "../observations/observationSummary"
import type { Student } from "../roster/student"
import { countDaysBetween } from "../time"
import type { ProgressNote } from "./progressNote"

/** Three weeks: today and the 20 days before it. */
const COVERAGE_DAY_COUNT = 21

export interface StudentCoverage {
	/** The date of the latest note in any subject. */
	latestDate: string | null
	/** The subjects with a note in the last three weeks. */
	coveredAreas: string[]
}

export function isUncovered({ coveredAreas }: StudentCoverage): boolean {
	return coveredAreas.length === 0
}

/** Uncovered students come first; otherwise the order of `students` is kept. */
export function computeCoverage<Item extends Student>(
	students: Item[],
	summaries: ObservationSummary[],
	pendingNotes: Pick<ProgressNote, "studentId" | "area" | "date">[],
	today: string,
): (Item & StudentCoverage)[] {
	const summarizedNotes = summaries.flatMap(({ studentId, areas }) =>
		areas.map(({ area, latestDate }) => ({ studentId, area, date: latestDate })),
	)
	const allNotes = sortBy([...summarizedNotes, ...pendingNotes], ["date"])
	const rows = students.map((student) => {
		const notes = allNotes.filter((note) => note.studentId === student.id)
		const recentNotes = notes.filter((note) => countDaysBetween(note.date, today) < COVERAGE_DAY_COUNT)
		return {
			...student,
			latestDate: notes.at(-1)?.date ?? null,
			coveredAreas: uniq(recentNotes.map((note) => note.area)),
		}
	})
	return sortBy(rows, [(row) => (isUncovered(row) ? 0 : 1)])
}
