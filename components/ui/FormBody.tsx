import { createContext, useCallback, useRef, useState, type ComponentRef, type ReactNode } from "react"
import { View } from "react-native"
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller"
import type { Failure } from "../../domain/failures"
import { theme } from "../../helpers/theme"
import { useKeyboardOffset } from "../../hooks/useBottomInset"
import { FailureBanner } from "./FailureBanner"
import { Footer } from "./Footer"
import { layoutStyles } from "./layoutStyles"

/** Scrolls the enclosing form to a view. Null outside a FormBody. */
export const ScrollToViewContext = createContext<((view: View) => void) | null>(null)

interface FormBodyProps {
	/** The primary button. It stays above the keyboard. */
	footer: ReactNode
	/** The failure of the last submission, shown above the footer's button. */
	failure?: Failure | null
	children: ReactNode
}

export function FormBody({ footer, failure, children }: FormBodyProps): ReactNode {
	const scrollRef = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null)
	const contentRef = useRef<View>(null)
	const [footerHeight, setFooterHeight] = useState(0)
	const keyboardOffset = useKeyboardOffset()

	const scrollToView = useCallback((view: View) => {
		if (!contentRef.current) return
		view.measureLayout(contentRef.current, (_left, top) =>
			scrollRef.current?.scrollTo({ y: Math.max(0, top - theme.spacing.xxl) }),
		)
	}, [])

	return (
		<>
			<KeyboardAwareScrollView
				ref={scrollRef}
				// Lets the keyboard scroll a page that has no fields.
				tabIndex={0}
				bottomOffset={footerHeight + theme.spacing.xl}
				keyboardShouldPersistTaps="handled"
				style={layoutStyles.fill}
			>
				<View ref={contentRef} collapsable={false} style={[layoutStyles.column, layoutStyles.page]}>
					<ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
				</View>
			</KeyboardAwareScrollView>
			<KeyboardStickyView offset={{ opened: keyboardOffset }}>
				<Footer onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
					<FailureBanner failure={failure} />
					{footer}
				</Footer>
			</KeyboardStickyView>
		</>
	)
}
