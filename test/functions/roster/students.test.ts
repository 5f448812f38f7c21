import { range } from "es-toolkit"
import { seedParentLink, seedStudent, seedStudents } from "../../../dev/seed/builders/classes"
import { getUserRef } from "../../../functions/src/admin"
import { updateStudent } from "../../../functions/src/roster/updateStudent"
import { createLinkedParent, createTestClass, markClassArchived } from "../../support/fixtures"
import { expectFailure, invokeCallable } from "../../support/invokeCallable"
import { readMembership, readParentLinks, readStudents } from "../../support/rosterFixtures"

const BEN = { id: "ben", name: "Ben", number: 2 }

function buildStudents(count) {
	return range(2, count + 2).map((number) => ({ id: `s${number}`, name: "Ben", number, archived: false }))
}

async function createRosterFixture() {
	const fixture = await createTestClass()
	const { classId, teacher, student } = fixture
	return {
		...fixture,
		addStudents: (students) => invokeCallable(teacher, "addStudents", { classId, students }),
		archiveStudent: () => invokeCallable(teacher, "archiveStudent", { classId, studentId: student.id }),
		restoreStudent: () => invokeCallable(teacher, "restoreStudent", { classId, studentId: student.id }),
	}
}

it.each([
	"addStudents",
	"archiveStudent",
	"restoreStudent",
	"confirmParentLinks",
	"blockParent",
	"unblockParent",
	"parseRosterFile",
])("%s rejects a parent of the class", async (name) => {
	const { classId, student, parent } = await createTestClass()
	const input = {
		classId,
		studentId: student.id,
		parentId: parent.id,
		students: [BEN],
		linkIds: ["link"],
		fileName: "a.csv",
		contentBase64: "QmVu",
	}

	await expectFailure(invokeCallable(parent, name, input), "permission-denied")
})

describe("addStudents", () => {
	it("adds a student once when the request is sent twice", async () => {
		const { classId, student, addStudents } = await createRosterFixture()

		await addStudents([BEN])
		await addStudents([BEN])

		expect(await readStudents(classId)).toEqual([student, { ...BEN, archived: false }])
	})

	it("adds nobody when one number is taken", async () => {
		const { classId, student, addStudents } = await createRosterFixture()

		await expectFailure(addStudents([BEN, { id: "luz", name: "Luz", number: 1 }]), "student-number-taken")

		expect(await readStudents(classId)).toEqual([student])
	})

	it("accepts the 100th student and rejects the 101st", async () => {
		const { addStudents } = await createRosterFixture()
		await addStudents(buildStudents(99))

		await expectFailure(addStudents([{ ...BEN, number: 101 }]), "class-full")
	})

	it("rejects an archived class", async () => {
		const { classId, addStudents } = await createRosterFixture()
		await markClassArchived(classId)

		await expectFailure(addStudents([BEN]), "class-archived")
	})
})

describe("updateStudent", () => {
	async function createUpdateFixture(classmateFields = {}) {
		const { classId, teacher, student } = await createTestClass()
		await seedStudent(classId, { ...BEN, ...classmateFields })
		// The handler runs in this process, because the emulator runs one request at a time.
		const runUpdate = ({ id: studentId, ...details }) =>
			updateStudent.run({ auth: { uid: teacher.id }, data: { classId, studentId, ...details } })
		return { classId, student, runUpdate }
	}

	it("stores a name and a number at their limits", async () => {
		const { classId, student, runUpdate } = await createUpdateFixture()
		const changedStudent = { ...student, name: "a".repeat(60), number: 999 }

		await runUpdate(changedStudent)

		expect(await readStudents(classId)).toContainEqual(changedStudent)
	})

	it.each([
		["a classmate's number", { number: 2 }, "student-number-taken"],
		["number 0", { number: 0 }, "invalid-input"],
		["number 1000", { number: 1000 }, "invalid-input"],
		["a 61-character name", { name: "a".repeat(61) }, "invalid-input"],
		["a missing student", { id: "absent" }, "student-not-found"],
	])("rejects %s", async (_label, changes, reason) => {
		const { student, runUpdate } = await createUpdateFixture()

		await expectFailure(runUpdate({ ...student, ...changes }), reason)
	})

	it("accepts an archived student's number", async () => {
		const { classId, student, runUpdate } = await createUpdateFixture({ archived: true })

		await runUpdate({ ...student, number: 2 })

		expect(await readStudents(classId)).toContainEqual({ ...student, number: 2 })
	})

	it("renames a student whose stored number is a duplicate", async () => {
		const { classId, student, runUpdate } = await createUpdateFixture({ number: 1 })

		await runUpdate({ ...student, name: "Min" })

		expect(await readStudents(classId)).toContainEqual({ ...student, name: "Min" })
	})

	it("gives a number to one of two concurrent requests", async () => {
		const { classId, student, runUpdate } = await createUpdateFixture()

		await Promise.allSettled([runUpdate({ ...student, number: 7 }), runUpdate({ ...BEN, number: 7 })])

		expect((await readStudents(classId)).filter(({ number }) => number === 7)).toHaveLength(1)
	})
})

describe("archiveStudent", () => {
	it("ends the access of the student's parents", async () => {
		const { classId, parent, archiveStudent } = await createRosterFixture()

		await archiveStudent()

		expect(await readStudents(classId)).toMatchObject([{ archived: true }])
		expect(await readParentLinks(classId)).toEqual([])
		expect(await readMembership(classId, parent)).toBeUndefined()
	})

	it("keeps a parent's access to a sibling", async () => {
		const { classId, parent, archiveStudent } = await createRosterFixture()
		await seedParentLink(classId, parent, (await seedStudent(classId, BEN)).id)

		await archiveStudent()

		expect(await readMembership(classId, parent)).toMatchObject({
			studentIds: ["ben"],
			confirmedStudentIds: ["ben"],
		})
	})
})

describe("restoreStudent", () => {
	it("restores each link with its status after a repeated archive", async () => {
		const { classId, student, parent, archiveStudent, restoreStudent } = await createRosterFixture()
		const unconfirmedParent = await createLinkedParent(classId, student.id, { status: "unconfirmed" })
		const links = await readParentLinks(classId)
		await archiveStudent()
		await archiveStudent()

		await restoreStudent()

		expect(await readStudents(classId)).toEqual([student])
		expect(await readParentLinks(classId)).toEqual(links)
		expect((await readMembership(classId, parent)).confirmedStudentIds).toEqual([student.id])
		expect((await readMembership(classId, unconfirmedParent)).confirmedStudentIds).toEqual([])
	})

	it("does not restore the link of a deleted account", async () => {
		const { classId, parent, archiveStudent, restoreStudent } = await createRosterFixture()
		await archiveStudent()
		await getUserRef(parent.id).update({ deletionRequestedAt: new Date() })

		await restoreStudent()

		expect(await readMembership(classId, parent)).toBeUndefined()
	})

	it("assigns the next number when the student's number was reused", async () => {
		const { classId, archiveStudent, restoreStudent } = await createRosterFixture()
		await archiveStudent()
		await seedStudent(classId, { name: "Ben", number: 1 })

		await restoreStudent()

		expect(await readStudents(classId)).toMatchObject([{ name: "Ben" }, { name: "Minjun", number: 2 }])
	})

	it("rejects a full class", async () => {
		const { classId, archiveStudent, restoreStudent } = await createRosterFixture()
		await archiveStudent()
		await seedStudents(classId, buildStudents(100))

		await expectFailure(restoreStudent(), "class-full")
	})
})
