/** Fills its parent and scrolls itself. It runs no script, and opens links in the system browser. */
export interface HtmlViewProps {
	/** A self-contained document whose links have the target "_blank". */
	html: string
	/** Names the content for screen readers. */
	title: string
}
