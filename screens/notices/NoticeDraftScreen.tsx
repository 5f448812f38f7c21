import { useNavigation, type StaticScreenProps } from "@react-navigation/native"
import type { ReactNode } from "react"
import { NoticeComposer } from "../../components/notices/NoticeComposer"
import { EmptyState, PageScroll, PendingState, Screen } from "../../components/ui"
import type { NoticeScope } from "../../domain/notices/notice"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useInitialResult } from "../../hooks/useInitialResult"
import { useSubscription } from "../../hooks/useSubscription"
import { noticeDraftSubscription } from "../../services/notices/noticeSubscriptions"

export function NoticeDraftScreen({ route }: StaticScreenProps<NoticeScope>): ReactNode {
	const navigation = useNavigation()
	const { classId, noticeId } = route.params
	const { className } = useCurrentClass()
	const draft = useInitialResult(useSubscription(noticeDraftSubscription, { classId, noticeId }))
	if (draft.data) return <NoticeComposer draft={draft.data} />
	return (
		<Screen title="Draft notice" subtitle={className}>
			<PageScroll>
				{draft.data === null ? (
					<EmptyState
						icon="paper-plane"
						tone="blue"
						title="No longer a draft"
						message="It has been published or deleted."
						action={{ label: "Go back", onPress: navigation.goBack }}
					/>
				) : (
					<PendingState failure={draft.failure} />
				)}
			</PageScroll>
		</Screen>
	)
}
