import type { ReactNode } from "react"
import type { Notice } from "../../domain/notices/notice"
import { formatDateTime } from "../../helpers/formatDate"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useNow } from "../../hooks/useNow"
import { Text } from "../ui"

export function NoticeDate({ notice }: { notice: Notice }): ReactNode {
	const date = formatDateTime(notice.publishedAt, useCurrentClass().timeZone, useNow())
	return (
		<Text variant="caption" color="secondaryText">
			{notice.editedAt === null ? date : `${date} · Edited`}
		</Text>
	)
}
