import { useState, type ReactNode } from "react"
import type { TimelineFilter } from "../../domain/reports/timeline"
import { Chip, IconButton, Row } from "../ui"
import { DateRangePicker } from "./DateRangePicker"

const TYPE_OPTIONS = [
	{ type: null, label: "All" },
	{ type: "note", label: "Notes" },
	{ type: "points", label: "Points" },
	{ type: "record", label: "Records" },
] as const

interface TimelineFilterBarProps {
	filter: TimelineFilter
	onChange: (filter: TimelineFilter) => void
}

export function TimelineFilterBar({ filter, onChange }: TimelineFilterBarProps): ReactNode {
	const [isPickerOpen, setIsPickerOpen] = useState(filter.range !== null)

	function handlePickerToggle(): void {
		setIsPickerOpen(!isPickerOpen)
		onChange({ ...filter, range: null })
	}

	return (
		<>
			<Row gap="sm" canWrap>
				{TYPE_OPTIONS.map(({ type, label }) => (
					<Chip
						key={label}
						label={label}
						isSelected={type === filter.type}
						onPress={() => onChange({ ...filter, type, area: null })}
					/>
				))}
				<IconButton
					icon="calendar-outline"
					label={isPickerOpen ? "Remove date filter" : "Filter by date"}
					color={isPickerOpen ? "inverseText" : "text"}
					background={isPickerOpen ? "text" : "surface"}
					onPress={handlePickerToggle}
				/>
			</Row>
			{isPickerOpen && (
				<DateRangePicker range={filter.range} onChange={(range) => onChange({ ...filter, range })} />
			)}
		</>
	)
}
