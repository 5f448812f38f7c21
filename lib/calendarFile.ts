import { invariant } from "es-toolkit"
import { getRandomValues } from "expo-crypto"
import { createEvent, type EventAttributes } from "ics"

// ics generates a default UID with crypto.getRandomValues even when it is given one, and Hermes has no crypto.
if (!("crypto" in globalThis)) Object.assign(globalThis, { crypto: { getRandomValues } })

/** The text of an .ics file with one event. */
export function buildCalendarFile(event: EventAttributes): string {
	const { error, value } = createEvent({ productId: "Bellpost", ...event })
	invariant(value, `calendar event ${event.uid} is invalid: ${error?.message}`)
	return value
}
