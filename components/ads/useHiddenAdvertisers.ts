import { z } from "zod"
import { advertiserSchema, type Advertiser } from "../../domain/ads/advertiser"
import { useStoredValue, type StoredValue } from "../../hooks/useStoredValue"

const hiddenAdvertisersSchema = z.array(advertiserSchema)

/** The list exists on this device only. */
export function useHiddenAdvertisers(): StoredValue<Advertiser[]> {
	return useStoredValue("hiddenAdvertisers", hiddenAdvertisersSchema)
}
