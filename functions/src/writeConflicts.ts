import { random, retry } from "es-toolkit"
import { GrpcStatus } from "firebase-admin/firestore"
import { hasGrpcStatus } from "./documents"

const MAX_RETRY_COUNT = 40
const BASE_RETRY_DELAY_MS = 50
const MAX_RETRY_DELAY_MS = 800

/** Whether a write failed because a document changed after it was read. */
export function isWriteConflict(error: unknown): boolean {
	const { FAILED_PRECONDITION, ALREADY_EXISTS, NOT_FOUND, ABORTED } = GrpcStatus
	return [FAILED_PRECONDITION, ALREADY_EXISTS, NOT_FOUND, ABORTED].some((status) =>
		hasGrpcStatus(error, status),
	)
}

/** Optimistic concurrency: repeats `readAndCommit`, with jittered backoff, until its preconditions hold. */
export function retryOnConflict<Result>(readAndCommit: () => Promise<Result>): Promise<Result> {
	return retry(readAndCommit, {
		retries: MAX_RETRY_COUNT,
		shouldRetry: isWriteConflict,
		delay: (attemptIndex) => random(Math.min(MAX_RETRY_DELAY_MS, BASE_RETRY_DELAY_MS * 2 ** attemptIndex)),
	})
}
