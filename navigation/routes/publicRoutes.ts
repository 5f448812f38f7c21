import { DataHandlingScreen } from "../../screens/settings/DataHandlingScreen"

export const publicRoutes = {
	DataHandling: { screen: DataHandlingScreen, linking: "your-data" },
}
