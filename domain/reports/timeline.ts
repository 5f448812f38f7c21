import { groupBy } from "es-toolkit/array/groupBy"
import { orderBy } from "es-toolkit/array/orderBy"
import { getAttachmentFileIds } from "../media/attachment"
import type { ProgressNote } from "../notes/progressNote"
import type { PointEntry } from "../points/pointEntry"
import type { ClassRecord } from "../records/classRecord"
import type { LabeledDateRange } from "./dateRange"

export type TimelineItem = { isQueued?: boolean } & (
	| (ProgressNote & { type: "note" })
	| (ClassRecord & { type: "record" })
	| (PointEntry & { type: "points"; createdAt: number })
)

export interface TimelineFilter {
	/** Null matches every type. */
	type: TimelineItem["type"] | null
	/** One subject's notes; set only with the type "note". */
	area: string | null
	range: LabeledDateRange | null
}

export const DEFAULT_TIMELINE_FILTER: TimelineFilter = { type: null, area: null, range: null }

/** The loaded part of one collection, newest first. */
export interface TimelineSource {
	items: TimelineItem[]
	hasMore: boolean
}

export interface TimelineDay {
	/** The calendar date. */
	id: string
	items: TimelineItem[]
}

export function toPointsItem(entry: PointEntry): TimelineItem {
	return { ...entry, type: "points", createdAt: entry.awardedAt }
}

export function getItemFileIds(item: TimelineItem): string[] {
	if (item.type === "points") return []
	const attachment = item.type === "note" ? item.photo : item.attachment
	return attachment ? getAttachmentFileIds(attachment) : []
}

function sortNewestFirst(items: TimelineItem[]): TimelineItem[] {
	return orderBy(items, ["date", "createdAt"], ["desc", "desc"])
}

/**
 * Merges the sources down to the first item that ends a partly loaded one, since that source may hold
 * items that belong before any older item. `limitingSource` is that source, whose next page extends the list.
 */
export function mergeSources<Source extends TimelineSource>(
	sources: Source[],
): { items: TimelineItem[]; limitingSource: Source | undefined } {
	const items = sortNewestFirst(sources.flatMap((source) => source.items))
	for (const [index, item] of items.entries()) {
		const limitingSource = sources.find((source) => source.hasMore && source.items.at(-1) === item)
		if (limitingSource) return { items: items.slice(0, index + 1), limitingSource }
	}
	return { items, limitingSource: undefined }
}

export function groupByDay(items: TimelineItem[]): TimelineDay[] {
	const itemsByDate = groupBy(sortNewestFirst(items), (item) => item.date)
	return Object.entries(itemsByDate).map(([id, dayItems]) => ({ id, items: dayItems }))
}
