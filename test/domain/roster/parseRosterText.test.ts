import fc from "fast-check"
import Papa from "papaparse"
import { parseRosterText } from "../../../domain/roster/import/parseRosterText"

function listStudents(text) {
	return parseRosterText(text).students.map(({ number, name }) => `${number} ${name}`)
}

function expectParseFailure(text, details) {
	expect(() => parseRosterText(text)).toThrow(expect.objectContaining({ details }))
}

it.each([
	["names only", "Inès Roy\nTariq Bell\nLuz O'Hara"],
	["mixed list markers", "1. Inès Roy\n\n 2)\tTariq  Bell \n03 - Luz O'Hara\n"],
	["a tab after only some numbers", "1. Inès Roy\n2.\tTariq Bell\n3.\tLuz O'Hara"],
	["markers without spaces", "1.Inès Roy\n(2)Tariq Bell\n#3 Luz O'Hara"],
	["bullets", "•\tInès Roy\n•\tTariq Bell\n•\tLuz O'Hara"],
	["dashes", "- Inès Roy\n- Tariq Bell\n- Luz O'Hara"],
	["one line", "Inès Roy, Tariq Bell, Luz O'Hara"],
	["trailing commas", "Inès Roy,\nTariq Bell,\nLuz O'Hara"],
	["numbers after the names", "Inès Roy (1)\nTariq Bell (2)\nLuz O'Hara (3)"],
	["contact details", "Inès Roy 010-5550-0142\nTariq Bell <bell@example.org>\nLuz O'Hara - 3/4/2018"],
	["school IDs before the names", "70412 Inès Roy\n70413 Tariq Bell\n70419 Luz O'Hara"],
	["a title above names", "Class 4-1\nInès Roy\nTariq Bell\nLuz O'Hara"],
	["any title above numbered names", "Sunflowers\n1 Inès Roy\n2 Tariq Bell\n3 Luz O'Hara"],
	["decomposed accents and invisible characters", "\uFEFFIne\u0300s\u00A0Roy\rTariq Bell\u200B\rLuz O'Hara"],
	["columns without a header", "4\t1\tInès Roy\tF\n4\t2\tTariq Bell\tM\n4\t3\tLuz O'Hara\tF"],
	["a header in an unknown language", "Sıra;Öğrenci\n1;Inès Roy\n2;Tariq Bell\n3;Luz O'Hara"],
	[
		"a title and a total without delimiters",
		"Room 12\nName;No.\nInès Roy;1\nTariq Bell;2\nLuz O'Hara;3\nTotal: 3",
	],
	["a title that matches a heading", "Students,\nBorn,Name\n2018,Inès Roy\n2018,Tariq Bell\n2017,Luz O'Hara"],
	["a repeated header", "No,Name\n1,Inès Roy\n2,Tariq Bell\nNo,Name\n3,Luz O'Hara"],
	["spreadsheet number formats", 'No,Name\n1.0,Inès Roy\n="02",Tariq Bell\n３,Luz O\'Hara'],
	[
		"split names and school IDs",
		"Student Number,Surname,first_name\n70412,Roy,Inès\n70413,Bell,Tariq\n70419,O'Hara,Luz",
	],
	["Name beside Surname", "Name\tSurname\nInès\tRoy\nTariq\tBell\nLuz\tO'Hara"],
	["Name beside a given name", "Name;Vorname\nRoy;Inès\nBell;Tariq\nO'Hara;Luz"],
	[
		"a full name beside its parts",
		"Name,First,Last\nInès Roy,Inès,Roy\nTariq Bell,Tariq,Bell\nLuz O'Hara,Luz,O'Hara",
	],
	["a full name beside the family name", "Name,Last name\nInès Roy,Roy\nTariq Bell,Bell\nLuz O'Hara,O'Hara"],
	[
		"parents' columns",
		"Parent name,Phone number,Child's name\nAda Roy,12,Inès Roy\nSam Bell,13,Tariq Bell\nPat O'Hara,14,Luz O'Hara",
	],
	[
		"a parent named in a heading's parentheses",
		"Student,Full name (Parent 1)\nInès Roy,Ada Roy\nTariq Bell,Sam Bell\nLuz O'Hara,Pat O'Hara",
	],
	["the class's own number", "Class No,No,Name\n4,1,Inès Roy\n4,2,Tariq Bell\n4,3,Luz O'Hara"],
	["two lists side by side", "No,Name,,No,Name\n1,Inès Roy,,3,Luz O'Hara\n2,Tariq Bell,,,"],
	["a Markdown table", "| No | Name |\n|---|---|\n| 1 | Inès Roy |\n| 2 | Tariq Bell |\n| 3 | Luz O'Hara |"],
])("reads a list with %s", (_kind, text) => {
	expect(listStudents(text)).toEqual(["1 Inès Roy", "2 Tariq Bell", "3 Luz O'Hara"])
})

it.each([
	["headings", "순번,학년,반,번호,성 명,보호자 성명\n1,4,1,2,남궁민,남궁철\n2,4,1,5,배수빈,배영호"],
	["split names", "번호,성,이름\n2,남궁,민\n5,배,수빈"],
	["a guardian in parentheses", "번호,이름,성명(보호자)\n2,남궁민,남궁철\n5,배수빈,배영호"],
	["the sex under the family name's heading", "번호,이름,성\n2,남궁민,남\n5,배수빈,여"],
	["row numbers", "No,번호,성명\n1,2,남궁민\n2,5,배수빈"],
	["list markers", "4학년 1반\n2번 남궁민\n5번 배수빈"],
	["no space after the number", "2남궁민\n5배수빈"],
])("keeps gaps in the numbers of a Korean list with %s", (_kind, text) => {
	expect(listStudents(text)).toEqual(["2 남궁민", "5 배수빈"])
})

it.each([
	["Roy, Inès\nBell, Tariq", ["1 Roy, Inès", "2 Bell, Tariq"]],
	["Inès Roy\nTariq Bell, Jr.\nLuz", ["1 Inès Roy", "2 Tariq Bell, Jr.", "3 Luz"]],
	["Minjun 1\nMinjun 2", ["1 Minjun 1", "2 Minjun 2"]],
	['"TJ" Bell\nInès Roy', ['1 "TJ" Bell', "2 Inès Roy"]],
	["Last,First\nPage,Ellie\nChild,Julia", ["1 Ellie Page", "2 Julia Child"]],
	["1,Page\n2,Child\n3,Luz", ["1 Page", "2 Child", "3 Luz"]],
	["1. **Luz O´Hara**", ["1 Luz O´Hara"]],
	["Zoe", ["1 Zoe"]],
])("keeps the names of %j whole", (text, expected) => {
	expect(listStudents(text)).toEqual(expected)
})

it.each([
	["the gap at its row", "No,Name\n1,Inès\n#REF!,Tariq\n3,Luz", "2 Tariq"],
	["the next unused number", "No,Name\n1,Inès\n,Tariq\n2,Luz", "3 Tariq"],
])("fills a missing number with %s", (_kind, text, expected) => {
	expect(listStudents(text)[1]).toBe(expected)
})

it("reports skipped rows without their other columns", () => {
	const text = `Class 4-1,,\n\nNo,Name,Password\n1,Inès,secret\n2,,secret\n3,${"a".repeat(61)},secret\nTotal,3,`

	expect(parseRosterText(text).skippedRows).toEqual([
		{ rowNumber: 1, text: "Class 4-1", reason: "heading" },
		{ rowNumber: 5, text: "2", reason: "no-name" },
		{ rowNumber: 6, text: "a".repeat(61), reason: "name-too-long" },
		{ rowNumber: 7, text: "Total", reason: "heading" },
	])
})

it.each([
	["roster-name-column-ambiguous", "Inès\tRoy\nTariq\tBell"],
	["roster-name-column-ambiguous", "김\t민준\n박\t서연\n이\t지우"],
	["roster-name-column-ambiguous", "김\t민준\n성\t서연\n이\t지우"],
	["roster-name-column-ambiguous", "No,Name,Name\n1,Inès Roy,Ada Roy"],
	["roster-number-column-ambiguous", "1,9,Inès Roy\n2,8,Tariq Bell"],
	["roster-empty", "No,Name\n"],
	["roster-empty", "1\n2\n3"],
	["roster-text-unreadable", "In\uFFFDs Roy"],
])("fails with %s for %j", (reason, text) => {
	expectParseFailure(text, { reason })
})

it("names the row of an unclosed quotation mark", () => {
	expectParseFailure('No,Name\n1,Inès\n2,"Tariq\n3,Luz', {
		reason: "roster-quote-unclosed",
		subject: "Row 3",
	})
})

it("accepts 100 students and rejects 101", () => {
	expect(listStudents("Inès Roy\n".repeat(100))).toHaveLength(100)
	expectParseFailure("Inès Roy\n".repeat(101), { reason: "class-full" })
})

it("reads any roster back in any column order, delimiter and quoting", () => {
	const student = fc.record({
		number: fc.integer({ min: 1, max: 999 }),
		name: fc.stringMatching(/^[A-Z][a-zéñ']{2,8},? [A-Z][a-z]{2,8}$/),
	})
	const format = fc.record({
		columns: fc.shuffledSubarray(["number", "name", "notes"], { minLength: 3 }),
		delimiter: fc.constantFrom(",", ";", "\t", "|"),
		newline: fc.constantFrom("\n", "\r\n", "\r"),
		quotes: fc.boolean(),
	})
	fc.assert(
		fc.property(fc.array(student, { minLength: 1, maxLength: 30 }), format, (students, options) => {
			const rows = students.map((row) => ({ ...row, notes: 'nuts; "eggs",\nmilk' }))
			expect(parseRosterText(Papa.unparse(rows, options))).toEqual({ students, skippedRows: [] })
		}),
		{ seed: 7 },
	)
})
