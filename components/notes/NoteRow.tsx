import type { ReactNode } from "react"
import type { ProgressNote } from "../../domain/notes/progressNote"
import { ObservationRow, ROW_BADGE_SIZE } from "../observations/ObservationRow"
import { IconBadge } from "../ui"

/** A note in one student's report, for the teacher or a parent. */
export function NoteRow({ note, trailing }: { note: ProgressNote; trailing?: ReactNode }): ReactNode {
	return (
		<ObservationRow
			leading={<IconBadge icon="reader" tone="violet" size={ROW_BADGE_SIZE} />}
			title={note.area}
			trailing={trailing}
			text={note.text}
			attachment={note.photo}
		/>
	)
}
