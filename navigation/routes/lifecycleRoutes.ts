import { AcceptTransferScreen } from "../../screens/lifecycle/AcceptTransferScreen"
import { ClassTransferScreen } from "../../screens/lifecycle/ClassTransferScreen"
import { DeleteDataScreen } from "../../screens/lifecycle/DeleteDataScreen"

export const lifecycleRoutes = {
	ClassTransfer: { screen: ClassTransferScreen, linking: "classes/:classId/settings/transfer" },
	AcceptTransfer: { screen: AcceptTransferScreen, linking: "take-over-class" },
	DeleteData: { screen: DeleteDataScreen, linking: "settings/delete-data" },
}
