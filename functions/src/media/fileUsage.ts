import { flattenObject } from "es-toolkit"
import { getItemPath, type MediaFile } from "../../../domain/media/mediaFile"
import { firestore } from "../admin"

/** Whether the item that a complete file names exists and refers to the file. */
export async function isFileInUse(file: MediaFile): Promise<boolean> {
	if (!file.isComplete) return false
	const paths = [getItemPath(file)]
	// A notice draft has the ID of the notice that it becomes.
	if (file.itemCollection === "notices") paths.push(`classes/${file.classId}/noticeDrafts/${file.itemId}`)
	const items = await firestore.getAll(...paths.map((path) => firestore.doc(path)))
	// A thread's files are referred to by its messages and call logs, and last as long as the thread.
	if (file.itemCollection === "threads") return items.some((item) => item.exists)
	return items.some((item) => Object.values(flattenObject(item.data() ?? {})).includes(file.id))
}
