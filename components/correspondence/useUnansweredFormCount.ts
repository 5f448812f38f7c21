import type { Membership } from "../../domain/classes/membership"
import { useUnansweredForms } from "./useCorrespondence"

/** A form counts once for each child who has no answer to it. Undefined until loaded. */
export function useUnansweredFormCount(membership: Membership): number | undefined {
	return useUnansweredForms(membership).data?.length
}
