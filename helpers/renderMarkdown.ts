import { escape } from "es-toolkit/string/escape"
// This build omits the entity encoder that the package's root would add to the bundle.
import MarkdownIt from "markdown-it/browser"
import { TrustedHtml } from "./html"
import { isOpenableUrl } from "./isOpenableUrl"

const parser = new MarkdownIt({ html: false, linkify: true, breaks: true })
parser.linkify.set({ fuzzyLink: true, urlAuth: true })
parser.validateLink = isOpenableUrl
// An image would be a request to an outside host, so its alt text stands in for it.
parser.renderer.rules.image = (tokens, index) => escape(tokens[index]?.content ?? "")

/** The result has no raw HTML, no images, and only web and email links. */
export function renderMarkdown(markdown: string): TrustedHtml {
	return new TrustedHtml(parser.render(markdown))
}
