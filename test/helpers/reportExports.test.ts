import Papa from "papaparse"
import { summarizeEntries } from "../../domain/points/pointSummary"
import { buildReportCsv } from "../../helpers/reports/reportCsv"
import { buildReportDocument } from "../../helpers/reports/reportDocument"

const STUDENT = { id: "s1", name: "김민준", number: 12 }
const ENTRY = { amount: -1, reason: "Off task", shared: false, date: "2027-01-05", awardedAt: 1 }
const NOTE = {
	area: "Reading",
	text: "Read aloud.",
	shared: true,
	date: "2027-01-04",
	createdAt: 1,
	photo: null,
}

function buildDocument(report, text = "3-2") {
	const options = {
		title: text,
		schoolClass: { name: text, school: text, teacherName: text },
		audience: "parent",
		range: null,
		today: "2027-01-07",
	}
	const emptyReport = {
		student: STUDENT,
		summary: summarizeEntries([]),
		termComment: null,
		notes: [],
		records: [],
		thumbnailUris: new Map(),
	}
	return buildReportDocument(options, [{ ...emptyReport, ...report }])
}

function parseCsvRows(entries, notes) {
	return Papa.parse(buildReportCsv([{ student: STUDENT, entries, notes }])).data
}

describe("report document", () => {
	it("escapes markup in every typed field", () => {
		const text = "<marquee>x</marquee>"

		const document = buildDocument(
			{
				student: { ...STUDENT, name: text },
				summary: summarizeEntries([{ ...ENTRY, reason: text }]),
				termComment: { text, shared: true },
				notes: [{ ...NOTE, area: text, text }],
				records: [{ ...NOTE, text, attachment: null }],
			},
			text,
		)

		expect(document).not.toContain("<marquee>")
		expect(document.match(/&lt;marquee&gt;x/g)).toHaveLength(11)
	})

	it("sums the reasons beyond the chart's limit into one bar", () => {
		const entries = Array.from({ length: 10 }, (_value, index) => ({
			...ENTRY,
			reason: `Reason ${index}`,
			amount: index + 1,
		}))

		expect(buildDocument({ summary: summarizeEntries(entries) })).toContain(
			"<bdi>Other reasons</bdi><b>+6</b>",
		)
	})

	it("prints an empty-state message for a student without items", () => {
		expect(buildDocument({})).toContain("Nothing to show yet.")
	})
})

describe("report CSV", () => {
	it("lists points and notes oldest first, with numeric amounts", () => {
		expect(parseCsvRows([ENTRY], [NOTE])).toEqual([
			["No.", "Student", "Date", "Type", "Reason or subject", "Points", "Note", "Shared"],
			["12", "김민준", "2027-01-04", "Note", "Reading", "", "Read aloud.", "Yes"],
			["12", "김민준", "2027-01-05", "Points", "Off task", "-1", "", "No"],
		])
	})

	it("keeps a typed formula as text", () => {
		expect(parseCsvRows([], [{ ...NOTE, text: "=1+1" }])[1]).toContain("'=1+1")
	})
})
