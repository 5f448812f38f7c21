import { useNavigation, type StaticScreenProps } from "@react-navigation/native"
import type { ReactNode } from "react"
import { NoticeDraftCard } from "../../components/notices/NoticeDraftCard"
import { EmptyState, ResultList, Screen } from "../../components/ui"
import type { ClassScope } from "../../domain/schemas"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { usePagedSubscription } from "../../hooks/usePagedSubscription"
import { noticeDraftsSubscription } from "../../services/notices/noticeSubscriptions"

export function NoticeDraftListScreen(_props: StaticScreenProps<ClassScope>): ReactNode {
	const navigation = useNavigation()
	const { classId, className } = useCurrentClass()
	const drafts = usePagedSubscription(noticeDraftsSubscription, { classId })
	return (
		<Screen title="Drafts and scheduled" subtitle={className}>
			<ResultList
				result={drafts}
				renderItem={(draft) => (
					<NoticeDraftCard
						draft={draft}
						onPress={() => navigation.navigate("NoticeDraft", { classId, noticeId: draft.id })}
					/>
				)}
				empty={
					<EmptyState
						icon="checkmark-done"
						tone="success"
						title="Nothing waiting to be sent"
						message="Notices that you save or schedule wait here, where only you can see them."
						action={{ label: "Back to notices", onPress: navigation.goBack }}
					/>
				}
			/>
		</Screen>
	)
}
