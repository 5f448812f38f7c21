import { randomUUID } from "expo-crypto"

/** A client-generated document ID. Reusing it on a retry makes the operation idempotent. */
export function createId(): string {
	return randomUUID()
}
