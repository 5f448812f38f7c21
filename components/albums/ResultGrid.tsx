import { chunk } from "es-toolkit/array/chunk"
import { range } from "es-toolkit/math/range"
import { useMemo, type ReactNode } from "react"
import { theme, type SpacingName } from "../../helpers/theme"
import type { PagedResult } from "../../hooks/usePagedSubscription"
import { Column, ResultList, Row } from "../ui"

/** The space that ResultList leaves under each row. */
const LIST_ROW_GAP = theme.spacing.md

interface ResultGridProps<Item> {
	result: PagedResult<Item>
	columnCount: number
	gap: SpacingName
	renderItem: (item: Item, index: number) => ReactNode
	header?: ReactNode
	empty: ReactNode
}

/** A ResultList whose items are laid out in equal columns. */
export function ResultGrid<Item>({
	result,
	columnCount,
	gap,
	renderItem,
	header,
	empty,
}: ResultGridProps<Item>): ReactNode {
	const rows = useMemo(
		() =>
			result.data &&
			chunk(result.data, columnCount).map((items, rowIndex) => ({ id: String(rowIndex), items })),
		[result.data, columnCount],
	)
	return (
		<ResultList
			result={{ ...result, data: rows }}
			header={header}
			empty={empty}
			renderItem={({ items }, rowIndex) => (
				<Row gap={gap} align="stretch" style={{ marginBottom: theme.spacing[gap] - LIST_ROW_GAP }}>
					{range(columnCount).map((columnIndex) => (
						<Column key={columnIndex} isFlexible>
							{items[columnIndex] !== undefined &&
								renderItem(items[columnIndex], rowIndex * columnCount + columnIndex)}
						</Column>
					))}
				</Row>
			)}
		/>
	)
}
