import { once } from "es-toolkit"
import { formatRevisionId } from "../../domain/correspondence/revisionId"
import { createId } from "../../lib/createId"

const getProcessId = once(createId)
let lastSequence = 0

/** Call it when the user submits or withdraws: the server applies requests in the order of their IDs. */
export function createRevisionId(): string {
	return formatRevisionId(getProcessId(), ++lastSequence)
}
