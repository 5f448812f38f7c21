import { ClassCreateScreen } from "../../screens/classes/ClassCreateScreen"
import { ClassEditScreen } from "../../screens/classes/ClassEditScreen"
import { ClassListScreen } from "../../screens/classes/ClassListScreen"
import { ClassSettingsScreen } from "../../screens/classes/ClassSettingsScreen"
import { JoinClassScreen } from "../../screens/classes/JoinClassScreen"
import { LinkChildScreen } from "../../screens/classes/LinkChildScreen"
import { MyChildrenScreen } from "../../screens/classes/MyChildrenScreen"
import { ClassTabs, classTabPaths } from "../ClassTabs"
import {
	renderParentLayout,
	renderParentWriteLayout,
	renderTeacherLayout,
	renderTeacherWriteLayout,
} from "../routeLayouts"

export const classRoutes = {
	ClassList: { screen: ClassListScreen, linking: "" },
	ClassCreate: { screen: ClassCreateScreen, layout: renderTeacherLayout, linking: "create-class" },
	JoinClass: { screen: JoinClassScreen, linking: "join/:code?" },
	ClassHome: { screen: ClassTabs, linking: { path: "classes/:classId", screens: classTabPaths } },
	ClassSettings: {
		screen: ClassSettingsScreen,
		layout: renderTeacherLayout,
		linking: "classes/:classId/settings",
	},
	ClassEdit: {
		screen: ClassEditScreen,
		layout: renderTeacherWriteLayout,
		linking: "classes/:classId/settings/edit",
	},
	MyChildren: { screen: MyChildrenScreen, layout: renderParentLayout, linking: "classes/:classId/children" },
	LinkChild: {
		screen: LinkChildScreen,
		layout: renderParentWriteLayout,
		linking: "classes/:classId/children/add",
	},
}
