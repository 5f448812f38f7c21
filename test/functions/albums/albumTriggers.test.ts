import { seedPhotoDocuments } from "../../../dev/seed/builders/albums"
import { getClassCollection } from "../../../functions/src/admin"
import { handlePhotoWritten } from "../../../functions/src/albums"
import { mediaFiles } from "../../../functions/src/media/mediaFiles"
import { seedTestAlbum } from "../../support/albumFixtures"
import { createTestClass, readAll, readNotifications } from "../../support/fixtures"
import { waitUntil } from "../../support/waitUntil"

/** Awaits the handler in this process. The emulator delivers the same events again. */
async function runCreationTriggers(classId, photos) {
	for (const { id: photoId } of photos) {
		const after = await getClassCollection(classId, "photos").doc(photoId).get()
		await handlePhotoWritten.run({ data: { after }, params: { classId, photoId } })
	}
}

async function readFileItemIds(classId) {
	return (await readAll(mediaFiles.where("classId", "==", classId))).map((file) => file.itemId)
}

function readSummaries(classId) {
	return readAll(getClassCollection(classId, "albumSummaries"))
}

it("sends one notification for each batch", async () => {
	const { classId, parent } = await createTestClass()
	const { albumId, albumPath, photos } = await seedTestAlbum(classId, 2)

	await runCreationTriggers(classId, [...photos, ...(await seedPhotoDocuments(classId, albumId, 2))])

	const notification = { title: "New photos · Class 3-2", body: "Sports day", path: albumPath }
	expect(await readNotifications(parent)).toMatchObject([notification, notification])
})

it("deletes a removed photo's files, and updates the count and the cover", async () => {
	const { classId } = await createTestClass()
	const [cover, remaining] = (await seedTestAlbum(classId, 2)).photos

	await getClassCollection(classId, "photos").doc(cover.id).set({ isDeleted: true })

	await waitUntil(async () => expect(await readFileItemIds(classId)).toEqual([remaining.id, remaining.id]))
	expect(await readSummaries(classId)).toMatchObject([
		{ photoCount: 1, coverFileId: remaining.attachment.thumbnailFileId },
	])
})

it("deletes the photos, files and summary of a deleted album only", async () => {
	const { classId } = await createTestClass()
	const deletedAlbum = await seedTestAlbum(classId, 2)
	const [keptPhoto] = (await seedTestAlbum(classId, 1)).photos

	await getClassCollection(classId, "albums").doc(deletedAlbum.albumId).delete()

	await waitUntil(async () => expect(await readFileItemIds(classId)).toEqual([keptPhoto.id, keptPhoto.id]))
	expect(await readAll(getClassCollection(classId, "photos"))).toMatchObject([{ id: keptPhoto.id }])
	expect(await readSummaries(classId)).toMatchObject([{ id: keptPhoto.albumId }])
})
