import { PointHistoryScreen } from "../../screens/points/PointHistoryScreen"
import { PointInsightsScreen } from "../../screens/points/PointInsightsScreen"
import { PointSettingsScreen } from "../../screens/points/PointSettingsScreen"
import { PointsScreen } from "../../screens/points/PointsScreen"
import { renderTeacherLayout, renderTeacherWriteLayout } from "../routeLayouts"

export const pointRoutes = {
	Points: { screen: PointsScreen, layout: renderTeacherLayout, linking: "classes/:classId/points" },
	PointHistory: {
		screen: PointHistoryScreen,
		layout: renderTeacherLayout,
		linking: "classes/:classId/points/history",
	},
	PointInsights: {
		screen: PointInsightsScreen,
		layout: renderTeacherLayout,
		linking: "classes/:classId/points/insights",
	},
	PointSettings: {
		screen: PointSettingsScreen,
		layout: renderTeacherWriteLayout,
		linking: "classes/:classId/points/settings",
	},
}
