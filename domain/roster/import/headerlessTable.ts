import { compact } from "es-toolkit/array/compact"
import { uniq } from "es-toolkit/array/uniq"
import { range } from "es-toolkit/math/range"
import { AppError } from "../../failures"
import {
	isMajority,
	isNameText,
	isVaryingColumn,
	parseListItem,
	parseNumberSuffix,
	parseStudentNumber,
} from "./cells"
import type { RosterEntry, SourceRow } from "./parsedRoster"

const ATTRIBUTE_PATTERN = /^(.|male|female|boy|girl|yes|no|true|false|[남여][자성])$|\d/i
/** The most common Korean family names, which have one character, as many attributes do. */
const FAMILY_NAME_PATTERN = /^[김이박최정강조윤장임한오서신권황안송]$/

function isNameCell(cell: string): boolean {
	const { name } = parseListItem(cell)
	return FAMILY_NAME_PATTERN.test(name) || (isNameText(name) && !ATTRIBUTE_PATTERN.test(name))
}

/** The row's first item, with a number that stands in a cell of its own. */
function joinNumberCell({ rowNumber, cells }: SourceRow): SourceRow {
	const [firstCell = "", secondCell = ""] = compact(cells)
	return {
		rowNumber,
		cells: [parseStudentNumber(firstCell) === null ? firstCell : `${firstCell} ${secondCell}`],
	}
}

function readList(rows: SourceRow[]): RosterEntry[] {
	const entries = rows.flatMap(({ rowNumber, cells }) =>
		compact(cells).map((cell) => ({ rowNumber, ...parseListItem(cell) })),
	)
	if (entries.some((entry) => entry.number !== null)) return entries
	const suffixedEntries = entries.map((entry) => ({ ...entry, ...parseNumberSuffix(entry.name) }))
	// In "Minjun 1" and "Minjun 2" the digits tell two students apart, and stay in the names.
	const numberedNames = uniq(
		suffixedEntries.filter((entry) => entry.number !== null).map((entry) => entry.name),
	)
	return numberedNames.length > entries.length / 2 ? suffixedEntries : entries
}

function readColumns(rows: SourceRow[]): RosterEntry[] {
	const columnCount = Math.max(...rows.map((row) => row.cells.length))
	const columns = range(columnCount)
		.map((index) => rows.map((row) => row.cells[index] ?? ""))
		.filter(isVaryingColumn)
	const nameColumns = columns.filter((cells) => isMajority(cells, isNameCell))
	const numberColumns = columns.filter((cells) =>
		isMajority(cells, (cell) => parseStudentNumber(cell) !== null),
	)
	if (nameColumns.length === 0) return []
	if (nameColumns.length > 1)
		throw new AppError(
			"roster-name-column-ambiguous",
			`${nameColumns.length} columns without a heading hold names`,
		)
	if (numberColumns.length > 1)
		throw new AppError(
			"roster-number-column-ambiguous",
			`${numberColumns.length} columns without a heading hold numbers`,
		)

	return rows.map(({ rowNumber }, rowIndex) => {
		const { name, number } = parseListItem(nameColumns[0]?.[rowIndex] ?? "")
		return { rowNumber, name, number: number ?? parseStudentNumber(numberColumns[0]?.[rowIndex] ?? "") }
	})
}

/** Reads one item a row, one row of names, or columns that are identified by their values. */
export function readHeaderlessTable(rows: SourceRow[]): RosterEntry[] {
	const filledRows = rows.map((row) => compact(row.cells))
	// In a typed list, a tab after some of the numbers does not start a column.
	if (
		filledRows.some(
			([cell = "", ...otherCells]) => otherCells.length === 0 && parseListItem(cell).number !== null,
		)
	)
		return readList(rows.map(joinNumberCell))
	const isSingleColumn = filledRows.every((cells) => cells.length === 1)
	const isRowOfNames = rows.length === 1 && filledRows.flat().every(isNameCell)
	return isSingleColumn || isRowOfNames ? readList(rows) : readColumns(rows)
}
