import { screen } from "@testing-library/react-native"
import { seedParentLink, seedStudent } from "../../../dev/seed/builders/classes"
import { seedCorrespondence } from "../../../dev/seed/builders/correspondence"
import { DAY_MS, HOUR_MS } from "../../../domain/time"
import { AFTERSCHOOL, CONSULTATION, createFormFixture } from "../../support/correspondenceFixtures"
import { drawOnSignaturePad } from "../../support/drawOnSignaturePad"
import { createTestClass } from "../../support/fixtures"
import {
	fillField,
	pressButton,
	pressControl,
	renderAppAs,
	restartApp,
	setIsOnline,
} from "../../support/renderApp"
import { waitUntil } from "../../support/waitUntil"

it("lists the unanswered forms of every class under To do, soonest first", async () => {
	const { classId, family } = await createFormFixture({ signatureRequired: true })
	await seedCorrespondence(classId, { title: "Answered" }, [
		{ studentId: family.studentId, author: family.parent },
	])
	const secondClassId = (await createTestClass()).classId
	await seedParentLink(
		secondClassId,
		family.parent,
		(await seedStudent(secondClassId, { name: "Yuna", number: 2 })).id,
	)
	await seedCorrespondence(secondClassId, { ...CONSULTATION, dueAt: Date.now() + DAY_MS })

	await renderAppAs(family.parent)

	await waitUntil(() =>
		expect(screen.getAllByText(/ for (Minjun|Yuna)$/).map((text) => text.props.children)).toEqual([
			"Pick a time for Yuna",
			"Sign for Minjun",
		]),
	)
})

it("opens a blank form for the other twin after a submission", async () => {
	const { classId, path, family, otherFamily } = await createFormFixture()
	await seedParentLink(classId, family.parent, otherFamily.studentId)
	await renderAppAs(family.parent, path)
	await pressControl("radio", "Yes")

	await pressButton("Submit")

	expect(await screen.findByText(/^For Ben/)).toBeOnTheScreen()
	expect(await screen.findByRole("radio", { name: "Yes" })).not.toBeChecked()
})

it("submits the strokes that remain after Undo", async () => {
	const { path, family, readRevisions } = await createFormFixture({ questions: [], signatureRequired: true })
	await renderAppAs(family.parent, path)
	await drawOnSignaturePad()
	await drawOnSignaturePad([
		{ x: 200, y: 50 },
		{ x: 900, y: -20 },
	])
	await drawOnSignaturePad([{ x: 300, y: 50 }])

	await pressButton("Undo")
	await pressButton("Submit")

	await screen.findByText("Submitted for Minjun")
	expect((await readRevisions())[0].signature.strokes).toEqual(["40,100 90,40 140,100", "200,50 600,0"])
})

it("empties the pad on Clear", async () => {
	const { path, family } = await createFormFixture({ signatureRequired: true })
	await renderAppAs(family.parent, path)
	await drawOnSignaturePad()

	await pressButton("Clear")

	expect(screen.getByLabelText("Signature pad, empty")).toBeOnTheScreen()
})

it("keeps a typed name while the pad is shown", async () => {
	const { path, family } = await createFormFixture({ signatureRequired: true })
	await renderAppAs(family.parent, path)
	await pressButton("Type my name instead")
	await fillField("Your full name", "Sora Kim")

	await pressButton("Draw my signature instead")
	await pressButton("Type my name instead")

	expect(screen.getByLabelText("Your full name")).toHaveDisplayValue("Sora Kim")
})

it("puts a typed signature, the time zone and the hash in the PDF receipt", async () => {
	const { path, family, readRevisions } = await createFormFixture({ questions: [], signatureRequired: true })
	const { sharing } = await renderAppAs(family.parent, path)
	await pressButton("Type my name instead")
	await fillField("Your full name", "김소라")
	await pressButton("Submit")

	await pressButton("Save receipt as PDF")

	const [{ contentHash }] = await readRevisions()
	expect(sharing.sharePdf.mock.calls[0][0].html).toMatch(
		new RegExp(`Signed by Sora Kim, mother.*Asia/Seoul.*${contentHash}.*김소라.*Typed signature`, "s"),
	)
})

it("keeps the answers and the signature after an offline restart, with Submit disabled", async () => {
	const { path, family } = await createFormFixture({ signatureRequired: true })
	const device = await renderAppAs(family.parent, path)
	await pressControl("radio", "No")
	await drawOnSignaturePad()
	await setIsOnline(device, false)

	await restartApp(device, path)

	expect(await screen.findByLabelText("Signature pad, signed")).toBeOnTheScreen()
	expect(screen.getByRole("radio", { name: "No" })).toBeChecked()
	expect(screen.getByRole("button", { name: "Submit" })).toBeDisabled()
})

it("tells the second parent that submitting replaces an answer, without showing it", async () => {
	const { path, family, addSecondParent, submit } = await createFormFixture()
	await submit(family, { values: ["Yes"] })

	await renderAppAs((await addSecondParent()).parent, path)

	expect(
		await screen.findByText("If you submit, your answer replaces theirs, and they are told."),
	).toBeOnTheScreen()
	expect(screen.getByRole("radio", { name: "Yes" })).not.toBeChecked()
})

it("keeps a receipt of the earlier answer after a change", async () => {
	const { path, family, submit } = await createFormFixture(CONSULTATION)
	await submit(family, { slotId: "slot-1" })
	await renderAppAs(family.parent, path)
	await pressButton("Change answer")
	await pressControl("radio", "Tue, Jan 20, 3:30 PM")
	await pressButton("Submit · Tue 3:30 PM")

	await pressButton(/Submitted by Sora Kim/)

	expect(await screen.findByText("This answer no longer counts")).toBeOnTheScreen()
	expect(screen.getByText("Tue, Jan 20, 3:00 PM")).toBeOnTheScreen()
})

describe("Keep my current answer", () => {
	beforeEach(async () => {
		const { path, family, submit } = await createFormFixture()
		await submit(family, { values: ["Yes"] })
		await renderAppAs(family.parent, path)
		await pressButton("Change answer")
	})

	it("asks before it discards a change", async () => {
		await pressControl("radio", "No")

		await pressButton("Keep my current answer")

		expect(screen.getByText("Discard your changes?")).toBeOnTheScreen()
	})

	it("closes an unchanged form at once", async () => {
		await pressButton("Keep my current answer")

		expect(screen.getByText("Change answer")).toBeOnTheScreen()
	})
})

it("offers the slot again after a withdrawal", async () => {
	const { path, family, submit } = await createFormFixture(CONSULTATION)
	await submit(family, { slotId: "slot-1" })
	await renderAppAs(family.parent, path)

	await pressButton("Withdraw answer")
	await pressButton("Withdraw")

	expect(
		await screen.findByRole("radio", { name: "Tue, Jan 20, 3:00 PM", disabled: false }),
	).not.toBeChecked()
})

it("exports a booked consultation as a calendar file", async () => {
	const { path, family, submit } = await createFormFixture(CONSULTATION)
	await submit(family, { slotId: "slot-2" })
	const { sharing, deviceFiles } = await renderAppAs(family.parent, path)

	await pressButton("Add to calendar")

	await waitUntil(() => expect(sharing.shareFile).toHaveBeenCalled())
	expect(deviceFiles.getContent(sharing.shareFile.mock.calls[0][0].uri).toString().split("\r\n")).toEqual(
		expect.arrayContaining([
			"SUMMARY:Spring consultations: Minjun",
			"DTSTART:20990120T061500Z",
			"DTEND:20990120T063000Z",
		]),
	)
})

it("disables a course as soon as another family takes its last seat", async () => {
	const { path, family, otherFamily, submit } = await createFormFixture(AFTERSCHOOL)
	await renderAppAs(family.parent, path)
	await screen.findByText("1 left")

	await submit(otherFamily, { courseIds: ["robotics"] })

	await screen.findByText("Full")
	expect(screen.getByRole("checkbox", { name: /Robotics/ })).toBeDisabled()
})

it("keeps the chosen courses when applications are not open yet", async () => {
	const { path, family } = await createFormFixture({ ...AFTERSCHOOL, opensAt: Date.now() + HOUR_MS })
	await renderAppAs(family.parent, path)
	await pressControl("checkbox", /Art/)

	await pressButton("Submit")

	expect(await screen.findByText(/^Applications aren't open yet/)).toBeOnTheScreen()
	expect(screen.getByRole("checkbox", { name: /Art/ })).toBeChecked()
})

it("opens the chat tab from a closed form", async () => {
	const { path, family } = await createFormFixture({ status: "closed" })
	await renderAppAs(family.parent, path)

	await pressButton("Open chat")

	expect(await screen.findByRole("tab", { name: "Chat" })).toBeSelected()
})

it("says once that To do may be incomplete when two classes' forms are not saved on an offline device", async () => {
	const { parent } = await createTestClass()
	const { classId } = await createTestClass()
	await seedParentLink(classId, parent, (await seedStudent(classId, { name: "Yuna", number: 2 })).id)
	const device = await renderAppAs(parent)
	await waitUntil(() => expect(screen.getAllByText("Class 3-2")).toHaveLength(2))
	await setIsOnline(device, false)
	await device.storage.multiRemove(
		(await device.storage.getAllKeys()).filter((key) => key.includes('"status":"open"')),
	)

	await restartApp(device)

	expect(await screen.findByText("Some forms may be missing from To do")).toBeOnTheScreen()
})
