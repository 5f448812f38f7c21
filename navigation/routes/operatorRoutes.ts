import { AdReportListScreen } from "../../screens/operator/AdReportListScreen"
import { ArticleCreateScreen } from "../../screens/operator/ArticleCreateScreen"
import { ArticleEditScreen } from "../../screens/operator/ArticleEditScreen"
import { ArticleListScreen } from "../../screens/operator/ArticleListScreen"
import { CampaignCreateScreen } from "../../screens/operator/CampaignCreateScreen"
import { CampaignEditScreen } from "../../screens/operator/CampaignEditScreen"
import { CampaignListScreen } from "../../screens/operator/CampaignListScreen"
import { CampaignReportScreen } from "../../screens/operator/CampaignReportScreen"
import { renderOperatorLayout as layout } from "../routeLayouts"

export const operatorRoutes = {
	CampaignList: { screen: CampaignListScreen, layout, linking: "operator/campaigns" },
	CampaignCreate: { screen: CampaignCreateScreen, layout, linking: "operator/campaigns/new" },
	CampaignReport: { screen: CampaignReportScreen, layout, linking: "operator/campaigns/:campaignId" },
	CampaignEdit: { screen: CampaignEditScreen, layout, linking: "operator/campaigns/:campaignId/edit" },
	AdReportList: { screen: AdReportListScreen, layout, linking: "operator/reported-ads" },
	ArticleList: { screen: ArticleListScreen, layout, linking: "operator/articles" },
	ArticleCreate: { screen: ArticleCreateScreen, layout, linking: "operator/articles/new" },
	ArticleEdit: { screen: ArticleEditScreen, layout, linking: "operator/articles/:articleId" },
}
