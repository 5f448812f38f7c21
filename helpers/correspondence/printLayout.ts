import type { Correspondence } from "../../domain/correspondence/correspondence"
import { formatClassName, type SchoolClass } from "../../domain/classes/schoolClass"
import { html, type HtmlContent, type TrustedHtml } from "../html"
import { buildPrintDocument } from "../printDocument"
import { theme } from "../theme"

export interface PrintContext {
	form: Correspondence
	schoolClass: Pick<SchoolClass, "name" | "school" | "teacherName" | "timeZone">
}

export interface PdfDocument {
	name: string
	html: string
}

const STYLES = `
header { margin-bottom: 10pt; padding-bottom: 8pt; border-bottom: 2pt solid ${theme.colors.primary}; }
header p { margin: 0 0 2pt; }
.subject { margin-top: 2pt; font-size: 13pt; font-weight: 700; }
`

export function renderHeader({ form, schoolClass }: PrintContext, subject: string): TrustedHtml {
	return html`<header>
		<p class="secondary">${schoolClass.school} · ${formatClassName(schoolClass.name)} · ${schoolClass.teacherName}</p>
		<h1>${form.title}</h1>
		<div class="subject">${subject}</div>
	</header>`
}

export function renderFormText({ body, attachments }: Correspondence): TrustedHtml {
	const fileNames = attachments.map((attachment) => attachment.name).join(", ")
	return html`<p class="user-text">${body}</p>
		${fileNames && html`<p class="secondary">Attached: ${fileNames}</p>`}`
}

export function buildPdfDocument(
	{ form }: PrintContext,
	label: string,
	pages: HtmlContent[],
	css: string,
): PdfDocument {
	const name = `${label} - ${form.title}`
	return { name, html: buildPrintDocument({ title: name, pages, css: STYLES + css }) }
}
