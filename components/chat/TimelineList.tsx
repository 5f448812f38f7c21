import { useEffect, useRef, type ReactNode } from "react"
import { ActivityIndicator, FlatList, StyleSheet, View } from "react-native"
import type { Peer } from "../../domain/calls/activeCall"
import type { ThreadScope } from "../../domain/chat/thread"
import type { TimelineRow } from "../../domain/chat/timeline"
import { theme } from "../../helpers/theme"
import { useToday } from "../../hooks/useToday"
import { EmptyState, PageScroll, PendingState } from "../ui"
import { TimelineRowView } from "./TimelineRowView"
import { useThreadTimeline } from "./useThreadTimeline"

// A new message scrolls into view only for a reader who is within this distance of the newest one.
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 }

interface TimelineListProps {
	scope: ThreadScope
	peer: Peer
}

export function TimelineList({ scope, peer }: TimelineListProps): ReactNode {
	const listRef = useRef<FlatList<TimelineRow>>(null)
	const today = useToday()
	const { rows, isLoaded, failure, hasMore, loadMore, peerReadAt } = useThreadTimeline(scope, peer.id)
	const newestPendingId = rows[0]?.kind === "pending" ? rows[0].id : null

	useEffect(() => {
		if (newestPendingId) listRef.current?.scrollToOffset({ offset: 0, animated: false })
	}, [newestPendingId])

	if (rows.length === 0) {
		return (
			<PageScroll>
				{isLoaded ? (
					<EmptyState
						icon="chatbubbles"
						title="No messages yet"
						message={`Only you and ${peer.name} can see this chat.`}
					/>
				) : (
					<PendingState failure={failure} />
				)}
			</PageScroll>
		)
	}

	const olderRowsState = failure ? (
		<PendingState failure={failure} />
	) : (
		<ActivityIndicator aria-label="Loading older messages" color={theme.colors.primary} />
	)
	// An inverted list stays at the newest row when the keyboard resizes it. FlashList 2.0 cannot be inverted.
	return (
		<FlatList
			ref={listRef}
			inverted
			aria-label={`Chat with ${peer.name}`}
			// A keyboard can scroll the list only if it takes focus.
			tabIndex={0}
			data={rows}
			renderItem={({ item }) => (
				<View style={styles.row}>
					<TimelineRowView row={item} today={today} peerReadAt={peerReadAt} />
				</View>
			)}
			ListFooterComponent={hasMore || !isLoaded ? olderRowsState : null}
			initialNumToRender={20}
			onEndReached={loadMore}
			onEndReachedThreshold={0.5}
			maintainVisibleContentPosition={SCROLL_ANCHOR}
			keyboardShouldPersistTaps="handled"
			contentContainerStyle={styles.content}
		/>
	)
}

const styles = StyleSheet.create({
	content: { paddingVertical: theme.spacing.sm },
	row: { paddingHorizontal: theme.spacing.lg, paddingVertical: theme.spacing.xs },
})
