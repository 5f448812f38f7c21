import { collection, doc, limit, orderBy, query, where } from "firebase/firestore"
import { adReportSchema } from "../../domain/ads/adReport"
import { adCampaignSchema, type CampaignScope } from "../../domain/ads/campaign"
import { dailyStatisticSchema } from "../../domain/ads/statistics"
import type { DateRange } from "../../domain/time"
import {
	defineDocumentSubscription,
	defineListSubscription,
	type PageLimit,
} from "../subscriptions/firestoreSubscriptions"

export const campaignsSubscription = defineListSubscription(
	"adCampaigns",
	adCampaignSchema,
	({ firestore }, { limitCount }: PageLimit) =>
		query(collection(firestore, "adCampaigns"), orderBy("endAt", "desc"), limit(limitCount)),
)

export const campaignSubscription = defineDocumentSubscription(
	"adCampaign",
	adCampaignSchema,
	({ firestore }, { campaignId }: CampaignScope) => doc(firestore, "adCampaigns", campaignId),
)

export const dailyStatisticsSubscription = defineListSubscription(
	"adStatistics",
	dailyStatisticSchema,
	({ firestore }, { campaignId, startDate, endDate }: CampaignScope & DateRange) =>
		query(
			collection(firestore, "adCampaigns", campaignId, "adStatistics"),
			where("date", ">=", startDate),
			where("date", "<=", endDate),
		),
)

export const adReportsSubscription = defineListSubscription(
	"adReports",
	adReportSchema,
	({ firestore }, { limitCount }: PageLimit) =>
		query(collection(firestore, "adReports"), orderBy("reportCount", "desc"), limit(limitCount)),
)
