import { omit } from "es-toolkit/object/omit"

/** For each kind of column, the patterns of its normalized heading, most specific first. */
const HEADING_PATTERNS = {
	fullName: [
		/^((student|pupil|child|learner)s?(full)?names?|fullname|학생(명|이름|성명)|원아명|아동명)$/,
		/^(nameof(the)?(student|pupil|child)|lastfirst(middle)?|lastnamefirstname|성명|姓名|氏名)$/,
	],
	// A full name when it stands alone, and a given name beside a family name.
	name: [/^(names?|이름|nombre)$/, /^(students?|pupils?|child|children|learners?|학생)$/],
	givenName: [/^(students?|legal)?(first(name)?|givennames?|forename|vorname|prénom)$/],
	familyName: [/^(students?|legal)?(last(name)?|familyname|surname|nachname|nom|apellidos?|성)$/],
	number: [
		/^((class|roll|seat|attendance|register)(number|no|#)|출석번호)$/,
		// Beside one of these, "No" counts the rows.
		/^(번호|번|番号)$/,
		/^(number|num|no|nr|nº?|#)$/,
		/^((student|pupil)(number|no|#|id)|id|학생번호|학번|순번|연번)$/,
	],
}

export type ColumnKind = keyof typeof HEADING_PATTERNS

const NAME_PATTERNS = Object.values(omit(HEADING_PATTERNS, ["number"])).flat()
const ALL_PATTERNS = Object.values(HEADING_PATTERNS).flat()

const ADULT_QUALIFIER_PATTERN =
	/\( ?(parent|guardian|mother|father|teacher|emergency|보호자|학부모|담임|[부모]+\))/i

/** "Student's Name (English)" becomes "studentsname". "Name (parent)" becomes "", which matches no pattern. */
function normalizeHeading(cell: string): string {
	if (ADULT_QUALIFIER_PATTERN.test(cell)) return ""
	return cell.toLowerCase().replace(/\([^()]*\)|[^\p{L}\p{N}#]/gu, "")
}

/** The indexes of the columns headed as `kind`, in one group for each pattern that matches. */
export function findHeadedColumns(cells: string[], kind: ColumnKind): number[][] {
	const headings = cells.map(normalizeHeading)
	return HEADING_PATTERNS[kind]
		.map((pattern) => headings.flatMap((heading, index) => (pattern.test(heading) ? [index] : [])))
		.filter((indexes) => indexes.length > 0)
}

function countMatches(cells: string[], patterns: RegExp[]): number {
	return cells.map(normalizeHeading).filter((heading) => patterns.some((pattern) => pattern.test(heading)))
		.length
}

export function countKnownHeadings(cells: string[]): number {
	return countMatches(cells, ALL_PATTERNS)
}

/** A row that starts with a number is a student, even one whose name matches a heading. */
export function isHeaderRow(cells: string[]): boolean {
	// "성" is a common family name as well as the heading of family names.
	const otherCells = cells.filter((cell) => cell !== "성")
	return !/^\d+$/.test(cells[0] ?? "") && countMatches(otherCells, NAME_PATTERNS) > 0
}
