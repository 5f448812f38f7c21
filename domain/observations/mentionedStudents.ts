import { difference } from "es-toolkit/array/difference"
import { isEqual } from "es-toolkit/predicate/isEqual"
import { capitalize } from "es-toolkit/string/capitalize"
import { escapeRegExp } from "es-toolkit/string/escapeRegExp"
import { upperFirst } from "es-toolkit/string/upperFirst"
import type { Student } from "../roster/student"

// Only letters that have case delimit a name: Korean and Chinese text attaches other words to it directly.
const CASED_LETTER = String.raw`\p{Lu}\p{Ll}`

/** A family name and a two-character given name, written without a space. */
const UNSPACED_NAME_PATTERN = /^[\uac00-\ud7a3\u4e00-\u9fff]{3}$/

/** Capitalized forms only, so that the word "will" does not match the student Will. Initials are left out. */
function listNameForms(name: string): string[] {
	return name
		.normalize()
		.split(/[\s,.]+/)
		.filter((word) => word.length > 1)
		.map((word) => (UNSPACED_NAME_PATTERN.test(word) ? word.slice(1) : word))
		.flatMap((word) => [capitalize(word), upperFirst(word), word.toUpperCase()])
}

function hasWord(text: string, word: string): boolean {
	return new RegExp(`(^|[^${CASED_LETTER}])${escapeRegExp(word)}($|[^${CASED_LETTER}])`, "u").test(text)
}

/**
 * The students of whose name at least one word appears in `text`, which the families of `studentIds` will read.
 * A text for one family may hold every word of their child's name, also one that a classmate shares.
 */
export function findMentionedStudents<Item extends Student>(
	text: string,
	students: Item[],
	studentIds: string[],
): Item[] {
	const normalizedText = text.normalize()
	const onlyStudent = students.find(({ id }) => isEqual(studentIds, [id]))
	const allowedWords = onlyStudent ? listNameForms(onlyStudent.name) : []
	return students.filter(({ name }) =>
		difference(listNameForms(name), allowedWords).some((word) => hasWord(normalizedText, word)),
	)
}
