import { Mutex } from "es-toolkit/promise/mutex"

interface KeyedMutex {
	/** Runs `task` after every earlier task of the same `key` has settled. */
	runExclusive: <Result>(key: string, task: () => Promise<Result>) => Promise<Result>
}

/** One in-memory mutex for each key that has a running or queued task. */
export function createKeyedMutex(): KeyedMutex {
	const mutexByKey = new Map<string, Mutex>()
	return {
		async runExclusive(key, task) {
			const mutex = mutexByKey.get(key) ?? new Mutex()
			mutexByKey.set(key, mutex)
			await mutex.acquire()
			try {
				return await task()
			} finally {
				mutex.release()
				if (!mutex.isLocked) mutexByKey.delete(key)
			}
		},
	}
}
