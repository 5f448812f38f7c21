import { z } from "zod"
import { useStoredValue } from "../../hooks/useStoredValue"

const gridOptionsSchema = z.object({ period: z.enum(["thisWeek", "allTime"]), isTotalHidden: z.boolean() })
export type GridOptions = z.infer<typeof gridOptionsSchema>

export const PERIOD_LABELS = { thisWeek: "This week", allTime: "All time" }

/** Kept for each device, so that a PC on the projector can hide the totals that the phone shows. */
export function useGridOptions(): [GridOptions, (options: GridOptions) => void] {
	const { value, isLoaded, setValue } = useStoredValue("pointGridOptions", gridOptionsSchema)
	// Hidden until the saved choice is known, so that totals never flash in front of the class.
	return [value ?? { period: "allTime", isTotalHidden: !isLoaded }, setValue]
}
