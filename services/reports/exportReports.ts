import { chunk } from "es-toolkit/array/chunk"
import type { ProgressHandler } from "../../adapters/mediaStore"
import { formatClassName, type SchoolClass } from "../../domain/classes/schoolClass"
import type { ExportOptions } from "../../domain/reports/reportContent"
import type { LabeledStudent, Student } from "../../domain/roster/student"
import { toCalendarDate } from "../../domain/time"
import { buildReportCsv } from "../../helpers/reports/reportCsv"
import { buildReportDocument } from "../../helpers/reports/reportDocument"
import type { ServiceContext } from "../context"
import { shareTextFile } from "../media/mediaFiles"
import { fetchPrintedReport, fetchTabularReport } from "./fetchReports"

/** Few enough that each request meets its timeout on a slow connection. */
const CONCURRENT_STUDENT_COUNT = 10

export interface ExportRequest extends ExportOptions {
	format: "pdf" | "csv"
	schoolClass: SchoolClass
	students: LabeledStudent[]
}

export interface ReportFile extends Pick<ExportRequest, "format"> {
	/** Without an extension. */
	name: string
	/** HTML for a PDF. */
	text: string
}

function getFileName({ schoolClass, students, audience }: ExportRequest): string {
	const subject =
		students.length === 1 ? `${students[0]?.label} report` : `${formatClassName(schoolClass.name)} reports`
	return audience === "teacher" ? `${subject} (private)` : subject
}

export async function createReportFile(
	context: ServiceContext,
	request: ExportRequest,
	onProgress: ProgressHandler,
): Promise<ReportFile> {
	const { format, students, schoolClass } = request
	const name = getFileName(request)

	async function fetchReports<Report>(fetchReport: (student: Student) => Promise<Report>): Promise<Report[]> {
		const reports: Report[] = []
		for (const batch of chunk(students, CONCURRENT_STUDENT_COUNT)) {
			reports.push(...(await Promise.all(batch.map(fetchReport))))
			onProgress(reports.length / students.length)
		}
		return reports
	}

	if (format === "csv") {
		const reports = await fetchReports((student) => fetchTabularReport(context, request, student))
		return { format, name, text: buildReportCsv(reports) }
	}
	const reports = await fetchReports((student) => fetchPrintedReport(context, request, student))
	const today = toCalendarDate(Date.now(), schoolClass.timeZone)
	return { format, name, text: buildReportDocument({ ...request, title: name, today }, reports) }
}

export function shareReportFile(context: ServiceContext, { format, name, text }: ReportFile): Promise<void> {
	return format === "pdf"
		? context.sharing.sharePdf({ name, html: text })
		: shareTextFile(context, { name: `${name}.csv`, mime: "text/csv", text })
}
