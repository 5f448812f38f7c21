import { createKeyedMutex } from "../../domain/keyedMutex"
import type { Locks } from "../locks"

/** A phone runs one process of the app, so its locks are in memory. */
export function createPhoneLocks(): Locks {
	return createKeyedMutex()
}
