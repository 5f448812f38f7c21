import { isTransientFailure, toFailure } from "../domain/failures"

/**
 * A request that timed out can still commit between its retry's read and write, and the server then
 * rejects that write. One more run reads the committed state. Network failures are left to the caller.
 */
export async function retryAfterRejection(readAndWrite: () => Promise<void>): Promise<void> {
	try {
		await readAndWrite()
	} catch (error) {
		if (isTransientFailure(toFailure(error))) throw error
		await readAndWrite()
	}
}
