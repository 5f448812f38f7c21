import { z } from "zod"
import { parseDocuments } from "../../../domain/documents"
import { summarizeAreas } from "../../../domain/observations/observationSummary"
import { firestore, getClassCollection } from "../admin"

const countedNoteSchema = z.object({ shared: z.boolean(), area: z.string(), date: z.string() })
type CountedNote = z.infer<typeof countedNoteSchema>

/** Recounts from the student's items, so the result is the same for any order or repetition of triggers. */
export function refreshObservationSummaries(classId: string, studentId: string): Promise<void> {
	const notesQuery = getClassCollection(classId, "progressNotes").where("studentId", "==", studentId)
	const recordsQuery = getClassCollection(classId, "classRecords").where(
		"studentIds",
		"array-contains",
		studentId,
	)
	const sharedRecordsQuery = getClassCollection(classId, "classRecords")
		.where("shared", "==", true)
		.where("studentIds", "array-contains", studentId)

	return firestore.runTransaction(async (transaction) => {
		// A count is billed as one read for each 1,000 matches.
		const [noteSnapshot, records, sharedRecords] = await Promise.all([
			transaction.get(notesQuery.select("area", "date", "shared")),
			transaction.get(recordsQuery.count()),
			transaction.get(sharedRecordsQuery.count()),
		])
		const notes = parseDocuments(countedNoteSchema, noteSnapshot)
		const sharedNotes = notes.filter((note) => note.shared)

		function writeSummary(collectionName: string, countedNotes: CountedNote[], recordCount: number): void {
			const summaryRef = getClassCollection(classId, collectionName).doc(studentId)
			const areas = summarizeAreas(countedNotes)
			// Deleting an empty summary leaves nothing behind when a student or a class is purged.
			if (areas.length === 0 && recordCount === 0) transaction.delete(summaryRef)
			else transaction.set(summaryRef, { studentId, areas, recordCount })
		}

		writeSummary("observationSummaries", notes, records.data().count)
		writeSummary("sharedObservationSummaries", sharedNotes, sharedRecords.data().count)
	})
}
