import { union, xor } from "es-toolkit"
import { onDocumentWritten } from "firebase-functions/firestore"
import { classRecordSchema, getRecordKey } from "../../../domain/records/classRecord"
import { deleteItemFiles } from "../media/mediaFiles"
import { refreshObservationSummaries } from "../observations/observationSummaries"
import { parseObservation } from "../observations/parseObservation"

export const handleRecordWritten = onDocumentWritten(
	{ document: "classes/{classId}/classRecords/{recordId}", retry: true },
	async ({ data, params }) => {
		const previous = parseObservation(classRecordSchema, data?.before)
		const record = parseObservation(classRecordSchema, data?.after)
		const previousIds = previous?.studentIds ?? []
		const currentIds = record?.studentIds ?? []
		const affectedIds =
			previous?.shared === record?.shared ? xor(previousIds, currentIds) : union(previousIds, currentIds)
		await Promise.all(affectedIds.map((studentId) => refreshObservationSummaries(params.classId, studentId)))
		if (!data?.after.exists) await deleteItemFiles(getRecordKey(params))
	},
)
