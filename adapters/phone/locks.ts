import { Mutex } from "es-toolkit/promise/mutex"
import type { Locks } from "../locks"

/** A phone runs one process of the app, so its locks are in memory. */
export function createPhoneLocks(): Locks {
	const mutexes = new Map<string, Mutex>()
	return {
		async runExclusive(name, task) {
			const mutex = mutexes.get(name) ?? new Mutex()
			mutexes.set(name, mutex)
			await mutex.acquire()
			try {
				return await task()
			} finally {
				mutex.release()
			}
		},
	}
}
