import { toCalendarDate } from "../../domain/time"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useNow } from "../../hooks/useNow"

/** Today's date in the class's time zone. */
export function useToday(): string {
	return toCalendarDate(useNow(), useCurrentClass().timeZone)
}
