import { sortBy } from "es-toolkit/array/sortBy"
import type { TabularReport } from "../../domain/reports/reportContent"
import { buildCsv } from "../csv"

const HEADER_ROW = ["No.", "Student", "Date", "Type", "Reason or subject", "Points", "Note", "Shared"]

function buildStudentRows({ student, entries, notes }: TabularReport): (string | number)[][] {
	const items = [
		...entries.map((entry) => ({
			...entry,
			createdAt: entry.awardedAt,
			cells: ["Points", entry.reason, entry.amount, ""],
		})),
		...notes.map((note) => ({ ...note, cells: ["Note", note.area, "", note.text] })),
	]
	return sortBy(items, ["date", "createdAt"]).map(({ date, cells, shared }) => [
		student.number,
		student.name,
		date,
		...cells,
		shared ? "Yes" : "No",
	])
}

/** One row for each point entry and note, by student and then oldest first. */
export function buildReportCsv(reports: TabularReport[]): string {
	return buildCsv([HEADER_ROW, ...reports.flatMap(buildStudentRows)])
}
