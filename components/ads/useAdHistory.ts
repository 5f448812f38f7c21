import { adHistorySchema, EMPTY_AD_HISTORY, type AdHistory } from "../../domain/ads/adHistory"
import { useStoredValue, type StoredValue } from "../../hooks/useStoredValue"

/** The history exists on this device only. */
export function useAdHistory(): StoredValue<AdHistory> & { value: AdHistory } {
	const history = useStoredValue("adHistory", adHistorySchema)
	return { ...history, value: history.value ?? EMPTY_AD_HISTORY }
}
