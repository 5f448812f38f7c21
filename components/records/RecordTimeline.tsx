import { useNavigation } from "@react-navigation/native"
import type { ReactElement, ReactNode } from "react"
import type { ClassRecord } from "../../domain/records/classRecord"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { DEFAULT_PAGE_SIZE, usePagedSubscription } from "../../hooks/usePagedSubscription"
import { useStudents } from "../../hooks/useStudents"
import { recordWrite } from "../../services/records/outboxWrites"
import { recordsSubscription } from "../../services/records/recordSubscriptions"
import { ROW_BADGE_SIZE } from "../observations/ObservationRow"
import { Timeline } from "../observations/Timeline"
import { TimelineCard } from "../observations/TimelineCard"
import { useObservationMenu } from "../observations/useObservationMenu"
import {
	applyFallback,
	MIN_ROW_COUNT,
	useObservationTimeline,
	type TimelineEntry,
} from "../observations/useObservationTimeline"
import { formatRecipients } from "../points/formatRecipients"
import { IconBadge } from "../ui"
import { RECORD_KINDS } from "./recordKinds"
import { useRecordSharing } from "./useRecordSharing"

interface RecordTimelineProps {
	/** Null for the whole class. */
	studentId: string | null
	header: ReactNode
	empty: ReactNode
}

export function RecordTimeline({ studentId, header, empty }: RecordTimelineProps): ReactNode {
	const navigation = useNavigation()
	const { classId } = useCurrentClass()
	const students = useStudents().data ?? []
	const openMenu = useObservationMenu("classRecords")
	const { setSharing } = useRecordSharing()
	const pageSize = studentId === null ? DEFAULT_PAGE_SIZE : MIN_ROW_COUNT
	const filtered = usePagedSubscription(recordsSubscription, { classId, studentId }, pageSize)
	const unfiltered = usePagedSubscription(recordsSubscription, { classId, studentId: null })
	const timeline = useObservationTimeline({
		write: recordWrite,
		stored: applyFallback(filtered, unfiltered),
		isAboutStudent: (record, id) => record.studentIds.includes(id),
		isMatch: ({ observation }) => studentId === null || observation.studentIds.includes(studentId),
	})

	function handleOpenMenu(entry: TimelineEntry<ClassRecord>): void {
		openMenu(entry, {
			onSharingChange: (shared) => setSharing(entry.observation, shared),
			onEdit: () => navigation.navigate("RecordEdit", { classId, recordId: entry.id }),
		})
	}

	function renderCard(entry: TimelineEntry<ClassRecord>): ReactElement {
		const record = entry.observation
		const { icon, tone } = RECORD_KINDS[record.kind]
		return (
			<TimelineCard
				entry={entry}
				noun="record"
				leading={<IconBadge icon={icon} tone={tone} size={ROW_BADGE_SIZE} />}
				title={formatRecipients(record.studentIds, students)}
				attachment={record.attachment}
				onOpenMenu={() => handleOpenMenu(entry)}
			/>
		)
	}

	return <Timeline timeline={timeline} renderCard={renderCard} header={header} empty={empty} />
}
