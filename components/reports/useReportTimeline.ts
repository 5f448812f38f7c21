import { differenceBy } from "es-toolkit/array/differenceBy"
import { unionBy } from "es-toolkit/array/unionBy"
import { REPORT_PAGE_SIZE, type StudentDateScope } from "../../domain/observations/observation"
import type { EntryDiff } from "../../domain/points/pointSummary"
import { isDateInRange, toDateBounds } from "../../domain/reports/dateRange"
import type { ReportScope } from "../../domain/reports/reportScope"
import {
	groupByDay,
	mergeSources,
	toPointsItem,
	type TimelineDay,
	type TimelineFilter,
	type TimelineItem,
	type TimelineSource,
} from "../../domain/reports/timeline"
import { usePagedSubscription, type PagedResult } from "../../hooks/usePagedSubscription"
import { deriveResult, useSubscription } from "../../hooks/useSubscription"
import {
	sharedStudentNotesSubscription,
	studentNotesSubscription,
} from "../../services/notes/noteSubscriptions"
import { ENTRY_PAGE_SIZE, pointEntriesSubscription } from "../../services/points/studentPoints"
import {
	sharedStudentRecordsSubscription,
	studentRecordsSubscription,
} from "../../services/records/recordSubscriptions"
import type { PageLimit } from "../../services/subscriptions/firestoreSubscriptions"
import type { Subscription } from "../../services/subscriptions/subscription"
import { useQueuedObservations } from "./useQueuedObservations"

/** Subjects are filtered on the device, so a page must be long enough to hold some notes of each. */
const SUBJECT_PAGE_SIZE = 500

interface SourceOptions<Item> {
	isEnabled: boolean
	/** The size of the unfiltered first page, which is the one saved on a parent's device. */
	savedPageSize: number
	pageSize?: number
	toItem: (item: Item) => TimelineItem
}

function useTimelineSource<Parameters extends StudentDateScope, Item>(
	subscription: Subscription<NoInfer<Parameters> & PageLimit, Item[]>,
	parameters: Parameters,
	{ isEnabled, savedPageSize, pageSize = savedPageSize, toItem }: SourceOptions<Item>,
): (TimelineSource & PagedResult<unknown>) | null {
	// Stays subscribed under every filter, so that an unshared item also leaves the saved page.
	useSubscription(subscription, { ...parameters, startDate: null, endDate: null, limitCount: savedPageSize })
	const result = usePagedSubscription(subscription, isEnabled ? parameters : null, pageSize)
	return isEnabled ? { ...result, items: result.data?.map(toItem) ?? [] } : null
}

/** A student's notes, records and points as one paged list of days. `pendingDiff` is the queued points. */
export function useReportTimeline(
	{ classId, studentId, audience }: ReportScope,
	{ type, area, range }: TimelineFilter,
	pendingDiff: EntryDiff,
): PagedResult<TimelineDay> {
	const parameters = { classId, studentId, ...toDateBounds(range) }
	const isShared = audience === "parent"
	const notes = useTimelineSource(
		isShared ? sharedStudentNotesSubscription : studentNotesSubscription,
		parameters,
		{
			isEnabled: type === null || type === "note",
			savedPageSize: REPORT_PAGE_SIZE,
			pageSize: area === null ? REPORT_PAGE_SIZE : SUBJECT_PAGE_SIZE,
			toItem: (note) => ({ ...note, type: "note" }),
		},
	)
	const records = useTimelineSource(
		isShared ? sharedStudentRecordsSubscription : studentRecordsSubscription,
		parameters,
		{
			isEnabled: type === null || type === "record",
			savedPageSize: REPORT_PAGE_SIZE,
			toItem: (record) => ({ ...record, type: "record" }),
		},
	)
	const points = useTimelineSource(
		pointEntriesSubscription,
		{ ...parameters, audience },
		{
			isEnabled: type === null || type === "points",
			savedPageSize: ENTRY_PAGE_SIZE,
			toItem: toPointsItem,
		},
	)

	const sources = [notes, records, points].filter((source) => source !== null)
	const { items, limitingSource } = mergeSources(sources)
	const queuedObservations = useQueuedObservations({ classId, studentId, audience })
	const queuedItems = [...queuedObservations, ...pendingDiff.addedEntries.map(toPointsItem)]
		.filter((item) => (type === null || item.type === type) && isDateInRange(item.date, range))
		.map((item): TimelineItem => ({ ...item, isQueued: true }))
	const getId = ({ id }: { id: string }): string => id
	const visibleItems = differenceBy(
		unionBy(items, queuedItems, getId),
		pendingDiff.removedEntries,
		getId,
	).filter((item) => area === null || (item.type === "note" && item.area === area))
	const isLoaded = sources.every((source) => source.data !== undefined)

	return {
		...deriveResult(sources, isLoaded ? groupByDay(visibleItems) : undefined),
		hasMore: limitingSource !== undefined,
		loadMore: () => limitingSource?.loadMore(),
	}
}
