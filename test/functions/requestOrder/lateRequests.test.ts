import { randomUUID } from "node:crypto"
import { buildCampaign } from "../../../dev/seed/builders/campaignFields"
import { seedArticle } from "../../../dev/seed/builders/education"
import { seedNotice } from "../../../dev/seed/builders/notices"
import { buildAwardRequest, seedPointAwards } from "../../../dev/seed/builders/points"
import { getParentLinkId } from "../../../domain/roster/parentLink"
import { HOUR_MS } from "../../../domain/time"
import { firestore, getClassCollection } from "../../../functions/src/admin"
import { deleteExpiredRequestTimes } from "../../../functions/src/requestOrder/requestOrder"
import { createFormFixture } from "../../support/correspondenceFixtures"
import { createOperator, readAll } from "../../support/fixtures"
import { expectFailure, invokeCallable } from "../../support/invokeCallable"
import { readStudents } from "../../support/rosterFixtures"

const YES = { values: ["Yes"] }
const NO = { values: ["No"] }
const EARLIER = { requestedAt: 1000 }
const LATER = { requestedAt: 2000 }

describe("submitResponse", () => {
	let fixture

	beforeEach(async () => {
		fixture = await createFormFixture()
	})

	function submitAnswer({ parent, studentId }, fields, requestTime) {
		return invokeCallable(parent, "submitResponse", {
			...fixture.buildRequest(studentId, fields),
			...requestTime,
		})
	}

	async function readAnswer() {
		return (await fixture.readResponse(fixture.family)).answers[0].value
	}

	it("keeps the later answer when an earlier one arrives after it", async () => {
		await submitAnswer(fixture.family, NO, LATER)

		await expect(submitAnswer(fixture.family, YES, EARLIER)).rejects.toMatchObject({
			details: { reason: "request-superseded", latestRequestedAt: 2000 },
		})

		expect(await readAnswer()).toBe("No")
	})

	it("rejects a late answer although the other parent has answered since", async () => {
		await submitAnswer(fixture.family, NO, LATER)
		await submitAnswer(await fixture.addSecondParent(), NO, LATER)

		await expectFailure(submitAnswer(fixture.family, YES, EARLIER), "request-superseded")
	})

	it.each([
		["a later answer", EARLIER, LATER],
		["an answer after one without a time", {}, EARLIER],
		["an answer without a time", LATER, {}],
	])("accepts %s", async (_label, firstTime, secondTime) => {
		await submitAnswer(fixture.family, NO, firstTime)

		await submitAnswer(fixture.family, YES, secondTime)

		expect(await readAnswer()).toBe("Yes")
	})

	it("does not compare the clocks of two accounts", async () => {
		await submitAnswer(fixture.family, NO, LATER)

		await submitAnswer(await fixture.addSecondParent(), YES, EARLIER)

		expect(await readAnswer()).toBe("Yes")
	})

	it("acknowledges an attempt that arrives after its own retry", async () => {
		const { parent, studentId } = fixture.family
		const request = fixture.buildRequest(studentId, YES)
		await invokeCallable(parent, "submitResponse", { ...request, ...LATER })

		await invokeCallable(parent, "submitResponse", { ...request, ...EARLIER })

		expect(await fixture.readRevisions()).toHaveLength(1)
	})
})

/** Each resolves with an account and a function that builds an input for every callable on one target. */
const TARGETS = {
	async response({ family, buildRequest, submit }) {
		await submit(family, NO)
		return [family.parent, () => buildRequest(family.studentId, YES)]
	},
	draft: ({ teacher, classId, form }) => [
		teacher,
		() => ({ classId, correspondenceId: "draft", content: form, isPublishing: false }),
	],
	form({ teacher, scope, form }) {
		const amendment = { opensAt: null, dueAt: form.dueAt, addedSlots: [], capacities: [] }
		return [teacher, () => ({ ...scope, amendment, isReopening: true })]
	},
	student({ teacher, classId, family: { studentId } }) {
		const details = { name: "Min", number: 1 }
		return [teacher, () => ({ classId, studentId, ...details, students: [{ id: studentId, ...details }] })]
	},
	link({ classId, family: { parent, studentId } }) {
		const selection = { target: { classId }, students: [{ name: "Minjun", number: 1 }], relation: "mother" }
		return [parent, () => ({ classId, parentId: parent.id, studentId, ...selection })]
	},
	class({ teacher, classId }) {
		const details = { name: "4-1", school: "Hillside", grade: 4, year: 2027 }
		return [teacher, () => ({ classId, details, timeZone: "UTC" })]
	},
	async notice({ teacher, classId }) {
		const noticeId = await seedNotice(classId)
		return [teacher, () => ({ classId, noticeId, isPinned: true })]
	},
	async award({ teacher, classId, family }) {
		const award = buildAwardRequest(classId, { studentIds: [family.studentId] })
		await invokeCallable(teacher, "awardPoints", award)
		return [teacher, () => ({ ...award, changes: { shared: true } })]
	},
	async article() {
		const article = await seedArticle({ status: "draft" })
		return [await createOperator(), () => ({ ...article, articleId: article.id })]
	},
	async campaign() {
		const operator = await createOperator()
		const input = { ...buildCampaign(), campaignId: randomUUID(), isLaunching: false, state: "launched" }
		await invokeCallable(operator, "saveCampaign", input)
		return [operator, () => input]
	},
}

it.each([
	["withdrawResponse", "submitResponse", "response"],
	["submitResponse", "withdrawResponse", "response"],
	["saveCorrespondence", "saveCorrespondence", "draft"],
	["saveCorrespondence", "deleteCorrespondence", "draft"],
	["deleteCorrespondence", "saveCorrespondence", "draft"],
	["amendCorrespondence", "closeCorrespondence", "form"],
	["closeCorrespondence", "amendCorrespondence", "form"],
	["addStudents", "updateStudent", "student"],
	["archiveStudent", "restoreStudent", "student"],
	["unlinkParent", "joinClass", "link"],
	["createClass", "createClass", "class"],
	["archiveClass", "restoreClass", "class"],
	["createTransferCode", "cancelTransferCode", "class"],
	["cancelTransferCode", "createTransferCode", "class"],
	["setNoticePinned", "setNoticePinned", "notice"],
	["updatePointEntries", "updatePointEntries", "award"],
	["deletePointEntries", "updatePointEntries", "award"],
	["saveArticle", "saveArticle", "article"],
	["deleteArticle", "saveArticle", "article"],
	["saveCampaign", "deleteCampaign", "campaign"],
	["setCampaignState", "saveCampaign", "campaign"],
])("rejects %s when it arrives after a later %s", async (earlierName, laterName, targetName) => {
	const [account, buildInput] = await TARGETS[targetName](await createFormFixture())
	await invokeCallable(account, laterName, { ...buildInput(), ...LATER })

	await expectFailure(
		invokeCallable(account, earlierName, { ...buildInput(), ...EARLIER }),
		"request-superseded",
	)
})

it.each(["unlinkParent", "blockParent"])(
	"voids no answer when %s arrives after a later confirmation",
	async (name) => {
		const { classId, teacher, family, submit, readResponse } = await createFormFixture()
		const { parent, studentId } = family
		await submit(family, YES)
		await invokeCallable(teacher, "confirmParentLinks", {
			classId,
			linkIds: [getParentLinkId(parent.id, studentId)],
			...LATER,
		})

		await expectFailure(
			invokeCallable(teacher, name, { classId, parentId: parent.id, studentId, ...EARLIER }),
			"request-superseded",
		)

		expect(await readResponse(family)).toMatchObject({ kind: "submission" })
	},
)

it("accepts an earlier request for another target", async () => {
	const { classId, teacher, family, otherFamily } = await createFormFixture()
	await invokeCallable(teacher, "archiveStudent", { classId, studentId: family.studentId, ...LATER })

	await invokeCallable(teacher, "archiveStudent", { classId, studentId: otherFamily.studentId, ...EARLIER })

	expect(await readStudents(classId)).toMatchObject([{ archived: true }, { archived: true }])
})

it("accepts an earlier correction of another student's entry in the same award", async () => {
	const { classId, teacher, family, otherFamily } = await createFormFixture()
	const [award] = await seedPointAwards(classId, [
		{ studentIds: [family.studentId, otherFamily.studentId], shared: true },
	])
	const correction = { ...award, changes: { shared: false } }
	await invokeCallable(teacher, "updatePointEntries", {
		...correction,
		studentIds: [family.studentId],
		...LATER,
	})

	await invokeCallable(teacher, "updatePointEntries", {
		...correction,
		studentIds: [otherFamily.studentId],
		...EARLIER,
	})

	expect(await readAll(getClassCollection(classId, "pointEntries"))).toMatchObject([
		{ shared: false },
		{ shared: false },
	])
})

it("deletes only expired request times", async () => {
	const [expiredRef, currentRef] = [
		firestore.collection("requestTimes").doc(),
		firestore.collection("requestTimes").doc(),
	]
	await expiredRef.set({ expiresAt: new Date(Date.now() - 1) })
	await currentRef.set({ expiresAt: new Date(Date.now() + HOUR_MS) })

	await deleteExpiredRequestTimes(Date.now())

	expect((await firestore.getAll(expiredRef, currentRef)).map(({ exists }) => exists)).toEqual([false, true])
})
