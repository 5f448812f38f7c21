import Papa from "papaparse"

/**
 * CSV for spreadsheets. The byte-order mark makes Excel read UTF-8, and a text cell that would be
 * evaluated as a formula gets a leading apostrophe.
 */
export function buildCsv(rows: (string | number)[][]): string {
	// The library's default pattern does not match a formula that contains a line break.
	return Papa.BYTE_ORDER_MARK + Papa.unparse(rows, { escapeFormulae: /^[=+\-@\t\r]/ })
}
