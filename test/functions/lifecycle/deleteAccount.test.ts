import { assertFails, assertSucceeds, initializeTestEnvironment } from "@firebase/rules-unit-testing"
import { doc, getDoc, setLogLevel } from "firebase/firestore"
import { EMULATOR_PROJECT_ID } from "../../../dev/emulators/ports"
import { seedMessages, seedThread } from "../../../dev/seed/builders/chat"
import { seedCorrespondence } from "../../../dev/seed/builders/correspondence"
import { DAY_MS } from "../../../domain/time"
import { getClassCollection, getUserRef } from "../../../functions/src/admin"
import { hideAccount } from "../../../functions/src/lifecycle/hideAccount"
import { mediaFiles } from "../../../functions/src/media/mediaFiles"
import {
	createLinkedParent,
	createTestClass,
	markClassArchived,
	readAll,
	readNotifications,
} from "../../support/fixtures"
import { expectFailure, invokeCallable } from "../../support/invokeCallable"
import { seedPhotoFile } from "../../support/lifecycle/filledClass"
import { readMembership, readParentLinks } from "../../support/rosterFixtures"
import { waitUntil } from "../../support/waitUntil"

let environment

beforeAll(async () => {
	setLogLevel("silent")
	environment = await initializeTestEnvironment({ projectId: EMULATOR_PROJECT_ID })
})

afterAll(() => environment.cleanup())

/** Reads through the rules, with a token that the deletion does not expire. */
function readAs(account, path) {
	return getDoc(doc(environment.authenticatedContext(account.id).firestore(), path))
}

function requestDeletion(account) {
	return invokeCallable(account, "requestAccountDeletion", {})
}

async function readDeletionTime(account) {
	return (await getUserRef(account.id).get()).get("deletionRequestedAt")
}

function readRevisions(classId) {
	return readAll(getClassCollection(classId, "responseRevisions").orderBy("createdAt"))
}

/** The father answered No yesterday, and the mother, `parent`, signed Yes today. */
async function createConsentFixture(formFields = {}) {
	const fixture = await createTestClass()
	const { classId, student, parent } = fixture
	const father = await createLinkedParent(classId, student.id, { name: "Daeho Kim", relation: "father" })
	const form = await seedCorrespondence(classId, { signatureRequired: true, ...formFields }, [
		{ studentId: student.id, author: father, values: ["No"], submittedAt: Date.now() - DAY_MS },
		{ studentId: student.id, author: parent, values: ["Yes"] },
	])
	return { ...fixture, father, form, readResponses: () => readAll(getClassCollection(classId, "responses")) }
}

describe("a parent's request", () => {
	it("ends their access before it returns", async () => {
		const { classId, parent } = await createTestClass()
		await assertSucceeds(readAs(parent, `classes/${classId}`))

		await requestDeletion(parent)

		await assertFails(readAs(parent, `classes/${classId}`))
		await assertFails(readAs(parent, `users/${parent.id}`))
		await expectFailure(invokeCallable(parent, "previewClass", { code: "ZZZ000" }), "permission-denied")
	})

	it("hides their messages and chat photos from the teacher", async () => {
		const { classId, teacher, student, parent } = await createTestClass()
		const thread = await seedThread(classId, {
			teacherId: teacher.id,
			parentId: parent.id,
			studentId: student.id,
		})
		const photo = await seedPhotoFile(classId, "threads", thread.threadId, parent)
		await seedMessages(thread, [{ id: "m1", senderId: parent.id, photo }])
		const paths = [
			`classes/${classId}/threads/${thread.threadId}/messages/m1`,
			`mediaFiles/${photo.fileId}/chunks/0`,
		]
		for (const path of paths) await assertSucceeds(readAs(teacher, path))

		await requestDeletion(parent)

		for (const path of paths) await assertFails(readAs(teacher, path))
		expect(await readNotifications(teacher)).toEqual([])
	})

	it("deletes their link and profile photo", async () => {
		const { classId, parent } = await createTestClass()
		const { fileId } = await seedPhotoFile(null, "users", parent.id, parent)

		await requestDeletion(parent)

		expect(await readParentLinks(classId)).toEqual([])
		expect((await mediaFiles.doc(fileId).get()).exists).toBe(false)
	})

	it("voids their consent to a closed form without restoring the other parent's older answer", async () => {
		const { classId, parent, readResponses } = await createConsentFixture({ status: "closed" })

		await requestDeletion(parent)

		expect(await readResponses()).toMatchObject([{ kind: "void", answers: [] }])
		expect(await readRevisions(classId)).toMatchObject([{ authorName: "Daeho Kim" }, { kind: "void" }])
	})

	it("keeps their withdrawal as the latest revision, without their name", async () => {
		const { classId, student, parent, form } = await createConsentFixture()
		const request = { classId, correspondenceId: form.id, studentId: student.id, revisionId: "withdrawal" }
		await invokeCallable(parent, "withdrawResponse", request)

		await requestDeletion(parent)

		expect(await readRevisions(classId)).toMatchObject([
			{ authorName: "Daeho Kim" },
			{ kind: "withdrawal", authorId: null, authorName: "a parent who has left", relation: null },
		])
	})

	it("keeps the other parent's newer answer and notifies nobody", async () => {
		const { teacher, parent, father, readResponses } = await createConsentFixture()

		await requestDeletion(father)

		expect(await readResponses()).toMatchObject([{ kind: "submission", parentIds: [parent.id] }])
		expect(await readNotifications(teacher)).toEqual([])
	})

	it("notifies the teacher once, also when it is repeated", async () => {
		const { teacher, parent } = await createConsentFixture()

		await requestDeletion(parent)
		await requestDeletion(parent)

		expect(await readNotifications(teacher)).toMatchObject([
			{
				title: "Answer removed · Class 3-2",
				body: "A parent of Minjun deleted their account. Their answer to “Science museum trip” no longer counts.",
			},
		])
	})

	it("is completed by the trigger when the callable stops after its commit", async () => {
		const { classId, parent } = await createTestClass()

		await getUserRef(parent.id).update({ deletionRequestedAt: new Date() })

		await waitUntil(async () => expect(await readParentLinks(classId)).toEqual([]))
	})
})

describe("a teacher's request", () => {
	it("is rejected while a class is neither transferred nor archived", async () => {
		const { classId, teacher } = await createTestClass()

		await expectFailure(requestDeletion(teacher), "teacher-has-classes")

		expect(await readDeletionTime(teacher)).toBeNull()
		expect(await readMembership(classId, teacher)).toMatchObject({ role: "teacher" })
	})

	it("hides an archived class from its parents", async () => {
		const { classId, teacher, parent } = await createTestClass()
		await markClassArchived(classId)

		await requestDeletion(teacher)

		expect(await readMembership(classId, parent)).toBeUndefined()
		await assertFails(readAs(parent, `classes/${classId}`))
	})
})

it("rejects a signed-out request", async () => {
	await expectFailure(requestDeletion(null), "unauthenticated")
})

it("hides nothing of an active account when an event arrives late", async () => {
	const { classId, parent } = await createTestClass()

	await hideAccount(parent.id)

	expect(await readParentLinks(classId)).toHaveLength(1)
})
