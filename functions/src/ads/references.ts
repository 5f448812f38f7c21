import type { DocumentReference } from "firebase-admin/firestore"
import { firestore } from "../admin"

export function getCampaignRef(campaignId: string): DocumentReference {
	return firestore.collection("adCampaigns").doc(campaignId)
}

export function getStatisticRef(campaignId: string, date: string): DocumentReference {
	return getCampaignRef(campaignId).collection("adStatistics").doc(date)
}

export function getAdReportRef(campaignId: string, creativeId: string): DocumentReference {
	return firestore.collection("adReports").doc(`${campaignId}_${creativeId}`)
}

export function getTokenRef(token: string): DocumentReference {
	return firestore.collection("impressionTokens").doc(token)
}
