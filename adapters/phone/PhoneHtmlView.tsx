import type { ReactNode } from "react"
import type { HtmlViewProps } from "../htmlView"

export function PhoneHtmlView(_props: HtmlViewProps): ReactNode {
	return null
}
