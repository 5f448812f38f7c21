import { seedInviteCode, seedParentLink, seedStudent } from "../../../dev/seed/builders/classes"
import { getParentLinkId } from "../../../domain/roster/parentLink"
import { createLinkedParent, createTestClass, markClassArchived } from "../../support/fixtures"
import { expectFailure, invokeCallable } from "../../support/invokeCallable"
import { readInviteCode, readMembership, readParentLinks } from "../../support/rosterFixtures"

/** The parent is confirmed for Minjun and unconfirmed for his sibling. */
async function createSiblingFixture() {
	const fixture = await createTestClass()
	const { classId, parent } = fixture
	const sibling = await seedStudent(classId, { name: "Minseo", number: 2 })
	await seedParentLink(classId, parent, sibling.id, { status: "unconfirmed" })
	return { ...fixture, sibling, parentScope: { classId, parentId: parent.id } }
}

describe("confirmParentLinks", () => {
	it("confirms only the listed links and ignores one that no longer exists", async () => {
		const { classId, teacher, parent, student, sibling } = await createSiblingFixture()
		const laterParent = await createLinkedParent(classId, sibling.id, { status: "unconfirmed" })
		const linkIds = [getParentLinkId(parent.id, sibling.id), "removed"]

		await invokeCallable(teacher, "confirmParentLinks", { classId, linkIds })

		expect((await readMembership(classId, parent)).confirmedStudentIds).toEqual([student.id, sibling.id])
		expect((await readMembership(classId, laterParent)).confirmedStudentIds).toEqual([])
	})
})

describe("unlinkParent", () => {
	it("removes one child and keeps the other", async () => {
		const { classId, teacher, parent, student, sibling, parentScope } = await createSiblingFixture()

		await invokeCallable(teacher, "unlinkParent", { ...parentScope, studentId: student.id })

		expect(await readMembership(classId, parent)).toMatchObject({
			studentIds: [sibling.id],
			confirmedStudentIds: [],
		})
	})

	it("lets a parent remove their last link, also on a retry", async () => {
		const { classId, parent, student } = await createTestClass()
		const input = { classId, parentId: parent.id, studentId: student.id }

		await invokeCallable(parent, "unlinkParent", input)
		await invokeCallable(parent, "unlinkParent", input)

		expect(await readMembership(classId, parent)).toBeUndefined()
	})

	it("rejects the student's other parent", async () => {
		const { classId, student, parentScope } = await createSiblingFixture()
		const otherParent = await createLinkedParent(classId, student.id)

		await expectFailure(
			invokeCallable(otherParent, "unlinkParent", { ...parentScope, studentId: student.id }),
			"permission-denied",
		)
	})

	it("rejects a parent in an archived class", async () => {
		const { classId, parent, student, parentScope } = await createSiblingFixture()
		await markClassArchived(classId)

		await expectFailure(
			invokeCallable(parent, "unlinkParent", { ...parentScope, studentId: student.id }),
			"class-archived",
		)
	})
})

describe("blockParent", () => {
	it("removes every link of the account", async () => {
		const { classId, teacher, parent, parentScope } = await createSiblingFixture()

		await invokeCallable(teacher, "blockParent", parentScope)

		expect(await readParentLinks(classId)).toEqual([])
		expect(await readMembership(classId, parent)).toBeUndefined()
	})

	it("renews the code once when the request is sent twice", async () => {
		const { classId, teacher, parentScope } = await createSiblingFixture()
		const previousCode = await seedInviteCode(classId)

		await invokeCallable(teacher, "blockParent", parentScope)
		const renewedCode = await readInviteCode(classId)
		await invokeCallable(teacher, "blockParent", parentScope)

		expect(renewedCode).not.toBe(previousCode)
		expect(await readInviteCode(classId)).toBe(renewedCode)
	})

	it("keeps the account blocked when its archived child is restored", async () => {
		const { classId, teacher, parent, student, parentScope } = await createSiblingFixture()
		await invokeCallable(teacher, "archiveStudent", { classId, studentId: student.id })
		await invokeCallable(teacher, "blockParent", parentScope)

		await invokeCallable(teacher, "restoreStudent", { classId, studentId: student.id })

		expect(await readMembership(classId, parent)).toBeUndefined()
	})

	it("rejects the new code until the account is unblocked", async () => {
		const { classId, teacher, parent, parentScope } = await createSiblingFixture()
		await invokeCallable(teacher, "blockParent", parentScope)
		const code = await readInviteCode(classId)
		await expectFailure(invokeCallable(parent, "previewClass", { code }), "account-blocked")

		await invokeCallable(teacher, "unblockParent", parentScope)

		expect(await invokeCallable(parent, "previewClass", { code })).toMatchObject({ id: classId })
	})
})
