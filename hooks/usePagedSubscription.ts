import { useState } from "react"
import type { PageLimit } from "../services/subscriptions/firestoreSubscriptions"
import type { Subscription } from "../services/subscriptions/subscription"
import { useStableValue } from "./useStableValue"
import { useSubscription, type QueryResult } from "./useSubscription"

export const DEFAULT_PAGE_SIZE = 20

export interface PagedResult<Item> extends QueryResult<Item[]> {
	hasMore: boolean
	loadMore: () => void
}

/** Follows one limited query. `loadMore` doubles the limit, which keeps total reads linear in the row count. */
export function usePagedSubscription<Parameters extends object, Item>(
	subscription: Subscription<NoInfer<Parameters> & PageLimit, Item[]>,
	parameters: Parameters | null,
	pageSize = DEFAULT_PAGE_SIZE,
): PagedResult<Item> {
	const stableParameters = useStableValue(parameters)
	const [extension, setExtension] = useState<{
		parameters: Parameters | null
		limitCount: number
		previousItems: Item[]
	}>()
	const activeExtension = extension?.parameters === stableParameters ? extension : undefined
	const limitCount = activeExtension?.limitCount ?? pageSize
	const result = useSubscription(subscription, parameters && { ...parameters, limitCount })
	const items = result.data
	const previousItems =
		result.failure?.reason === "permission-denied" ? undefined : activeExtension?.previousItems

	return {
		...result,
		data: items ?? previousItems,
		hasMore: items ? items.length >= limitCount : previousItems !== undefined,
		loadMore() {
			if (items && items.length >= limitCount) {
				setExtension({ parameters: stableParameters, limitCount: limitCount * 2, previousItems: items })
			}
		},
	}
}
