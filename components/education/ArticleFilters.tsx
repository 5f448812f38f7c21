import type { ReactNode } from "react"
import type { ArticleFilter } from "../../domain/education/articleMonths"
import { formatMonth } from "../../helpers/formatArticle"
import { Chip, ChipScroller, SegmentedControl } from "../ui"

const CATEGORY_SEGMENTS = [
	{ value: "all", label: "All" },
	{ value: "materials", label: "Materials" },
	{ value: "trends", label: "Trends" },
] as const

interface ArticleFiltersProps {
	filter: ArticleFilter
	months: string[]
	currentMonth: string
	hasEarlierMonths: boolean
	onChange: (filter: ArticleFilter) => void
	onLoadEarlier: () => void
}

export function ArticleFilters({
	filter,
	months,
	currentMonth,
	hasEarlierMonths,
	onChange,
	onLoadEarlier,
}: ArticleFiltersProps): ReactNode {
	return (
		<>
			<ChipScroller>
				{months.map((month) => (
					<Chip
						key={month}
						label={formatMonth(month, currentMonth)}
						isSelected={month === filter.month}
						onPress={() => onChange({ ...filter, month })}
					/>
				))}
				{hasEarlierMonths && (
					<Chip role="button" label="Earlier" icon="time-outline" onPress={onLoadEarlier} />
				)}
			</ChipScroller>
			<SegmentedControl
				segments={CATEGORY_SEGMENTS}
				value={filter.category ?? "all"}
				onChange={(value) => onChange({ ...filter, category: value === "all" ? null : value })}
			/>
		</>
	)
}
