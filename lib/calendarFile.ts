import { getRandomValues, randomUUID } from "expo-crypto"
import createCalendar, { ICalCalendarMethod, type ICalEventData } from "ical-generator"

// Hermes has no crypto. ical-generator calls randomUUID even for an event with an ID,
// and Firestore falls back to Math.random without getRandomValues.
if (!("crypto" in globalThis)) Object.assign(globalThis, { crypto: { getRandomValues, randomUUID } })

/** The text of an .ics file with one event. */
export function buildCalendarFile(event: ICalEventData): string {
	return createCalendar({
		prodId: { company: "Bellpost", product: "Bellpost" },
		method: ICalCalendarMethod.PUBLISH,
		events: [event],
	}).toString()
}
