import { NoticeComposeScreen } from "../../screens/notices/NoticeComposeScreen"
import { NoticeDetailScreen } from "../../screens/notices/NoticeDetailScreen"
import { NoticeEditScreen } from "../../screens/notices/NoticeEditScreen"

export const noticeRoutes = {
	NoticeCompose: { screen: NoticeComposeScreen, linking: "classes/:classId/notices/new" },
	NoticeDetail: { screen: NoticeDetailScreen, linking: "classes/:classId/notices/:noticeId" },
	NoticeEdit: { screen: NoticeEditScreen, linking: "classes/:classId/notices/:noticeId/edit" },
}
