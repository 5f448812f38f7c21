import { hash } from "node:crypto"
import { seedParentLink } from "../../../dev/seed/builders/classes"
import { HOUR_MS } from "../../../domain/time"
import { getClassCollection, getUserRef } from "../../../functions/src/admin"
import { getResponseRef } from "../../../functions/src/correspondence/references"
import { AFTERSCHOOL, createFormFixture } from "../../support/correspondenceFixtures"
import {
	createTeacher,
	markClassArchived,
	readNotificationTimes,
	readNotificationTitles,
} from "../../support/fixtures"
import { expectFailure, invokeCallable } from "../../support/invokeCallable"

const YES = { values: ["Yes"] }
const NO = { values: ["No"] }
const SIGNATURE = { kind: "drawn", strokes: ["10,10 200,90"] }

it("stores a revision with the signer, relation, strokes and the SHA-256 of the form and answers", async () => {
	const { form, family, buildRequest, readRevisions } = await createFormFixture({ signatureRequired: true })
	const signedContent = `{"correspondenceId":"${form.id}","studentId":"${family.studentId}","title":"Science museum trip","body":"","attachments":[],"questions":[{"prompt":"May your child join the trip?","options":["Yes","No"],"answer":["Yes"]}],"slot":null,"courses":[]}`

	await invokeCallable(
		family.parent,
		"submitResponse",
		buildRequest(family.studentId, { ...YES, signature: SIGNATURE }),
	)

	expect(await readRevisions()).toMatchObject([
		{
			kind: "submission",
			authorId: family.parent.id,
			authorName: "Sora Kim",
			relation: "mother",
			signature: SIGNATURE,
			contentHash: hash("sha256", signedContent),
		},
	])
})

it("ignores a replayed request after a newer submission", async () => {
	const { family, buildRequest, submit, readResponse } = await createFormFixture()
	const firstRequest = buildRequest(family.studentId, YES)
	await invokeCallable(family.parent, "submitResponse", firstRequest)
	await submit(family, NO)

	await invokeCallable(family.parent, "submitResponse", firstRequest)

	expect((await readResponse(family)).answers).toEqual([{ questionId: "consent", value: "No" }])
})

it.each([
	[
		"signature-required",
		"a blank pad",
		{ signatureRequired: true },
		{ ...YES, signature: { kind: "drawn", strokes: [] } },
	],
	[
		"signature-required",
		"one dot",
		{ signatureRequired: true },
		{ ...YES, signature: { kind: "drawn", strokes: ["9,9"] } },
	],
	["invalid-input", "an unknown option", {}, { values: ["Maybe"] }],
	["form-closed", "a form past dueAt", { dueAt: Date.now() }, YES],
	["form-closed", "a form that the teacher closed", { status: "closed" }, YES],
	["not-found", "a draft", { status: "draft" }, YES],
	[
		"form-not-open-yet",
		"a form before opensAt",
		{ ...AFTERSCHOOL, opensAt: Date.now() + HOUR_MS },
		{ courseIds: ["art"] },
	],
])("fails with %s for %s", async (reason, _title, form, fields) => {
	const { family, submit } = await createFormFixture(form)

	await expectFailure(submit(family, fields), reason)
})

describe("authorization", () => {
	it.each([
		["a classmate's parent", "permission-denied", ({ otherFamily }) => otherFamily.parent],
		["another class's teacher", "permission-denied", () => createTeacher()],
		["a signed-out caller", "unauthenticated", () => null],
	])("rejects %s", async (_title, reason, getActor) => {
		const fixture = await createFormFixture()
		const request = fixture.buildRequest(fixture.family.studentId, YES)

		await expectFailure(invokeCallable(await getActor(fixture), "submitResponse", request), reason)
	})

	it.each([
		["class-archived", ({ classId }) => markClassArchived(classId)],
		[
			"student-not-found",
			({ classId, family }) =>
				getClassCollection(classId, "students").doc(family.studentId).update({ archived: true }),
		],
		[
			"permission-denied",
			({ family }) => getUserRef(family.parent.id).update({ deletionRequestedAt: new Date() }),
		],
	])("fails with %s after access ends", async (reason, endAccess) => {
		const fixture = await createFormFixture()
		await endAccess(fixture)

		await expectFailure(fixture.submit(fixture.family, YES), reason)
	})
})

it("leaves one twin unanswered when the parent answers for the other", async () => {
	const { classId, family, otherFamily, submit, readStatus } = await createFormFixture()
	await seedParentLink(classId, family.parent, otherFamily.studentId)

	await submit(family, YES)

	expect(await readStatus(family)).toMatchObject({ parentId: family.parent.id })
	expect(await readStatus(otherFamily)).toBeUndefined()
})

describe("two parents", () => {
	it("keeps the latest submission and notifies the first signer only", async () => {
		const { family, addSecondParent, submit, readResponse } = await createFormFixture()
		const father = await addSecondParent()
		await submit(family, YES)

		await submit(father, NO)

		expect(await readResponse(family)).toMatchObject({
			parentId: father.parent.id,
			answers: [{ value: "No" }],
		})
		expect(await readNotificationTitles(family.parent)).toEqual(["Your answer for Minjun was replaced"])
		expect(await readNotificationTitles(father.parent)).toEqual([])
	})

	it("writes a replacement and its notification in one commit", async () => {
		const { scope, family, addSecondParent, submit } = await createFormFixture()
		await submit(family, YES)

		await submit(await addSecondParent(), NO)

		const response = await getResponseRef({ ...scope, studentId: family.studentId }).get()
		expect(await readNotificationTimes(family.parent)).toEqual([response.updateTime])
	})

	it("rejects an unconfirmed parent's replacement of another parent's answer", async () => {
		const { family, addSecondParent, submit } = await createFormFixture()
		await submit(family, YES)

		await expectFailure(submit(await addSecondParent("unconfirmed"), NO), "replacement-unconfirmed")
	})

	it("lets an unconfirmed parent change their own answer", async () => {
		const { addSecondParent, submit, readResponse } = await createFormFixture()
		const father = await addSecondParent("unconfirmed")
		await submit(father, YES)

		await submit(father, NO)

		expect(await readResponse(father)).toMatchObject({ isConfirmed: false, answers: [{ value: "No" }] })
	})
})

describe("paper", () => {
	it("records the teacher as the author, with no signature", async () => {
		const { family, recordPaper, readRevisions } = await createFormFixture({ signatureRequired: true })

		await recordPaper(family, { ...YES, signature: SIGNATURE })

		expect(await readRevisions()).toMatchObject([{ kind: "paper", authorName: "Ms. Park", signature: null }])
	})

	it("rejects an unconfirmed parent's replacement of a paper answer", async () => {
		const { family, addSecondParent, submit, recordPaper } = await createFormFixture()
		await recordPaper(family, YES)

		await expectFailure(submit(await addSecondParent("unconfirmed"), NO), "replacement-unconfirmed")
	})
})
