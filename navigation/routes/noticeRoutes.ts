import { NoticeComposeScreen } from "../../screens/notices/NoticeComposeScreen"
import { NoticeDetailScreen } from "../../screens/notices/NoticeDetailScreen"
import { NoticeDraftListScreen } from "../../screens/notices/NoticeDraftListScreen"
import { NoticeDraftScreen } from "../../screens/notices/NoticeDraftScreen"
import { NoticeEditScreen } from "../../screens/notices/NoticeEditScreen"

export const noticeRoutes = {
	NoticeCompose: { screen: NoticeComposeScreen, linking: "classes/:classId/notices/new" },
	NoticeDetail: { screen: NoticeDetailScreen, linking: "classes/:classId/notices/:noticeId" },
	NoticeEdit: { screen: NoticeEditScreen, linking: "classes/:classId/notices/:noticeId/edit" },
	NoticeDraftList: { screen: NoticeDraftListScreen, linking: "classes/:classId/notice-drafts" },
	NoticeDraft: { screen: NoticeDraftScreen, linking: "classes/:classId/notice-drafts/:noticeId" },
}
