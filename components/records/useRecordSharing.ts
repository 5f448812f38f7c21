import { useNavigation } from "@react-navigation/native"
import type { ClassRecord } from "../../domain/records/classRecord"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useOperation } from "../../hooks/useOperation"
import { setRecordSharing } from "../../services/records/recordOperations"
import { useAudienceConfirmation } from "./useAudienceConfirmation"

/** Returns a function that shares or unshares a record. Sharing a group record first names every family. */
export function useRecordSharing(): (record: ClassRecord, shared: boolean) => void {
	const navigation = useNavigation()
	const { classId } = useCurrentClass()
	const confirmAudience = useAudienceConfirmation()
	const sharing = useOperation(setRecordSharing, { isConcurrent: true })

	return (record, shared) => {
		const scope = { classId, recordId: record.id }
		if (!shared) return sharing.run({ ...scope, shared })
		confirmAudience({
			record,
			onConfirm: () => sharing.run({ ...scope, shared }),
			onEditText: () => navigation.navigate("RecordEdit", scope),
		})
	}
}
