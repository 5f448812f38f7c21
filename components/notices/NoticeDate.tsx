import type { ReactNode } from "react"
import type { Notice } from "../../domain/notices/notice"
import { toCalendarDate } from "../../domain/time"
import { formatDateTime, formatShortDate } from "../../helpers/formatDate"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useNow } from "../../hooks/useNow"
import { Text } from "../ui"

interface NoticeDateProps {
	notice: Notice
	/** Omits the time, unless the notice was published today. */
	isShort?: boolean
}

export function NoticeDate({ notice, isShort = false }: NoticeDateProps): ReactNode {
	const { timeZone } = useCurrentClass()
	const nowMs = useNow()
	const date = toCalendarDate(notice.publishedAt, timeZone)
	const today = toCalendarDate(nowMs, timeZone)
	const text =
		isShort && date !== today
			? formatShortDate(date, today)
			: formatDateTime(notice.publishedAt, timeZone, nowMs)
	return (
		<Text variant="caption" color="secondaryText">
			{notice.editedAt === null ? text : `${text} · Edited`}
		</Text>
	)
}
