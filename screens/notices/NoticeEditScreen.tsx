import type { StaticScreenProps } from "@react-navigation/native"
import type { ReactNode } from "react"
import { NoticeForm } from "../../components/notices/NoticeForm"
import { ResultView, Screen } from "../../components/ui"
import type { NoticeScope } from "../../domain/notices/notice"
import { useCloseScreen } from "../../hooks/useCloseScreen"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useSubscription } from "../../hooks/useSubscription"
import { noticeSubscription } from "../../services/notices/noticeSubscriptions"

export function NoticeEditScreen({ route }: StaticScreenProps<NoticeScope>): ReactNode {
	const { classId, noticeId } = route.params
	const closeScreen = useCloseScreen()
	const { className } = useCurrentClass()
	const notice = useSubscription(noticeSubscription, { classId, noticeId })
	return (
		<Screen title="Edit notice" subtitle={className}>
			<ResultView result={notice}>
				{(data) => <NoticeForm notice={data} onSaved={() => closeScreen("Notice updated")} />}
			</ResultView>
		</Screen>
	)
}
