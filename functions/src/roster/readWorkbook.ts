import { Unzip, UnzipInflate } from "fflate"
import readXlsxFile from "read-excel-file/node"
import { AppError } from "../../../domain/failures"
import { MAX_ROSTER_CELL_COUNT, MAX_UNPACKED_ROSTER_BYTES } from "../../../domain/roster/import/parsedRoster"

/** Deflate expands data at most 1,032 times, so one step unpacks no more than about 4 MB. */
const UNPACK_STEP_BYTES = 4096
/** Above the encoded size of Excel's longest cell, which has 32,767 characters. */
const MAX_XML_NODE_BYTES = 256 * 1024
/** The entries that read-excel-file parses. */
const XML_PATH_PATTERN = /\.xml(\.rels)?$/
const CELL_REFERENCE_PATTERN = /\sr=["']([A-Z]+)(\d+)["']/g
const ALPHABET_LENGTH = 26

/** The archive's entries as one text. Bytes are counted as they unpack, since declared sizes can be false. */
function unpackWithinLimit(content: Buffer): string {
	const chunks: Uint8Array[] = []
	let unpackedBytes = 0
	const archive = new Unzip((entry) => {
		entry.ondata = (error, chunk) => {
			if (error) throw error
			if (XML_PATH_PATTERN.test(entry.name)) chunks.push(chunk)
			unpackedBytes += chunk.length
		}
		entry.start()
	})
	archive.register(UnzipInflate)
	for (let offset = 0; offset < content.length; offset += UNPACK_STEP_BYTES) {
		const endOffset = offset + UNPACK_STEP_BYTES
		archive.push(content.subarray(offset, endOffset), endOffset >= content.length)
		if (unpackedBytes > MAX_UNPACKED_ROSTER_BYTES)
			throw new AppError(
				"roster-workbook-too-large",
				`unpacked size exceeds ${MAX_UNPACKED_ROSTER_BYTES} bytes`,
			)
	}
	return Buffer.concat(chunks).toString("latin1")
}

/** "A" is 1 and "AA" is 27. */
function parseColumnLetters(letters: string): number {
	return [...letters].reduce(
		(total, letter) => total * ALPHABET_LENGTH + letter.charCodeAt(0) - "A".charCodeAt(0) + 1,
		0,
	)
}

/** read-excel-file allocates the whole grid, so one distant cell in a small file can exhaust memory. */
function assertGridSize(xml: string): void {
	let rowCount = 0
	let columnCount = 0
	for (const [, letters = "", digits] of xml.matchAll(CELL_REFERENCE_PATTERN)) {
		rowCount = Math.max(rowCount, Number(digits))
		columnCount = Math.max(columnCount, parseColumnLetters(letters))
	}
	if (rowCount * columnCount > MAX_ROSTER_CELL_COUNT)
		throw new AppError(
			"roster-workbook-too-large",
			`${rowCount} rows of ${columnCount} columns exceed ${MAX_ROSTER_CELL_COUNT} cells`,
		)
}

/** read-excel-file takes minutes to fail on a node of many megabytes. */
function assertNodeSize(xml: string): void {
	if (xml.split("<").some((node) => node.length > MAX_XML_NODE_BYTES))
		throw new AppError("roster-workbook-unreadable", `an XML node exceeds ${MAX_XML_NODE_BYTES} bytes`)
}

/** Dates and booleans are neither names nor numbers. */
function toCellText(value: unknown): string {
	return typeof value === "string" || typeof value === "number" ? String(value) : ""
}

export async function readWorkbook(content: Buffer): Promise<{ name: string; table: string[][] }[]> {
	try {
		const xml = unpackWithinLimit(content)
		assertGridSize(xml)
		assertNodeSize(xml)
		const sheets = await readXlsxFile(content)
		return sheets.map(({ sheet, data }) => ({ name: sheet, table: data.map((row) => row.map(toCellText)) }))
	} catch (error) {
		if (error instanceof AppError) throw error
		throw new AppError("roster-workbook-unreadable", `parsing the workbook failed: ${String(error)}`)
	}
}
