import { httpsCallable } from "firebase/functions"
import { z } from "zod"
import { servedAdSchema } from "../../domain/ads/serving"
import { applyRequestTimeout } from "../../helpers/timeout"
import type { AdSlot } from "../adSlot"
import type { Backend } from "../dependencies"
import type { MediaStore } from "../mediaStore"

/** Serves the operator's own campaigns. */
export function createCampaignAdSlot({ functions }: Backend, mediaStore: MediaStore): AdSlot {
	async function invokeCallable(name: string, input: object): Promise<unknown> {
		return (await applyRequestTimeout(httpsCallable(functions, name)(input))).data
	}

	return {
		async requestAd(request) {
			const ad = servedAdSchema.nullable().parse(await invokeCallable("serveAd", request))
			return ad && { ...ad, imageUri: await mediaStore.getUrl(ad.creative.imageFileId) }
		},
		recordEvent: async (event) => z.boolean().parse(await invokeCallable("recordAdEvent", event)),
		async reportAd(report) {
			await invokeCallable("reportAd", report)
		},
	}
}
