import { randomUUID } from "node:crypto"
import { seedClass, seedParentLink } from "../../../dev/seed/builders/classes"
import { getProfileMediaItem } from "../../../domain/account/profile"
import { handleUserUpdated } from "../../../functions/src/account"
import { getClassCollection, getClassRef, getUserRef } from "../../../functions/src/admin"
import { writeMediaFile } from "../../../functions/src/media/fileContent"
import { mediaFiles } from "../../../functions/src/media/mediaFiles"
import { createParent, createTestClass, readAll } from "../../support/fixtures"
import { waitUntil } from "../../support/waitUntil"

async function createPhoto(account) {
	const file = { id: randomUUID(), ownerId: account.id, name: "Photo.jpg", mime: "image/jpeg" }
	await writeMediaFile({ ...file, item: getProfileMediaItem(account.id) }, Buffer.from("photo"))
	return file.id
}

/** Updates a profile and returns the event of that update. */
async function updateUser(account, changes) {
	const before = await getUserRef(account.id).get()
	await getUserRef(account.id).update(changes)
	return { data: { before, after: await getUserRef(account.id).get() } }
}

async function readClass(classId) {
	return (await getClassRef(classId).get()).data()
}

async function readParentNames(classId) {
	return (await readAll(getClassCollection(classId, "parentLinks"))).map((link) => link.parentName).sort()
}

async function isFileStored(fileId) {
	return (await mediaFiles.doc(fileId).get()).exists
}

it("copies a teacher's name and photo to each class, archived ones included", async () => {
	const { classId, teacher } = await createTestClass()
	const archivedClassId = await seedClass(teacher, { archived: true })
	const photoFileId = await createPhoto(teacher)

	await updateUser(teacher, { displayName: "Mrs. Han", photoFileId })

	const expected = { teacherName: "Mrs. Han", teacherPhotoFileId: photoFileId }
	await waitUntil(async () => expect(await readClass(classId)).toMatchObject(expected))
	expect(await readClass(archivedClassId)).toMatchObject(expected)
})

it("copies a parent's name to that parent's links in each class", async () => {
	const { classId, parent } = await createTestClass()
	const otherClass = await createTestClass()
	await seedParentLink(otherClass.classId, parent, otherClass.student.id)

	await updateUser(parent, { displayName: "김소라" })

	await waitUntil(async () => expect(await readParentNames(classId)).toEqual(["김소라"]))
	expect(await readParentNames(otherClass.classId)).toEqual(["Sora Kim", "김소라"])
})

it("keeps the latest name when an earlier event arrives last", async () => {
	const { classId, teacher } = await createTestClass()
	const earlierEvent = await updateUser(teacher, { displayName: "Earlier" })
	await handleUserUpdated.run(await updateUser(teacher, { displayName: "Latest" }))

	await handleUserUpdated.run(earlierEvent)

	expect(await readClass(classId)).toMatchObject({ teacherName: "Latest" })
})

it("copies nothing after deletion has been requested", async () => {
	const { classId, parent } = await createTestClass()

	await handleUserUpdated.run(
		await updateUser(parent, { displayName: "New", deletionRequestedAt: new Date() }),
	)

	expect(await readParentNames(classId)).not.toContain("New")
})

it("deletes a replaced photo and keeps the new one", async () => {
	const parent = await createParent()
	const [oldFileId, newFileId] = [await createPhoto(parent), await createPhoto(parent)]
	await updateUser(parent, { photoFileId: oldFileId })

	await updateUser(parent, { photoFileId: newFileId })

	await waitUntil(async () => expect(await isFileStored(oldFileId)).toBe(false))
	expect(await isFileStored(newFileId)).toBe(true)
})

it("keeps the photo when only the name changes", async () => {
	const parent = await createParent()
	const photoFileId = await createPhoto(parent)
	await updateUser(parent, { photoFileId })

	await handleUserUpdated.run(await updateUser(parent, { displayName: "Sora" }))

	expect(await isFileStored(photoFileId)).toBe(true)
})

it("keeps another user's file that a profile referred to", async () => {
	const parent = await createParent()
	const otherFileId = await createPhoto(await createParent())
	await updateUser(parent, { photoFileId: otherFileId })

	await handleUserUpdated.run(await updateUser(parent, { photoFileId: null }))

	expect(await isFileStored(otherFileId)).toBe(true)
})
