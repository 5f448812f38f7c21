import { HiddenAdvertisersScreen } from "../../screens/ads/HiddenAdvertisersScreen"
import { ArticleScreen } from "../../screens/education/ArticleScreen"
import { EducationInfoScreen } from "../../screens/education/EducationInfoScreen"

export const educationRoutes = {
	EducationInfo: { screen: EducationInfoScreen, linking: "education" },
	Article: { screen: ArticleScreen, linking: "education/:articleId" },
	HiddenAdvertisers: { screen: HiddenAdvertisersScreen, linking: "hidden-advertisers" },
}
