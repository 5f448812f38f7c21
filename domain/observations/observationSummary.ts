import { sortBy } from "es-toolkit/array/sortBy"
import { z } from "zod"
import { calendarDateSchema, idSchema } from "../schemas"

const areaSummarySchema = z.object({ area: z.string(), noteCount: z.int(), latestDate: calendarDateSchema })
export type AreaSummary = z.infer<typeof areaSummarySchema>

/** One student's counts. The document does not exist while both counts are 0. */
export const observationSummarySchema = z.object({
	studentId: idSchema,
	/** Ordered by `noteCount`, highest first. */
	areas: z.array(areaSummarySchema),
	recordCount: z.int(),
})
export type ObservationSummary = z.infer<typeof observationSummarySchema>

/** Counts `notes` by subject, in addition to those that `countedAreas` holds. */
export function summarizeAreas(
	notes: { area: string; date: string }[],
	countedAreas: AreaSummary[] = [],
): AreaSummary[] {
	const parts = [
		...countedAreas,
		...notes.map(({ area, date }) => ({ area, noteCount: 1, latestDate: date })),
	]
	const summaries = new Map<string, AreaSummary>()
	for (const { area, noteCount, latestDate } of sortBy(parts, ["latestDate"])) {
		summaries.set(area, { area, noteCount: (summaries.get(area)?.noteCount ?? 0) + noteCount, latestDate })
	}
	return sortBy([...summaries.values()], [(summary) => -summary.noteCount, "area"])
}
