import { z } from "zod"
import type { AppDependencies } from "../../adapters/dependencies"
import type { KeyValueStorage } from "../../adapters/keyValueStorage"
import {
	findStoredKeys,
	findStoredUserIds,
	getUserKey,
	readStoredValue,
	removeStoredValues,
	writeStoredValue,
} from "../../adapters/storedValues"
import { instantSchema } from "../../domain/schemas"
import { DAY_MS } from "../../domain/time"

/** Auth reports a deleted account like a revoked token, so the limit is that of an account's purge. */
const RETENTION_MS = 30 * DAY_MS
const SESSION_END_NAME = "sessionEndedAt"
const ACCOUNT_CREATION_NAME = "accountCreatedAt"
const CLEARED_DRAFT_JSON = ['""', "null"]

/** The prefixes of the storage keys whose values exist only on this device. */
const WORK_KINDS = ["outbox", "drafts", "originals", "tracks"] as const
type WorkKind = (typeof WORK_KINDS)[number]

/** Resolves with the JSON of each entry. */
export async function readUnsentWork(
	storage: KeyValueStorage,
	userId: string,
	kinds: readonly WorkKind[] = WORK_KINDS,
): Promise<string[]> {
	const keys = await Promise.all(kinds.map((kind) => findStoredKeys(storage, getUserKey(userId, `${kind}/`))))
	const values = await Promise.all(keys.flat().map((key) => storage.getItem(key)))
	return values.filter((json) => json !== null).filter((json) => !CLEARED_DRAFT_JSON.includes(json))
}

/** All accounts share the file areas, so a file stays while any account's unsent work holds its ID. */
export async function deleteUnreferencedFiles({ storage, deviceFiles }: AppDependencies): Promise<void> {
	const userIds = await findStoredUserIds(storage)
	const entries = (await Promise.all(userIds.map((userId) => readUnsentWork(storage, userId)))).flat()
	const isReferenced = (fileId: string): boolean => entries.some((json) => json.includes(`"${fileId}"`))
	await Promise.all([
		deviceFiles.clearArea("uploads", isReferenced),
		deviceFiles.clearArea("originals", isReferenced),
	])
}

export async function deleteAccountWork(dependencies: AppDependencies, userId: string): Promise<void> {
	await removeStoredValues(dependencies.storage, getUserKey(userId, ""))
	await deleteUnreferencedFiles(dependencies)
}

/** Deletes the data of each signed-out account that has no unsent work or has passed RETENTION_MS. */
export async function deleteExpiredWork(dependencies: AppDependencies, activeUserId?: string): Promise<void> {
	const { storage } = dependencies
	for (const userId of await findStoredUserIds(storage)) {
		if (userId === activeUserId) continue
		const endKey = getUserKey(userId, SESSION_END_NAME)
		const endedAt = await readStoredValue(storage, endKey, instantSchema)
		const isExpired = endedAt !== undefined && Date.now() - endedAt >= RETENTION_MS
		if (isExpired || (await readUnsentWork(storage, userId)).length === 0)
			await deleteAccountWork(dependencies, userId)
		else if (endedAt === undefined) await writeStoredValue(storage, endKey, Date.now())
	}
}

/**
 * Ends the retention of a returning account's work. A provider's subject gets the same `userId` again
 * after a purge, so only Auth's `creationTime` distinguishes the new account from the deleted one.
 */
export async function reclaimAccountWork(dependencies: AppDependencies, userId: string): Promise<void> {
	const { auth, storage } = dependencies
	await storage.removeItem(getUserKey(userId, SESSION_END_NAME))
	const creationTime = auth.currentUser?.metadata.creationTime
	if (!creationTime) return
	const creationKey = getUserKey(userId, ACCOUNT_CREATION_NAME)
	const storedTime = await readStoredValue(storage, creationKey, z.string())
	if (storedTime && storedTime !== creationTime) await deleteAccountWork(dependencies, userId)
	await writeStoredValue(storage, creationKey, creationTime)
}
