import { doc, getDoc, serverTimestamp, setDoc } from "firebase/firestore/lite"
import { z } from "zod"
import type { Attachment } from "../../domain/media/attachment"
import { getItemPath } from "../../domain/media/mediaFile"
import {
	observationKeySchema,
	type Observation,
	type ObservationKey,
} from "../../domain/observations/observation"
import { idSchema, type ClassScope } from "../../domain/schemas"
import { applyRequestTimeout } from "../../helpers/timeout"
import { createId } from "../../lib/createId"
import { releaseAttachment, uploadAttachment } from "../media/attachments"
import { createIfAbsent } from "../outbox/createIfAbsent"
import type { Outbox } from "../outbox/outbox"
import type { OutboxWrite } from "../outbox/outboxWrite"
import { toObservationDocument } from "./observationOperations"

export interface ObservationPayload<Item> extends ClassScope {
	observation: Item
}

/** The outbox write that uploads an observation's file and then creates its document once. */
export function defineObservationWrite<Item extends Observation>(
	itemCollection: ObservationKey["itemCollection"],
	itemSchema: z.ZodType<Item>,
	getAttachment: (observation: Item) => Attachment | null,
): OutboxWrite<ObservationPayload<Item>> {
	function getKey({ classId, observation }: ObservationPayload<Item>): ObservationKey {
		return { classId, itemCollection, itemId: observation.id }
	}

	return {
		kind: `${itemCollection}/create`,
		noun: itemCollection === "progressNotes" ? "note" : "record",
		partition: itemCollection,
		schema: z.object({ classId: idSchema, observation: itemSchema }),
		getContent: ({ observation }) => ({ text: observation.text, attachment: getAttachment(observation) }),
		async upload(context, payload, onProgress) {
			const attachment = getAttachment(payload.observation)
			if (!attachment) return
			// A replay must not upload a file again that was removed from the observation in the meantime.
			const snapshot = await applyRequestTimeout(
				getDoc(doc(context.restFirestore, getItemPath(getKey(payload)))),
			)
			if (!snapshot.exists()) await uploadAttachment(context, attachment, getKey(payload), onProgress)
		},
		send: (context, payload) =>
			createIfAbsent(context, getItemPath(getKey(payload)), {
				...toObservationDocument(payload.observation),
				sharedAt: payload.observation.shared ? serverTimestamp() : null,
			}),
		async release(context, { observation }) {
			const attachment = getAttachment(observation)
			if (attachment) await releaseAttachment(context, attachment)
		},
	}
}

export const tombstoneWrite: OutboxWrite<ObservationKey> = {
	kind: "observations/tombstone",
	noun: "deletion",
	partition: "observationTombstones",
	schema: observationKeySchema,
	// The REST client fails without a connection and has no offline queue of its own.
	send: ({ restFirestore }, key) =>
		setDoc(doc(restFirestore, getItemPath(key)), { deletedAt: serverTimestamp() }),
}

/** A queued observation may already be committed, so deleting it also queues a tombstone. */
export async function deleteQueuedObservation(outbox: Outbox, key: ObservationKey): Promise<void> {
	await outbox.enqueueWrite(tombstoneWrite, createId(), key)
	await outbox.discardItem(key.itemId)
}
