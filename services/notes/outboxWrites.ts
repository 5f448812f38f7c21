import type { Attachment } from "../../domain/media/attachment"
import { progressNoteSchema, type NoteContent } from "../../domain/notes/progressNote"
import { AppError } from "../../domain/failures"
import type { ClassScope } from "../../domain/schemas"
import { createId } from "../../lib/createId"
import type { ServiceContext } from "../context"
import { defineObservationWrite, tombstoneWrite } from "../observations/observationWrites"
import type { Outbox } from "../outbox/outbox"
import type { OutboxWrite } from "../outbox/outboxWrite"

export const noteWrite = defineObservationWrite("progressNotes", progressNoteSchema, (note) => note.photo)

export const noteOutboxWrites: OutboxWrite[] = [noteWrite, tombstoneWrite]

async function copyStagedPhoto({ deviceFiles }: ServiceContext, photo: Attachment): Promise<Attachment> {
	async function copyStagedFile(sourceId: string): Promise<string> {
		const source = await deviceFiles.findFile({ area: "uploads", id: sourceId })
		if (!source) throw new AppError("file-missing", `staged file ${sourceId} is missing`)
		const id = createId()
		const writer = deviceFiles.createWriter({ area: "uploads", id }, photo)
		writer.append(await deviceFiles.readBytes(source.uri, 0, source.sizeBytes))
		await writer.commit()
		return id
	}
	return {
		...photo,
		fileId: await copyStagedFile(photo.fileId),
		thumbnailFileId: photo.thumbnailFileId && (await copyStagedFile(photo.thumbnailFileId)),
	}
}

/** The note gets its own copy of the staged photo, because access to a file follows exactly one item. */
export async function enqueueNote(
	context: ServiceContext,
	outbox: Outbox,
	{ classId, photo, ...fields }: ClassScope & NoteContent & { studentId: string; shared: boolean },
): Promise<void> {
	const observation = {
		...fields,
		id: createId(),
		photo: photo && (await copyStagedPhoto(context, photo)),
		sharedAt: null,
		createdAt: Date.now(),
	}
	await outbox.enqueueWrite(noteWrite, observation.id, { classId, observation })
}
