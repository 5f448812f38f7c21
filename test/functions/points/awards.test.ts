import { seedParentLink, seedStudent } from "../../../dev/seed/builders/classes"
import { buildAwardRequest, seedPointAwards } from "../../../dev/seed/builders/points"
import { DAY_MS } from "../../../domain/time"
import { getClassCollection } from "../../../functions/src/admin"
import { notifyOfSharedPoints } from "../../../functions/src/points/notifyOfSharedPoints"
import {
	createLinkedParent,
	createTeacher,
	createTestClass,
	markClassArchived,
	readAll,
	readNotifications,
} from "../../support/fixtures"
import { expectFailure, invokeCallable } from "../../support/invokeCallable"

let classId, teacher, student, parent

beforeEach(async () => {
	;({ classId, teacher, student, parent } = await createTestClass())
})

async function sendAward(fields = {}) {
	const award = buildAwardRequest(classId, { studentIds: [student.id], ...fields })
	await invokeCallable(teacher, "awardPoints", award)
	return award
}

function readCollection(name) {
	return readAll(getClassCollection(classId, name))
}

describe.each(["awardPoints", "revokeAward", "updatePointEntries", "deletePointEntries"])("%s", (name) => {
	const buildInput = () => ({ ...buildAwardRequest(classId, { studentIds: [student.id] }), changes: {} })

	it("denies the student's parent", () =>
		expectFailure(invokeCallable(parent, name, buildInput()), "permission-denied"))

	it("denies another teacher", async () =>
		expectFailure(invokeCallable(await createTeacher(), name, buildInput()), "permission-denied"))

	it("rejects an archived class", async () => {
		await markClassArchived(classId)

		await expectFailure(invokeCallable(teacher, name, buildInput()), "class-archived")
	})
})

describe("awarding", () => {
	it.each([{ amount: 0 }, { amount: 11 }, { reason: " " }, { studentIds: [] }])("rejects %j", (fields) =>
		expectFailure(sendAward(fields), "invalid-input"),
	)

	it("rejects an award without a student on the roster", () =>
		expectFailure(sendAward({ studentIds: ["unknown"] }), "student-not-found"))

	it("skips a student who was archived while the award was queued", async () => {
		const archivedStudent = await seedStudent(classId, { name: "Ben", number: 2, archived: true })

		await sendAward({ studentIds: [student.id, archivedStudent.id] })

		expect(await readCollection("pointEntries")).toMatchObject([{ studentId: student.id }])
	})

	it("awards a class of 100 students", async () => {
		const students = await Promise.all(
			Array.from({ length: 100 }, (_value, number) => seedStudent(classId, { name: "Student", number })),
		)

		await sendAward({ studentIds: students.map(({ id }) => id), shared: true })

		expect(await readCollection("sharedPointSummaries")).toHaveLength(100)
	})

	it("does not share an unshared entry again on a replay", async () => {
		const award = await sendAward({ shared: true })
		await invokeCallable(teacher, "updatePointEntries", { ...award, changes: { shared: false } })

		await sendAward(award)

		expect(await readCollection("pointEntries")).toMatchObject([{ shared: false, sharedAt: null }])
	})
})

describe("undo", () => {
	it("leaves no entry of a group award", async () => {
		const classmate = await seedStudent(classId, { name: "Ben", number: 2 })
		const award = await sendAward({ studentIds: [student.id, classmate.id] })

		await invokeCallable(teacher, "revokeAward", award)

		expect(await readCollection("pointEntries")).toEqual([])
	})

	it("blocks an award that arrives after it", async () => {
		await invokeCallable(teacher, "revokeAward", { classId, awardId: "late" })

		await sendAward({ awardId: "late" })

		expect(await readCollection("pointEntries")).toEqual([])
	})

	it("rejects a later correction", async () => {
		const award = await sendAward()
		await invokeCallable(teacher, "revokeAward", award)

		await expectFailure(
			invokeCallable(teacher, "updatePointEntries", { ...award, changes: { amount: 2 } }),
			"not-found",
		)
	})
})

describe("the shared summary", () => {
	it("is not written by a private award", async () => {
		const summaryRef = getClassCollection(classId, "sharedPointSummaries").doc(student.id)
		await sendAward({ amount: 3, shared: true })
		const before = await summaryRef.get()

		await sendAward({ amount: -1, reason: "Off task" })

		const after = await summaryRef.get()
		expect(after.updateTime).toEqual(before.updateTime)
		expect(after.get("reasons")).toEqual([{ key: "Teamwork", earned: 3, deducted: 0 }])
	})

	it("keeps no trace of an unshared reason", async () => {
		const { awardId } = await sendAward({ shared: true })
		const award = await sendAward({ amount: -1, reason: "Off task", shared: true })

		await invokeCallable(teacher, "updatePointEntries", { ...award, changes: { shared: false } })

		expect(await readCollection("sharedPointSummaries")).toMatchObject([
			{ reasons: [{ key: "Teamwork" }], weeks: [{ deducted: 0 }], recentAwardIds: [awardId] },
		])
	})
})

describe("notifications", () => {
	it("sends one for two shared awards on one day, without their text", async () => {
		await sendAward({ shared: true })
		await sendAward({ shared: true })

		expect(await readNotifications(parent)).toMatchObject([
			{
				title: "Points update · Class 3-2",
				body: "See what's new for Minjun.",
				path: `/classes/${classId}/more?studentId=${student.id}`,
			},
		])
	})

	it("sends another on the next day", async () => {
		const tomorrowMs = Date.now() + DAY_MS
		await sendAward({ shared: true })

		await notifyOfSharedPoints(
			{ id: classId, name: "3-2", teacherId: teacher.id, timeZone: "Asia/Seoul" },
			[{ studentId: student.id, sharedAt: tomorrowMs }],
			tomorrowMs,
		)

		expect(await readNotifications(parent)).toHaveLength(2)
	})

	it("sends one for each sibling", async () => {
		const sibling = await seedStudent(classId, { name: "Yuna", number: 2 })
		await seedParentLink(classId, parent, sibling.id)

		await sendAward({ studentIds: [student.id, sibling.id], shared: true })

		expect(await readNotifications(parent)).toHaveLength(2)
	})

	it("sends none for a private award", async () => {
		await sendAward()

		expect(await readNotifications(parent)).toEqual([])
	})

	it("sends one when a private entry is shared later", async () => {
		await invokeCallable(teacher, "updatePointEntries", { ...(await sendAward()), changes: { shared: true } })

		expect(await readNotifications(parent)).toHaveLength(1)
	})

	it("sends none for a correction of an entry shared on an earlier day", async () => {
		const [award] = await seedPointAwards(classId, [
			{ studentIds: [student.id], shared: true, awardedAt: Date.now() - 2 * DAY_MS },
		])

		await invokeCallable(teacher, "updatePointEntries", { ...award, changes: { amount: 2 } })

		expect(await readNotifications(parent)).toEqual([])
	})

	it("sends none to an unconfirmed parent", async () => {
		const unconfirmedParent = await createLinkedParent(classId, student.id, { status: "unconfirmed" })

		await sendAward({ shared: true })

		expect(await readNotifications(unconfirmedParent)).toEqual([])
	})
})
