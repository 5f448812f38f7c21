import { retry } from "es-toolkit"
import { GrpcStatus } from "firebase-admin/firestore"
import { hasGrpcStatus } from "../documents"

export function retryOnConflict<Result>(attemptWrite: () => Promise<Result>): Promise<Result> {
	return retry(attemptWrite, {
		retries: 10,
		shouldRetry: (error) =>
			hasGrpcStatus(error, GrpcStatus.FAILED_PRECONDITION) || hasGrpcStatus(error, GrpcStatus.ALREADY_EXISTS),
	})
}
