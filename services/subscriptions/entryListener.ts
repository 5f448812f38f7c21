import { copyWithStructuralSharing } from "@reduxjs/toolkit/query"
import { difference } from "es-toolkit/array/difference"
import { noop } from "es-toolkit/function/noop"
import type { Failure } from "../../domain/failures"
import { logError } from "../../helpers/logError"
import { REQUEST_TIMEOUT_MS } from "../../helpers/timeout"
import { toLoggedFailure } from "../../helpers/toLoggedFailure"
import type { StoreServices } from "../../store/createAppStore"
import type { ServiceContext } from "../context"

export interface SubscriptionEntry<Data> {
	/** Undefined until the disk or the server supplies a result. */
	data: Data | undefined
	/** Whether `data` came from the listener and not from disk. */
	isLive: boolean
	failure: Failure | null
}

export interface SnapshotObserver<Data> {
	/** `isConfirmed` is false while the data holds a local write or the connection is down. */
	onData: (data: Data, isConfirmed: boolean) => void
	onError: (error: unknown) => void
}

interface EntryListenerOptions<Data> {
	cacheKey: string
	isPersisted: boolean
	getFileIds: (data: Data) => string[]
	getEntry: () => SubscriptionEntry<Data> | undefined
	setEntry: (entry: SubscriptionEntry<Data>) => void
	/** Called when the server has not confirmed the data within the timeout, and on the retry after that. */
	onStall: () => void
	/** Returns the unsubscribe function. */
	subscribe: (observer: SnapshotObserver<Data>) => () => void
}

/** Applies the results and errors of one listener to its store entry, its saved result and its downloads. */
export class EntryListener<Data> {
	private timer: ReturnType<typeof setTimeout> | undefined
	private unsubscribe = noop
	private isAwaitingConfirmation = false

	constructor(
		private readonly context: ServiceContext,
		private readonly services: StoreServices,
		private readonly options: EntryListenerOptions<Data>,
	) {}

	start(): void {
		this.isAwaitingConfirmation = false
		this.timer = setTimeout(() => this.handleTimeout(), REQUEST_TIMEOUT_MS)
		this.unsubscribe = this.options.subscribe({
			onData: (data, isConfirmed) => this.handleData(data, isConfirmed),
			onError: (error) => this.handleError(error),
		})
	}

	stop(): void {
		clearTimeout(this.timer)
		this.services.failedListeners.delete(this.restartListener)
		this.unsubscribe()
	}

	// A property, because `failedListeners` holds it by identity.
	private readonly restartListener = (): void => {
		this.stop()
		if (this.options.getEntry()?.failure?.reason === "timeout") this.options.onStall()
		this.updateEntry({ failure: null })
		this.start()
	}

	private handleData(data: Data, isConfirmed: boolean): void {
		const { cacheKey, isPersisted, getFileIds } = this.options
		this.trackConfirmation(isConfirmed)
		this.services.failedListeners.delete(this.restartListener)
		this.deleteRemovedDownloads(getFileIds(data))
		this.updateEntry({ data, isLive: true, failure: null })
		if (isConfirmed && isPersisted) this.services.queryCache.writeEntry(cacheKey, data).catch(logError)
	}

	/** Reports one stall for each unconfirmed period, because a reconnection causes further unconfirmed results. */
	private trackConfirmation(isConfirmed: boolean): void {
		if (!isConfirmed && this.isAwaitingConfirmation) return
		this.isAwaitingConfirmation = !isConfirmed
		clearTimeout(this.timer)
		if (!isConfirmed) this.timer = setTimeout(this.options.onStall, REQUEST_TIMEOUT_MS)
	}

	private handleTimeout(): void {
		if (this.options.getEntry()?.data === undefined) this.updateEntry({ failure: { reason: "timeout" } })
		this.services.failedListeners.add(this.restartListener)
		this.options.onStall()
	}

	private handleError(error: unknown): void {
		clearTimeout(this.timer)
		this.services.failedListeners.add(this.restartListener)
		const failure = toLoggedFailure(error)
		if (failure.reason === "permission-denied") this.handleAccessLoss()
		this.updateEntry({ data: undefined, isLive: false, failure })
	}

	private handleAccessLoss(): void {
		this.services.queryCache.evictEntries((key) => key === this.options.cacheKey).catch(logError)
		this.deleteRemovedDownloads([])
	}

	private updateEntry(changes: Partial<SubscriptionEntry<Data>>): void {
		const entry = this.options.getEntry()
		if (entry) this.options.setEntry(copyWithStructuralSharing(entry, { ...entry, ...changes }))
	}

	private deleteRemovedDownloads(remainingFileIds: string[]): void {
		const previousData = this.options.getEntry()?.data
		if (previousData === undefined) return
		for (const id of difference(this.options.getFileIds(previousData), remainingFileIds)) {
			this.context.deviceFiles.deleteFile({ area: "downloads", id }).catch(logError)
		}
	}
}
