import type { ReactNode } from "react"
import type { Role } from "../../domain/auth/user"
import {
	DEFAULT_TIMELINE_FILTER,
	getItemFileIds,
	type TimelineFilter,
	type TimelineItem,
} from "../../domain/reports/timeline"
import type { LabeledStudent } from "../../domain/roster/student"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useToday } from "../../hooks/useToday"
import { useSubscription } from "../../hooks/useSubscription"
import { studentTermCommentSubscription } from "../../services/reports/termCommentSubscriptions"
import { EmptyState, MissingDataBanner, ResultList } from "../ui"
import { ItemSharingToggle } from "./ItemSharingToggle"
import { NewItemsBanner } from "./NewItemsBanner"
import { NewTag } from "./NewTag"
import { RangeTotalCard } from "./RangeTotalCard"
import { ReportSummaryCard } from "./ReportSummaryCard"
import { SharedCommentCard } from "./SharedCommentCard"
import { SubjectCard } from "./SubjectCard"
import { TermCommentCard } from "./TermCommentCard"
import { TimelineDayCard } from "./TimelineDayCard"
import { TimelineFilterBar } from "./TimelineFilterBar"
import { useNewItems } from "./useNewItems"
import { useObservationSummary } from "./useObservationSummary"
import { useOlderDownloadEviction } from "./useOlderDownloadEviction"
import { useReportTimeline } from "./useReportTimeline"
import { useStudentPoints } from "./useStudentPoints"
import { useTermComments } from "./useTermComments"

const EMPTY_TEXT = {
	teacher: {
		title: "Nothing here yet",
		message: "Points, progress notes and class records collect here as you add them.",
	},
	parent: {
		title: "Nothing shared yet",
		message: "Points, notes and records that the teacher shares will appear here.",
	},
}

interface ReportBodyProps {
	student: LabeledStudent
	audience: Role
	filter: TimelineFilter
	/** Scrolls above the report. */
	header?: ReactNode
	onFilterChange: (filter: TimelineFilter) => void
}

/** One student's report. The parent's page and "View as parent" both render it with the audience "parent". */
export function ReportBody({
	student,
	audience,
	filter,
	header,
	onFilterChange,
}: ReportBodyProps): ReactNode {
	const { classId } = useCurrentClass()
	const today = useToday()
	const scope = { classId, studentId: student.id, audience }
	const isParentView = audience === "parent"
	const totalLabel = isParentView ? "Shared points" : "Points"

	const points = useStudentPoints(scope)
	const timeline = useReportTimeline(scope, filter, points.pendingDiff)
	const observations = useObservationSummary(scope)
	const sharedComments = useSubscription(studentTermCommentSubscription, isParentView ? scope : null)
	const sharedComment = sharedComments.data?.[0]
	const classComments = useTermComments()
	const commentFailure = isParentView ? sharedComments.failure : classComments.failure
	const partialFailure = points.summary.failure ?? observations.failure ?? commentFailure
	const items = timeline.data?.flatMap((day) => day.items) ?? []
	const { isNew, ...newItems } = useNewItems(scope, timeline.data && items, sharedComment)
	useOlderDownloadEviction(student.id, timeline.isLive ? items.flatMap(getItemFileIds) : null)

	function renderTrailing(item: TimelineItem): ReactNode {
		return isParentView ? isNew(item.sharedAt) && <NewTag /> : <ItemSharingToggle item={item} />
	}

	return (
		<ResultList
			result={timeline}
			header={
				<>
					{header}
					{timeline.data && (
						<MissingDataBanner title="Part of this report hasn't loaded" failure={partialFailure} />
					)}
					<NewItemsBanner {...newItems} />
					<ReportSummaryCard
						student={student}
						points={points}
						totalLabel={totalLabel}
						observations={observations.data}
					/>
					{!isParentView && <TermCommentCard studentId={student.id} />}
					{sharedComment && (
						<SharedCommentCard text={sharedComment.text} isNew={isNew(sharedComment.editedAt)} />
					)}
					<SubjectCard
						areas={observations.data?.areas ?? []}
						selectedArea={filter.area}
						onChange={(area) => onFilterChange({ ...filter, area, type: area === null ? null : "note" })}
					/>
					<TimelineFilterBar filter={filter} onChange={onFilterChange} />
					{filter.range && <RangeTotalCard scope={scope} range={filter.range} totalLabel={totalLabel} />}
				</>
			}
			renderItem={(day) => <TimelineDayCard day={day} today={today} renderTrailing={renderTrailing} />}
			empty={
				filter.type === null && filter.range === null ? (
					<EmptyState icon="sparkles" tone="violet" {...EMPTY_TEXT[audience]} />
				) : (
					<EmptyState
						icon="funnel"
						tone="blue"
						title="Nothing matches"
						message="Try another type or other dates."
						action={{
							label: "Show everything",
							variant: "secondary",
							onPress: () => onFilterChange(DEFAULT_TIMELINE_FILTER),
						}}
					/>
				)
			}
		/>
	)
}
