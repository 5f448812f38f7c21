import { PointHistoryScreen } from "../../screens/points/PointHistoryScreen"
import { PointInsightsScreen } from "../../screens/points/PointInsightsScreen"
import { PointSettingsScreen } from "../../screens/points/PointSettingsScreen"
import { PointsScreen } from "../../screens/points/PointsScreen"

export const pointRoutes = {
	Points: { screen: PointsScreen, linking: "classes/:classId/points" },
	PointHistory: { screen: PointHistoryScreen, linking: "classes/:classId/points/history" },
	PointInsights: { screen: PointInsightsScreen, linking: "classes/:classId/points/insights" },
	PointSettings: { screen: PointSettingsScreen, linking: "classes/:classId/points/settings" },
}
