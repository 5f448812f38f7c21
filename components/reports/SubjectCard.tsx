import type { ReactNode } from "react"
import type { AreaSummary } from "../../domain/observations/observationSummary"
import { Card, Chip, Row, Text } from "../ui"

interface SubjectCardProps {
	areas: AreaSummary[]
	selectedArea: string | null
	onChange: (area: string | null) => void
}

/** Note counts by subject. Choosing one shows its notes in the timeline. */
export function SubjectCard({ areas, selectedArea, onChange }: SubjectCardProps): ReactNode {
	if (areas.length === 0) return null
	return (
		<Card>
			<Text role="heading" variant="strong">
				Notes by subject
			</Text>
			<Row gap="sm" canWrap>
				{areas.map(({ area, noteCount }) => (
					<Chip
						key={area}
						label={`${area} · ${noteCount}`}
						isSelected={area === selectedArea}
						onPress={() => onChange(area === selectedArea ? null : area)}
					/>
				))}
			</Row>
		</Card>
	)
}
