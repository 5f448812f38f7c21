import type { DateRange } from "../../domain/time"
import { formatFullDate } from "../formatDate"

/** "Jan 4, 2027 – Jan 8, 2027", or the one date of a one-day range. */
export function formatDateRange({ startDate, endDate }: DateRange): string {
	return startDate === endDate
		? formatFullDate(startDate)
		: `${formatFullDate(startDate)} – ${formatFullDate(endDate)}`
}
