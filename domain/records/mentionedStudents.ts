import { escapeRegExp } from "es-toolkit"
import type { Student } from "../roster/student"

// Only letters that have case delimit a name: Korean and Chinese text attaches other words to it directly.
const CASED_LETTER = String.raw`\p{Lu}\p{Ll}`

function containsName(text: string, name: string): boolean {
	return new RegExp(`(^|[^${CASED_LETTER}])${escapeRegExp(name)}($|[^${CASED_LETTER}])`, "u").test(text)
}

/** The students of whose name at least one word appears in `text`. Initials are ignored. */
export function findMentionedStudents<Item extends Student>(text: string, students: Item[]): Item[] {
	const normalizedText = text.normalize().toLowerCase()
	return students.filter(({ name }) =>
		name
			.normalize()
			.toLowerCase()
			.split(/[\s,.]+/)
			.some((word) => word.length > 1 && containsName(normalizedText, word)),
	)
}
