import type { StaticScreenProps } from "@react-navigation/native"
import type { ReactNode } from "react"
import { NoticeArticle } from "../../components/notices/NoticeArticle"
import { NoticeMenuButton } from "../../components/notices/NoticeMenuButton"
import { NoticeReaderList } from "../../components/notices/NoticeReaderList"
import { PageScroll, ResultView, Screen } from "../../components/ui"
import type { NoticeScope } from "../../domain/notices/notice"
import { useCloseScreen } from "../../hooks/useCloseScreen"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useOperation } from "../../hooks/useOperation"
import { useSubscription } from "../../hooks/useSubscription"
import { deleteNotice } from "../../services/notices/noticeOperations"
import { noticeSubscription } from "../../services/notices/noticeSubscriptions"

export function NoticeDetailScreen({ route }: StaticScreenProps<NoticeScope>): ReactNode {
	const { classId, noticeId } = route.params
	const closeScreen = useCloseScreen()
	const { className, isTeacher, canEdit } = useCurrentClass()
	const { data, failure } = useSubscription(noticeSubscription, { classId, noticeId })
	const deletion = useOperation(deleteNotice, { onSuccess: () => closeScreen("Notice deleted") })
	// The listener reports a deletion before the server has accepted it.
	const notice = deletion.isPending ? undefined : data

	return (
		<Screen
			title="Notice"
			subtitle={className}
			action={
				canEdit &&
				notice && <NoticeMenuButton notice={notice} onDelete={() => deletion.run({ classId, noticeId })} />
			}
		>
			<ResultView result={{ data: notice, failure }}>
				{(loadedNotice) => (
					<PageScroll>
						<NoticeArticle notice={loadedNotice} />
						{isTeacher && <NoticeReaderList notice={loadedNotice} />}
					</PageScroll>
				)}
			</ResultView>
		</Screen>
	)
}
