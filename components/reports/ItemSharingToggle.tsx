import type { ReactNode } from "react"
import type { ProgressNote } from "../../domain/notes/progressNote"
import type { ClassRecord } from "../../domain/records/classRecord"
import type { TimelineItem } from "../../domain/reports/timeline"
import { useNoteSharing } from "../notes/useNoteSharing"
import { PointSharingToggle } from "../points/PointSharingToggle"
import { useRecordSharing } from "../records/useRecordSharing"
import { SharingToggle } from "../students/SharingToggle"
import { Tag } from "../ui"

function NoteSharingToggle({ note }: { note: ProgressNote }): ReactNode {
	const { isPending, setSharing } = useNoteSharing()
	return (
		<SharingToggle
			name={`${note.area} note`}
			shared={note.shared}
			isPending={isPending}
			onChange={(shared) => setSharing(note, shared)}
		/>
	)
}

function RecordSharingToggle({ record }: { record: ClassRecord }): ReactNode {
	const { isPending, setSharing } = useRecordSharing()
	return (
		<SharingToggle
			name={`${record.kind} record`}
			shared={record.shared}
			isPending={isPending}
			onChange={(shared) => setSharing(record, shared)}
		/>
	)
}

export function ItemSharingToggle({ item }: { item: TimelineItem }): ReactNode {
	if (item.isQueued) return <Tag label="Queued" icon="time-outline" />
	if (item.type === "note") return <NoteSharingToggle note={item} />
	if (item.type === "record") return <RecordSharingToggle record={item} />
	return <PointSharingToggle group={{ ...item, studentIds: [item.studentId] }} />
}
