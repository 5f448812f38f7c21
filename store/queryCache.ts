import { union } from "es-toolkit/array/union"
import { sum } from "es-toolkit/math/sum"
import type { z } from "zod"
import type { KeyValueStorage } from "../adapters/keyValueStorage"
import { findStoredKeys, readStoredValue } from "../adapters/storedValues"
import { logError } from "../helpers/logError"

export const CACHE_KEY_PREFIX = "cache/"

// Android's AsyncStorage holds 6 MB in total and about 2 MB a row. The rest is left for the outbox and drafts.
const MAX_CACHE_BYTES = 3_000_000
const MAX_ENTRY_BYTES = 750_000

function getEntrySizeBytes(key: string, json: string): number {
	return new TextEncoder().encode(key + json).length
}

/** Server-confirmed query results on disk, bounded by evicting the least recently written. */
export class QueryCache {
	/** Entry sizes by key, in write order. Loaded at the first write, so that it does not delay startup. */
	private entrySizes: Promise<Map<string, number>> | undefined

	constructor(private readonly storage: KeyValueStorage) {}

	readEntry<Data>(key: string, schema: z.ZodType<Data>): Promise<Data | undefined> {
		return readStoredValue(this.storage, key, schema).catch((error: unknown) => {
			logError(error)
			return undefined
		})
	}

	async writeEntry(key: string, data: unknown): Promise<void> {
		const json = JSON.stringify(data)
		const sizeBytes = getEntrySizeBytes(key, json)
		if (sizeBytes > MAX_ENTRY_BYTES) return this.evictEntries((candidate) => candidate === key)

		const entrySizes = await this.loadEntrySizes()
		entrySizes.delete(key)
		entrySizes.set(key, sizeBytes)
		let totalBytes = sum([...entrySizes.values()])
		const evictedKeys: string[] = []
		for (const [oldestKey, oldestSizeBytes] of entrySizes) {
			if (totalBytes <= MAX_CACHE_BYTES) break
			totalBytes -= oldestSizeBytes
			evictedKeys.push(oldestKey)
		}
		try {
			await Promise.all([this.removeEntries(entrySizes, evictedKeys), this.storage.setItem(key, json)])
		} catch (error) {
			// The previous result can hold an item that has since been unshared or deleted.
			await this.removeEntries(entrySizes, [key])
			throw error
		}
	}

	async evictEntries(isEvicted: (key: string) => boolean): Promise<void> {
		const entrySizes = await this.loadEntrySizes()
		// `entrySizes` lacks what another tab of the browser has written since it was loaded.
		const storedKeys = await findStoredKeys(this.storage, CACHE_KEY_PREFIX)
		await this.removeEntries(entrySizes, union([...entrySizes.keys()], storedKeys).filter(isEvicted))
	}

	private async removeEntries(entrySizes: Map<string, number>, keys: string[]): Promise<void> {
		for (const key of keys) entrySizes.delete(key)
		if (keys.length > 0) await this.storage.multiRemove(keys)
	}

	private loadEntrySizes(): Promise<Map<string, number>> {
		this.entrySizes ??= this.readEntrySizes().catch((error: unknown) => {
			this.entrySizes = undefined
			throw error
		})
		return this.entrySizes
	}

	/** One unreadable row fails the whole read, and would then block every write and eviction. */
	private async readEntrySizes(): Promise<Map<string, number>> {
		const keys = await findStoredKeys(this.storage, CACHE_KEY_PREFIX)
		const entries = await this.storage.multiGet(keys).catch(async (error: unknown) => {
			logError(error)
			await this.storage.multiRemove(keys)
			return []
		})
		return new Map(entries.map(([key, json]) => [key, getEntrySizeBytes(key, json ?? "")]))
	}
}
