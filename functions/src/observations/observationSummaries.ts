import { z } from "zod"
import { parseDocuments } from "../../../domain/documents"
import { summarizeAreas } from "../../../domain/observations/observationSummary"
import { firestore, getClassCollection } from "../admin"

const countedRecordSchema = z.object({ shared: z.boolean() })
const countedNoteSchema = countedRecordSchema.extend({ area: z.string(), date: z.string() })

/** Recounts from the student's items, so the result is the same for any order or repetition of triggers. */
export function refreshObservationSummaries(classId: string, studentId: string): Promise<void> {
	const notesQuery = getClassCollection(classId, "progressNotes").where("studentId", "==", studentId)
	const recordsQuery = getClassCollection(classId, "classRecords").where(
		"studentIds",
		"array-contains",
		studentId,
	)

	return firestore.runTransaction(async (transaction) => {
		const [noteSnapshot, recordSnapshot] = await Promise.all([
			transaction.get(notesQuery.select("area", "date", "shared")),
			transaction.get(recordsQuery.select("shared")),
		])
		const notes = parseDocuments(countedNoteSchema, noteSnapshot)
		const records = parseDocuments(countedRecordSchema, recordSnapshot)

		function writeSummary(collectionName: string, isCounted: (item: { shared: boolean }) => boolean): void {
			const summaryRef = getClassCollection(classId, collectionName).doc(studentId)
			const areas = summarizeAreas(notes.filter(isCounted))
			const recordCount = records.filter(isCounted).length
			// Deleting an empty summary leaves nothing behind when a student or a class is purged.
			if (areas.length === 0 && recordCount === 0) transaction.delete(summaryRef)
			else transaction.set(summaryRef, { studentId, areas, recordCount })
		}

		writeSummary("observationSummaries", () => true)
		writeSummary("sharedObservationSummaries", (item) => item.shared)
	})
}
