import { compact } from "es-toolkit/array/compact"
import { uniq } from "es-toolkit/array/uniq"
import { MAX_STUDENT_NUMBER, normalizeStudentName } from "../student"
import type { RosterEntry } from "./parsedRoster"

/** Longer text is never a name or a heading. The cut also bounds the cost of every pattern below. */
const MAX_CELL_LENGTH = 200

/** Full-width ASCII, circled numbers and the numero sign. */
const WIDE_CHARACTER_PATTERN = /[\uFF01-\uFF5E\u2460-\u2473№]/g
const NUMBER_CELL_PATTERN = /^(?:no\.?|#|\(|\+)? ?(\d+)(?:[.,]0+)? ?[.)번]?$/i
const BULLET_PATTERN = /^[-–—*•·▪◦●○☐\uF0B7]+ ?/
/** A Korean name may follow its number directly, unlike the counters for grade, class, number and persons. */
const NUMBER_PREFIX_PATTERN =
	/^(?:no\.? ?|#|\()?(\d+)(?:(?:번|[ .):,;|–—-])+(?=\p{L})|(?![학반번명])(?=[가-힣]))/iu
const NUMBER_SUFFIX_PATTERN = /[ ,;|(#–—-]+(\d{1,3})번?\)?$/
/** A date, phone number, school ID or email address, and all that follows it. */
const CONTACT_DETAILS_PATTERN = /[ ,;|(<–—-]+(?:\+?\d[\d ./()-]{3,}|[^ ,;]+@).*$/
const PLACEHOLDER_PATTERN = /^(?:#.+[!?]|#?n\/a|null|none|결번)$/i
const SUMMARY_PATTERN =
	/^(?:(?:(?:grand |sub)?total|count|average|boys|girls|printed|exported|generated)(?: students)?(?:$| ?:| on | by |[ ,;]+\d)|page \d|\d+ (?:students|pupils|rows)$|(?:합계|총계|소계|총원|총|계)(?:$|[ :\d]))/i

/** Also removes Markdown bold, and the ="…" and '… wrappers with which exports keep a cell as text. */
export function normalizeCell(cell: string): string {
	return normalizeStudentName(cell.trim().slice(0, MAX_CELL_LENGTH))
		.replace(WIDE_CHARACTER_PATTERN, (character) => character.normalize("NFKC"))
		.replaceAll("**", "")
		.replace(/^=?"([^"]*)"$/, "$1")
		.replace(/^'(?=\d)/, "")
		.trim()
}

/** The class number in "7", "07", "7.", "7.0", "#7" or "7번". Null for anything else, such as a school ID. */
export function parseStudentNumber(cell: string): number | null {
	const number = Number(NUMBER_CELL_PATTERN.exec(cell)?.[1])
	return number >= 1 && number <= MAX_STUDENT_NUMBER ? number : null
}

export function isNameText(text: string): boolean {
	return /\p{L}/u.test(text) && !text.includes("@") && !PLACEHOLDER_PATTERN.test(text)
}

/** Whether `text` starts a totals row or a page footer. */
export function isSummaryText(text: string): boolean {
	return SUMMARY_PATTERN.test(text)
}

/** Whether more than half of the non-empty `cells` satisfy `predicate`. */
export function isMajority(cells: string[], predicate: (cell: string) => boolean): boolean {
	const filledCells = compact(cells)
	return filledCells.filter(predicate).length > filledCells.length / 2
}

/** A column of one repeated value, such as the grade or the teacher, identifies no student. */
export function isVaryingColumn(cells: string[]): boolean {
	return cells.length === 1 || uniq(compact(cells)).length > 1
}

type NameAndNumber = Pick<RosterEntry, "name" | "number">

/** Splits a list item such as "3. Chloé Martin" or "• Ben Hale 555-0142". */
export function parseListItem(text: string): NameAndNumber {
	if (isSummaryText(text)) return { name: text, number: null }
	const item = text.replace(BULLET_PATTERN, "")
	const [prefix = "", digits = ""] = NUMBER_PREFIX_PATTERN.exec(item) ?? []
	const name = item
		.slice(prefix.length)
		.replace(CONTACT_DETAILS_PATTERN, "")
		.replace(/[ ,;]+$/, "")
	return { name, number: parseStudentNumber(digits) }
}

/** Splits "Ben Hale (2)". The number is null when `text` does not end with one. */
export function parseNumberSuffix(text: string): NameAndNumber {
	return {
		name: text.replace(NUMBER_SUFFIX_PATTERN, ""),
		number: parseStudentNumber(NUMBER_SUFFIX_PATTERN.exec(text)?.[1] ?? ""),
	}
}
