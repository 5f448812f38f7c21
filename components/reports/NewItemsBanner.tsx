import type { ReactNode } from "react"
import { countDaysBetween, DAYS_PER_WEEK } from "../../domain/time"
import { formatShortDate } from "../../helpers/formatDate"
import { formatCount } from "../../helpers/formatText"
import { useToday } from "../../hooks/useToday"
import { MAX_NEW_ITEM_COUNT } from "../../services/reports/newItemSubscriptions"
import { Banner } from "../ui"
import type { NewItems } from "./useNewItems"

/** Also gives the date of a new item that is far down the timeline. */
export function NewItemsBanner({ itemCount, oldestDate }: Omit<NewItems, "isNew">): ReactNode {
	const today = useToday()
	if (itemCount === 0) return null
	const countText =
		itemCount > MAX_NEW_ITEM_COUNT
			? `${MAX_NEW_ITEM_COUNT}+ new updates`
			: formatCount(itemCount, "new update")
	const hasOldItem = oldestDate !== undefined && countDaysBetween(oldestDate, today) > DAYS_PER_WEEK
	return (
		<Banner
			tone="primary"
			icon="sparkles"
			title={`${countText} below`}
			message={hasOldItem ? `Look back as far as ${formatShortDate(oldestDate, today)}.` : undefined}
		/>
	)
}
