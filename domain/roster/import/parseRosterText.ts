import Papa from "papaparse"
import { AppError } from "../../failures"
import { isMajority, normalizeCell } from "./cells"
import { isHeaderRow } from "./headings"
import { assertRosterFileSize, type ParsedRoster } from "./parsedRoster"
import { HEADER_SEARCH_ROW_COUNT, parseRosterRows, requireStudents } from "./parseRosterRows"

/** "Okafor, Amara" or "1. Okafor, Amara": unlike a CSV delimiter, the comma is followed by a space. */
const INVERTED_NAME_PATTERN = /^[^,;]*\p{L}\.?, \p{L}[^,;@]*$/u

function isHeaderLine(line: string): boolean {
	const [cells = []] = Papa.parse<string[]>(line).data
	return cells.length > 1 && isHeaderRow(cells.map(normalizeCell))
}

/** Null for a list with one item on each line. */
function findDelimiter(lines: string[]): string | null {
	const headerLine = lines.find(isHeaderLine)
	if (!headerLine && isMajority(lines, (line) => INVERTED_NAME_PATTERN.test(line))) return "\t"
	// Papa Parse needs a delimiter on every line that it samples, and titles and totals have none.
	const middleIndex = Math.floor((lines.length - 1) / 2)
	const { meta, errors } = Papa.parse(headerLine ?? lines.slice(middleIndex, middleIndex + 2).join("\n"))
	return errors.some((error) => error.code === "UndetectableDelimiter") ? null : meta.delimiter
}

function splitIntoCells(lines: string[]): string[][] {
	const delimiter = findDelimiter(
		lines.filter((line) => line.trim() !== "").slice(0, HEADER_SEARCH_ROW_COUNT),
	)
	if (delimiter === null) return lines.map((line) => [line])
	const { data, errors } = Papa.parse<string[]>(lines.join("\n"), { delimiter })
	const quoteError = errors.find((error) => error.type === "Quotes")
	if (quoteError)
		throw new AppError("roster-quote-unclosed", quoteError.message, `Row ${(quoteError.row ?? 0) + 1}`)
	return data
}

/** Finds the students in pasted text or in a decoded CSV or TSV file. */
export function parseRosterText(text: string): ParsedRoster {
	assertRosterFileSize(text.length)
	return requireStudents(parseRosterRows(splitIntoCells(text.split(/\r\n|[\n\r\v\u2028]/))))
}
