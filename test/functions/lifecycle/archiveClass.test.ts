import { seedThread } from "../../../dev/seed/builders/chat"
import { seedClass, seedInviteCode } from "../../../dev/seed/builders/classes"
import { seedCorrespondence } from "../../../dev/seed/builders/correspondence"
import { seedNoticeDraft } from "../../../dev/seed/builders/notices"
import { seedTransferCode } from "../../../dev/seed/builders/transfers"
import { DAY_MS } from "../../../domain/time"
import { getClassCollection, getClassRef } from "../../../functions/src/admin"
import { activeCalls } from "../../../functions/src/calls/callStore"
import { placeCall } from "../../../functions/src/calls/startCall"
import { createParent, createTeacher, createTestClass, readAll } from "../../support/fixtures"
import { expectFailure, invokeCallable } from "../../support/invokeCallable"
import { readInviteCode } from "../../support/rosterFixtures"

async function createArchiveFixture() {
	const fixture = await createTestClass()
	const { classId, teacher } = fixture
	return {
		...fixture,
		archiveClass: () => invokeCallable(teacher, "archiveClass", { classId }),
		restoreClass: () => invokeCallable(teacher, "restoreClass", { classId }),
	}
}

/** The class's flag, then those of its two memberships. */
async function readArchivedFlags(classId) {
	const memberships = await readAll(getClassCollection(classId, "memberships"))
	return [
		(await getClassRef(classId).get()).get("archived"),
		...memberships.map((item) => item.isClassArchived),
	]
}

it.each(["archiveClass", "restoreClass"])("%s rejects a parent and another teacher", async (name) => {
	const { classId, parent } = await createTestClass()

	await expectFailure(invokeCallable(parent, name, { classId }), "permission-denied")
	await expectFailure(invokeCallable(await createTeacher(), name, { classId }), "permission-denied")
})

describe("archiveClass", () => {
	it("marks the class and every membership, also when it is repeated", async () => {
		const { classId, archiveClass } = await createArchiveFixture()

		await archiveClass()
		await archiveClass()

		expect(await readArchivedFlags(classId)).toEqual([true, true, true])
	})

	it("disables the invite code and the transfer code, also after a restore", async () => {
		const { classId, archiveClass, restoreClass } = await createArchiveFixture()
		const [inviteCode, transferCode] = [await seedInviteCode(classId), await seedTransferCode(classId)]

		await archiveClass()
		await restoreClass()

		await expectFailure(
			invokeCallable(await createParent(), "previewClass", { code: inviteCode }),
			"invite-code-not-found",
		)
		await expectFailure(
			invokeCallable(await createTeacher(), "previewTransfer", { code: transferCode }),
			"transfer-code-not-found",
		)
	})

	it("closes an open form and keeps a draft", async () => {
		const { classId, archiveClass } = await createArchiveFixture()
		await seedCorrespondence(classId, { id: "form-1", status: "open" })
		await seedCorrespondence(classId, { id: "form-2", status: "draft" })

		await archiveClass()

		expect(await readAll(getClassCollection(classId, "correspondence"))).toMatchObject([
			{ status: "closed" },
			{ status: "draft" },
		])
	})

	it("turns a scheduled notice into a draft", async () => {
		const { classId, archiveClass } = await createArchiveFixture()
		await seedNoticeDraft(classId, { scheduledAt: Date.now() + DAY_MS })

		await archiveClass()

		expect(await readAll(getClassCollection(classId, "noticeDrafts"))).toMatchObject([{ scheduledAt: null }])
	})

	it("drops a call only when it is in the archived class", async () => {
		const { classId, teacher, student, parent, archiveClass } = await createArchiveFixture()
		const thread = await seedThread(classId, {
			teacherId: teacher.id,
			parentId: parent.id,
			studentId: student.id,
		})
		await placeCall({ ...thread, callId: "call-1" }, teacher.id, Date.now())
		const callsQuery = activeCalls.where("classId", "==", classId)

		await invokeCallable(teacher, "archiveClass", { classId: await seedClass(teacher) })
		expect(await readAll(callsQuery)).toHaveLength(2)

		await archiveClass()
		expect(await readAll(callsQuery)).toEqual([])
	})
})

describe("restoreClass", () => {
	it("clears the flags", async () => {
		const { classId, archiveClass, restoreClass } = await createArchiveFixture()
		await archiveClass()

		await restoreClass()

		expect(await readArchivedFlags(classId)).toEqual([false, false, false])
	})

	it("issues an invite code that a repeated request keeps", async () => {
		const { classId, archiveClass, restoreClass } = await createArchiveFixture()
		await archiveClass()

		await restoreClass()
		const code = await readInviteCode(classId)
		await restoreClass()

		expect(await invokeCallable(await createParent(), "previewClass", { code })).toMatchObject({
			id: classId,
		})
	})
})
