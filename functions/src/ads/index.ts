import { defineScheduledJob } from "../scheduledJob"
import { deleteExpiredAdData } from "./deleteExpiredAdData"
import { rebuildServingIndex } from "./servingIndex"

export { reportAd, resolveAdReport } from "./adReports"
export { deleteCampaign, setCampaignState } from "./campaignLifecycle"
export { recordAdEvent } from "./recordAdEvent"
export { saveCampaign } from "./saveCampaign"
export { serveAd } from "./serveAd"
export const deleteExpiredAdDataJob = defineScheduledJob("every 60 minutes", deleteExpiredAdData)
export const rebuildServingIndexJob = defineScheduledJob("every 5 minutes", rebuildServingIndex)
