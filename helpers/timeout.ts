import { AppError } from "../domain/failures"

export const REQUEST_TIMEOUT_MS = 15_000

/** Rejects with reason "timeout" after REQUEST_TIMEOUT_MS. The request itself is not cancelled. */
export function applyRequestTimeout<Result>(request: Promise<Result>): Promise<Result> {
	return new Promise((resolve, reject) => {
		const timer = setTimeout(
			() => reject(new AppError("timeout", `no reply within ${REQUEST_TIMEOUT_MS} ms`)),
			REQUEST_TIMEOUT_MS,
		)
		void request.then(resolve, reject).finally(() => clearTimeout(timer))
	})
}
