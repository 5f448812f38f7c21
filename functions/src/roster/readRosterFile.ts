import { analyse } from "chardet"
import iconv from "iconv-lite"
import { extname } from "node:path"
import { AppError } from "../../../domain/failures"
import { assertRosterFileSize, type ParsedRoster } from "../../../domain/roster/import/parsedRoster"
import { parseRosterSheets } from "../../../domain/roster/import/parseRosterRows"
import { parseRosterText } from "../../../domain/roster/import/parseRosterText"
import { readWorkbook } from "./readWorkbook"

const TEXT_EXTENSIONS = [".csv", ".tsv", ".tab", ".txt", ""]
const WORKBOOK_EXTENSIONS = [".xlsx", ".xlsm"]
const SUPPORTED_ENCODINGS = ["ASCII", "UTF-8", "UTF-16LE", "UTF-16BE", "EUC-KR", "ISO-8859-1", "windows-1252"]

function decodeText(content: Buffer): string {
	const encoding = analyse(content).find(({ name }) => SUPPORTED_ENCODINGS.includes(name))
	if (!encoding) throw new AppError("roster-text-unreadable", "content matches no supported encoding")
	return iconv.decode(content, encoding.name)
}

export async function readRosterFile(fileName: string, content: Buffer): Promise<ParsedRoster> {
	assertRosterFileSize(content.length)
	const extension = extname(fileName).toLowerCase()
	if (WORKBOOK_EXTENSIONS.includes(extension)) return parseRosterSheets(await readWorkbook(content))
	if (TEXT_EXTENSIONS.includes(extension)) return parseRosterText(decodeText(content))
	throw new AppError("roster-file-unsupported", `extension ${extension} is not supported`, fileName)
}
