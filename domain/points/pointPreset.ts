import { sortBy } from "es-toolkit/array/sortBy"
import { unionBy } from "es-toolkit/array/unionBy"
import { z } from "zod"
import { idSchema } from "../schemas"
import { pointDetailsSchema } from "./pointEntry"

export const presetIconSchema = z.enum([
	"star",
	"people",
	"flame",
	"heart",
	"book",
	"bulb",
	"hand-left",
	"leaf",
	"musical-notes",
	"football",
	"time",
	"alert-circle",
])

export const pointPresetSchema = pointDetailsSchema.extend({
	id: idSchema,
	icon: presetIconSchema,
	sortIndex: z.int(),
	isDeleted: z.boolean(),
})
export type PointPreset = z.infer<typeof pointPresetSchema>

const DEFAULT_PRESETS: Pick<PointPreset, "id" | "icon" | "reason" | "amount">[] = [
	{ id: "teamwork", icon: "people", reason: "Teamwork", amount: 2 },
	{ id: "great-effort", icon: "flame", reason: "Great effort", amount: 1 },
	{ id: "kindness", icon: "heart", reason: "Kindness", amount: 1 },
	{ id: "homework", icon: "book", reason: "Homework", amount: 1 },
	{ id: "off-task", icon: "alert-circle", reason: "Off task", amount: -1 },
]

/** Every class starts with the defaults, which are private. A stored preset with the same ID replaces one. */
export function resolvePresets(storedPresets: PointPreset[]): PointPreset[] {
	const defaults = DEFAULT_PRESETS.map((preset, sortIndex) => ({
		...preset,
		sortIndex,
		shared: false,
		isDeleted: false,
	}))
	const presets = unionBy(storedPresets, defaults, (preset) => preset.id)
	return sortBy(presets, ["sortIndex"]).filter((preset) => !preset.isDeleted)
}

export function buildNewPreset(id: string, presets: PointPreset[]): PointPreset {
	const sortIndex = (presets.at(-1)?.sortIndex ?? 0) + 1
	return { id, icon: "star", reason: "", amount: 1, shared: false, sortIndex, isDeleted: false }
}
