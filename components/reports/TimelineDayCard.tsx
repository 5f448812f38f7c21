import { Fragment, type ReactNode } from "react"
import { StyleSheet } from "react-native"
import type { TimelineDay, TimelineItem } from "../../domain/reports/timeline"
import { formatDayHeading } from "../../helpers/formatDate"
import { theme } from "../../helpers/theme"
import { NoteRow } from "../notes/NoteRow"
import { PointRow } from "../points/PointRow"
import { RecordRow } from "../records/RecordRow"
import { Card, Divider, GroupTitle } from "../ui"

interface TimelineDayCardProps {
	day: TimelineDay
	today: string
	renderTrailing: (item: TimelineItem) => ReactNode
}

export function TimelineDayCard({ day, today, renderTrailing }: TimelineDayCardProps): ReactNode {
	return (
		<>
			<GroupTitle title={formatDayHeading(day.id, today)} />
			<Card style={styles.card}>
				{day.items.map((item, index) => (
					<Fragment key={item.id}>
						{index > 0 && <Divider />}
						{item.type === "note" && <NoteRow note={item} trailing={renderTrailing(item)} />}
						{item.type === "record" && <RecordRow record={item} trailing={renderTrailing(item)} />}
						{item.type === "points" && <PointRow details={item} trailing={renderTrailing(item)} />}
					</Fragment>
				))}
			</Card>
		</>
	)
}

const styles = StyleSheet.create({ card: { paddingVertical: theme.spacing.lg } })
