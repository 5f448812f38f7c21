import { ClassListScreen } from "../../screens/classes/ClassListScreen"
import { ClassTabs, classTabPaths } from "../ClassTabs"

export const classRoutes = {
	ClassList: { screen: ClassListScreen, linking: "" },
	ClassHome: { screen: ClassTabs, linking: { path: "classes/:classId", screens: classTabPaths } },
}
