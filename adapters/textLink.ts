/** A link inside a Text, whose style it inherits. It opens outside the app. */
export interface TextLinkProps {
	url: string
	children: string
}
