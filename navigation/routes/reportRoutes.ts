import { StudentReportScreen } from "../../screens/reports/StudentReportScreen"
import { StudentReportsScreen } from "../../screens/reports/StudentReportsScreen"
import { TermCommentScreen } from "../../screens/reports/TermCommentScreen"

export const reportRoutes = {
	StudentReports: { screen: StudentReportsScreen, linking: "classes/:classId/reports" },
	StudentReport: { screen: StudentReportScreen, linking: "classes/:classId/reports/:studentId" },
	TermComment: { screen: TermCommentScreen, linking: "classes/:classId/reports/:studentId/comment" },
}
