import type { AdSlot } from "../adSlot"
import type { Backend } from "../dependencies"
import type { MediaStore } from "../mediaStore"

export function createCampaignAdSlot(_backend: Backend, _mediaStore: MediaStore): AdSlot {
	return {}
}
