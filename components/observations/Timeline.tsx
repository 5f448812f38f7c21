import type { ReactElement, ReactNode } from "react"
import type { Observation } from "../../domain/observations/observation"
import { formatDayHeading } from "../../helpers/formatDate"
import type { PagedResult } from "../../hooks/usePagedSubscription"
import { GroupTitle, ResultList } from "../ui"
import { isRejected, type TimelineEntry } from "./useObservationTimeline"
import { useToday } from "../../hooks/useToday"

interface TimelineProps<Item> {
	timeline: PagedResult<TimelineEntry<Item>>
	renderCard: (entry: TimelineEntry<Item>) => ReactElement
	header: ReactNode
	empty: ReactNode
}

/** Observation cards under a heading for each date. */
export function Timeline<Item extends Observation>({
	timeline,
	renderCard,
	header,
	empty,
}: TimelineProps<Item>): ReactNode {
	const today = useToday()

	function getHeading(entry: TimelineEntry<Item>): string {
		return isRejected(entry) ? "Needs your attention" : formatDayHeading(entry.observation.date, today)
	}

	function renderEntry(entry: TimelineEntry<Item>, index: number): ReactElement {
		const previousEntry = timeline.data?.[index - 1]
		const heading = getHeading(entry)
		return (
			<>
				{heading !== (previousEntry && getHeading(previousEntry)) && <GroupTitle title={heading} />}
				{renderCard(entry)}
			</>
		)
	}

	return <ResultList result={timeline} renderItem={renderEntry} header={header} empty={empty} />
}
