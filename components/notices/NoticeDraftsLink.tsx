import { useNavigation } from "@react-navigation/native"
import { compact } from "es-toolkit/array/compact"
import type { ReactNode } from "react"
import { isImmediateDraft, type NoticeDraft } from "../../domain/notices/noticeDraft"
import { formatCount } from "../../helpers/formatText"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { IconBadge, ListCard, ListRow } from "../ui"

/** "1 scheduled · 2 drafts". */
function formatDraftCounts(drafts: NoticeDraft[]): string {
	const publishingCount = drafts.filter(isImmediateDraft).length
	const unscheduledCount = drafts.filter((draft) => draft.scheduledAt === null).length
	const scheduledCount = drafts.length - publishingCount - unscheduledCount
	return compact([
		publishingCount > 0 && `${publishingCount} publishing`,
		scheduledCount > 0 && `${scheduledCount} scheduled`,
		unscheduledCount > 0 && formatCount(unscheduledCount, "draft"),
	]).join(" · ")
}

interface NoticeDraftsLinkProps {
	drafts: NoticeDraft[]
	/** Whether `drafts` is only the first page, whose counts would be too low. */
	hasMore: boolean
}

export function NoticeDraftsLink({ drafts, hasMore }: NoticeDraftsLinkProps): ReactNode {
	const navigation = useNavigation()
	const { classId } = useCurrentClass()
	return (
		<ListCard>
			<ListRow
				leading={<IconBadge icon="time" tone="blue" size={32} />}
				title={hasMore ? "Drafts and scheduled notices" : formatDraftCounts(drafts)}
				onPress={() => navigation.navigate("NoticeDraftList", { classId })}
			/>
		</ListCard>
	)
}
