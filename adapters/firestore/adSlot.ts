import { z } from "zod"
import { servedAdSchema } from "../../domain/ads/serving"
import { applyRequestTimeout } from "../../helpers/timeout"
import { invokeCallable } from "../../lib/invokeCallable"
import type { AdSlot } from "../adSlot"
import type { Backend } from "../dependencies"
import type { MediaStore } from "../mediaStore"

/** Serves the operator's own campaigns. */
export function createCampaignAdSlot(backend: Backend, mediaStore: MediaStore): AdSlot {
	function sendRequest(name: string, input: object): Promise<unknown> {
		return applyRequestTimeout(invokeCallable(backend, name, input))
	}

	return {
		async requestAd(request) {
			const ad = servedAdSchema.nullable().parse(await sendRequest("serveAd", request))
			return ad && { ...ad, imageUri: await mediaStore.getUrl(ad.creative.imageFileId) }
		},
		recordEvent: async (event) => z.boolean().parse(await sendRequest("recordAdEvent", event)),
		async reportAd(report) {
			await sendRequest("reportAd", report)
		},
	}
}
