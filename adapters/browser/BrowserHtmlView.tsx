import type { ReactNode } from "react"
import type { HtmlViewProps } from "../htmlView"

export function BrowserHtmlView(_props: HtmlViewProps): ReactNode {
	return null
}
