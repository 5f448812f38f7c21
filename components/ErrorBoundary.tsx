import { hide as hideSplashScreen } from "expo-splash-screen"
import { Component, type ReactNode } from "react"
import { StyleSheet } from "react-native"
import { theme } from "../helpers/theme"
import { Column, EmptyState } from "./ui"

interface ErrorBoundaryState {
	hasError: boolean
}

/** Replaces a subtree that failed to render. React logs the error itself. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
	override state: ErrorBoundaryState = { hasError: false }

	static getDerivedStateFromError(): ErrorBoundaryState {
		return { hasError: true }
	}

	override componentDidCatch(): void {
		hideSplashScreen()
	}

	override render(): ReactNode {
		if (!this.state.hasError) return this.props.children
		return (
			<Column isFlexible justify="center" style={styles.screen}>
				<EmptyState
					icon="alert-circle"
					tone="danger"
					title="Something went wrong"
					message="Your drafts and unsent items are safe on this device."
					action={{ label: "Try again", onPress: () => this.setState({ hasError: false }) }}
				/>
			</Column>
		)
	}
}

const styles = StyleSheet.create({ screen: { backgroundColor: theme.colors.background } })
