import type { ReactNode } from "react"
import { StyleSheet } from "react-native"
import type { AreaSummary } from "../../domain/observations/observationSummary"
import { theme } from "../../helpers/theme"
import { Card, Chip, ChipScroller, Text } from "../ui"

interface SubjectCardProps {
	areas: AreaSummary[]
	selectedArea: string | null
	onChange: (area: string | null) => void
}

/** Note counts by subject. Choosing one shows its notes in the timeline. */
export function SubjectCard({ areas, selectedArea, onChange }: SubjectCardProps): ReactNode {
	if (areas.length === 0) return null
	return (
		<Card style={styles.card}>
			<Text role="heading" variant="strong" style={styles.title}>
				Notes by subject
			</Text>
			<ChipScroller>
				{areas.map(({ area, noteCount }) => (
					<Chip
						key={area}
						label={`${area} · ${noteCount}`}
						isSelected={area === selectedArea}
						onPress={() => onChange(area === selectedArea ? null : area)}
					/>
				))}
			</ChipScroller>
		</Card>
	)
}

const styles = StyleSheet.create({
	// The padding equals the gutter that the chips scroll under.
	card: { gap: theme.spacing.sm, padding: theme.spacing.lg },
	title: { paddingHorizontal: theme.spacing.xs },
})
