import { NoticeComposeScreen } from "../../screens/notices/NoticeComposeScreen"
import { NoticeDetailScreen } from "../../screens/notices/NoticeDetailScreen"
import { NoticeDraftListScreen } from "../../screens/notices/NoticeDraftListScreen"
import { NoticeDraftScreen } from "../../screens/notices/NoticeDraftScreen"
import { NoticeEditScreen } from "../../screens/notices/NoticeEditScreen"
import { renderTeacherLayout, renderTeacherWriteLayout } from "../routeLayouts"

export const noticeRoutes = {
	NoticeCompose: {
		screen: NoticeComposeScreen,
		layout: renderTeacherWriteLayout,
		linking: "classes/:classId/notices/new",
	},
	NoticeDetail: { screen: NoticeDetailScreen, linking: "classes/:classId/notices/:noticeId" },
	NoticeEdit: {
		screen: NoticeEditScreen,
		layout: renderTeacherWriteLayout,
		linking: "classes/:classId/notices/:noticeId/edit",
	},
	NoticeDraftList: {
		screen: NoticeDraftListScreen,
		layout: renderTeacherLayout,
		linking: "classes/:classId/notice-drafts",
	},
	NoticeDraft: {
		screen: NoticeDraftScreen,
		layout: renderTeacherWriteLayout,
		linking: "classes/:classId/notice-drafts/:noticeId",
	},
}
