import { useNavigation } from "@react-navigation/native"
import { differenceBy } from "es-toolkit/array/differenceBy"
import { useMemo, type ReactNode } from "react"
import { ArchivedEmptyState } from "../../components/ArchivedEmptyState"
import { NoticeCard } from "../../components/notices/NoticeCard"
import { NoticeDraftsLink } from "../../components/notices/NoticeDraftsLink"
import { Button, EmptyState, MissingDataBanner, ResultList, Screen } from "../../components/ui"
import { mergePinnedNotices } from "../../domain/notices/notice"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { usePagedSubscription } from "../../hooks/usePagedSubscription"
import { useSubscription } from "../../hooks/useSubscription"
import {
	noticeDraftsSubscription,
	noticesSubscription,
	pinnedNoticesSubscription,
} from "../../services/notices/noticeSubscriptions"

export function NoticeListScreen(): ReactNode {
	const navigation = useNavigation()
	const { classId, className, isTeacher, canEdit, membership } = useCurrentClass()
	const page = usePagedSubscription(noticesSubscription, { classId })
	const pinned = useSubscription(pinnedNoticesSubscription, { classId })
	const notices = useMemo(
		() => page.data && mergePinnedNotices(page.data, pinned.data ?? []),
		[page.data, pinned.data],
	)
	const draftPage = usePagedSubscription(noticeDraftsSubscription, isTeacher ? { classId } : null)
	// A published draft exists until the notice's trigger deletes it.
	const drafts = differenceBy(draftPage.data ?? [], notices ?? [], (item) => item.id)
	const partialFailure = notices ? (pinned.failure ?? draftPage.failure) : null
	const header = (partialFailure || drafts.length > 0) && (
		<>
			<MissingDataBanner
				title={pinned.failure ? "Pinned notices may be missing" : "Drafts haven't loaded"}
				failure={partialFailure}
			/>
			{drafts.length > 0 && <NoticeDraftsLink drafts={drafts} hasMore={draftPage.hasMore} />}
		</>
	)
	const handleCompose = (): void => navigation.navigate("NoticeCompose", { classId })

	return (
		<Screen
			title="Notices"
			subtitle={className}
			action={
				canEdit && (
					<Button label="New" accessibilityLabel="New notice" icon="add" isCompact onPress={handleCompose} />
				)
			}
		>
			<ResultList
				result={{ ...page, data: notices }}
				header={header}
				renderItem={(notice) => (
					<NoticeCard
						notice={notice}
						onPress={() => navigation.navigate("NoticeDetail", { classId, noticeId: notice.id })}
					/>
				)}
				empty={
					membership.isClassArchived ? (
						<ArchivedEmptyState title="No notices" />
					) : (
						<EmptyState
							icon="megaphone"
							title="No notices yet"
							message={
								canEdit
									? "Send news to every family at once, and see who has read it."
									: "News from the teacher will appear here."
							}
							action={canEdit ? { label: "Write a notice", onPress: handleCompose } : undefined}
						/>
					)
				}
			/>
		</Screen>
	)
}
