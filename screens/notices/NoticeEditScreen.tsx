import type { StaticScreenProps } from "@react-navigation/native"
import type { ReactNode } from "react"
import { NoticeEditForm } from "../../components/notices/NoticeEditForm"
import { ResultView, Screen } from "../../components/ui"
import type { NoticeScope } from "../../domain/notices/notice"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useInitialResult } from "../../hooks/useInitialResult"
import { useSubscription } from "../../hooks/useSubscription"
import { noticeSubscription } from "../../services/notices/noticeSubscriptions"

export function NoticeEditScreen({ route }: StaticScreenProps<NoticeScope>): ReactNode {
	const { classId, noticeId } = route.params
	const { className } = useCurrentClass()
	const result = useInitialResult(useSubscription(noticeSubscription, { classId, noticeId }))
	return (
		<Screen title="Edit notice" subtitle={className}>
			<ResultView result={result}>{(notice) => <NoticeEditForm notice={notice} />}</ResultView>
		</Screen>
	)
}
