import { AcceptTransferScreen } from "../../screens/lifecycle/AcceptTransferScreen"
import { ClassTransferScreen } from "../../screens/lifecycle/ClassTransferScreen"
import { DeleteDataScreen } from "../../screens/lifecycle/DeleteDataScreen"
import { renderTeacherLayout } from "../routeLayouts"

export const lifecycleRoutes = {
	ClassTransfer: {
		screen: ClassTransferScreen,
		layout: renderTeacherLayout,
		linking: "classes/:classId/settings/transfer",
	},
	AcceptTransfer: { screen: AcceptTransferScreen, layout: renderTeacherLayout, linking: "take-over-class" },
	DeleteData: { screen: DeleteDataScreen, linking: "settings/delete-data" },
}
