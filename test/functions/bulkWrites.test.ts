import { range } from "es-toolkit"
import { randomUUID } from "node:crypto"
import { firestore } from "../../functions/src/admin"
import { deleteMatchingDocuments } from "../../functions/src/bulkWrites"

it("deletes more matching documents than one batch holds, and no others", async () => {
	const collection = firestore.collection(randomUUID())
	const batch = firestore.batch()
	for (const index of range(402)) batch.set(collection.doc(), { index })
	await batch.commit()

	await deleteMatchingDocuments(collection.where("index", ">", 0))

	expect((await collection.get()).docs.map((document) => document.data())).toEqual([{ index: 0 }])
})
