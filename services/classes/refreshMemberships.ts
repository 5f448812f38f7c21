import { collectionGroup, getDocsFromServer, limit, query, where } from "firebase/firestore"
import type { ServiceContext } from "../context"

/**
 * Makes the memberships listener deliver a removal that it has received. The SDK holds changes until the
 * server marks a consistent snapshot, and that marker can be missing when the same commit denies another
 * listener. Every new query ends with one; the limit makes this query differ from the listener's.
 */
export async function refreshMemberships({ firestore, userId }: ServiceContext): Promise<void> {
	await getDocsFromServer(
		query(collectionGroup(firestore, "memberships"), where("userId", "==", userId), limit(1)),
	)
}
