import type { Membership } from "../../domain/classes/membership"

/** Undefined until loaded. */
export function useUnreadMessageCount(_membership: Membership): number | undefined {
	return undefined
}
