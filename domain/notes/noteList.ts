import { z } from "zod"
import { buildRequiredTextSchema } from "../schemas"
import { MAX_AREA_LENGTH } from "./progressNote"

/** The teacher's editable lists. `defaultEntries` apply until a class first changes that list. */
export const NOTE_LISTS = {
	areas: {
		noun: "subject",
		minCount: 1,
		maxCount: 20,
		maxLength: MAX_AREA_LENGTH,
		defaultEntries: ["Reading", "Writing", "Math", "Science", "Social skills"],
	},
	phrases: {
		noun: "phrase",
		minCount: 0,
		maxCount: 50,
		maxLength: 200,
		defaultEntries: [
			"Worked independently.",
			"Needed some support.",
			"Ready for the next step.",
			"Check again next week.",
		],
	},
}
export type NoteListName = keyof typeof NOTE_LISTS

export const noteListSchema = z.object({ entries: z.array(z.string()) })

/** Validates one entry as a single line that is not among `otherEntries`, ignoring case. */
export function buildListEntrySchema(
	listName: NoteListName,
	otherEntries: string[],
): z.ZodType<string, string> {
	const { noun, maxLength, maxCount } = NOTE_LISTS[listName]
	return z
		.string()
		.transform((text) => text.normalize().replace(/\s+/g, " "))
		.pipe(buildRequiredTextSchema(maxLength, `Enter a ${noun}`))
		.refine(
			(entry) => !otherEntries.some((other) => other.toLowerCase() === entry.toLowerCase()),
			`This ${noun} is already on the list`,
		)
		.refine(() => otherEntries.length < maxCount, `A class can have up to ${maxCount} ${noun}s`)
}

/** Continues the last paragraph of `text` with `phrase`. */
export function appendPhrase(text: string, phrase: string): string {
	return /\S$/.test(text) ? `${text} ${phrase}` : `${text}${phrase}`
}
