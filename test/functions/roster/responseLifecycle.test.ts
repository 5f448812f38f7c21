import { seedParentLink } from "../../../dev/seed/builders/classes"
import { seedCorrespondence } from "../../../dev/seed/builders/correspondence"
import { getParentLinkId } from "../../../domain/roster/parentLink"
import { DAY_MS } from "../../../domain/time"
import { getCorrespondenceRef, getResponseRef } from "../../../functions/src/correspondence/references"
import { createFormFixture } from "../../support/correspondenceFixtures"
import { createLinkedParent, createTestClass, readNotificationTitles } from "../../support/fixtures"
import { invokeCallable } from "../../support/invokeCallable"

/** A parent whose link has `status` and who has answered one form for each of `formOverrides`. */
async function createAnsweredFixture(status, formOverrides, submissionFields = {}) {
	const { classId, teacher, student } = await createTestClass()
	const studentId = student.id
	const author = await createLinkedParent(classId, studentId, { status })
	const submission = {
		studentId,
		author,
		values: ["Yes"],
		isConfirmed: status === "confirmed",
		...submissionFields,
	}
	const forms = await Promise.all(
		formOverrides.map((overrides) => seedCorrespondence(classId, overrides, [submission])),
	)
	const responseScopes = forms.map((form) => ({ classId, correspondenceId: form.id, studentId }))
	return { teacher, responseScopes, classId, studentId, parentId: author.id }
}

async function readResponseField(scope, field) {
	return (await getResponseRef(scope).get()).get(field)
}

it.each([
	["unlinkParent", "confirmed", "void"],
	["blockParent", "unconfirmed", "void"],
	["blockParent", "confirmed", "submission"],
])(
	"%s on a link with status %s voids the open form's answer and leaves the closed form's as %s",
	async (name, status, expectedKind) => {
		const { teacher, responseScopes, ...input } = await createAnsweredFixture(status, [
			{ status: "open" },
			{ status: "closed" },
		])

		await invokeCallable(teacher, name, input)

		expect(await readResponseField(responseScopes[0], "kind")).toBe("void")
		expect(await readResponseField(responseScopes[1], "kind")).toBe(expectedKind)
	},
)

it("voids a blocked parent's answer for an archived student", async () => {
	const { classId, teacher, family, otherFamily, submit, readResponse } = await createFormFixture()
	const secondPick = { parent: family.parent, studentId: otherFamily.studentId }
	await seedParentLink(classId, secondPick.parent, secondPick.studentId, { status: "unconfirmed" })
	await submit(secondPick, { values: ["Yes"] })
	await invokeCallable(teacher, "archiveStudent", { classId, studentId: secondPick.studentId })

	await invokeCallable(teacher, "blockParent", { classId, parentId: family.parent.id })

	expect((await readResponse(secondPick)).kind).toBe("void")
})

it("does not notify a blocked parent whose answer to a reopened form is replaced", async () => {
	const { classId, teacher, scope, family, submit, recordPaper } = await createFormFixture()
	await submit(family, { values: ["Yes"] })
	await getCorrespondenceRef(scope).update({ status: "closed" })
	await invokeCallable(teacher, "blockParent", { classId, parentId: family.parent.id })
	await getCorrespondenceRef(scope).update({ status: "open" })

	await recordPaper(family, { values: ["No"] })

	expect(await readNotificationTitles(family.parent)).toEqual([])
})

it("confirms a parent's answer with the link", async () => {
	const { teacher, responseScopes, classId, parentId, studentId } = await createAnsweredFixture(
		"unconfirmed",
		[{}],
	)

	await invokeCallable(teacher, "confirmParentLinks", {
		classId,
		linkIds: [getParentLinkId(parentId, studentId)],
	})

	expect(await readResponseField(responseScopes[0], "isConfirmed")).toBe(true)
})

it("releases an archived student's consultation slot", async () => {
	const slots = [{ id: "slot-1", startAt: Date.now() + 7 * DAY_MS, durationMin: 20, isBooked: false }]
	const { teacher, responseScopes, ...input } = await createAnsweredFixture(
		"confirmed",
		[{ type: "consultation", slots }],
		{ slotId: "slot-1" },
	)
	const formRef = getCorrespondenceRef(responseScopes[0])
	expect((await formRef.get()).get("slots")).toMatchObject([{ isBooked: true }])

	await invokeCallable(teacher, "archiveStudent", input)

	expect((await formRef.get()).get("slots")).toMatchObject([{ isBooked: false }])
})
