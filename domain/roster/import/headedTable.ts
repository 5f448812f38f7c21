import { AppError } from "../../failures"
import { joinNameParts } from "../../personName"
import { isMajority, isNameText, parseListItem, parseStudentNumber } from "./cells"
import { findHeadedColumns, type ColumnKind } from "./headings"
import type { RosterEntry, SourceRow } from "./parsedRoster"

/** The column indexes of one list. A sheet may hold several lists side by side. */
interface ListColumns {
	nameIndex: number
	familyNameIndex?: number
	numberIndex?: number
}

function getCell(row: SourceRow, index: number | undefined): string {
	return index === undefined ? "" : (row.cells[index] ?? "")
}

function findListColumns(header: SourceRow, rows: SourceRow[]): ListColumns[] {
	// The values must fit the heading: "Student" may head IDs, and "Number" may head school IDs.
	function findColumns(kind: ColumnKind): number[] {
		const isValid = kind === "number" ? (cell: string) => parseStudentNumber(cell) !== null : isNameText
		const hasValidCells = (index: number): boolean =>
			isMajority(
				rows.map((row) => getCell(row, index)),
				isValid,
			)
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
