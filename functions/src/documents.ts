import {
	GrpcStatus,
	type DocumentData,
	type DocumentReference,
	type DocumentSnapshot,
} from "firebase-admin/firestore"
import { z } from "zod"
import { parseDocument } from "../../domain/documents"
import { AppError } from "../../domain/failures"

/** A batch or a transaction. */
export interface DocumentWriter {
	set: (reference: DocumentReference, data: DocumentData) => unknown
}

/** Null when the document does not exist. */
export function parseOptionalDocument<Data>(
	schema: z.ZodType<Data>,
	snapshot: DocumentSnapshot | undefined,
): Data | null {
	return snapshot?.exists ? parseDocument(schema, snapshot) : null
}

/** Throws with reason "not-found" when the document does not exist. */
export function parseRequiredDocument<Data>(schema: z.ZodType<Data>, snapshot: DocumentSnapshot): Data {
	if (!snapshot.exists) throw new AppError("not-found", `document ${snapshot.ref.path} does not exist`)
	return parseDocument(schema, snapshot)
}

export function parseExistingDocuments<Data>(schema: z.ZodType<Data>, snapshots: DocumentSnapshot[]): Data[] {
	return snapshots.filter((snapshot) => snapshot.exists).map((snapshot) => parseDocument(schema, snapshot))
}

export async function findDocument<Data>(
	schema: z.ZodType<Data>,
	reference: DocumentReference,
): Promise<Data | null> {
	return parseOptionalDocument(schema, await reference.get())
}

/** Rejects with reason "not-found" when the document does not exist. */
export async function readDocument<Data>(
	schema: z.ZodType<Data>,
	reference: DocumentReference,
): Promise<Data> {
	return parseRequiredDocument(schema, await reference.get())
}

export function hasGrpcStatus(error: unknown, status: GrpcStatus): boolean {
	return z.object({ code: z.literal(status) }).safeParse(error).success
}

/** Resolves with whether this call created the document. */
export async function createIfAbsent(reference: DocumentReference, data: DocumentData): Promise<boolean> {
	try {
		await reference.create(data)
		return true
	} catch (error) {
		if (hasGrpcStatus(error, GrpcStatus.ALREADY_EXISTS)) return false
		throw error
	}
}
