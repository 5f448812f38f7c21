import { tokenize } from "linkifyjs"
import { useMemo, type ReactNode } from "react"
import { StyleSheet } from "react-native"
import { isOpenableUrl } from "../../helpers/isOpenableUrl"
import type { ColorName } from "../../helpers/theme"
import { useDependencies } from "../../hooks/useDependencies"
import { Text, type TextProps } from "./Text"

interface LinkedTextProps extends Omit<TextProps, "children"> {
	text: string
	linkColor?: ColorName
}

/** A user's text, with its line breaks, in which web and email addresses open when pressed. */
export function LinkedText({ text, linkColor = "blue", ...props }: LinkedTextProps): ReactNode {
	const { TextLink } = useDependencies()
	const tokens = useMemo(() => tokenize(text), [text])
	return (
		<Text selectable {...props}>
			{tokens.map((token, index) => {
				const url = token.toHref("https")
				if (!token.isLink || !isOpenableUrl(url)) return token.toString()
				return (
					<Text
						key={index}

						variant={props.variant}
						color={linkColor}
						style={styles.link}
					>
						<TextLink url={url}>{token.toString()}</TextLink>
					</Text>
				)
			})}
		</Text>
	)
}

const styles = StyleSheet.create({ link: { textDecorationLine: "underline" } })
