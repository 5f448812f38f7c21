import { Mutex } from "es-toolkit"
import type { CorrespondenceScope } from "../../../domain/correspondence/correspondence"
import { retryOnConflict } from "../writeConflicts"

const mutexByFormPath = new Map<string, Mutex>()

/**
 * Runs `readAndCommit` until its preconditions hold. They alone keep bookings correct across instances.
 * The mutex only stops one instance's requests from contending for a form when applications open,
 * where a transaction's locks would abort most of them.
 */
export async function runFormUpdate(
	{ classId, correspondenceId }: CorrespondenceScope,
	readAndCommit: () => Promise<void>,
): Promise<void> {
	const formPath = `${classId}/${correspondenceId}`
	const mutex = mutexByFormPath.get(formPath) ?? new Mutex()
	mutexByFormPath.set(formPath, mutex)
	await mutex.acquire()
	try {
		await retryOnConflict(readAndCommit)
	} finally {
		mutex.release()
		if (!mutex.isLocked) mutexByFormPath.delete(formPath)
	}
}
