import type { ReactNode } from "react"
import type { Membership } from "../../domain/classes/membership"
import { formatCount } from "../../helpers/formatText"
import { useMemberStudents } from "../../hooks/useStudents"
import { useUnreadMessageCount } from "../chat/useUnreadMessageCount"
import { useUnreadNoticeCount } from "../notices/useUnreadNoticeCount"
import { UnconfirmedCountTag } from "../roster/UnconfirmedCountTag"
import { Tag } from "../ui"
import { useClassInvite } from "./useClassInvite"

interface ClassTagsProps {
	membership: Membership
}

function MessageCountTag({ count = 0 }: { count?: number }): ReactNode {
	return count > 0 && <Tag label={formatCount(count, "message")} tone="success" />
}

export function TeacherClassTags({ membership }: ClassTagsProps): ReactNode {
	const { data: invite, isExpired } = useClassInvite(membership.classId)
	const messageCount = useUnreadMessageCount(membership)
	return (
		<>
			{invite && !isExpired && <Tag label={`Code ${invite.code}`} icon="key" tone="blue" />}
			{isExpired && <Tag label="Code expired" icon="key" />}
			<UnconfirmedCountTag classId={membership.classId} />
			<MessageCountTag count={messageCount} />
		</>
	)
}

export function ParentClassTags({ membership }: ClassTagsProps): ReactNode {
	const students = useMemberStudents(membership).data
	const noticeCount = useUnreadNoticeCount(membership)
	const messageCount = useUnreadMessageCount(membership)
	return (
		<>
			{students?.map(({ id, label }) => (
				<Tag key={id} label={label} icon="person" tone="blue" />
			))}
			{noticeCount ? <Tag label={formatCount(noticeCount, "new notice")} tone="primary" /> : null}
			<MessageCountTag count={messageCount} />
			{noticeCount === 0 && messageCount === 0 && <Tag label="All read" icon="checkmark" />}
		</>
	)
}
