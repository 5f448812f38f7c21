import { chunk } from "es-toolkit/array/chunk"
import { getDocsFromServer, query, setDoc, where, writeBatch } from "firebase/firestore"
import type { NoteListName } from "../../domain/notes/noteList"
import type { ClassScope } from "../../domain/schemas"
import type { ServiceContext } from "../context"
import { getClassCollection, getClassDocument } from "../references"

const BATCH_SIZE = 400

interface Rename {
	previousEntry: string
	nextEntry: string
}

interface NoteListUpdate extends ClassScope {
	listName: NoteListName
	entries: string[]
	rename?: Rename
}

async function renameAreaOfNotes(context: ServiceContext, classId: string, rename: Rename): Promise<void> {
	const snapshot = await getDocsFromServer(
		query(getClassCollection(context, classId, "progressNotes"), where("area", "==", rename.previousEntry)),
	)
	for (const notes of chunk(snapshot.docs, BATCH_SIZE)) {
		const batch = writeBatch(context.firestore)
		for (const note of notes) batch.update(note.ref, { area: rename.nextEntry })
		await batch.commit()
	}
}

/** A renamed subject is applied to its notes before the list, so that an interrupted rename can be repeated. */
export async function saveNoteList(
	context: ServiceContext,
	{ classId, listName, entries, rename }: NoteListUpdate,
): Promise<void> {
	if (rename && listName === "areas") await renameAreaOfNotes(context, classId, rename)
	await setDoc(getClassDocument(context, classId, "noteLists", listName), { entries })
}
