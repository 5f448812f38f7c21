import { seedCorrespondence } from "../../../dev/seed/builders/correspondence"
import { getClassCollection } from "../../../functions/src/admin"
import {
	closeOpenCorrespondence,
	confirmParentResponses,
	releaseStudentBookings,
	voidParentResponses,
} from "../../../functions/src/correspondence/lifecycle"
import { AFTERSCHOOL, CONSULTATION, createFormFixture } from "../../support/correspondenceFixtures"
import { readAll } from "../../support/fixtures"

function voidResponses(classId, { parent, studentId }, isIncludingClosedForms = false) {
	return voidParentResponses({ classId, parentId: parent.id, studentId, isIncludingClosedForms })
}

describe("voidParentResponses", () => {
	it("releases the seat once when it runs twice", async () => {
		const { classId, family, otherFamily, submit, readForm } = await createFormFixture(AFTERSCHOOL)
		await submit(family, { courseIds: ["art"] })
		await submit(otherFamily, { courseIds: ["art"] })

		await Promise.all([voidResponses(classId, family), voidResponses(classId, family)])

		expect((await readForm()).courses[1].taken).toBe(1)
	})

	it("does not restore the other parent's older answer", async () => {
		const { classId, family, addSecondParent, submit, readStatus, readBookedSlotIds } =
			await createFormFixture(CONSULTATION)
		const father = await addSecondParent()
		await submit(family, { slotId: "slot-1" })
		await submit(father, { slotId: "slot-2" })

		await voidResponses(classId, father)

		expect(await readStatus(family)).toBeUndefined()
		expect(await readBookedSlotIds()).toEqual([])
	})

	it("keeps the other parent's newer answer and removes the voided parent's choices", async () => {
		const { classId, family, addSecondParent, submit, readResponse } = await createFormFixture()
		const father = await addSecondParent("unconfirmed")
		await submit(father, { values: ["No"] })
		await submit(family, { values: ["Yes"] })

		await voidResponses(classId, father)

		expect(await readResponse(family)).toMatchObject({
			kind: "submission",
			parentChoices: [{ parentId: family.parent.id }],
		})
	})

	it.each([
		["submission", false],
		["void", true],
	])(
		"leaves a closed form's response as a %s when isIncludingClosedForms is %s",
		async (kind, isIncludingClosedForms) => {
			const { classId, family, submit, readResponse } = await createFormFixture()
			await submit(family, { values: ["Yes"] })
			await closeOpenCorrespondence(classId)

			await voidResponses(classId, family, isIncludingClosedForms)

			expect((await readResponse(family)).kind).toBe(kind)
		},
	)
})

it("confirmParentResponses confirms the response and its status", async () => {
	const { classId, addSecondParent, submit, readResponse, readStatus } = await createFormFixture()
	const father = await addSecondParent("unconfirmed")
	await submit(father, { values: ["Yes"] })

	await confirmParentResponses({ classId, parentId: father.parent.id, studentId: father.studentId })

	expect([await readResponse(father), await readStatus(father)]).toMatchObject([
		{ isConfirmed: true },
		{ isConfirmed: true },
	])
})

describe("releaseStudentBookings", () => {
	it("frees that student's slot only", async () => {
		const { classId, family, otherFamily, submit, recordPaper, readBookedSlotIds } =
			await createFormFixture(CONSULTATION)
		await recordPaper(family, { slotId: "slot-1" })
		await submit(otherFamily, { slotId: "slot-2" })

		await releaseStudentBookings({ classId, studentId: family.studentId })

		expect(await readBookedSlotIds()).toEqual(["slot-2"])
	})

	it("leaves no choices for the other parent's later answer to differ from", async () => {
		const { classId, family, addSecondParent, submit, readResponse } = await createFormFixture(CONSULTATION)
		const father = await addSecondParent()
		await submit(family, { slotId: "slot-1" })
		await releaseStudentBookings({ classId, studentId: family.studentId })

		await submit(father, { slotId: "slot-2" })

		expect((await readResponse(family)).parentChoices).toMatchObject([{ parentId: father.parent.id }])
	})

	it("keeps an answer that holds no booking", async () => {
		const { classId, family, submit, readResponse } = await createFormFixture()
		await submit(family, { values: ["Yes"] })

		await releaseStudentBookings({ classId, studentId: family.studentId })

		expect((await readResponse(family)).kind).toBe("submission")
	})
})

it("closeOpenCorrespondence closes open forms and keeps drafts private", async () => {
	const { classId } = await createFormFixture()
	await seedCorrespondence(classId, { status: "draft" })

	await closeOpenCorrespondence(classId)

	const forms = await readAll(getClassCollection(classId, "correspondence").orderBy("status"))
	expect(forms.map((form) => form.status)).toEqual(["closed", "draft"])
})
