import { readAll } from "./fixtures"
import { waitUntil } from "./waitUntil"

/** Waits until the documents of an Admin SDK `query` match `expectedDocuments`, in order. */
export function expectDocuments(query, expectedDocuments) {
	return waitUntil(async () => expect(await readAll(query)).toMatchObject(expectedDocuments))
}
