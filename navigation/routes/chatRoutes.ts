import { OfficeHoursScreen } from "../../screens/chat/OfficeHoursScreen"
import { ThreadScreen } from "../../screens/chat/ThreadScreen"
import { renderTeacherWriteLayout } from "../routeLayouts"

export const chatRoutes = {
	Thread: { screen: ThreadScreen, linking: "classes/:classId/threads/:threadId" },
	OfficeHours: {
		screen: OfficeHoursScreen,
		layout: renderTeacherWriteLayout,
		linking: "classes/:classId/office-hours",
	},
}
