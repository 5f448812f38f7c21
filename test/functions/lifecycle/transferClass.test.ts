import { range } from "es-toolkit"
import { seedMessages, seedThread } from "../../../dev/seed/builders/chat"
import { seedNoticeDraft } from "../../../dev/seed/builders/notices"
import { seedTransferCode } from "../../../dev/seed/builders/transfers"
import { DAY_MS } from "../../../domain/time"
import { getClassCollection, getClassRef } from "../../../functions/src/admin"
import { activeCalls } from "../../../functions/src/calls/callStore"
import { placeCall } from "../../../functions/src/calls/startCall"
import { acceptTransfer } from "../../../functions/src/lifecycle/transferClass"
import {
	createTeacher,
	createTestClass,
	markClassArchived,
	readAll,
	readNotifications,
} from "../../support/fixtures"
import { expectFailure, invokeCallable } from "../../support/invokeCallable"
import { readMembership } from "../../support/rosterFixtures"
import { waitUntil } from "../../support/waitUntil"

async function createTransferFixture(transferFields) {
	const fixture = await createTestClass()
	const { classId, teacher, student, parent } = fixture
	const nextTeacher = await createTeacher("Mr. Osei")
	const code = await seedTransferCode(classId, transferFields)
	return {
		...fixture,
		nextTeacher,
		code,
		acceptAs: (account) => invokeCallable(account, "acceptTransfer", { classId, code }),
		createThread: () =>
			seedThread(classId, { teacherId: teacher.id, parentId: parent.id, studentId: student.id }),
	}
}

async function readTransferCode(classId) {
	return (await getClassCollection(classId, "settings").doc("transfer").get()).get("code")
}

describe("a transfer code", () => {
	it.each(["createTransferCode", "cancelTransferCode"])(
		"%s rejects a parent and another teacher",
		async (name) => {
			const { classId, parent, nextTeacher } = await createTransferFixture()

			await expectFailure(invokeCallable(parent, name, { classId }), "permission-denied")
			await expectFailure(invokeCallable(nextTeacher, name, { classId }), "permission-denied")
		},
	)

	it.each(["previewTransfer", "acceptTransfer"])("%s rejects a parent", async (name) => {
		const { classId, parent, code } = await createTransferFixture()

		await expectFailure(invokeCallable(parent, name, { classId, code }), "permission-denied")
	})

	it("cannot be created for an archived class", async () => {
		const { classId, teacher } = await createTestClass()
		await markClassArchived(classId)

		await expectFailure(invokeCallable(teacher, "createTransferCode", { classId }), "class-archived")
	})

	it("is kept by a repeated request", async () => {
		const { classId, teacher, code } = await createTransferFixture()

		await invokeCallable(teacher, "createTransferCode", { classId })

		expect(await readTransferCode(classId)).toBe(code)
	})

	it("is rejected after it expires", async () => {
		const { nextTeacher, acceptAs } = await createTransferFixture({ expiresAt: Date.now() - 1 })

		await expectFailure(acceptAs(nextTeacher), "transfer-code-expired")
	})

	it("is replaced after it expires", async () => {
		const { classId, teacher, nextTeacher, acceptAs } = await createTransferFixture({
			expiresAt: Date.now() - 1,
		})

		await invokeCallable(teacher, "createTransferCode", { classId })

		expect(await readTransferCode(classId)).toMatch(/^[A-Z0-9]{8}$/)
		await expectFailure(acceptAs(nextTeacher), "transfer-code-not-found")
	})

	it("is rejected after it is cancelled", async () => {
		const { classId, teacher, nextTeacher, acceptAs } = await createTransferFixture()

		await invokeCallable(teacher, "cancelTransferCode", { classId })

		await expectFailure(acceptAs(nextTeacher), "transfer-code-not-found")
	})

	it("is accepted from only one of two concurrent teachers", async () => {
		const { classId, nextTeacher, code } = await createTransferFixture()
		const teachers = [nextTeacher, await createTeacher()]

		const results = await Promise.allSettled(
			teachers.map(({ id }) => acceptTransfer.run({ data: { classId, code }, auth: { uid: id } })),
		)

		expect(results.map(({ reason }) => reason?.details.reason).sort()).toEqual([
			"transfer-code-not-found",
			undefined,
		])
		expect(
			await readAll(getClassCollection(classId, "memberships").where("role", "==", "teacher")),
		).toHaveLength(1)
	})

	it("does not transfer another class", async () => {
		const { nextTeacher, code } = await createTransferFixture()
		const { classId } = await createTransferFixture()

		await expectFailure(
			invokeCallable(nextTeacher, "acceptTransfer", { classId, code }),
			"transfer-code-not-found",
		)
	})

	it("is rejected after ten wrong codes in an hour", async () => {
		const { nextTeacher, acceptAs } = await createTransferFixture()
		for (const index of range(10)) {
			const guess = invokeCallable(nextTeacher, "previewTransfer", { code: `ZZZZZZZ${index}` })
			await expectFailure(guess, "transfer-code-not-found")
		}

		await expectFailure(acceptAs(nextTeacher), "invite-rate-limited")
	})

	it("previews the class in any case and spacing, without naming a student", async () => {
		const { classId, nextTeacher, code } = await createTransferFixture()
		const typedCode = ` ${code.slice(0, 4)}-${code.slice(4)}`.toLowerCase()

		expect(await invokeCallable(nextTeacher, "previewTransfer", { code: typedCode })).toEqual({
			id: classId,
			name: "3-2",
			school: "Riverside Elementary",
			teacherName: "Ms. Park",
			grade: 3,
			year: expect.any(Number),
			studentCount: 1,
		})
	})

	it("is rejected for the class's own teacher", async () => {
		const { teacher, code } = await createTransferFixture()

		await expectFailure(invokeCallable(teacher, "previewTransfer", { code }), "transfer-own-class")
	})
})

describe("an accepted transfer", () => {
	it("moves the class and its teacher membership, also when it is repeated", async () => {
		const { classId, teacher, nextTeacher, acceptAs } = await createTransferFixture()

		await acceptAs(nextTeacher)
		await acceptAs(nextTeacher)

		expect((await getClassRef(classId).get()).data()).toMatchObject({
			teacherId: nextTeacher.id,
			teacherName: "Mr. Osei",
		})
		expect(await readMembership(classId, nextTeacher)).toMatchObject({
			userId: nextTeacher.id,
			role: "teacher",
		})
		expect(await readMembership(classId, teacher)).toBeUndefined()
	})

	it("consumes the code", async () => {
		const { teacher, nextTeacher, acceptAs } = await createTransferFixture()

		await acceptAs(nextTeacher)

		await expectFailure(acceptAs(teacher), "transfer-code-not-found")
	})

	it("turns a scheduled cross-post into a plain draft", async () => {
		const { classId, nextTeacher, acceptAs } = await createTransferFixture()
		await seedNoticeDraft(classId, { scheduledAt: Date.now() + DAY_MS, otherClassIds: ["other-class"] })

		await acceptAs(nextTeacher)

		expect(await readAll(getClassCollection(classId, "noticeDrafts"))).toMatchObject([
			{ scheduledAt: null, otherClassIds: [] },
		])
	})

	it("notifies the parent, who has an empty thread with the new teacher", async () => {
		const { classId, parent, nextTeacher, acceptAs, createThread } = await createTransferFixture()
		await seedMessages(await createThread(), [{ senderId: parent.id, text: "Minjun is ill today" }])

		await acceptAs(nextTeacher)

		await waitUntil(async () =>
			expect(await readNotifications(parent)).toMatchObject([{ title: "New teacher · Class 3-2" }]),
		)
		expect(await readAll(getClassCollection(classId, "threads").where("isActive", "==", true))).toMatchObject(
			[{ teacherId: nextTeacher.id, parentId: parent.id, lastMessage: null }],
		)
	})

	it("drops the first teacher's call and replaces their notifications", async () => {
		const { classId, teacher, parent, nextTeacher, acceptAs, createThread } = await createTransferFixture()
		await placeCall({ ...(await createThread()), callId: "call-1" }, parent.id, Date.now())
		await waitUntil(async () => expect(await readNotifications(teacher)).toHaveLength(1))

		await acceptAs(nextTeacher)

		await waitUntil(async () =>
			expect(await readNotifications(teacher)).toMatchObject([
				{ body: "Mr. Osei has taken over this class." },
			]),
		)
		expect(await readAll(activeCalls.where("classId", "==", classId))).toEqual([])
	})
})
