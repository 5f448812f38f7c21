import { compact } from "es-toolkit/array/compact"
import { orderBy } from "es-toolkit/array/orderBy"
import { partition } from "es-toolkit/array/partition"
import { sortBy } from "es-toolkit/array/sortBy"
import { takeWhile } from "es-toolkit/array/takeWhile"
import { AppError } from "../../failures"
import { MAX_NAME_LENGTH } from "../../schemas"
import { assertClassSize, getNextStudentNumber } from "../student"
import { isNameText, isSummaryText, normalizeCell } from "./cells"
import { readHeadedTable } from "./headedTable"
import { readHeaderlessTable } from "./headerlessTable"
import { countKnownHeadings, isHeaderRow } from "./headings"
import type { ParsedRoster, RosterEntry, SkippedRow, SourceRow } from "./parsedRoster"

export const HEADER_SEARCH_ROW_COUNT = 30
const MAX_ROW_COUNT = 1000
const MAX_COLUMN_COUNT = 200

const TITLE_PATTERN =
	/\b(class|grade|roster|room|school|students|teacher|year)\b|학년|학교|담임|명렬|명단|\d반|:$/i
// eslint-disable-next-line no-control-regex -- binary data decodes to control or replacement characters
const UNREADABLE_PATTERN = /[\u0000-\u0008\uFFFD]/

function toSourceRows(table: string[][]): SourceRow[] {
	const rows = table
		.map((cells, index) => ({ rowNumber: index + 1, cells }))
		.filter((row) => row.cells.some((cell) => /[\p{L}\p{N}\uFFFD]/u.test(cell)))
	if (rows.some((row) => row.cells.some((cell) => UNREADABLE_PATTERN.test(cell))))
		throw new AppError("roster-text-unreadable", "a cell holds a control or replacement character")
	if (rows.length > MAX_ROW_COUNT)
		throw new AppError("class-full", `row count ${rows.length} exceeds ${MAX_ROW_COUNT}`)
	return rows.map((row) => ({ ...row, cells: row.cells.slice(0, MAX_COLUMN_COUNT).map(normalizeCell) }))
}

function getFirstCell(row: SourceRow): string {
	return compact(row.cells)[0] ?? ""
}

/** A title such as "Students" also matches a heading, so the row with the most headings is the header. */
function findHeader(rows: SourceRow[]): SourceRow | undefined {
	const candidates = rows.slice(0, HEADER_SEARCH_ROW_COUNT).filter((row) => isHeaderRow(row.cells))
	return orderBy(
		candidates,
		[(row) => countKnownHeadings(row.cells), (row) => compact(row.cells).length],
		["desc"],
	)[0]
}

function isTitleRow(row: SourceRow): boolean {
	return (
		compact(row.cells).length === 1 &&
		(TITLE_PATTERN.test(getFirstCell(row)) || countKnownHeadings(row.cells) > 0)
	)
}

function toSkippedHeading(row: SourceRow): SkippedRow {
	return { rowNumber: row.rowNumber, text: getFirstCell(row), reason: "heading" }
}

/** In a numbered list, the row of the first number. Entries above it are titles or unknown headings. */
function findFirstStudentRowNumber(entries: RosterEntry[]): number {
	const numberedEntries = entries.filter((entry) => entry.number !== null)
	return numberedEntries.length > entries.length / 2 ? (numberedEntries[0]?.rowNumber ?? 0) : 0
}

/** Null when the entry is a student. */
function toSkippedRow({ rowNumber, name, number }: RosterEntry, firstRowNumber: number): SkippedRow | null {
	if (!isNameText(name)) return { rowNumber, text: String(number ?? ""), reason: "no-name" }
	if (rowNumber < firstRowNumber) return { rowNumber, text: name, reason: "heading" }
	return name.length > MAX_NAME_LENGTH ? { rowNumber, text: name, reason: "name-too-long" } : null
}

/** A missing number continues from the row above or, when that number is in use, from the highest. */
function assignMissingNumbers(entries: RosterEntry[]): ParsedRoster["students"] {
	const usedNumbers = entries.flatMap((entry) => entry.number ?? [])
	let previousNumber = 0
	return entries.map((entry) => {
		const followingNumber = getNextStudentNumber([previousNumber])
		const number =
			entry.number ??
			(usedNumbers.includes(followingNumber) ? getNextStudentNumber(usedNumbers) : followingNumber)
		usedNumbers.push(number)
		previousNumber = number
		return { number, name: entry.name }
	})
}

/** Finds the students in a table of cells. */
export function parseRosterRows(table: string[][]): ParsedRoster {
	const [summaryRows, rows] = partition(
		toSourceRows(table),
		(row) => isSummaryText(getFirstCell(row)) && !isHeaderRow(row.cells),
	)
	const header = findHeader(rows)
	const titleRows = takeWhile(rows, (row) => (header ? row !== header : isTitleRow(row)))
	const entries = header
		? readHeadedTable(header, rows.slice(titleRows.length + 1))
		: readHeaderlessTable(rows.slice(titleRows.length))

	const firstRowNumber = header?.rowNumber ?? findFirstStudentRowNumber(entries)
	const studentEntries = entries.filter((entry) => !toSkippedRow(entry, firstRowNumber))
	assertClassSize(studentEntries.length)
	const skippedRows = [
		...[...titleRows, ...summaryRows].map(toSkippedHeading),
		...entries.flatMap((entry) => toSkippedRow(entry, firstRowNumber) ?? []),
	]
	return { students: assignMissingNumbers(studentEntries), skippedRows: sortBy(skippedRows, ["rowNumber"]) }
}

export function requireStudents(roster: ParsedRoster | undefined): ParsedRoster {
	if (!roster?.students.length) throw new AppError("roster-empty", "no row holds a student name")
	return roster
}

/** Reads the one sheet that lists students. Sheets with a header take precedence over free text. */
export function parseRosterSheets(sheets: { name: string; table: string[][] }[]): ParsedRoster {
	const headedSheets = sheets.filter(({ table }) =>
		table.slice(0, HEADER_SEARCH_ROW_COUNT).some((cells) => isHeaderRow(cells.map(normalizeCell))),
	)
	const candidates = (headedSheets.length > 0 ? headedSheets : sheets)
		.map(({ name, table }) => ({ name, roster: parseRosterRows(table) }))
		.filter(({ roster }) => roster.students.length > 0)
	if (candidates.length > 1) {
		const sheetNames = candidates.map(({ name }) => name).join(", ")
		throw new AppError("roster-sheet-ambiguous", `${candidates.length} sheets list students`, sheetNames)
	}
	return requireStudents(candidates[0]?.roster)
}
