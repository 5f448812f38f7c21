import type { ReactNode } from "react"
import { isImmediateDraft, type NoticeDraft } from "../../domain/notices/noticeDraft"
import { formatDateTime } from "../../helpers/formatDate"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useNow } from "../../hooks/useNow"
import { Card, Column, Row, Tag, Text, type TagProps } from "../ui"
import { NoticePreview } from "./NoticePreview"

function getStatusTag(draft: NoticeDraft, timeZone: string, nowMs: number): TagProps {
	if (draft.scheduledAt === null) return { label: "Draft", icon: "pencil" }
	if (isImmediateDraft(draft)) return { label: "Publishing", icon: "paper-plane", tone: "success" }
	return {
		label: `Scheduled: ${formatDateTime(draft.scheduledAt, timeZone, nowMs)}`,
		icon: "time",
		tone: "blue",
	}
}

interface NoticeDraftCardProps {
	draft: NoticeDraft
	onPress: () => void
}

export function NoticeDraftCard({ draft, onPress }: NoticeDraftCardProps): ReactNode {
	const { timeZone, canEdit } = useCurrentClass()
	const statusTag = getStatusTag(draft, timeZone, useNow())
	return (
		<Card onPress={canEdit && !isImmediateDraft(draft) ? onPress : undefined}>
			<Column gap="sm">
				<Row gap="sm" canWrap>
					<Tag {...statusTag} />
					{draft.otherClassIds.length > 0 && (
						<Tag label={`${draft.otherClassIds.length + 1} classes`} icon="copy" tone="violet" />
					)}
				</Row>
				<Text variant="heading" numberOfLines={3}>
					{draft.title}
				</Text>
				<NoticePreview content={draft} />
			</Column>
		</Card>
	)
}
