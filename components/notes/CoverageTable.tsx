import { FlashList } from "@shopify/flash-list"
import { chunk } from "es-toolkit/array/chunk"
import { useState, type ReactNode } from "react"
import { StyleSheet, useWindowDimensions } from "react-native"
import { theme } from "../../helpers/theme"
import { useToday } from "../../hooks/useToday"
import { Card, IconButton, Row, Text } from "../ui"
import { CoverageRow, type CoverageHandlers } from "./CoverageRow"
import type { CoveredStudent } from "./useCoverage"

const MIN_NAME_WIDTH = 92
const MIN_CELL_WIDTH = 52
const MAX_CELL_WIDTH = 96

interface CoverageTableProps extends CoverageHandlers {
	students: CoveredStudent[]
	areas: string[]
}

/** Subjects that do not fit are paged, so that both the names and the column headings stay in view. */
export function CoverageTable({ students, areas, ...handlers }: CoverageTableProps): ReactNode {
	const today = useToday()
	const { width, fontScale } = useWindowDimensions()
	const [requestedPageIndex, setPageIndex] = useState(0)
	const cellsWidth =
		Math.min(width, theme.maxColumnWidth) -
		2 * theme.spacing.lg -
		MIN_NAME_WIDTH * Math.min(fontScale, theme.maxFontScale.compact)
	const maxColumnCount = Math.max(1, Math.floor(cellsWidth / (MIN_CELL_WIDTH * fontScale)))
	const columnCount = Math.ceil(areas.length / Math.ceil(areas.length / maxColumnCount))
	const cellWidth = Math.min(Math.floor(cellsWidth / columnCount), MAX_CELL_WIDTH * fontScale)
	const pages = chunk(areas, columnCount)
	const pageIndex = Math.min(requestedPageIndex, pages.length - 1)
	const pageAreas = pages[pageIndex] ?? []

	return (
		<Card style={styles.card}>
			<Row style={styles.header}>
				<Text variant="tag" color="secondaryText" style={styles.nameHeading}>
					Latest note
				</Text>
				{pageAreas.map((area) => (
					<Text key={area} variant="tag" isCentered numberOfLines={3} style={{ width: cellWidth }}>
						{area}
					</Text>
				))}
			</Row>
			<FlashList
				data={students}
				keyExtractor={(student) => student.id}
				maintainVisibleContentPosition={{ disabled: true }}
				renderItem={({ item }) => (
					<CoverageRow student={item} areas={pageAreas} cellWidth={cellWidth} today={today} {...handlers} />
				)}
			/>
			{pages.length > 1 && (
				<Row justify="space-between" style={styles.pager}>
					<IconButton
						icon="chevron-back"
						label="Previous subjects"
						isDisabled={pageIndex === 0}
						onPress={() => setPageIndex(pageIndex - 1)}
					/>
					<Text
						variant="label"
						color="secondaryText"
					>{`Subjects, page ${pageIndex + 1} of ${pages.length}`}</Text>
					<IconButton
						icon="chevron-forward"
						label="Next subjects"
						isDisabled={pageIndex === pages.length - 1}
						onPress={() => setPageIndex(pageIndex + 1)}
					/>
				</Row>
			)}
		</Card>
	)
}

const styles = StyleSheet.create({
	card: { flex: 1, gap: 0, padding: 0, overflow: "hidden" },
	header: { minHeight: theme.touchTargetSize, paddingVertical: theme.spacing.sm },
	nameHeading: { flex: 1, paddingLeft: theme.spacing.md },
	pager: { paddingHorizontal: theme.spacing.xs, borderTopWidth: 1, borderTopColor: theme.colors.divider },
})
