import { tokenize } from "linkifyjs"
import { useMemo, type ReactNode } from "react"
import { Linking, Platform, StyleSheet } from "react-native"
import type { ColorName } from "../../helpers/theme"
import { showFailureToast } from "../../lib/toast"
import { Text, type TextProps } from "./Text"

const OPENABLE_URL_PATTERN = /^(https?|mailto):/i

/** A browser activates a link with Enter only if it is an anchor, which react-native-web renders for `href`. */
function getLinkProps(url: string): object {
	return Platform.OS === "web"
		? { href: url, hrefAttrs: { target: "_blank", rel: "noopener noreferrer" } }
		: { onPress: () => void Linking.openURL(url).catch(showFailureToast) }
}

interface LinkedTextProps extends Omit<TextProps, "children"> {
	text: string
	linkColor?: ColorName
}

/** A user's text, with its line breaks, in which web and email addresses open when pressed. */
export function LinkedText({ text, linkColor = "blue", ...props }: LinkedTextProps): ReactNode {
	const tokens = useMemo(() => tokenize(text), [text])
	return (
		<Text selectable {...props}>
			{tokens.map((token, index) => {
				const url = token.toHref("https")
				if (!token.isLink || !OPENABLE_URL_PATTERN.test(url)) return token.toString()
				return (
					<Text
						key={index}
						role="link"
						variant={props.variant}
						color={linkColor}
						style={styles.link}
						{...getLinkProps(url)}
					>
						{token.toString()}
					</Text>
				)
			})}
		</Text>
	)
}

const styles = StyleSheet.create({ link: { textDecorationLine: "underline" } })
