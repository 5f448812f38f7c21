import { countBy, difference } from "es-toolkit"
import { getAuth } from "firebase-admin/auth"
import { logger } from "firebase-functions"
import { seedNotice, seedNoticeReads } from "../../../dev/seed/builders/notices"
import { seedTransferCode } from "../../../dev/seed/builders/transfers"
import { DAY_MS } from "../../../domain/time"
import { adminApp, getClassCollection, getClassRef, getUserRef } from "../../../functions/src/admin"
import { handleClassTransferred } from "../../../functions/src/lifecycle/handleClassTransferred"
import { purgeDeletedAccounts } from "../../../functions/src/lifecycle/purgeAccount"
import { handleNoticeReadWritten } from "../../../functions/src/notices/handleNoticeReadWritten"
import {
	createParent,
	createTeacher,
	createTestClass,
	readAll,
	readNotifications,
} from "../../support/fixtures"
import { invokeCallable } from "../../support/invokeCallable"
import {
	filterDocuments,
	findRetainedDocuments,
	findUnrelatedChanges,
	listPaths,
	listSourceCollections,
	readDatabase,
} from "../../support/lifecycle/databaseScan"
import {
	fillDatabase,
	listPersonalIds,
	listFileIds,
	selectFixtureDocuments,
} from "../../support/lifecycle/filledDatabase"
import { waitUntil } from "../../support/waitUntil"

// This process has no provider settings. appleRevocation.test.ts covers the request.
jest.mock("../../../functions/src/auth/openIdConnect")

async function requestDeletion(account, ageDays = 1) {
	await invokeCallable(account, "requestAccountDeletion", {})
	await getUserRef(account.id).update({ deletionRequestedAt: new Date(Date.now() - ageDays * DAY_MS) })
	return account
}

async function hasProfile(account) {
	return (await getUserRef(account.id).get()).exists
}

function countByCollection(documents) {
	return countBy(documents, (document) => document.collectionName)
}

describe("a database with every collection filled", () => {
	let fixture, before, after, terms

	async function deleteAndPurgeTwice(account) {
		before = selectFixtureDocuments(await readDatabase(), fixture.ids)
		await requestDeletion(account)
		await purgeDeletedAccounts(Date.now())
		await purgeDeletedAccounts(Date.now())
		after = await readDatabase()
	}

	beforeAll(async () => {
		fixture = await fillDatabase()
	})

	describe("after a parent's deletion", () => {
		beforeAll(async () => {
			const { parent } = fixture
			await deleteAndPurgeTwice(parent)
			terms = [parent.id, parent.name, ...listPersonalIds(before, parent.id)]
		})

		it("had a fixture document in every collection of the source", () => {
			const filledNames = Object.keys(countByCollection(before))

			// adServing is one document that all tests share. A trigger empties studentPurges at once.
			expect(difference(listSourceCollections(), filledNames)).toEqual(["adServing", "studentPurges"])
		})

		it("has no trace of the parent's ID, name or files", () => {
			expect(listPaths(filterDocuments(after, terms))).toEqual([])
		})

		it("has no Auth account for the parent", async () => {
			await expect(getAuth(adminApp).getUser(fixture.parent.id)).rejects.toMatchObject({
				code: "auth/user-not-found",
			})
		})

		it("keeps the shared documents that named the parent", () => {
			expect(countByCollection(findRetainedDocuments(before, after, terms))).toEqual({
				noticeReadSummaries: 2,
				responses: 4,
				submissionStatuses: 2,
			})
		})

		it("is otherwise unchanged, except for the released slots and the submitted counts", () => {
			const expectedPaths = [fixture.firstClass, fixture.secondClass].flatMap(({ classId }) => [
				`classes/${classId}/correspondence/consultation`,
				`classes/${classId}/submissionSummaries/consent`,
				`classes/${classId}/submissionSummaries/consultation`,
			])

			expect(listPaths(findUnrelatedChanges(before, after, terms))).toEqual(expectedPaths.sort())
		})
	})

	describe("after the deletion of a teacher who transferred one class and archived the other", () => {
		beforeAll(async () => {
			const { teacher, nextTeacher, otherParent, firstClass, secondClass, transferCode } = fixture
			await invokeCallable(nextTeacher, "acceptTransfer", { classId: firstClass.classId, code: transferCode })
			await waitUntil(async () =>
				expect(await readNotifications(otherParent)).toContainEqual(
					expect.objectContaining({ title: "New teacher · Class 3-2" }),
				),
			)
			await invokeCallable(teacher, "archiveClass", { classId: secondClass.classId })
			await deleteAndPurgeTwice(teacher)
			const classFileIds = listFileIds(before, ({ classId }) => classId === secondClass.classId)
			terms = [
				teacher.id,
				teacher.name,
				secondClass.classId,
				...classFileIds,
				...listPersonalIds(before, teacher.id),
			]
		})

		it("has no trace of the teacher's ID, name, files or archived class", () => {
			expect(listPaths(filterDocuments(after, terms))).toEqual([])
		})

		it("keeps the transferred class's files and paper answer", () => {
			expect(countByCollection(findRetainedDocuments(before, after, terms))).toEqual({
				mediaFiles: 5,
				responseRevisions: 1,
			})
		})

		it("is otherwise unchanged", () => {
			expect(listPaths(findUnrelatedChanges(before, after, terms))).toEqual([])
		})
	})
})

describe("an event that is delivered after the purge", () => {
	it("does not restore the parent as a notice's reader", async () => {
		const { classId, parent } = await createTestClass()
		await seedNoticeReads(classId, await seedNotice(classId), [parent.id])
		const [after] = (await getClassCollection(classId, "noticeReads").get()).docs
		await requestDeletion(parent)
		await purgeDeletedAccounts(Date.now())

		await handleNoticeReadWritten.run({ data: { after }, params: { classId } })

		expect(await readAll(getClassCollection(classId, "noticeReadSummaries"))).toMatchObject([
			{ readerIds: [] },
		])
	})

	it("does not notify the previous teacher of a transfer", async () => {
		const { classId, teacher } = await createTestClass()
		const before = await getClassRef(classId).get()
		await invokeCallable(await createTeacher(), "acceptTransfer", {
			classId,
			code: await seedTransferCode(classId),
		})
		await waitUntil(async () => expect(await readNotifications(teacher)).toHaveLength(1))
		await requestDeletion(teacher)
		await purgeDeletedAccounts(Date.now())

		await handleClassTransferred.run({ data: { before, after: await before.ref.get() }, params: { classId } })

		expect(await readNotifications(teacher)).toEqual([])
	})
})

describe("purgeDeletedAccounts", () => {
	beforeEach(() => jest.spyOn(logger, "error").mockImplementation())
	afterEach(() => jest.restoreAllMocks())

	it("keeps the deactivated profile while an ID token can still be valid", async () => {
		const parent = await requestDeletion(await createParent(), 1 / 24)

		await purgeDeletedAccounts(Date.now())

		expect(await hasProfile(parent)).toBe(true)
	})

	it("purges the other accounts when one fails, and resumes that one in the next run", async () => {
		const failingParent = await requestDeletion(await createParent(), 2)
		const otherParent = await requestDeletion(await createParent(), 1)
		jest.spyOn(getAuth(adminApp), "deleteUser").mockRejectedValueOnce(new Error("Auth is unavailable"))

		await expect(purgeDeletedAccounts(Date.now())).rejects.toThrow("1 of 2 purges failed")
		expect([await hasProfile(failingParent), await hasProfile(otherParent)]).toEqual([true, false])

		await purgeDeletedAccounts(Date.now())
		expect(await hasProfile(failingParent)).toBe(false)
	})

	it("logs an error for a request from its seventh day", async () => {
		await requestDeletion(await createParent(), 6)
		const overdueParent = await requestDeletion(await createParent(), 7)

		await purgeDeletedAccounts(Date.now())

		expect(logger.error.mock.calls).toEqual([
			[`purge of user ${overdueParent.id} is overdue: pending for 7 days`],
		])
	})
})
