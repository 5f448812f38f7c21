import type { ReactNode } from "react"
import { StyleSheet } from "react-native"
import { theme } from "../../helpers/theme"
import { Text } from "../ui"

/** Screen readers spell the code out. */
export function InviteCodeText({ code }: { code: string }): ReactNode {
	return (
		<Text
			variant="display"
			selectable
			aria-label={[...code].join(" ")}
			maxFontSizeMultiplier={theme.maxFontScale.compact}
			style={styles.code}
		>
			{code}
		</Text>
	)
}

const styles = StyleSheet.create({ code: { letterSpacing: 3 } })
