import { html, TrustedHtml, type HtmlContent } from "./html"
import { theme } from "./theme"

const { colors } = theme

// System fonts cover every script, and a printed page loads no font file.
const BASE_STYLES = `
@page { size: A4; margin: 16mm; }
* { box-sizing: border-box; print-color-adjust: exact; -webkit-print-color-adjust: exact; }
body { margin: 0; font: 11pt/1.5 system-ui, sans-serif; color: ${colors.text}; overflow-wrap: break-word; }
h1 { margin: 0; font-size: 20pt; line-height: 1.25; color: ${colors.primary}; }
h2 { margin: 16pt 0 6pt; font-size: 13pt; break-after: avoid; }
p { margin: 4pt 0; }
table { width: 100%; border-collapse: collapse; }
th, td { padding: 5pt 8pt; border-bottom: 1px solid ${colors.divider}; text-align: left; vertical-align: top; }
th { background: ${colors.background}; font-size: 9.5pt; }
tr, .unbroken { break-inside: avoid; }
.page + .page { break-before: page; page-break-before: always; }
.secondary { color: ${colors.secondaryText}; font-size: 9.5pt; }
.user-text { white-space: pre-wrap; }
`

interface PrintDocument {
	title: string
	/** Each starts on a new sheet. */
	pages: HtmlContent[]
	/** Added to the base styles. */
	css?: string
}

/** A self-contained A4 document for `Sharing.sharePdf`. It runs no script and loads only data: images. */
export function buildPrintDocument({ title, pages, css = "" }: PrintDocument): string {
	const styles = new TrustedHtml(`<style>${BASE_STYLES}${css}</style>`)
	return html`<!doctype html>
		<html lang="en">
			<head>
				<meta charset="utf-8" />
				<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'; img-src data:" />
				<title>${title}</title>
				${styles}
			</head>
			<body>
				${pages.map((page) => html`<section class="page">${page}</section>`)}
			</body>
		</html>`.markup
}
