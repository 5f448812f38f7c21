import { compact } from "es-toolkit/array/compact"
import { AppError } from "../../failures"
import { joinNameParts } from "../../personName"
import { isMajority, isNameText, isVaryingColumn, parseListItem, parseStudentNumber } from "./cells"
import { findHeadedColumns, type ColumnKind } from "./headings"
import type { RosterEntry, SourceRow } from "./parsedRoster"

const KOREAN_SEX_PATTERN = /^[남여][자성]?$/

/** The column indexes of one list. A sheet may hold several lists side by side. */
interface ListColumns {
	nameIndex: number
	familyNameIndex?: number
	numberIndex?: number
}

function getCell(row: SourceRow, index: number | undefined): string {
	return index === undefined ? "" : (row.cells[index] ?? "")
}

/** The values must fit the heading: "Student" may head IDs, "Class No" the class's number, and "성" the sex. */
function isColumnOfKind(filledCells: string[], kind: ColumnKind): boolean {
	if (kind === "number")
		return (
			isVaryingColumn(filledCells) && isMajority(filledCells, (cell) => parseStudentNumber(cell) !== null)
		)
	return isMajority(filledCells, isNameText) && !filledCells.every((cell) => KOREAN_SEX_PATTERN.test(cell))
}

function findListColumns(header: SourceRow, rows: SourceRow[]): ListColumns[] {
	function findColumns(kind: ColumnKind): number[] {
		const hasValidCells = (index: number): boolean =>
			isColumnOfKind(compact(rows.map((row) => getCell(row, index))), kind)
		const groups = findHeadedColumns(header.cells, kind).map((indexes) => indexes.filter(hasValidCells))
		return groups.find((indexes) => indexes.length > 0) ?? []
	}

	const fullNameIndexes = findColumns("fullName")
	const numberIndexes = findColumns("number")
	// In this order, "Name" serves as whichever part the other heading leaves.
	const nameParts = [findColumns("givenName"), findColumns("name"), findColumns("familyName")].filter(
		(indexes) => indexes.length > 0,
	)
	const [nameIndexes = [], ...laterParts] = fullNameIndexes.length > 0 ? [fullNameIndexes] : nameParts
	if (nameIndexes.length > 1 && numberIndexes.length < nameIndexes.length)
		throw new AppError(
			"roster-name-column-ambiguous",
			`columns ${nameIndexes.join(", ")} have a name heading`,
		)

	return nameIndexes.map((nameIndex, listIndex) => ({
		nameIndex,
		familyNameIndex: laterParts.at(-1)?.[listIndex],
		numberIndex: numberIndexes[listIndex],
	}))
}

/** Reads the `rows` below `header`. A header that is repeated on each printed page is ignored. */
export function readHeadedTable(header: SourceRow, rows: SourceRow[]): RosterEntry[] {
	const headerText = header.cells.join("")
	const dataRows = rows.filter((row) => row.cells.join("") !== headerText)
	return findListColumns(header, dataRows).flatMap(({ nameIndex, familyNameIndex, numberIndex }, listIndex) =>
		dataRows
			.map((row) => {
				const item = parseListItem(getCell(row, nameIndex))
				return {
					rowNumber: row.rowNumber,
					name: joinNameParts(item.name, getCell(row, familyNameIndex)),
					number: parseStudentNumber(getCell(row, numberIndex)) ?? item.number,
				}
			})
			// A list to the right of the first is often shorter.
			.filter(({ name, number }) => listIndex === 0 || name !== "" || number !== null),
	)
}
