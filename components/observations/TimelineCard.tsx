import type { ReactNode } from "react"
import type { Observation } from "../../domain/observations/observation"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { OutboxStatus } from "../OutboxStatus"
import { SharingTag } from "../students/SharingTag"
import { Card, IconButton } from "../ui"
import { ObservationRow, type ObservationRowProps } from "./ObservationRow"
import { isRejected, type TimelineEntry } from "./useObservationTimeline"

interface TimelineCardProps extends Pick<
	ObservationRowProps,
	"leading" | "title" | "subtitle" | "attachment"
> {
	entry: TimelineEntry<Observation>
	noun: "note" | "record"
	onOpenMenu: () => void
}

export function TimelineCard({ entry, noun, onOpenMenu, ...row }: TimelineCardProps): ReactNode {
	const { canEdit } = useCurrentClass()
	const { observation, pendingWrite } = entry
	return (
		<Card>
			<ObservationRow
				{...row}
				text={observation.text}
				trailing={<SharingTag shared={observation.shared} />}
				menuButton={
					canEdit &&
					!isRejected(entry) && (
						<IconButton
							icon="ellipsis-vertical"
							label={`Options for the ${noun} about ${row.title}`}
							color="secondaryText"
							onPress={onOpenMenu}
						/>
					)
				}
			/>
			{pendingWrite && <OutboxStatus item={pendingWrite} noun={noun} />}
		</Card>
	)
}
