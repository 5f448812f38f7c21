import { compact } from "es-toolkit/array/compact"
import { uniq } from "es-toolkit/array/uniq"
import { attempt } from "es-toolkit/util/attempt"
import type { z } from "zod"
import type { KeyValueStorage } from "./keyValueStorage"
import { AppError } from "../domain/failures"

/** Resolves with undefined when the entry is absent, is not JSON or does not match `schema`. */
export async function readStoredValue<Value>(
	storage: KeyValueStorage,
	key: string,
	schema: z.ZodType<Value>,
): Promise<Value | undefined> {
	const json = await storage.getItem(key)
	if (json === null) return undefined
	const [syntaxError, value] = attempt((): unknown => JSON.parse(json))
	return syntaxError ? undefined : schema.safeParse(value).data
}

export async function writeStoredValue(storage: KeyValueStorage, key: string, value: unknown): Promise<void> {
	try {
		await storage.setItem(key, JSON.stringify(value))
	} catch (error) {
		throw new AppError("storage-full", `write of storage key ${key} failed: ${String(error)}`)
	}
}

export async function findStoredKeys(storage: KeyValueStorage, prefix: string): Promise<string[]> {
	return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix))
}

/** The values of the keys that start with `prefix`, without those that do not match `schema`. */
export async function readStoredValues<Value extends object>(
	storage: KeyValueStorage,
	prefix: string,
	schema: z.ZodType<Value>,
): Promise<Value[]> {
	const keys = await findStoredKeys(storage, prefix)
	const values = await Promise.all(keys.map((key) => readStoredValue(storage, key, schema)))
	return values.filter((value) => value !== undefined)
}

export async function removeStoredValues(storage: KeyValueStorage, prefix: string): Promise<void> {
	const keys = await findStoredKeys(storage, prefix)
	if (keys.length > 0) await storage.multiRemove(keys)
}

/** The key for one account's data. Sign-out removes every key with the prefix `getUserKey(userId, "")`. */
export function getUserKey(userId: string, name: string): string {
	return `user/${userId}/${name}`
}

/** The accounts that have a key from `getUserKey` on this device. */
export async function findStoredUserIds(storage: KeyValueStorage): Promise<string[]> {
	return uniq(compact((await findStoredKeys(storage, "user/")).map((key) => key.split("/")[1])))
}
