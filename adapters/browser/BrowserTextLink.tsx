import type { ReactNode } from "react"
import type { TextLinkProps } from "../textLink"

/** A real anchor, because a browser activates no other kind of link with Enter. */
export function BrowserTextLink({ url, children }: TextLinkProps): ReactNode {
	return (
		<a href={url} target="_blank" rel="noopener noreferrer" style={{ color: "inherit" }}>
			{children}
		</a>
	)
}
