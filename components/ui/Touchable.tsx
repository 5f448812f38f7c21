import type { ReactNode } from "react"
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from "react-native"
import { theme } from "../../helpers/theme"

interface TouchableProps extends Omit<PressableProps, "style"> {
	style?: StyleProp<ViewStyle>
}

/** A Pressable with the button role and pressed feedback. */
export function Touchable({ style, ...props }: TouchableProps): ReactNode {
	return <Pressable role="button" style={({ pressed }) => [style, pressed && styles.pressed]} {...props} />
}

const styles = StyleSheet.create({ pressed: { opacity: theme.opacity.pressed } })
