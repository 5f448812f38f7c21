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

export function summarizeAreas(notes: { area: string; date: string }[]): AreaSummary[] {
	const summaries = new Map<string, AreaSummary>()
	for (const { area, date } of sortBy(notes, ["date"])) {
		summaries.set(area, { area, noteCount: (summaries.get(area)?.noteCount ?? 0) + 1, latestDate: date })
	}
	return sortBy([...summaries.values()], [(summary) => -summary.noteCount, "area"])
}
