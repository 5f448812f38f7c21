import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { isUncovered } from "../../domain/notes/coverage"
import { formatShortDate } from "../../helpers/formatDate"
import { theme } from "../../helpers/theme"
import { Icon, Row, Text, Touchable } from "../ui"
import type { CoveredStudent } from "./useCoverage"

export interface CoverageHandlers {
	onShowNotes: (studentId: string, area: string | null) => void
	/** Null in an archived class. */
	onWriteNote: ((studentId: string, area: string) => void) | null
}

interface CoverageRowProps extends CoverageHandlers {
	student: CoveredStudent
	areas: string[]
	cellWidth: number
	today: string
}

export function CoverageRow({
	student,
	areas,
	cellWidth,
	today,
	onShowNotes,
	onWriteNote,
}: CoverageRowProps): ReactNode {
	const { id, label, latestDate, coveredAreas } = student
	const latestText = latestDate === null ? "No notes" : formatShortDate(latestDate, today)

	function renderCell(area: string): ReactNode {
		const isCovered = coveredAreas.includes(area)
		const canWrite = !isCovered && onWriteNote !== null
		return (
			<Touchable
				key={area}
				aria-label={`${label}, ${area}: ${isCovered ? "has a recent note" : "no recent note"}`}
				accessibilityHint={canWrite ? "Starts a note" : "Shows the notes"}
				onPress={() => (canWrite ? onWriteNote(id, area) : onShowNotes(id, area))}
				style={[styles.cell, { width: cellWidth }]}
			>
				<View style={[styles.mark, isCovered ? styles.coveredMark : styles.uncoveredMark]}>
					{isCovered && <Icon name="checkmark" size={18} color="inverseText" />}
					{canWrite && <Icon name="add" size={16} color="secondaryText" />}
				</View>
			</Touchable>
		)
	}

	return (
		<Row align="stretch" style={[styles.row, isUncovered(student) && styles.uncoveredRow]}>
			<Touchable
				aria-label={`Latest note for ${label}: ${latestText}`}
				onPress={() => onShowNotes(id, null)}
				style={styles.student}
			>
				<Text variant="label" numberOfLines={2}>
					{student.name}
				</Text>
				{label !== student.name && (
					<Text variant="caption" color="secondaryText">{`No. ${student.number}`}</Text>
				)}
				<Text variant="caption" color={isUncovered(student) ? "warning" : "secondaryText"}>
					{latestText}
				</Text>
			</Touchable>
			{areas.map(renderCell)}
		</Row>
	)
}

const styles = StyleSheet.create({
	row: { minHeight: 52, borderTopWidth: 1, borderTopColor: theme.colors.divider },
	uncoveredRow: { backgroundColor: theme.colors.warningTint },
	student: {
		flex: 1,
		justifyContent: "center",
		paddingLeft: theme.spacing.md,
		paddingVertical: theme.spacing.xs,
	},
	cell: { alignItems: "center", justifyContent: "center" },
	mark: {
		width: 28,
		height: 28,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: theme.radius.pill,
	},
	coveredMark: { backgroundColor: theme.colors.success },
	uncoveredMark: {
		borderWidth: 1,
		borderStyle: "dashed",
		borderColor: theme.colors.chipBorder,
		backgroundColor: theme.colors.surface,
	},
})
