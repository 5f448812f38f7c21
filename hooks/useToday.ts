import { toCalendarDate } from "../domain/time"
import { useCurrentClass } from "./useCurrentClass"
import { useNow } from "./useNow"

/** Today's date in the class's time zone. */
export function useToday(): string {
	return toCalendarDate(useNow(), useCurrentClass().timeZone)
}
