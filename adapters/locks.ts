/** Named locks, shared by all tabs of a browser. A lock is released when its process ends. */
export interface Locks {
	/** Runs `task` after every earlier task of the same `name` has settled. */
	runExclusive: <Result>(name: string, task: () => Promise<Result>) => Promise<Result>
}
