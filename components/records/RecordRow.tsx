import type { ReactNode } from "react"
import type { ClassRecord } from "../../domain/records/classRecord"
import { ObservationRow, ROW_BADGE_SIZE } from "../observations/ObservationRow"
import { IconBadge } from "../ui"
import { RECORD_KINDS } from "./recordKinds"

/** A record in one student's report, for the teacher or a parent. It names no student. */
export function RecordRow({ record, trailing }: { record: ClassRecord; trailing?: ReactNode }): ReactNode {
	const { label, icon, tone } = RECORD_KINDS[record.kind]
	return (
		<ObservationRow
			leading={<IconBadge icon={icon} tone={tone} size={ROW_BADGE_SIZE} />}
			title={label}
			subtitle={record.studentIds.length > 1 ? "Group record" : "Class record"}
			trailing={trailing}
			text={record.text}
			attachment={record.attachment}
		/>
	)
}
