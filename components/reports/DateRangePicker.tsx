import type { ReactNode } from "react"
import { listRangePresets, type LabeledDateRange } from "../../domain/reports/dateRange"
import { addDays } from "../../domain/time"
import { useToday } from "../../hooks/useToday"
import { Chip, ChipScroller, DateTimeField } from "../ui"

const CUSTOM_LABEL = "Custom dates"
const DEFAULT_CUSTOM_DAY_COUNT = 30

interface DateRangePickerProps {
	/** Null for all dates. */
	range: LabeledDateRange | null
	onChange: (range: LabeledDateRange | null) => void
}

export function DateRangePicker({ range, onChange }: DateRangePickerProps): ReactNode {
	const today = useToday()
	const { startDate, endDate } = range ?? {
		startDate: addDays(today, 1 - DEFAULT_CUSTOM_DAY_COUNT),
		endDate: today,
	}
	const customRange = { label: CUSTOM_LABEL, startDate, endDate }
	return (
		<>
			<ChipScroller>
				<Chip label="All dates" isSelected={range === null} onPress={() => onChange(null)} />
				{[customRange, ...listRangePresets(today)].map((option) => (
					<Chip
						key={option.label}
						label={option.label}
						isSelected={option.label === range?.label}
						onPress={() => onChange(option)}
					/>
				))}
			</ChipScroller>
			{range?.label === CUSTOM_LABEL && (
				// Moving one end past the other moves both, so the range is never empty.
				<>
					<DateTimeField
						label="From"
						mode="date"
						value={startDate}
						onChange={(date) =>
							onChange({ ...customRange, startDate: date, endDate: date > endDate ? date : endDate })
						}
					/>
					<DateTimeField
						label="To"
						mode="date"
						value={endDate}
						onChange={(date) =>
							onChange({ ...customRange, startDate: date < startDate ? date : startDate, endDate: date })
						}
					/>
				</>
			)}
		</>
	)
}
