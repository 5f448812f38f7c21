import type { ReactNode } from "react"
import { isUncovered } from "../../domain/notes/coverage"
import { formatCount } from "../../helpers/formatText"
import { theme } from "../../helpers/theme"
import { useBottomInset } from "../../hooks/useBottomInset"
import { Banner, Column, layoutStyles, PendingState } from "../ui"
import type { CoverageHandlers } from "./CoverageRow"
import { CoverageTable } from "./CoverageTable"
import { useCoverage } from "./useCoverage"
import { useNoteList } from "./useNoteList"

function CoverageBanner({ uncoveredCount }: { uncoveredCount: number }): ReactNode {
	if (uncoveredCount === 0) {
		return (
			<Banner
				tone="success"
				icon="checkmark-circle"
				title="Every student has a note from the last three weeks"
			/>
		)
	}
	return (
		<Banner
			icon="time"
			title={`${formatCount(uncoveredCount, "student has", "students have")} no note in the last three weeks`}
		/>
	)
}

export function CoverageView({ header, ...handlers }: CoverageHandlers & { header: ReactNode }): ReactNode {
	const coverage = useCoverage()
	const areas = useNoteList("areas")
	const paddingBottom = theme.spacing.lg + useBottomInset()
	return (
		<Column isFlexible style={[layoutStyles.column, layoutStyles.page, { paddingBottom }]}>
			{header}
			{coverage.data && areas.data ? (
				<>
					<CoverageBanner uncoveredCount={coverage.data.filter(isUncovered).length} />
					<CoverageTable students={coverage.data} areas={areas.data} {...handlers} />
				</>
			) : (
				<PendingState failure={coverage.failure ?? areas.failure} />
			)}
		</Column>
	)
}
