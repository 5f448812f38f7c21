import { screen } from "@testing-library/react-native"
import { seedCorrespondence } from "../../dev/seed/builders/correspondence"
import { buildTextQuestion } from "../../domain/correspondence/templates"
import { getCorrespondenceRef } from "../../functions/src/correspondence/references"
import { CONSULTATION, createFormFixture } from "../support/correspondenceFixtures"
import { drawOnSignaturePad } from "../support/drawOnSignaturePad"
import { createTestClass } from "../support/fixtures"
import { expectFailure } from "../support/invokeCallable"
import { fillField, pressButton, pressControl, renderAppAs } from "../support/renderApp"

it("acceptance 5: a blank pad is blocked, and the signed answer shows as 1/1 submitted", async () => {
	const { classId, teacher, parent } = await createTestClass()
	await seedCorrespondence(classId, { signatureRequired: true })
	await renderAppAs(parent, `/classes/${classId}/correspondence`)
	await pressButton(/Science museum trip/)
	await pressControl("radio", "Yes")

	await pressButton("Submit")
	expect(await screen.findByText("Please sign before you submit")).toBeOnTheScreen()

	await drawOnSignaturePad()
	await pressButton("Submit")
	expect(await screen.findByText("Signed by Sora Kim, mother")).toBeOnTheScreen()

	await renderAppAs(teacher, `/classes/${classId}/correspondence`)
	expect(await screen.findByText("1/1 submitted")).toBeOnTheScreen()
})

it("acceptance 6: the second parent to choose a slot sees Slot just taken, and loses nothing", async () => {
	const { path, family, otherFamily, submit, readResponse } = await createFormFixture({
		...CONSULTATION,
		questions: [buildTextQuestion("topics", "Topics?")],
		signatureRequired: true,
	})
	await renderAppAs(family.parent, path)
	await pressControl("radio", "Tue, Jan 20, 3:00 PM")
	await fillField("1. Topics?", "Reading at home")
	await drawOnSignaturePad()

	await submit(otherFamily, { slotId: "slot-1", signature: { kind: "typed", name: "Tom Hale" } })
	await pressButton(/^Submit/)
	expect(await screen.findByText("Slot just taken, choose another")).toBeOnTheScreen()

	await pressControl("radio", "Tue, Jan 20, 3:15 PM")
	await pressButton("Submit · Tue 3:15 PM")
	await screen.findByText("Signed by Sora Kim, mother")
	expect(await readResponse(family)).toMatchObject({
		slotId: "slot-2",
		answers: [{ value: "Reading at home" }],
	})
})

it("acceptance 7: a parent cannot submit after dueAt", async () => {
	const { scope, path, family, submit } = await createFormFixture()
	await renderAppAs(family.parent, path)
	await pressControl("radio", "Yes")

	await getCorrespondenceRef(scope).update({ dueAt: new Date(Date.now() - 60_000) })

	expect(await screen.findByText("This form is closed")).toBeOnTheScreen()
	expect(screen.queryByRole("button", { name: "Submit" })).toBeNull()
	await expectFailure(submit(family, { values: ["Yes"] }), "form-closed")
})
