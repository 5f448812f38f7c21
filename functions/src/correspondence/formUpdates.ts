import type { CorrespondenceScope } from "../../../domain/correspondence/correspondence"
import { createKeyedMutex } from "../../../domain/keyedMutex"
import { retryOnConflict } from "../writeConflicts"

const formMutex = createKeyedMutex()

/**
 * Runs `readAndCommit` until its preconditions hold. They alone keep bookings correct across instances.
 * The mutex only stops one instance's requests from contending for a form when applications open,
 * where a transaction's locks would abort most of them.
 */
export async function runFormUpdate(
	{ classId, correspondenceId }: CorrespondenceScope,
	readAndCommit: () => Promise<void>,
): Promise<void> {
	await formMutex.runExclusive(`${classId}/${correspondenceId}`, () => retryOnConflict(readAndCommit))
}
