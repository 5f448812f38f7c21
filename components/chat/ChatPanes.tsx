import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { theme } from "../../helpers/theme"
import { Column, EmptyState, Row } from "../ui"
import { ThreadList } from "./ThreadList"
import { ThreadRoom } from "./ThreadRoom"

interface ChatPanesProps {
	selectedThreadId: string | null
	onSelect: (threadId: string) => void
}

/** The thread list beside the open room, for a wide window. */
export function ChatPanes({ selectedThreadId, onSelect }: ChatPanesProps): ReactNode {
	return (
		<Row isFlexible align="stretch">
			<View style={styles.listPane}>
				<ThreadList selectedThreadId={selectedThreadId} onSelect={onSelect} />
			</View>
			<Column isFlexible justify="center">
				{selectedThreadId === null ? (
					<EmptyState
						icon="chatbubbles"
						title="Choose a chat"
						message="Enter sends a message, and Shift + Enter starts a new line."
					/>
				) : (
					<ThreadRoom key={selectedThreadId} threadId={selectedThreadId} />
				)}
			</Column>
		</Row>
	)
}

const styles = StyleSheet.create({
	listPane: { width: 380, borderRightWidth: 1, borderRightColor: theme.colors.divider },
})
