import { StudentReportsScreen } from "../../screens/reports/StudentReportsScreen"

export const reportRoutes = {
	StudentReports: { screen: StudentReportsScreen, linking: "classes/:classId/reports" },
}
