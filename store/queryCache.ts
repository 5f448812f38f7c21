import type { z } from "zod"
import type { KeyValueStorage } from "../adapters/keyValueStorage"
import { findStoredKeys, readStoredValue } from "./storedValues"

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
		return readStoredValue(this.storage, key, schema)
	}

	async writeEntry(key: string, data: unknown): Promise<void> {
		const json = JSON.stringify(data)
		const sizeBytes = getEntrySizeBytes(key, json)
		if (sizeBytes > MAX_ENTRY_BYTES) return this.evictEntries((candidate) => candidate === key)

		const entrySizes = await this.loadEntrySizes()
		entrySizes.delete(key)
		entrySizes.set(key, sizeBytes)
		let totalBytes = [...entrySizes.values()].reduce((sum, size) => sum + size, 0)
		const evictedKeys: string[] = []
		for (const [oldestKey, oldestSizeBytes] of entrySizes) {
			if (totalBytes <= MAX_CACHE_BYTES) break
			totalBytes -= oldestSizeBytes
			evictedKeys.push(oldestKey)
		}
		await Promise.all([this.removeEntries(entrySizes, evictedKeys), this.storage.setItem(key, json)])
	}

	async evictEntries(isEvicted: (key: string) => boolean): Promise<void> {
		const entrySizes = await this.loadEntrySizes()
		await this.removeEntries(entrySizes, [...entrySizes.keys()].filter(isEvicted))
	}

	private async removeEntries(entrySizes: Map<string, number>, keys: string[]): Promise<void> {
		for (const key of keys) entrySizes.delete(key)
		if (keys.length > 0) await this.storage.multiRemove(keys)
	}

	private loadEntrySizes(): Promise<Map<string, number>> {
		this.entrySizes ??= findStoredKeys(this.storage, CACHE_KEY_PREFIX)
			.then((keys) => this.storage.multiGet(keys))
			.then((entries) => new Map(entries.map(([key, json]) => [key, getEntrySizeBytes(key, json ?? "")])))
		return this.entrySizes
	}
}
