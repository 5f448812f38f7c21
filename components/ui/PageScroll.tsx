import type { ReactNode } from "react"
import { ScrollView } from "react-native"
import { theme } from "../../helpers/theme"
import { useBottomInset } from "../../hooks/useBottomInset"
import { layoutStyles } from "./layoutStyles"

/** The scrolling body of a screen with a bounded number of cards. Use ResultList for longer lists. */
export function PageScroll({ children }: { children: ReactNode }): ReactNode {
	const paddingBottom = theme.spacing.lg + useBottomInset()
	return (
		<ScrollView
			// Lets the keyboard scroll a page that has no controls.
			tabIndex={0}
			keyboardShouldPersistTaps="handled"
			contentContainerStyle={[layoutStyles.column, layoutStyles.page, { paddingBottom }]}
		>
			{children}
		</ScrollView>
	)
}
