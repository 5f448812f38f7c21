import { useNavigation } from "@react-navigation/native"
import { getRecordKey, type ClassRecord } from "../../domain/records/classRecord"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useOperation } from "../../hooks/useOperation"
import { setObservationSharing } from "../../services/observations/observationOperations"
import { useAudienceConfirmation } from "./useAudienceConfirmation"

interface RecordSharing {
	isPending: boolean
	/** Sharing a group record first names every family. */
	setSharing: (record: ClassRecord, shared: boolean) => void
}

export function useRecordSharing(): RecordSharing {
	const navigation = useNavigation()
	const { classId } = useCurrentClass()
	const confirmAudience = useAudienceConfirmation()
	const { run, isPending } = useOperation(setObservationSharing, { isConcurrent: true })

	function setSharing(record: ClassRecord, shared: boolean): void {
		const scope = { classId, recordId: record.id }
		if (!shared) return run({ ...getRecordKey(scope), shared })
		confirmAudience({
			record,
			onConfirm: () => run({ ...getRecordKey(scope), shared }),
			onEditText: () => navigation.navigate("RecordEdit", scope),
		})
	}

	return { isPending, setSharing }
}
