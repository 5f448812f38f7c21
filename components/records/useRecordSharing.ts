import type { ClassRecord } from "../../domain/records/classRecord"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useOperation } from "../../hooks/useOperation"
import { setRecordSharing } from "../../services/records/recordOperations"
import { useAudienceConfirmation } from "./useAudienceConfirmation"

/** Returns a function that shares or unshares a record. Sharing a group record first names every family. */
export function useRecordSharing(): (record: ClassRecord, shared: boolean) => void {
	const { classId } = useCurrentClass()
	const confirmAudience = useAudienceConfirmation()
	const sharing = useOperation(setRecordSharing)

	return (record, shared) => {
		const applySharing = (): void => sharing.run({ classId, recordId: record.id, shared })
		if (shared) confirmAudience(record, applySharing)
		else applySharing()
	}
}
