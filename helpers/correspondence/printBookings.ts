import type { Correspondence } from "../../domain/correspondence/correspondence"
import { getAnswerValues } from "../../domain/correspondence/response"
import { DECLINED_SLOT_LABEL } from "../../domain/correspondence/results"
import { getSlotEndAt, groupSlotsByDate } from "../../domain/correspondence/slots"
import { parseWallClock } from "../../domain/time"
import { formatTime } from "../formatDate"
import { html, type HtmlContent, type TrustedHtml } from "../html"
import { buildPdfDocument, renderHeader, type PdfDocument, type PrintContext } from "./printLayout"
import { formatRespondent, type StudentResult } from "./studentResults"

const STYLES = `
table { table-layout: fixed; font-size: 10pt; }
th, td { padding: 4pt 6pt; }
th:nth-child(2) { width: 18%; }
th:nth-child(3) { width: 27%; }
`

function renderAnswers({ questions }: Correspondence, { response }: StudentResult): HtmlContent {
	return questions.map(({ id, prompt }) => {
		const answer = response && getAnswerValues(response, id).join(", ")
		const label = questions.length > 1 && html`<div class="secondary">${prompt}</div>`
		return answer && html`${label}<div class="user-text">${answer}</div>`
	})
}

function renderTable(
	form: Correspondence,
	firstHeading: string,
	rows: [string | number, StudentResult | undefined][],
): TrustedHtml {
	const answersHeading = form.questions.length > 1 ? "Answers" : form.questions[0]?.prompt
	const body = rows.map(
		([firstCell, result]) => html`<tr>
			<td>${firstCell}</td>
			<td>${result ? html`<strong>${result.student.label}</strong>` : html`<span class="secondary">Free</span>`}</td>
			<td>${result && formatRespondent(result)}</td>
			<td>${result && renderAnswers(form, result)}</td>
		</tr>`,
	)
	return html`<table>
		<thead><tr><th>${firstHeading}</th><th>Student</th><th>Booked by</th><th>${answersHeading}</th></tr></thead>
		<tbody>${body}</tbody>
	</table>`
}

function renderNames(heading: string, results: StudentResult[]): HtmlContent {
	const names = results.map(({ student }) => student.label).join(", ")
	return names && html`<h2>${heading}</h2><p>${names}</p>`
}

export function buildSchedulePdf(context: PrintContext, results: StudentResult[]): PdfDocument {
	const {
		form,
		schoolClass: { timeZone },
	} = context
	const days = groupSlotsByDate(form.slots, timeZone).map(({ date, slots }) => {
		const table = renderTable(
			form,
			"Time",
			slots.map((slot) => [
				`${formatTime(slot.startAt, timeZone)}–${formatTime(getSlotEndAt(slot), timeZone)}`,
				results.find(({ response }) => response?.slotId === slot.id),
			]),
		)
		return html`<div class="unbroken"><h2>${parseWallClock(date).format("dddd, MMM D, YYYY")}</h2>${table}</div>`
	})
	const page = [
		renderHeader(context, "Consultation schedule"),
		days,
		renderNames(
			DECLINED_SLOT_LABEL,
			results.filter(({ response }) => response?.isDeclined),
		),
		renderNames(
			"Not submitted",
			results.filter(({ response }) => !response),
		),
	]
	return buildPdfDocument(context, "Schedule", [page], `${STYLES} th:first-child { width: 24%; }`)
}

/** One sheet for each course, so that each can be handed to its instructor. */
export function buildCourseListsPdf(context: PrintContext, results: StudentResult[]): PdfDocument {
	const pages = context.form.courses.map(({ id, name, schedule, capacity }) => {
		const attendees = results.filter(({ response }) => response?.courseIds.includes(id))
		return [
			renderHeader(context, name),
			html`<p>${schedule && `${schedule} · `}${attendees.length} of ${capacity} seats taken</p>`,
			renderTable(
				context.form,
				"No.",
				attendees.map((result) => [result.student.number, result]),
			),
		]
	})
	return buildPdfDocument(context, "Class lists", pages, `${STYLES} th:first-child { width: 8%; }`)
}
