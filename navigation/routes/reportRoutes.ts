import { StudentReportScreen } from "../../screens/reports/StudentReportScreen"
import { StudentReportsScreen } from "../../screens/reports/StudentReportsScreen"
import { TermCommentScreen } from "../../screens/reports/TermCommentScreen"
import { renderTeacherLayout } from "../routeLayouts"

export const reportRoutes = {
	StudentReports: {
		screen: StudentReportsScreen,
		layout: renderTeacherLayout,
		linking: "classes/:classId/reports",
	},
	StudentReport: {
		screen: StudentReportScreen,
		layout: renderTeacherLayout,
		linking: "classes/:classId/reports/:studentId",
	},
	TermComment: {
		screen: TermCommentScreen,
		layout: renderTeacherLayout,
		linking: "classes/:classId/reports/:studentId/comment",
	},
}
