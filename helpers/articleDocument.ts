import { estimateReadingMinutes, type ArticleContent } from "../domain/education/article"
import { formatArticleCaption } from "./formatArticle"
import { html, TrustedHtml } from "./html"
import { renderMarkdown } from "./renderMarkdown"
import { theme } from "./theme"

const { colors, fonts, radius, spacing, typography } = theme
const CONTENT_SECURITY_POLICY = "default-src 'none'; style-src 'unsafe-inline'; img-src data:; font-src data:"

/** Data URIs, since the document may load nothing else. */
export interface ArticleResources {
	coverUri: string | null
	fontFaces: { weight: number; uri: string }[]
}

interface ArticleLayout {
	/** The system's text size multiplier. */
	fontScale: number
	bottomInset: number
}

function buildStyles(
	{ fontFaces }: ArticleResources,
	{ fontScale, bottomInset }: ArticleLayout,
): TrustedHtml {
	const fontRules = fontFaces.map(
		({ weight, uri }) =>
			`@font-face { font-family: ${fonts.regular}; font-weight: ${weight}; src: url(${uri}); }`,
	)
	return new TrustedHtml(`<style>
${fontRules.join("\n")}
html { font-size: ${typography.body.fontSize * fontScale}px; background: ${colors.surface}; -webkit-text-size-adjust: none; }
body { box-sizing: border-box; max-width: ${theme.maxColumnWidth}px; margin: 0 auto; padding: ${spacing.lg}px ${spacing.card}px ${spacing.xl + bottomInset}px;
	font: 1rem/1.6 ${fonts.regular}, system-ui, sans-serif; color: ${colors.text}; overflow-wrap: break-word; }
.cover { display: block; width: 100%; aspect-ratio: 2; object-fit: cover; margin-bottom: ${spacing.lg}px; border-radius: ${radius.md}px; }
.caption { margin: 0; font-size: 0.875rem; color: ${colors.secondaryText}; }
header h1 { margin: ${spacing.xs}px 0 ${spacing.md}px; font-size: 1.75rem; line-height: 1.25; text-wrap: balance; }
h1, h2 { margin: 1.5rem 0 0.25rem; font-size: 1.375rem; line-height: 1.3; }
h3, h4, h5, h6 { margin: 1.25rem 0 0.25rem; font-size: 1.125rem; line-height: 1.35; }
p, ul, ol, table, pre, blockquote { margin: 0 0 0.875rem; }
ul, ol { padding-left: 1.5rem; }
li { margin: 0.25rem 0; }
li::marker { font-weight: 700; color: ${colors.primary}; }
a { color: ${colors.blue}; }
blockquote, pre { padding: ${spacing.md}px ${spacing.lg}px; border-radius: ${radius.md}px; background: ${colors.background}; }
blockquote > :last-child { margin-bottom: 0; }
pre { white-space: pre-wrap; }
hr { margin: 1.5rem 0; border: 0; border-top: 1px solid ${colors.divider}; }
table { display: block; overflow-x: auto; border-collapse: collapse; font-size: 0.875rem; }
th, td { min-width: 5rem; padding: ${spacing.sm}px ${spacing.md}px ${spacing.sm}px 0; border-bottom: 1px solid ${colors.divider}; text-align: left; vertical-align: top; }
</style>`)
}

/** A self-contained document for `HtmlView`. */
export function buildArticleDocument(
	{ title, category, body }: Pick<ArticleContent, "title" | "category" | "body">,
	resources: ArticleResources,
	layout: ArticleLayout,
): string {
	return html`<!doctype html>
		<html lang="en">
			<head>
				<meta charset="utf-8" />
				<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}" />
				<meta http-equiv="x-dns-prefetch-control" content="off" />
				<meta name="referrer" content="no-referrer" />
				<meta name="viewport" content="width=device-width, initial-scale=1" />
				<base target="_blank" />
				<title>${title}</title>
				${buildStyles(resources, layout)}
			</head>
			<body>
				<header>
					${resources.coverUri && html`<img class="cover" alt="" src="${resources.coverUri}" />`}
					<p class="caption">${formatArticleCaption(category, estimateReadingMinutes(body))}</p>
					<h1>${title}</h1>
				</header>
				<main>${renderMarkdown(body)}</main>
			</body>
		</html>`.markup
}
