/** Records a failure that needs no action from the user, such as a failed cache write. */
export function logError(error: unknown): void {
	console.warn(error)
}
