import type { AdSlot } from "../../adapters/adSlot"

export function createFakeAdSlot(): AdSlot {
	return {}
}
