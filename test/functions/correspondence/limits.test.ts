import { range } from "es-toolkit"
import { buildChoiceQuestion, buildCourse, buildTextQuestion } from "../../../domain/correspondence/templates"
import { HOUR_MS } from "../../../domain/time"
import { createFormFixture, SLOTS } from "../../support/correspondenceFixtures"
import { expectFailure, invokeCallable } from "../../support/invokeCallable"

function buildSlot(id, index) {
	return { ...SLOTS[0], id, startAt: SLOTS[0].startAt + index * HOUR_MS }
}

describe.each([
	["questions", 50, (ids) => ({ questions: ids.map((id) => buildTextQuestion(id, id)) })],
	["options", 30, (ids) => ({ questions: [buildChoiceQuestion("question", "Which?", ids)] })],
	["slots", 200, (ids) => ({ type: "consultation", slots: ids.map(buildSlot) })],
	["courses", 50, (ids) => ({ type: "afterschool", courses: ids.map((id) => buildCourse(id, id, "", 5)) })],
])("a form's %s", (_name, maxCount, buildFields) => {
	const buildIds = (count) => range(count).map((index) => `id-${index}`)

	async function publishForm(fields) {
		const { teacher, scope, form, readForm } = await createFormFixture({ status: "draft" })
		const content = { ...form, ...fields }
		await invokeCallable(teacher, "saveCorrespondence", { ...scope, content, isPublishing: true })
		return readForm()
	}

	it(`accepts ${maxCount}`, async () => {
		expect(await publishForm(buildFields(buildIds(maxCount)))).toMatchObject({ status: "open" })
	})

	it(`rejects ${maxCount + 1}`, () =>
		expectFailure(publishForm(buildFields(buildIds(maxCount + 1))), "invalid-input"))
})

describe.each([
	[
		"characters in a text answer",
		{ questions: [buildTextQuestion("question", "Remarks?")] },
		(count) => ({ values: ["가".repeat(count)] }),
		"invalid-input",
	],
	[
		"points in a signature",
		{ questions: [], signatureRequired: true },
		(count) => ({ signature: { kind: "drawn", strokes: ["0,0" + " 90,90".repeat(count - 1)] } }),
		"signature-required",
	],
])("%s", (_name, formFields, buildFields, reason) => {
	it("accepts 5,000", async () => {
		const { family, submit, readRevisions } = await createFormFixture(formFields)

		await submit(family, buildFields(5000))

		expect(await readRevisions()).toHaveLength(1)
	})

	it("rejects 5,001", async () => {
		const { family, submit } = await createFormFixture(formFields)

		await expectFailure(submit(family, buildFields(5001)), reason)
	})
})
