import { writeStoredValue } from "../../adapters/storedValues"
import { AppError, isTransientFailure, toFailure, type Failure } from "../../domain/failures"
import type { OutboxItem } from "../../domain/outbox/outboxItem"
import type { ClassScope } from "../../domain/schemas"
import { logError } from "../../helpers/logError"
import { applyRequestTimeout } from "../../helpers/timeout"
import { selectIsOnline } from "../../store/connectivitySlice"
import type { AppStore } from "../../store/createAppStore"
import {
	addOutboxItems,
	removeOutboxItems,
	selectOutboxItems,
	updateOutboxItem,
} from "../../store/outboxSlice"
import { selectSession } from "../../store/sessionSlice"
import type { ServiceContext } from "../context"
import { getItemWrite, type OutboxWrite } from "./outboxWrite"
import { getItemKey, readStoredItems } from "./storedItems"

const RETRY_INTERVAL_MS = 5000
/** How long an acknowledged item stays in memory when no screen sees its result arrive. */
const SENT_ITEM_RETENTION_MS = 30_000

/** One account's persistent, ordered queue of writes. The store mirrors it for the screens. */
export class Outbox {
	private readonly partitionsByActiveId = new Map<string, string>()
	private restoration: Promise<void> | undefined
	private lastSequence = 0
	private isRunning = false

	constructor(
		private readonly context: ServiceContext,
		private readonly store: AppStore,
		private readonly writes: OutboxWrite[],
	) {}

	/** Restores the saved items and sends whenever the device is online. Returns the stop function. */
	start(): () => void {
		this.isRunning = true
		const resumeSending = (): void => void this.restoreItems().then(() => this.flushPartitions(), logError)
		resumeSending()
		const timer = setInterval(resumeSending, RETRY_INTERVAL_MS)
		let wasOnline = selectIsOnline(this.store.getState())
		const unsubscribe = this.store.subscribe(() => {
			const isOnline = selectIsOnline(this.store.getState())
			const hasReconnected = isOnline && !wasOnline
			wasOnline = isOnline
			if (hasReconnected) this.flushPartitions()
		})
		return () => {
			this.isRunning = false
			clearInterval(timer)
			unsubscribe()
		}
	}

	/** Resolves once the item is on disk and in the store. Rejects with "storage-full" if it cannot be saved. */
	async enqueueWrite<Payload extends ClassScope>(
		write: OutboxWrite<Payload>,
		id: string,
		payload: Payload,
	): Promise<void> {
		await this.restoreItems()
		await this.saveItem({
			id,
			kind: write.kind,
			payload: write.schema.parse(payload),
			sequence: ++this.lastSequence,
			queuedAt: Date.now(),
			status: "queued",
			failure: null,
			progress: 0,
		})
		this.flushPartitions()
	}

	async retryItem(id: string): Promise<void> {
		const item = this.findItem(id)
		if (item?.status === "failed") await this.saveItem({ ...item, status: "queued", failure: null })
		if (item) this.setPartitionFailure(getItemWrite(this.writes, item).partition, null)
		this.flushPartitions()
	}

	/** Stops sending an item. A queued item may already be committed, so undoing one needs its own write. */
	async discardItem(id: string): Promise<void> {
		const item = this.findItem(id)
		if (!item) return
		await this.context.storage.removeItem(getItemKey(this.context, id))
		this.store.dispatch(removeOutboxItems([id]))
		await this.releaseItem(item)
	}

	/** Empty after sign-out, so that a late callback neither sends nor saves anything. */
	private getItems(): OutboxItem[] {
		return this.isSignedIn() ? selectOutboxItems(this.store.getState()) : []
	}

	private isSignedIn(): boolean {
		return selectSession(this.store.getState())?.userId === this.context.userId
	}

	private findItem(id: string): OutboxItem | undefined {
		return this.getItems().find((item) => item.id === id)
	}

	private restoreItems(): Promise<void> {
		this.restoration ??= readStoredItems(this.context, this.writes).then(
			(items) => {
				this.lastSequence = Math.max(0, ...items.map((item) => item.sequence))
				if (this.isSignedIn()) this.store.dispatch(addOutboxItems(items))
			},
			(error: unknown) => {
				this.restoration = undefined
				throw error
			},
		)
		return this.restoration
	}

	private async saveItem(item: OutboxItem): Promise<void> {
		if (!this.isSignedIn()) throw new AppError("unauthenticated", `user ${this.context.userId} signed out`)
		await writeStoredValue(this.context.storage, getItemKey(this.context, item.id), item)
		this.store.dispatch(addOutboxItems([item]))
	}

	/** Another tab of the browser may have sent or discarded the item, and released its files. */
	private async removeItemIfUnstored(id: string): Promise<void> {
		const json = await this.context.storage.getItem(getItemKey(this.context, id)).catch(logError)
		if (json === null) this.store.dispatch(removeOutboxItems([id]))
	}

	private async releaseItem(item: OutboxItem): Promise<void> {
		const write = getItemWrite(this.writes, item)
		await write.release?.(this.context, write.schema.parse(item.payload))
	}

	/** Starts the oldest queued items of each partition, up to its concurrency. */
	private flushPartitions(partition?: string): void {
		if (!this.isRunning || !selectIsOnline(this.store.getState())) return
		for (const item of this.getItems()) {
			const write = getItemWrite(this.writes, item)
			if (item.status !== "queued" || this.partitionsByActiveId.has(item.id)) continue
			if (partition !== undefined && partition !== write.partition) continue
			if (this.countActiveItems(write.partition) < (write.concurrency ?? 1))
				this.processItem(item, write.partition).catch(logError)
		}
	}

	private countActiveItems(partition: string): number {
		return [...this.partitionsByActiveId.values()].filter((name) => name === partition).length
	}

	/** The items behind a deferred one can be on other screens, so each of them shows the failure. */
	private setPartitionFailure(partition: string, failure: Failure | null): void {
		for (const item of this.getItems()) {
			const isWaiting = item.status === "queued" && getItemWrite(this.writes, item).partition === partition
			if (isWaiting && item.failure?.reason !== failure?.reason) this.updateItem(item.id, { failure })
		}
	}

	private updateItem(id: string, changes: Partial<OutboxItem>): void {
		this.store.dispatch(updateOutboxItem({ id, changes }))
	}

	/** A transient failure defers the partition to keep its order; a rejected item does not block it. */
	private async processItem(item: OutboxItem, partition: string): Promise<void> {
		this.partitionsByActiveId.set(item.id, partition)
		const failure = await this.sendItem(item).finally(() => this.partitionsByActiveId.delete(item.id))
		if (!failure || this.countActiveItems(partition) === 0) this.setPartitionFailure(partition, failure)
		if (!failure) this.flushPartitions(partition)
	}

	/** Resolves with the failure if the item stays queued. */
	private async sendItem(item: OutboxItem): Promise<Failure | null> {
		const { id } = item
		const write = getItemWrite(this.writes, item)
		try {
			const payload = write.schema.parse(item.payload)
			await write.upload?.(this.context, payload, (progress) =>
				this.updateItem(id, { progress, failure: null }),
			)
			await this.removeItemIfUnstored(id)
			if (!this.isRunning || !this.findItem(id)) return null
			await applyRequestTimeout(write.send(this.context, payload))
		} catch (error) {
			const failure = toFailure(error)
			if (isTransientFailure(failure) || !this.isRunning) {
				this.updateItem(id, { failure })
				return failure
			}
			if (failure.reason === "unknown") logError(error)
			await this.removeItemIfUnstored(id)
			if (this.findItem(id)) await this.saveItem({ ...item, status: "failed", failure }).catch(logError)
			// With full storage, the item stays queued on disk and is rejected again after a restart.
			this.updateItem(id, { status: "failed", failure })
			return null
		}
		await this.acknowledgeItem(item)
		return null
	}

	private async acknowledgeItem(item: OutboxItem): Promise<void> {
		const { id } = item
		// An item that cannot be removed is sent again after a restart, so it keeps its files.
		await this.context.storage
			.removeItem(getItemKey(this.context, id))
			.then(() => void this.releaseItem(item).catch(logError), logError)
		this.updateItem(id, { status: "sent", failure: null })
		setTimeout(
			() => this.findItem(id)?.status === "sent" && this.store.dispatch(removeOutboxItems([id])),
			SENT_ITEM_RETENTION_MS,
		)
	}
}
