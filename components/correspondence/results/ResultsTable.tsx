import type { ReactNode } from "react"
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native"
import { buildResultsTable } from "../../../helpers/correspondence/studentResults"
import { theme } from "../../../helpers/theme"
import { useCurrentClass } from "../../../hooks/useCurrentClass"
import { Card, Row, Text } from "../../ui"
import type { ResultsProps } from "./resultsProps"

/** Number, student and status. */
const LEADING_COLUMN_WIDTHS = [44, 100, 112]
const ANSWER_COLUMN_WIDTH = 190

export function ResultsTable({ form, results }: ResultsProps): ReactNode {
	const rows = buildResultsTable(form, results, useCurrentClass().timeZone)
	const { fontScale } = useWindowDimensions()
	return (
		<Card style={styles.card}>
			<ScrollView horizontal tabIndex={0}>
				<View role="table">
					{rows.map((cells, rowIndex) => (
						<Row
							key={rowIndex}
							role="row"
							align="flex-start"
							style={[styles.row, rowIndex === 0 && styles.headerRow]}
						>
							{cells.map((cell, columnIndex) => (
								<Text
									key={columnIndex}
									role={rowIndex === 0 ? "columnheader" : "cell"}
									variant={rowIndex === 0 ? "label" : "detail"}
									numberOfLines={3}
									style={[
										styles.cell,
										{ width: (LEADING_COLUMN_WIDTHS[columnIndex] ?? ANSWER_COLUMN_WIDTH) * fontScale },
									]}
								>
									{cell}
								</Text>
							))}
						</Row>
					))}
				</View>
			</ScrollView>
		</Card>
	)
}

const styles = StyleSheet.create({
	card: { padding: 0, overflow: "hidden" },
	row: { padding: theme.spacing.sm, borderBottomWidth: 1, borderBottomColor: theme.colors.divider },
	headerRow: { paddingTop: theme.spacing.md, backgroundColor: theme.colors.inset },
	cell: { paddingHorizontal: theme.spacing.sm },
})
