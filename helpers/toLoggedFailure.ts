import { toFailure, type Failure } from "../domain/failures"
import { logError } from "./logError"

/** As `toFailure`. It logs an error of unknown reason, because the failure keeps none of its details. */
export function toLoggedFailure(error: unknown): Failure {
	const failure = toFailure(error)
	if (failure.reason === "unknown") logError(error)
	return failure
}
