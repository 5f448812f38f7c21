import { attempt } from "es-toolkit/util/attempt"
import {
	onSnapshot,
	type DocumentReference,
	type DocumentSnapshot,
	type Query,
	type QuerySnapshot,
	type SnapshotMetadata,
} from "firebase/firestore"
import { z } from "zod"
import { parseDocument } from "../../domain/documents"
import type { ServiceContext } from "../context"
import type { SnapshotObserver } from "./entryListener"
import { defineSubscription, type Subscription, type SubscriptionOptions } from "./subscription"

const LISTEN_OPTIONS = { includeMetadataChanges: true }

/** The parameter that `usePagedSubscription` supplies. */
export interface PageLimit {
	limitCount: number
}

function createSnapshotHandler<Snapshot extends { metadata: SnapshotMetadata }, Data>(
	observer: SnapshotObserver<Data>,
	parseSnapshot: (snapshot: Snapshot) => Data,
): (snapshot: Snapshot) => void {
	let hasServerSnapshot = false
	return (snapshot) => {
		const { fromCache, hasPendingWrites } = snapshot.metadata
		// A listener that starts offline emits an empty cached snapshot, which would erase the saved result.
		hasServerSnapshot ||= !fromCache
		if (!hasServerSnapshot) return
		const [error, result] = attempt(() => ({ data: parseSnapshot(snapshot) }))
		if (result) observer.onData(result.data, !fromCache && !hasPendingWrites)
		else observer.onError(error)
	}
}

/** Returns a parser for one listener's snapshots that validates only the documents that changed. */
function createListParser<Item>(itemSchema: z.ZodType<Item>): (snapshot: QuerySnapshot) => Item[] {
	const itemsByPath = new Map<string, Item>()
	return (snapshot) => {
		for (const change of snapshot.docChanges()) itemsByPath.delete(change.doc.ref.path)
		return snapshot.docs.map((document) => {
			const item = itemsByPath.get(document.ref.path) ?? parseDocument(itemSchema, document)
			itemsByPath.set(document.ref.path, item)
			return item
		})
	}
}

/** `name` must be unique in the app; it is the endpoint name and part of the cache key. */
export function defineListSubscription<Parameters, Item>(
	name: string,
	itemSchema: z.ZodType<Item>,
	buildQuery: (context: ServiceContext, parameters: Parameters) => Query,
	options?: NoInfer<SubscriptionOptions<Parameters, Item[]>>,
): Subscription<Parameters, Item[]> {
	return defineSubscription(
		name,
		z.array(itemSchema),
		(context, parameters: Parameters, observer) =>
			onSnapshot(
				buildQuery(context, parameters),
				LISTEN_OPTIONS,
				createSnapshotHandler(observer, createListParser(itemSchema)),
				observer.onError,
			),
		options,
	)
}

/** The data is null when the document does not exist. */
export function defineDocumentSubscription<Parameters, Item>(
	name: string,
	itemSchema: z.ZodType<Item>,
	getReference: (context: ServiceContext, parameters: Parameters) => DocumentReference,
	options?: NoInfer<SubscriptionOptions<Parameters, Item | null>>,
): Subscription<Parameters, Item | null> {
	return defineSubscription(
		name,
		itemSchema.nullable(),
		(context, parameters: Parameters, observer) =>
			onSnapshot(
				getReference(context, parameters),
				LISTEN_OPTIONS,
				createSnapshotHandler(observer, (snapshot: DocumentSnapshot) =>
					snapshot.exists() ? parseDocument(itemSchema, snapshot) : null,
				),
				observer.onError,
			),
		options,
	)
}
