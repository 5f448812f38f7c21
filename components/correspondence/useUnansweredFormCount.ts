import type { Membership } from "../../domain/classes/membership"

/** Undefined until loaded. */
export function useUnansweredFormCount(_membership: Membership): number | undefined {
	return undefined
}
