import { mapValues } from "es-toolkit/object/mapValues"
import { isPlainObject } from "es-toolkit/predicate/isPlainObject"
import type { z } from "zod"

interface TimestampLike {
	toMillis: () => number
}

/** The part of a document snapshot that the client and Admin SDKs have in common. */
interface SnapshotLike {
	id: string
	data: (options?: { serverTimestamps: "estimate" }) => object | undefined
}

function isTimestamp(value: unknown): value is TimestampLike {
	return (
		typeof value === "object" && value !== null && "toMillis" in value && typeof value.toMillis === "function"
	)
}

function convertTimestamps(value: unknown): unknown {
	if (isTimestamp(value)) return Math.floor(value.toMillis())
	if (Array.isArray(value)) return value.map(convertTimestamps)
	if (isPlainObject(value)) return mapValues(value, convertTimestamps)
	return value
}

/** Validates a snapshot, with its document ID as `id` and its timestamps as epoch milliseconds. */
export function parseDocument<Data>(schema: z.ZodType<Data>, snapshot: SnapshotLike): Data {
	return schema.parse(
		convertTimestamps({ ...snapshot.data({ serverTimestamps: "estimate" }), id: snapshot.id }),
	)
}

export function parseDocuments<Data>(schema: z.ZodType<Data>, snapshot: { docs: SnapshotLike[] }): Data[] {
	return snapshot.docs.map((document) => parseDocument(schema, document))
}

/** The value that stores a nullable instant as a Firestore timestamp. */
export function toNullableDate(instantMs: number | null): Date | null {
	return instantMs === null ? null : new Date(instantMs)
}
