import type { AppThunk } from "../../store/createAppStore"

/** Removes the saved results and downloaded files of classes in which the account has lost access. */
export function evictClassData(classIds: string[]): AppThunk<Promise<void>> {
	return async (_dispatch, _getState, { queryCache, dependencies }) => {
		await Promise.all([
			// A cache key ends with the subscription's parameters as JSON.
			queryCache.evictEntries((key) => classIds.some((classId) => key.includes(`"classId":"${classId}"`))),
			// Downloads are not indexed by class. Those still accessible are fetched again when shown.
			dependencies.deviceFiles.clearArea("downloads"),
		])
	}
}
