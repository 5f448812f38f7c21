import { useEffect, type ReactNode } from "react"
import type { Notice } from "../../domain/notices/notice"
import { logError } from "../../helpers/logError"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useIsScreenActive } from "../../hooks/useIsScreenActive"
import { useSession } from "../../hooks/useSession"
import { markNoticeRead } from "../../services/notices/noticeOperations"
import { AttachmentList } from "../media/AttachmentList"
import { Avatar, Card, layoutStyles, LinkedText, Row, Text, TrailingRow } from "../ui"
import { NoticeDate } from "./NoticeDate"
import { PinnedTag } from "./PinnedTag"
import { useIsNoticeUnread } from "./useIsNoticeUnread"

/** The whole notice. Showing it to a parent marks it as read. */
export function NoticeArticle({ notice }: { notice: Notice }): ReactNode {
	const { context } = useSession()
	const { classId, schoolClass } = useCurrentClass()
	const isUnread = useIsNoticeUnread(notice)
	const isScreenActive = useIsScreenActive()
	const { id: noticeId, version } = notice

	useEffect(() => {
		if (isUnread && isScreenActive) markNoticeRead(context, { classId, noticeId, version }).catch(logError)
	}, [context, classId, noticeId, version, isUnread, isScreenActive])

	return (
		<Card>
			<Row gap="md">
				<Avatar
					id={schoolClass.teacherId}
					name={schoolClass.teacherName}
					photoFileId={schoolClass.teacherPhotoFileId}
					size={40}
				/>
				<TrailingRow trailing={notice.isPinned && <PinnedTag />} minTextWidth={100} style={layoutStyles.fill}>
					<Text variant="label" numberOfLines={2}>
						{schoolClass.teacherName}
					</Text>
					<NoticeDate notice={notice} />
				</TrailingRow>
			</Row>
			<Text role="heading" variant="title">
				{notice.title}
			</Text>
			{notice.body !== "" && <LinkedText text={notice.body} />}
			<AttachmentList attachments={notice.attachments} />
		</Card>
	)
}
