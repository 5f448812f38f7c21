import { findStoredKeys, getUserKey } from "../adapters/storedValues"
import { logError } from "../helpers/logError"
import type { Operation, ServiceContext } from "./context"
import { deleteOriginal, readOriginals } from "./media/originals"

/** Matches `fileId`, `thumbnailFileId`, `coverFileId` and `imageFileId` in a draft's JSON. */
const FILE_ID_PATTERN = /fileId":"([\w-]+)"/gi

async function deleteDraft({ storage, deviceFiles }: ServiceContext, key: string): Promise<void> {
	const json = (await storage.getItem(key)) ?? ""
	await storage.removeItem(key)
	for (const [, id] of json.matchAll(FILE_ID_PATTERN)) {
		if (id) await deviceFiles.deleteFile({ area: "uploads", id })
	}
}

/** Deletes each draft whose name has `itemId` as a segment, with its staged and pending files. */
async function deleteItemDrafts(context: ServiceContext, itemId: string): Promise<void> {
	const hasItemId = (name: string): boolean => name.split("/").includes(itemId)
	const keys = await findStoredKeys(context.storage, getUserKey(context.userId, "drafts/"))
	for (const key of keys.filter(hasItemId)) await deleteDraft(context, key)
	for (const original of await readOriginals(context)) {
		if (original.target.kind === "draft" && hasItemId(original.target.name))
			await deleteOriginal(context, original)
	}
}

/** No form opens the draft of a deleted item again, so only a sign-out would remove it. */
export function addDraftDeletion<Input>(
	deleteItem: Operation<Input, unknown>,
	getItemId: (input: Input) => string,
): Operation<Input> {
	return async (context, input) => {
		await deleteItem(context, input)
		await deleteItemDrafts(context, getItemId(input)).catch(logError)
	}
}
