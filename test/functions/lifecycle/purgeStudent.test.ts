import { seedStudent } from "../../../dev/seed/builders/classes"
import { seedNote } from "../../../dev/seed/builders/notes"
import { buildAwardRequest } from "../../../dev/seed/builders/points"
import { DAY_MS } from "../../../domain/time"
import { getClassCollection } from "../../../functions/src/admin"
import { resumeStudentPurges } from "../../../functions/src/lifecycle/purgeStudent"
import {
	createParent,
	createTeacher,
	createTestClass,
	markClassArchived,
	readAll,
} from "../../support/fixtures"
import { expectFailure, invokeCallable } from "../../support/invokeCallable"
import {
	filterDocuments,
	findRetainedDocuments,
	findUnrelatedChanges,
	listPaths,
	readDatabase,
} from "../../support/lifecycle/databaseScan"
import { createFilledClass } from "../../support/lifecycle/filledClass"
import {
	createFilledAccounts,
	listPersonalIds,
	listFileIds,
	selectFixtureDocuments,
} from "../../support/lifecycle/filledDatabase"
import { readInviteCode, readStudents } from "../../support/rosterFixtures"
import { waitUntil } from "../../support/waitUntil"

describe("a class after a student's purge", () => {
	let fixture, before, after, terms

	function getRetainedData(relativePath) {
		const path = `classes/${fixture.classId}/${relativePath}`
		return findRetainedDocuments(before, after, terms).find((document) => document.path === path).data
	}

	beforeAll(async () => {
		fixture = await createFilledClass(await createFilledAccounts())
		const { classId, teacher, student } = fixture
		const scope = { classId, studentId: student.id }
		const studentIds = [student.id]
		// Both send notifications that name the student.
		await invokeCallable(teacher, "awardPoints", buildAwardRequest(classId, { studentIds, shared: true }))
		const target = { code: await readInviteCode(classId) }
		await invokeCallable(await createParent(), "joinClass", {
			target,
			students: [student],
			relation: "guardian",
		})
		await invokeCallable(teacher, "archiveStudent", scope)
		before = selectFixtureDocuments(await readDatabase(), [classId])

		await invokeCallable(teacher, "purgeStudent", scope)
		await waitUntil(async () =>
			expect(await readAll(getClassCollection(classId, "studentPurges"))).toEqual([]),
		)

		after = await readDatabase()
		const fileIds = listFileIds(before, ({ itemId }) => itemId === "own")
		terms = [student.id, student.name, ...fileIds, ...listPersonalIds(before, student.id)]
	})

	it("has no trace of the student's ID, name or files", () => {
		expect(listPaths(filterDocuments(after, terms))).toEqual([])
	})

	it.each(["classRecords/group", "pointAwards/group", "studentGroups/group", "submissionSummaries/consent"])(
		"keeps %s for the classmate",
		(path) => {
			expect(getRetainedData(path).studentIds).toEqual([fixture.classmate.id])
		},
	)

	it("keeps the classmate's point total", () => {
		const summary = after.find(({ path }) =>
			path.startsWith(`classes/${fixture.classId}/classPointSummaries/`),
		)

		expect(summary.data.totals).toMatchObject([{ studentId: fixture.classmate.id, total: 3 }])
	})

	it("is otherwise unchanged, except for the released slot", () => {
		expect(listPaths(findUnrelatedChanges(before, after, terms))).toEqual([
			`classes/${fixture.classId}/correspondence/consultation`,
		])
	})
})

async function createArchivedStudent() {
	const fixture = await createTestClass()
	const { id } = await seedStudent(fixture.classId, { name: "Oscar", number: 2, archived: true })
	return { ...fixture, scope: { classId: fixture.classId, studentId: id } }
}

it("rejects a student who is not archived", async () => {
	const { classId, teacher, student } = await createTestClass()

	await expectFailure(
		invokeCallable(teacher, "purgeStudent", { classId, studentId: student.id }),
		"student-not-archived",
	)
})

it("rejects a parent and another teacher", async () => {
	const { parent, scope } = await createArchivedStudent()

	await expectFailure(invokeCallable(parent, "purgeStudent", scope), "permission-denied")
	await expectFailure(invokeCallable(await createTeacher(), "purgeStudent", scope), "permission-denied")
})

it("rejects a purge in an archived class", async () => {
	const { classId, teacher, scope } = await createArchivedStudent()
	await markClassArchived(classId)

	await expectFailure(invokeCallable(teacher, "purgeStudent", scope), "class-archived")
})

it("accepts a repeated request", async () => {
	const { classId, teacher, scope } = await createArchivedStudent()

	await invokeCallable(teacher, "purgeStudent", scope)
	await invokeCallable(teacher, "purgeStudent", scope)

	expect(await readStudents(classId)).toMatchObject([{ name: "Minjun" }])
})

it("completes an unfinished purge in the daily job", async () => {
	const { classId } = await createTestClass()
	await seedNote(classId, { studentId: "oscar" })
	await getClassCollection(classId, "studentPurges")
		.doc("oscar")
		.set({ classId, studentId: "oscar", requestedAt: new Date(Date.now() - DAY_MS) })

	await resumeStudentPurges(Date.now())

	expect(await readAll(getClassCollection(classId, "progressNotes"))).toEqual([])
})
