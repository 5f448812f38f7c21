export interface HtmlViewProps {
	html: string
}
