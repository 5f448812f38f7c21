import { createBottomTabNavigator } from "@react-navigation/bottom-tabs"
import type { StaticScreenProps } from "@react-navigation/native"
import type { ReactNode } from "react"
import { useUnreadMessageCount } from "../components/chat/useUnreadMessageCount"
import { useUnansweredFormCount } from "../components/correspondence/useUnansweredFormCount"
import { useUnreadNoticeCount } from "../components/notices/useUnreadNoticeCount"
import { useCurrentClass } from "../hooks/useCurrentClass"
import { AlbumListScreen } from "../screens/albums/AlbumListScreen"
import { ThreadListScreen } from "../screens/chat/ThreadListScreen"
import { TeacherMoreScreen } from "../screens/classes/TeacherMoreScreen"
import { CorrespondenceListScreen } from "../screens/correspondence/CorrespondenceListScreen"
import { NoticeListScreen } from "../screens/notices/NoticeListScreen"
import { ChildPageScreen } from "../screens/reports/ChildPageScreen"
import { ClassTabBar } from "./ClassTabBar"

export const classTabPaths = {
	Notices: "notices",
	Correspondence: "correspondence",
	Album: "albums",
	Chat: "threads",
	More: "more",
}
type ClassTabName = keyof typeof classTabPaths

const Tabs = createBottomTabNavigator<Record<ClassTabName, undefined>>()

export function ClassTabs(_props: StaticScreenProps<{ classId: string; screen?: ClassTabName }>): ReactNode {
	const { membership, isTeacher } = useCurrentClass()
	const unreadNoticeCount = useUnreadNoticeCount(membership)
	const unansweredFormCount = useUnansweredFormCount(membership)
	const unreadMessageCount = useUnreadMessageCount(membership)
	return (
		// Back leaves the class from any tab.
		<Tabs.Navigator
			backBehavior="none"
			tabBar={(props) => <ClassTabBar {...props} />}
			screenOptions={{ headerShown: false }}
		>
			<Tabs.Screen name="Notices" component={NoticeListScreen} options={{ tabBarBadge: unreadNoticeCount }} />
			<Tabs.Screen
				name="Correspondence"
				component={CorrespondenceListScreen}
				options={{ tabBarBadge: unansweredFormCount }}
			/>
			<Tabs.Screen name="Album" component={AlbumListScreen} />
			<Tabs.Screen name="Chat" component={ThreadListScreen} options={{ tabBarBadge: unreadMessageCount }} />
			<Tabs.Screen name="More" component={isTeacher ? TeacherMoreScreen : ChildPageScreen} />
		</Tabs.Navigator>
	)
}
