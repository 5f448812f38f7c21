import { HiddenAdvertisersScreen } from "../../screens/ads/HiddenAdvertisersScreen"
import { EducationInfoScreen } from "../../screens/education/EducationInfoScreen"

export const educationRoutes = {
	EducationInfo: { screen: EducationInfoScreen, linking: "education" },
	HiddenAdvertisers: { screen: HiddenAdvertisersScreen, linking: "hidden-advertisers" },
}
