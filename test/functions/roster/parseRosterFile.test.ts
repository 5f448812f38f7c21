import { sumBy } from "es-toolkit"
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate"
import iconv from "iconv-lite"
import writeXlsxFile from "write-excel-file/universal"
import { readRosterFile } from "../../../functions/src/roster/readRosterFile"
import { createTestClass } from "../../support/fixtures"
import { expectFailure, invokeCallable } from "../../support/invokeCallable"
import { readStudents } from "../../support/rosterFixtures"

const MEGABYTE = 1024 * 1024
const SHEET_PATH = "xl/worksheets/sheet1.xml"
const KOREAN_NAMES = ["남궁민", "배수빈", "문태양"]
const LATIN_NAMES = ["Inès Roy", "Zoë Müller", "Luz O’Hara"]
const CLASS_ROWS = [
	["4학년 1반 명단"],
	[],
	["생일", "성명", "번호"],
	["3/4", "남궁민", 2],
	["5/6", "배수빈", 5],
]

async function buildWorkbook(rowsBySheet) {
	const blob = await writeXlsxFile(
		Object.entries(rowsBySheet).map(([sheet, data]) => ({ sheet, data })),
	).toBlob()
	return Buffer.from(await blob.arrayBuffer())
}

async function buildEditedWorkbook(editSheetXml) {
	const entries = unzipSync(await buildWorkbook({ Class: CLASS_ROWS }))
	return Buffer.from(
		zipSync({ ...entries, [SHEET_PATH]: strToU8(editSheetXml(strFromU8(entries[SHEET_PATH]))) }),
	)
}

async function buildPaddedWorkbook(unpackedBytes) {
	const entries = unzipSync(await buildWorkbook({ Class: CLASS_ROWS }))
	const paddingBytes = unpackedBytes - sumBy(Object.values(entries), (entry) => entry.length)
	return Buffer.from(zipSync({ ...entries, "xl/media/image1.bmp": new Uint8Array(paddingBytes) }))
}

it("returns the students of a workbook and stores nothing", async () => {
	const { classId, teacher, student } = await createTestClass()
	const workbook = await buildWorkbook({ Notes: [["Bring pencils"]], Class: CLASS_ROWS })

	const roster = await invokeCallable(teacher, "parseRosterFile", {
		classId,
		fileName: "명단.XLSX",
		contentBase64: workbook.toString("base64"),
	})

	expect(roster).toEqual({
		students: [
			{ number: 2, name: "남궁민" },
			{ number: 5, name: "배수빈" },
		],
		skippedRows: [{ rowNumber: 1, text: "4학년 1반 명단", reason: "heading" }],
	})
	expect(await readStudents(classId)).toEqual([student])
})

it.each([
	["utf8", KOREAN_NAMES],
	["utf16le", KOREAN_NAMES],
	["utf16be", LATIN_NAMES],
	["cp949", KOREAN_NAMES],
	["windows-1252", LATIN_NAMES],
	["ascii", ["Ben", "Luz"]],
])("decodes a short %s file", async (encoding, names) => {
	const { students } = await readRosterFile(
		"class.csv",
		iconv.encode(names.join("\r\n"), encoding, { addBOM: true }),
	)

	expect(students.map((student) => student.name)).toEqual(names)
})

it("names the sheets when several list students", async () => {
	const workbook = await buildWorkbook({ "4-1": CLASS_ROWS, "4-2": CLASS_ROWS })

	await expect(readRosterFile("grade.xlsx", workbook)).rejects.toMatchObject({
		details: { reason: "roster-sheet-ambiguous", subject: "4-1, 4-2" },
	})
})

it.each([
	["a file of 1 MB", "class.csv", () => Buffer.from("No,Name\n1,Ben Hale\n2,Amara Obi".padEnd(MEGABYTE))],
	["a workbook that unpacks to 20 MB", "class.xlsx", () => buildPaddedWorkbook(20 * MEGABYTE)],
])("accepts %s", async (_title, fileName, buildContent) => {
	expect((await readRosterFile(fileName, await buildContent())).students).toHaveLength(2)
})

it.each([
	["empty.csv", "file-empty", () => Buffer.alloc(0)],
	["large.csv", "roster-file-too-large", () => Buffer.alloc(MEGABYTE + 1, "a")],
	["class.pdf", "roster-file-unsupported", () => Buffer.from("%PDF")],
	["workbook.csv", "roster-text-unreadable", () => buildWorkbook({ Class: CLASS_ROWS })],
	["text.xlsx", "roster-workbook-unreadable", () => Buffer.from("No,Name")],
	[
		"truncated.xlsx",
		"roster-workbook-unreadable",
		async () => (await buildWorkbook({ Class: CLASS_ROWS })).subarray(0, 900),
	],
	["padded.xlsx", "roster-workbook-too-large", () => buildPaddedWorkbook(20 * MEGABYTE + 1)],
	[
		"long-node.xlsx",
		"roster-workbook-unreadable",
		() => buildEditedWorkbook((xml) => xml + " ".repeat(MEGABYTE)),
	],
	[
		"sparse.xlsx",
		"roster-workbook-too-large",
		() => buildEditedWorkbook((xml) => xml.replace('r="C5"', 'r="XFD1048576"')),
	],
])("rejects %s with %s", async (fileName, reason, buildContent) => {
	await expectFailure(readRosterFile(fileName, await buildContent()), reason)
})
