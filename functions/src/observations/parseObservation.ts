import type { DocumentSnapshot } from "firebase-admin/firestore"
import type { z } from "zod"
import { parseDocument } from "../../../domain/documents"

/** Null for a missing document and for a tombstone. */
export function parseObservation<Item>(schema: z.ZodType<Item>, snapshot?: DocumentSnapshot): Item | null {
	return snapshot?.exists && snapshot.get("deletedAt") === undefined ? parseDocument(schema, snapshot) : null
}
