export interface AccessRow {
	operation: string
	/** Performs the operation as each actor that the row does not list. Resolves with those who succeed. */
	findUnexpectedActors: () => Promise<string[]>
}

export interface AccessTable {
	title: string
	/** Seeds a new fixture. Resolves with the rows, bound to that fixture. */
	seedRows: () => Promise<AccessRow[]>
}

/** Every table defined so far, for `scripts/checkRuleTests.ts`, which runs them without Jest. */
export const accessTables: AccessTable[] = []
