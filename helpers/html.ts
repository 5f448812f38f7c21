import { escape } from "es-toolkit/string/escape"

/** Markup that `html` inserts without escaping. */
export class TrustedHtml {
	constructor(readonly markup: string) {}
}

export type HtmlContent = TrustedHtml | string | number | false | null | undefined | HtmlContent[]

function serializeContent(content: HtmlContent): string {
	if (content instanceof TrustedHtml) return content.markup
	if (Array.isArray(content)) return content.map(serializeContent).join("")
	return content === false ? "" : escape(String(content ?? ""))
}

/** A template tag that escapes every interpolated string, so that users' text stays text. */
export function html(literals: TemplateStringsArray, ...values: HtmlContent[]): TrustedHtml {
	return new TrustedHtml(String.raw({ raw: literals }, ...values.map(serializeContent)))
}
