import { FlashList } from "@shopify/flash-list"
import type { ReactElement, ReactNode } from "react"
import { ActivityIndicator, Keyboard, StyleSheet, View } from "react-native"
import { theme } from "../../helpers/theme"
import { useBottomInset } from "../../hooks/useBottomInset"
import type { PagedResult } from "../../hooks/usePagedSubscription"
import { layoutStyles } from "./layoutStyles"
import { PendingState } from "./ResultView"

interface ResultListProps<Item> {
	result: Pick<PagedResult<Item>, "data" | "failure"> & Partial<PagedResult<Item>>
	/** Rows are recycled, so a row's state must not outlive its item. */
	renderItem: (item: Item, index: number) => ReactElement
	/** Scrolls with the list and is shown in every state. */
	header?: ReactNode
	/** Shown after the last page. */
	footer?: ReactNode
	empty: ReactNode
}

/** A screen's body as a virtualized list of cards that pages as it scrolls. */
export function ResultList<Item extends { id: string }>({
	result,
	renderItem,
	header,
	footer,
	empty,
}: ResultListProps<Item>): ReactNode {
	const { data, failure, hasMore = false, loadMore } = result
	const paddingBottom = theme.spacing.xs + useBottomInset()
	const rowStyle = [layoutStyles.column, styles.row]
	const nextPageState = failure ? (
		<PendingState failure={failure} />
	) : (
		<ActivityIndicator aria-label="Loading more" color={theme.colors.primary} />
	)

	return (
		<FlashList
			data={data ?? []}
			keyExtractor={(item) => item.id}
			renderItem={({ item, index }) => <View style={rowStyle}>{renderItem(item, index)}</View>}
			ListHeaderComponent={header ? <View style={rowStyle}>{header}</View> : null}
			ListEmptyComponent={<View style={rowStyle}>{data ? empty : <PendingState failure={failure} />}</View>}
			ListFooterComponent={
				data && (hasMore || footer) ? <View style={rowStyle}>{hasMore ? nextPageState : footer}</View> : null
			}
			onEndReached={loadMore}
			onEndReachedThreshold={1}
			// With the default, a row added at the top stays out of view.
			maintainVisibleContentPosition={{ disabled: true }}
			keyboardShouldPersistTaps="handled"
			// The keyboard covers the last rows. In a browser, keyboardDismissMode also reacts to scrolling by code.
			onScrollBeginDrag={Keyboard.dismiss}
			contentContainerStyle={{ paddingTop: theme.spacing.lg, paddingBottom }}
		/>
	)
}

const styles = StyleSheet.create({
	row: { gap: theme.spacing.md, paddingHorizontal: theme.spacing.lg, paddingBottom: theme.spacing.md },
})
