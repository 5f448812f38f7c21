import { sortBy } from "es-toolkit/array/sortBy"
import { hasAnswer, type ResponseRevision } from "../../domain/correspondence/response"
import { listAnswerLines } from "../../domain/correspondence/results"
import {
	buildSignaturePath,
	SIGNATURE_HEIGHT,
	SIGNATURE_STROKE_WIDTH,
	SIGNATURE_WIDTH,
	type Signature,
} from "../../domain/correspondence/signature"
import { html, type TrustedHtml } from "../html"
import { theme } from "../theme"
import { formatRevisionAction, formatZonedTime } from "./formatCorrespondence"
import {
	buildPdfDocument,
	renderFormText,
	renderHeader,
	type PdfDocument,
	type PrintContext,
} from "./printLayout"
import { formatResultStatus, listResultWarnings, type StudentResult } from "./studentResults"

const { colors } = theme

const STYLES = `
.revision { display: flex; gap: 14pt; margin: 6pt 0; padding: 8pt 12pt; border: 1pt solid ${colors.chipBorder}; border-radius: 8pt; }
.revision > div:first-child { flex: 1; min-width: 0; }
.earlier { border-style: dashed; background: ${colors.inset}; }
.signature { flex: none; align-self: center; width: 130pt; text-align: center; }
.signature svg { display: block; width: 100%; fill: none; stroke: ${colors.text}; stroke-width: ${SIGNATURE_STROKE_WIDTH}; stroke-linecap: round; stroke-linejoin: round; }
.signature .secondary { border-top: 1pt solid ${colors.inputBorder}; }
.typed-name { padding: 8pt 0; font-size: 15pt; font-style: italic; }
.hash { font: 7pt/1.4 ui-monospace, monospace; color: ${colors.secondaryText}; word-break: break-all; }
.warning { margin-left: 6pt; font-size: 9.5pt; color: ${colors.warning}; }
h2 .secondary { margin-left: 6pt; font-weight: 400; }
`

function renderSignature(signature: Signature): TrustedHtml {
	const mark =
		signature.kind === "typed"
			? html`<div class="typed-name">${signature.name}</div>`
			: html`<svg viewBox="0 0 ${SIGNATURE_WIDTH} ${SIGNATURE_HEIGHT}"><path d="${buildSignaturePath(signature.strokes)}" /></svg>`
	return html`<div class="signature">
		${mark}
		<div class="secondary">${signature.kind === "typed" ? "Typed" : "Drawn"} signature</div>
	</div>`
}

function renderRevision(
	{ form, schoolClass: { timeZone } }: PrintContext,
	revision: ResponseRevision,
	isCurrent: boolean,
): TrustedHtml {
	const answers = listAnswerLines(form, revision, timeZone).map(
		({ label, values }) =>
			html`<p><span class="secondary">${label}</span><br /><span class="user-text">${values.join("\n") || "No answer"}</span></p>`,
	)
	return html`<div class="revision unbroken ${!isCurrent && "earlier"}">
		<div>
			<strong>${formatRevisionAction(revision)}</strong>
			<div class="secondary">${formatZonedTime(revision.createdAt, timeZone)}${!isCurrent && " · No longer current"}</div>
			${hasAnswer(revision) && answers}
			${revision.contentHash && html`<div class="hash">SHA-256 ${revision.contentHash}</div>`}
		</div>
		${revision.signature && renderSignature(revision.signature)}
	</div>`
}

export function buildReceiptPdf(
	context: PrintContext,
	studentName: string,
	revision: ResponseRevision,
	isCurrent: boolean,
): PdfDocument {
	const label = `Receipt for ${studentName}`
	const page = [
		renderHeader(context, label),
		renderFormText(context.form),
		html`<h2>Answer</h2>`,
		renderRevision(context, revision, isCurrent),
		html`<p class="secondary">The SHA-256 code covers this form and these answers. The teacher's copy matches it.</p>`,
	]
	return buildPdfDocument(context, label, [page], STYLES)
}

function renderHistory(
	context: PrintContext,
	result: StudentResult,
	revisions: ResponseRevision[],
): TrustedHtml | undefined {
	const [latest, ...earlier] = sortBy(revisions, ["createdAt"]).reverse()
	return (
		latest &&
		html`<div class="unbroken">
				<h2>
					${result.student.number}. ${result.student.name}
					<span class="secondary">${formatResultStatus(context.form, result)}</span>
					<span class="warning">${listResultWarnings(result).join(" · ")}</span>
				</h2>
				${renderRevision(context, latest, true)}
			</div>
			${earlier.map((revision) => html`<div class="unbroken"><p class="secondary">Earlier, for ${result.student.label}</p>${renderRevision(context, revision, false)}</div>`)}`
	)
}

/** Every student's answer and signature, each followed by its earlier revisions. */
export function buildAllResponsesPdf(
	context: PrintContext,
	results: StudentResult[],
	revisions: ResponseRevision[],
): PdfDocument {
	const missingNames = results.filter(({ response }) => !response).map(({ student }) => student.label)
	const page = [
		renderHeader(
			context,
			`All responses: ${results.length - missingNames.length} of ${results.length} submitted`,
		),
		renderFormText(context.form),
		missingNames.length > 0 && html`<p><strong>Not submitted:</strong> ${missingNames.join(", ")}</p>`,
		results.map((result) =>
			renderHistory(
				context,
				result,
				revisions.filter(({ studentId }) => studentId === result.student.id),
			),
		),
	]
	return buildPdfDocument(context, "All responses", [page], STYLES)
}
