import { OfficeHoursScreen } from "../../screens/chat/OfficeHoursScreen"
import { ThreadScreen } from "../../screens/chat/ThreadScreen"

export const chatRoutes = {
	Thread: { screen: ThreadScreen, linking: "classes/:classId/threads/:threadId" },
	OfficeHours: { screen: OfficeHoursScreen, linking: "classes/:classId/office-hours" },
}
