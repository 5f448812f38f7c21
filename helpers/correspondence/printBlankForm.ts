import type { Question } from "../../domain/correspondence/correspondence"
import { DECLINED_COURSES_LABEL, DECLINED_SLOT_LABEL } from "../../domain/correspondence/results"
import { groupSlotsByDate } from "../../domain/correspondence/slots"
import { parseWallClock, toWallClock } from "../../domain/time"
import { formatTime } from "../formatDate"
import { html, type HtmlContent, type TrustedHtml } from "../html"
import { theme } from "../theme"
import {
	buildPdfDocument,
	renderFormText,
	renderHeader,
	type PdfDocument,
	type PrintContext,
} from "./printLayout"

const STYLES = `
h2 .secondary { font-weight: 400; }
.choice { display: flex; gap: 7pt; margin: 4pt 0; }
.box { flex: none; width: 11pt; height: 11pt; margin-top: 3pt; border: 1pt solid ${theme.colors.text}; border-radius: 2pt; }
.times { display: flex; flex-wrap: wrap; }
.times .choice { width: 25%; margin: 1pt 0; }
.day { width: 20%; font-weight: 700; }
.line { height: 26pt; border-bottom: 1pt solid ${theme.colors.inputBorder}; }
.blanks { display: flex; gap: 16pt; margin-top: 8pt; }
.blanks > div { flex: 1; }
`

function renderChoice(label: HtmlContent): TrustedHtml {
	return html`<div class="choice"><span class="box"></span><span>${label}</span></div>`
}

function renderBlanks(labels: string[]): TrustedHtml {
	return html`<div class="blanks">
		${labels.map((label) => html`<div><div class="line"></div><span class="secondary">${label}</span></div>`)}
	</div>`
}

function renderQuestion({ kind, prompt, options, isRequired }: Question, index: number): TrustedHtml {
	const instruction = { single: "Check one.", multi: "Check all that apply.", text: "" }[kind]
	return html`<div class="unbroken">
		<h2>${index + 1}. ${prompt} <span class="secondary">${instruction} ${!isRequired && "Optional."}</span></h2>
		${kind === "text" ? html`<div class="line"></div><div class="line"></div>` : options.map(renderChoice)}
	</div>`
}

function renderFreeSlots({ form, schoolClass: { timeZone } }: PrintContext, nowMs: number): TrustedHtml {
	const freeSlots = form.slots.filter((slot) => !slot.isBooked && slot.startAt > nowMs)
	const rows = groupSlotsByDate(freeSlots, timeZone).map(
		({ date, slots }) => html`<tr>
			<td class="day">${parseWallClock(date).format("ddd, MMM D")}</td>
			<td><div class="times">${slots.map((slot) => renderChoice(formatTime(slot.startAt, timeZone)))}</div></td>
		</tr>`,
	)
	return html`<h2>Time <span class="secondary">Check every time that suits you. The teacher will confirm one.</span></h2>
		<table>${rows}</table>
		${renderChoice(DECLINED_SLOT_LABEL)}`
}

function renderCourses({ form }: PrintContext): TrustedHtml {
	const choices = form.courses.map(({ name, schedule, taken, capacity }) =>
		renderChoice(html`${name}${taken >= capacity && " (full)"} <span class="secondary">${schedule}</span>`),
	)
	return html`<h2>Classes <span class="secondary">Check each one to apply for. Seats are limited.</span></h2>
		${choices} ${renderChoice(DECLINED_COURSES_LABEL)}`
}

/** The form for a family to fill in by hand. */
export function buildBlankFormPdf(context: PrintContext, nowMs: number): PdfDocument {
	const { form, schoolClass } = context
	const dueTime = toWallClock(form.dueAt, schoolClass.timeZone).format("dddd, MMM D, h:mm A")
	const page = [
		renderHeader(context, `Please return by ${dueTime}`),
		renderFormText(form),
		form.type === "consultation" && renderFreeSlots(context, nowMs),
		form.type === "afterschool" && renderCourses(context),
		form.questions.map(renderQuestion),
		html`<div class="unbroken">
			<h2>Your details</h2>
			${renderBlanks(["Student's name", "Your name and relation"])}
			${form.signatureRequired && renderBlanks(["Signature", "Date"])}
		</div>`,
	]
	return buildPdfDocument(context, "Blank form", [page], STYLES)
}
