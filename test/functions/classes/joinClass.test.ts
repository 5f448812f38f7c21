import { range } from "es-toolkit"
import { seedBlockedAccount, seedInviteCode, seedStudent } from "../../../dev/seed/builders/classes"
import { HOUR_MS } from "../../../domain/time"
import { resolveInviteCode } from "../../../functions/src/classes/resolveInviteCode"
import {
	createLinkedParent,
	createParent,
	createTeacher,
	createTestClass,
	markClassArchived,
	readNotifications,
} from "../../support/fixtures"
import { expectFailure, invokeCallable } from "../../support/invokeCallable"
import { readMembership } from "../../support/rosterFixtures"

const UNKNOWN_CODE = "000000"

async function createJoinFixture(invite = {}) {
	const fixture = await createTestClass()
	const code = await seedInviteCode(fixture.classId, invite)
	const newParent = await createParent("Daeho Kim")
	const joinClass = (account = newParent, overrides = {}) =>
		invokeCallable(account, "joinClass", {
			target: { code },
			students: [{ name: "Minjun", number: 0 }],
			relation: "father",
			...overrides,
		})
	return { ...fixture, code, newParent, joinClass }
}

async function failCodeLookups(account, failureCount, nowMs = Date.now()) {
	for (let index = 0; index < failureCount; index++)
		await expectFailure(resolveInviteCode(account.id, UNKNOWN_CODE, nowMs), "invite-code-not-found")
}

it("previews the active students for a code in lower case with a dash and spaces", async () => {
	const { classId, code, newParent } = await createJoinFixture()
	await seedStudent(classId, { name: "Oscar", number: 2, archived: true })
	const typedCode = ` ${code.slice(0, 3)} – ${code.slice(3)} `.toLowerCase()

	expect(await invokeCallable(newParent, "previewClass", { code: typedCode })).toEqual({
		id: classId,
		name: "3-2",
		school: "Riverside Elementary",
		teacherName: "Ms. Park",
		students: [{ name: "Minjun", number: 0, isLinked: false }],
	})
})

it("gives a member no student ID, and marks their own child", async () => {
	const { classId, parent } = await createJoinFixture()
	await seedStudent(classId, { name: "Oscar", number: 2 })

	const { students } = await invokeCallable(parent, "previewClass", { classId })

	expect(students).toEqual([
		{ name: "Minjun", number: 0, isLinked: true },
		{ name: "Oscar", number: 0, isLinked: false },
	])
})

it("previews students in name order, with numbers only for equal names", async () => {
	const { classId, code, newParent } = await createJoinFixture()
	await seedStudent(classId, { name: "Ada", number: 2 })
	await seedStudent(classId, { name: "Minjun", number: 3 })

	const { students } = await invokeCallable(newParent, "previewClass", { code })

	expect(students).toMatchObject([
		{ name: "Ada", number: 0 },
		{ name: "Minjun", number: 1 },
		{ name: "Minjun", number: 3 },
	])
})

it("rejects a name without a number once a second student has that name", async () => {
	const { classId, joinClass } = await createJoinFixture()
	await seedStudent(classId, { name: "Minjun", number: 2 })

	await expectFailure(joinClass(), "roster-changed")
})

it("previews nothing for an expired code", async () => {
	const { code, newParent } = await createJoinFixture({ expiresAt: Date.now() - 1 })

	await expectFailure(invokeCallable(newParent, "previewClass", { code }), "invite-code-expired")
})

it("previews nothing after 10 failures in an hour", async () => {
	const { code, newParent } = await createJoinFixture()
	await failCodeLookups(newParent, 10)

	await expectFailure(invokeCallable(newParent, "previewClass", { code }), "invite-rate-limited")
})

it("tells students of the same name apart by number", async () => {
	const { classId, newParent, joinClass } = await createJoinFixture()
	const { id } = await seedStudent(classId, { name: "Minjun", number: 2 })

	await joinClass(newParent, { students: [{ name: "Minjun", number: 2 }] })

	expect(await readMembership(classId, newParent)).toMatchObject({ studentIds: [id] })
})

it("rejects a number that belongs to another student since the preview", async () => {
	const { classId, newParent, joinClass } = await createJoinFixture()
	await seedStudent(classId, { name: "Oscar", number: 2 })

	await expectFailure(joinClass(newParent, { students: [{ name: "Minjun", number: 2 }] }), "roster-changed")
})

it("links twins without confirming them", async () => {
	const { classId, student, newParent, joinClass } = await createJoinFixture()
	const twin = await seedStudent(classId, { name: "Minseo", number: 2 })
	const studentIds = [student.id, twin.id]

	await joinClass(newParent, { students: [student, twin] })

	expect(await readMembership(classId, newParent)).toMatchObject({
		role: "parent",
		studentIds,
		confirmedStudentIds: [],
	})
})

it("notifies the teacher once when a request is sent twice", async () => {
	const { teacher, joinClass } = await createJoinFixture()

	await joinClass()
	await joinClass()

	expect(await readNotifications(teacher)).toMatchObject([{ body: "Daeho Kim joined as Minjun's father" }])
})

it("lets a member add a sibling without a code and keeps the confirmed link", async () => {
	const { classId, student, parent, joinClass } = await createJoinFixture()
	const sibling = await seedStudent(classId, { name: "Minseo", number: 2 })
	const studentIds = [student.id, sibling.id]

	await joinClass(parent, { target: { classId }, students: [student, sibling] })

	expect(await readMembership(classId, parent)).toMatchObject({
		studentIds,
		confirmedStudentIds: [student.id],
	})
})

it("rejects a class ID from a non-member", async () => {
	const { classId, newParent, joinClass } = await createJoinFixture()

	await expectFailure(joinClass(newParent, { target: { classId } }), "permission-denied")
	await expectFailure(invokeCallable(newParent, "previewClass", { classId }), "permission-denied")
})

it("rejects a teacher", async () => {
	const { joinClass } = await createJoinFixture()

	await expectFailure(joinClass(await createTeacher()), "permission-denied")
})

it("rejects an expired code", async () => {
	const { joinClass } = await createJoinFixture({ expiresAt: Date.now() - 1 })

	await expectFailure(joinClass(), "invite-code-expired")
})

it("rejects the code of an archived class", async () => {
	const { classId, joinClass } = await createJoinFixture()
	await markClassArchived(classId)

	await expectFailure(joinClass(), "invite-code-not-found")
})

it("rejects a blocked account", async () => {
	const { classId, code, newParent, joinClass } = await createJoinFixture()
	await seedBlockedAccount(classId, newParent)

	await expectFailure(joinClass(), "account-blocked")
	await expectFailure(invokeCallable(newParent, "previewClass", { code }), "account-blocked")
})

it("rejects an archived student", async () => {
	const { classId, newParent, joinClass } = await createJoinFixture()
	const student = await seedStudent(classId, { name: "Oscar", number: 2, archived: true })

	await expectFailure(joinClass(newParent, { students: [student] }), "roster-changed")
})

it("accepts a student's sixth parent", async () => {
	const { classId, student, newParent, joinClass } = await createJoinFixture()
	await Promise.all(range(4).map(() => createLinkedParent(classId, student.id)))

	await joinClass()

	expect(await readMembership(classId, newParent)).toMatchObject({ studentIds: [student.id] })
})

it("rejects a student's seventh parent without revealing the student's ID", async () => {
	const { classId, student, joinClass } = await createJoinFixture()
	await Promise.all(range(5).map(() => createLinkedParent(classId, student.id)))

	await expectFailure(joinClass(), "too-many-parents")
	await expect(joinClass()).rejects.not.toThrow(student.id)
})

it("accepts a parent's tenth child", async () => {
	const { classId, parent, joinClass } = await createJoinFixture()
	const students = await Promise.all(
		range(2, 11).map((number) => seedStudent(classId, { name: "Ben", number })),
	)

	await joinClass(parent, { students })

	expect((await readMembership(classId, parent)).studentIds).toHaveLength(10)
})

it("rejects a parent's eleventh child", async () => {
	const { classId, parent, joinClass } = await createJoinFixture()
	const students = await Promise.all(
		range(2, 12).map((number) => seedStudent(classId, { name: "Ben", number })),
	)

	await expectFailure(joinClass(parent, { students }), "too-many-children")
})

it("accepts a valid code after 9 failures in an hour", async () => {
	const { classId, code, newParent } = await createJoinFixture()
	await failCodeLookups(newParent, 9)

	expect(await resolveInviteCode(newParent.id, code, Date.now())).toBe(classId)
})

it("rejects even a valid code after 10 failures in an hour", async () => {
	const { newParent, joinClass } = await createJoinFixture()
	await failCodeLookups(newParent, 10)

	await expectFailure(joinClass(), "invite-rate-limited")
})

it("does not count failures older than an hour", async () => {
	const { classId, code, newParent } = await createJoinFixture()
	await failCodeLookups(newParent, 10, Date.now() - HOUR_MS)

	expect(await resolveInviteCode(newParent.id, code, Date.now())).toBe(classId)
})
