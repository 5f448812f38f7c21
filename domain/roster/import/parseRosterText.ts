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

function getDelimiter(lines: string[]): string {
	const headerLine = lines.find(isHeaderLine)
	if (!headerLine && isMajority(lines, (line) => INVERTED_NAME_PATTERN.test(line))) return "\t"
	// Papa Parse needs a delimiter on every line that it samples, and titles and totals have none.
	const sampleLines = headerLine ? [headerLine] : lines.slice(Math.floor((lines.length - 1) / 2)).slice(0, 2)
	const { meta, errors } = Papa.parse(sampleLines.join("\n"))
	const isList = errors.some((error) => error.code === "UndetectableDelimiter")
	return isList ? Papa.UNIT_SEP : meta.delimiter
}

/** Finds the students in pasted text or in a decoded CSV or TSV file. */
export function parseRosterText(text: string): ParsedRoster {
	assertRosterFileSize(text.length)
	const lines = text.split(/\r*\n|[\r\v\u2028]/)
	const leadingLines = lines.filter((line) => line.trim() !== "").slice(0, HEADER_SEARCH_ROW_COUNT)
	const { data, errors } = Papa.parse<string[]>(lines.join("\n"), { delimiter: getDelimiter(leadingLines) })
	const quoteError = errors.find((error) => error.type === "Quotes")
	if (quoteError)
		throw new AppError("roster-quote-unclosed", quoteError.message, `Row ${(quoteError.row ?? 0) + 1}`)
	return requireStudents(parseRosterRows(data))
}
