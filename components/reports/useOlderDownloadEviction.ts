import { difference } from "es-toolkit/array/difference"
import { union } from "es-toolkit/array/union"
import { useEffect, useRef } from "react"
import { z } from "zod"
import { idSchema } from "../../domain/schemas"
import { logError } from "../../helpers/logError"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useDependencies } from "../../hooks/useDependencies"
import { useStableValue } from "../../hooks/useStableValue"
import { useStoredValue } from "../../hooks/useStoredValue"

const fileIdsSchema = z.array(idSchema)

/**
 * No listener sees an older item being unshared while the report is closed. A parent's device therefore
 * records the files that a visit shows, and the next visit deletes those that are not in its first result.
 * `fileIds` is null until that result has come from the server.
 */
export function useOlderDownloadEviction(studentId: string, fileIds: string[] | null): void {
	const { classId, isTeacher } = useCurrentClass()
	const { deviceFiles } = useDependencies()
	const {
		value: recordedIds,
		isLoaded,
		setValue,
	} = useStoredValue(`reportFileIds/${classId}/${studentId}`, fileIdsSchema)
	const shownIds = useStableValue(fileIds)
	const hasEvictedRef = useRef(false)

	useEffect(() => {
		if (isTeacher || !isLoaded || shownIds === null) return
		const previousIds = recordedIds ?? []
		if (!hasEvictedRef.current) {
			hasEvictedRef.current = true
			for (const id of difference(previousIds, shownIds))
				deviceFiles.deleteFile({ area: "downloads", id }).catch(logError)
			setValue(shownIds)
		} else if (difference(shownIds, previousIds).length > 0) {
			setValue(union(previousIds, shownIds))
		}
	}, [isTeacher, isLoaded, shownIds, recordedIds, deviceFiles, setValue])
}
