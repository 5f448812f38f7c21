import { OfficeHoursScreen } from "../../screens/chat/OfficeHoursScreen"

export const chatRoutes = {
	OfficeHours: { screen: OfficeHoursScreen, linking: "classes/:classId/office-hours" },
}
