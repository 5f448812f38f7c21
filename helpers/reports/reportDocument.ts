import { sortBy } from "es-toolkit/array/sortBy"
import { capitalize } from "es-toolkit/string/capitalize"
import { formatClassName, type SchoolClass } from "../../domain/classes/schoolClass"
import type { Attachment } from "../../domain/media/attachment"
import type { Observation } from "../../domain/observations/observation"
import { summarizeAreas } from "../../domain/observations/observationSummary"
import { getSummaryTotal } from "../../domain/points/pointSummary"
import type { ExportOptions, PrintedReport } from "../../domain/reports/reportContent"
import { formatDateRange, formatDuration, formatFullDate } from "../formatDate"
import { formatTotal } from "../formatPoints"
import { html, type HtmlContent } from "../html"
import { buildPrintDocument } from "../printDocument"
import { theme } from "../theme"
import { CHART_STYLES, renderPointCharts } from "./reportCharts"

const { colors } = theme

const REPORT_STYLES = `
body { font-size: 10.5pt; }
table { table-layout: fixed; }
tbody tr { break-inside: auto; }
td { padding: 0; border: 0; text-align: start; }
thead td.secondary { padding-bottom: 4pt; font-size: 8pt; text-align: right; }
h2 { margin-top: 12pt; }
header { display: flex; align-items: center; gap: 16pt; padding-bottom: 10pt; border-bottom: 2pt solid ${colors.primary}; }
header > :first-child { flex: 1; min-width: 0; }
h3 { margin: 8pt 0 2pt; font-size: 10.5pt; color: ${colors.violet}; break-after: avoid; }
.total { padding: 6pt 14pt; border-radius: 10pt; background: ${colors.primaryTint}; color: ${colors.primary}; text-align: center; font-size: 9pt; }
.total b { display: block; font-size: 22pt; line-height: 1.15; }
.warning { margin-top: 8pt; padding: 5pt 10pt; border-radius: 6pt; background: ${colors.warningTint}; color: ${colors.warning}; font-weight: 700; }
.comment { padding: 10pt 12pt; border-radius: 8pt; background: ${colors.background}; }
.private { font-size: 8.5pt; font-weight: 700; color: ${colors.warning}; }
.item { display: flex; align-items: flex-start; gap: 10pt; padding: 4pt 0; border-top: 1px solid ${colors.divider}; }
.item > :first-child { flex: none; width: 72pt; padding-top: 1pt; }
.item > :nth-child(2) { flex: 1; min-width: 0; }
.item img { max-width: 110pt; max-height: 76pt; border-radius: 6pt; }
`

interface DocumentOptions extends Pick<ExportOptions, "audience" | "range"> {
	title: string
	schoolClass: Pick<SchoolClass, "name" | "school" | "teacherName">
	today: string
}

function renderUserText(text: string): HtmlContent {
	return html`<div class="user-text" dir="auto">${text}</div>`
}

function renderPrivateMark(shared: boolean): HtmlContent {
	return !shared && html`<div class="private">Private</div>`
}

function renderHeader(
	{ schoolClass, audience, range, today }: DocumentOptions,
	{ student, summary }: PrintedReport,
): HtmlContent {
	const details = [
		`No. ${student.number}`,
		formatClassName(schoolClass.name),
		schoolClass.teacherName,
		schoolClass.school,
	]
	const totalLabel = audience === "parent" ? "Shared points" : "Points"
	return html`<header>
			<div>
				<h1><bdi>${student.name}</bdi></h1>
				<div class="secondary">${details.map((detail, index) => html`${index > 0 && " · "}<bdi>${detail}</bdi>`)}</div>
				<div class="secondary">Student report ${range ? `for ${formatDateRange(range)}` : `as of ${formatFullDate(today)}`}</div>
			</div>
			<div class="total"><b>${formatTotal(getSummaryTotal(summary))}</b>${totalLabel} ${range && "in these dates"}</div>
		</header>
		${audience === "teacher" && html`<div class="warning">Teacher's copy. It includes private items.</div>`}`
}

function renderObservation(
	{ date, text, shared }: Observation,
	attachment: Attachment | null,
	{ thumbnailUris }: PrintedReport,
): HtmlContent {
	const thumbnailUri = thumbnailUris.get(attachment?.thumbnailFileId ?? "")
	const duration = attachment?.durationSec ? ` (${formatDuration(attachment.durationSec)})` : ""
	const isAttachmentPrinted = attachment?.kind === "photo" && thumbnailUri !== undefined
	return html`<div class="item unbroken">
		<div class="secondary">${formatFullDate(date)}${renderPrivateMark(shared)}</div>
		<div>
			${renderUserText(text)}
			${attachment && !isAttachmentPrinted && html`<div class="secondary">${capitalize(attachment.kind)}${duration} in the Bellpost app</div>`}
		</div>
		${thumbnailUri && html`<img alt="" src="${thumbnailUri}" />`}
	</div>`
}

function renderTermComment({ termComment }: PrintedReport): HtmlContent {
	if (!termComment) return null
	return html`<h2>Term comment</h2>
		<div class="comment">${renderPrivateMark(termComment.shared)}${renderUserText(termComment.text)}</div>`
}

function renderNotes(report: PrintedReport): HtmlContent {
	if (report.notes.length === 0) return null
	const notes = sortBy(report.notes, ["date", "createdAt"])
	const subjects = summarizeAreas(notes).map(({ area }) => [
		html`<h3>${area}</h3>`,
		notes.filter((note) => note.area === area).map((note) => renderObservation(note, note.photo, report)),
	])
	return [html`<h2>Progress notes</h2>`, subjects]
}

function renderRecords(report: PrintedReport): HtmlContent {
	if (report.records.length === 0) return null
	const records = sortBy(report.records, ["date", "createdAt"])
	return [
		html`<h2>Class records</h2>`,
		records.map((record) => renderObservation(record, record.attachment, report)),
	]
}

function renderReport(options: DocumentOptions, report: PrintedReport): HtmlContent {
	const sections = [
		renderTermComment(report),
		renderPointCharts(report.summary),
		renderNotes(report),
		renderRecords(report),
	]
	const body = sections.some(Boolean) ? sections : html`<p class="secondary">Nothing to show yet.</p>`
	// A table's head repeats on every sheet, so a second sheet cannot be handed to the wrong family.
	return html`<table>
		<thead><tr><td class="secondary">No. ${report.student.number} · <bdi>${report.student.name}</bdi></td></tr></thead>
		<tbody><tr><td>${renderHeader(options, report)}${body}</td></tr></tbody>
	</table>`
}

/** The HTML of the PDF. Each student starts on a new page. */
export function buildReportDocument(options: DocumentOptions, reports: PrintedReport[]): string {
	const pages = reports.map((report) => renderReport(options, report))
	return buildPrintDocument({ title: options.title, pages, css: REPORT_STYLES + CHART_STYLES })
}
