import type { CSSProperties, ReactNode } from "react"
import type { HtmlViewProps } from "../htmlView"

export function BrowserHtmlView({ html, title }: HtmlViewProps): ReactNode {
	return (
		<iframe
			title={title}
			srcDoc={html}
			sandbox="allow-popups allow-popups-to-escape-sandbox"
			style={frameStyle}
		/>
	)
}

const frameStyle: CSSProperties = { flex: 1, width: "100%", minHeight: 0, border: 0 }
