import { FieldValue } from "firebase-admin/firestore"
import { z } from "zod"
import { adCampaignSchema } from "../../../domain/ads/campaign"
import { adCandidateSchema, isServable, type AdCandidate } from "../../../domain/ads/selection"
import { parseDocuments } from "../../../domain/documents"
import { firestore } from "../admin"
import { findDocument } from "../documents"
import { retryOnConflict } from "../writeConflicts"

const indexRef = firestore.collection("adServing").doc("index")
const candidatesSchema = z.array(adCandidateSchema)
// One JSON string, because Firestore decodes an array of maps field by field on every read.
const indexSchema = z.object({ campaigns: z.string() })

/** Every servable campaign, in one read. Its counts are those of the last rebuild. */
export async function readServingIndex(): Promise<AdCandidate[]> {
	const index = await findDocument(indexSchema, indexRef)
	return index ? candidatesSchema.parse(JSON.parse(index.campaigns)) : []
}

export async function rebuildServingIndex(nowMs: number): Promise<void> {
	// The precondition keeps an older rebuild from overwriting a newer one. A transaction would lock every campaign.
	await retryOnConflict(async () => {
		const { updateTime } = await indexRef.get()
		const snapshot = await firestore.collection("adCampaigns").where("endAt", ">", new Date(nowMs)).get()
		const campaigns = parseDocuments(adCampaignSchema, snapshot).filter((campaign) =>
			isServable(campaign, nowMs),
		)
		const index = {
			campaigns: JSON.stringify(candidatesSchema.parse(campaigns)),
			builtAt: FieldValue.serverTimestamp(),
		}
		await (updateTime ? indexRef.update(index, { lastUpdateTime: updateTime }) : indexRef.create(index))
	})
}
