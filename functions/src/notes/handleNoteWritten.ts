import { compact, uniq } from "es-toolkit"
import { onDocumentWritten } from "firebase-functions/firestore"
import { getAttachmentFileIds } from "../../../domain/media/attachment"
import { getNoteKey, progressNoteSchema } from "../../../domain/notes/progressNote"
import { deleteDetachedFiles, deleteItemFiles } from "../media/mediaFiles"
import { refreshObservationSummaries } from "../observations/observationSummaries"
import { parseObservation } from "../observations/parseObservation"

export const handleNoteWritten = onDocumentWritten(
	{ document: "classes/{classId}/progressNotes/{noteId}", retry: true },
	async ({ data, params }) => {
		const previous = parseObservation(progressNoteSchema, data?.before)
		const note = parseObservation(progressNoteSchema, data?.after)
		for (const studentId of uniq(compact([previous?.studentId, note?.studentId]))) {
			await refreshObservationSummaries(params.classId, studentId)
		}
		if (!data?.after.exists) {
			await deleteItemFiles(getNoteKey(params))
		} else if (note && previous?.photo && previous.photo.fileId !== note.photo?.fileId) {
			await deleteDetachedFiles(getNoteKey(params), getAttachmentFileIds(previous.photo))
		}
	},
)
