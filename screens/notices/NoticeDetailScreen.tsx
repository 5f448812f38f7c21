import { useNavigation, type StaticScreenProps } from "@react-navigation/native"
import type { ReactNode } from "react"
import { NoticeArticle } from "../../components/notices/NoticeArticle"
import { NoticeReaderList } from "../../components/notices/NoticeReaderList"
import { IconButton, PageScroll, ResultView, Screen } from "../../components/ui"
import type { NoticeScope } from "../../domain/notices/notice"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useOperation } from "../../hooks/useOperation"
import { useSheets } from "../../hooks/useSheets"
import { useSubscription } from "../../hooks/useSubscription"
import { useCloseScreen } from "../../hooks/useCloseScreen"
import { deleteNotice } from "../../services/notices/noticeOperations"
import { noticeSubscription } from "../../services/notices/noticeSubscriptions"

export function NoticeDetailScreen({ route }: StaticScreenProps<NoticeScope>): ReactNode {
	const { classId, noticeId } = route.params
	const navigation = useNavigation()
	const closeScreen = useCloseScreen()
	const { className, isTeacher, canEdit } = useCurrentClass()
	const { showMenu, showConfirmation } = useSheets()
	const notice = useSubscription(noticeSubscription, { classId, noticeId })
	const deletion = useOperation(deleteNotice, { onSuccess: () => closeScreen("Notice deleted") })

	function handleDelete(): void {
		showConfirmation({
			title: "Delete this notice?",
			message: "The notice, its attachments and the record of who read it are deleted for everyone.",
			confirmLabel: "Delete notice",
			isDestructive: true,
			onConfirm: () => deletion.run({ classId, noticeId }),
		})
	}

	function handleMenu(): void {
		showMenu({
			title: "Notice options",
			actions: [
				{
					label: "Edit",
					icon: "pencil",
					onPress: () => navigation.navigate("NoticeEdit", { classId, noticeId }),
				},
				{ label: "Delete", icon: "trash", isDestructive: true, onPress: handleDelete },
			],
		})
	}

	return (
		<Screen
			title="Notice"
			subtitle={className}
			action={
				canEdit &&
				notice.data && <IconButton icon="ellipsis-horizontal" label="Notice options" onPress={handleMenu} />
			}
		>
			<ResultView result={notice}>
				{(data) => (
					<PageScroll>
						<NoticeArticle notice={data} />
						{isTeacher && <NoticeReaderList notice={data} />}
					</PageScroll>
				)}
			</ResultView>
		</Screen>
	)
}
