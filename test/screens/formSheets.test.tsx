import { act, fireEvent, screen } from "@testing-library/react-native"
import { seedPointAwards } from "../../dev/seed/builders/points"
import { createTestClass } from "../support/fixtures"
import { fillField, pressButton, renderAppAs } from "../support/renderApp"

async function openSheet(subpath, buttonName) {
	const { classId, teacher, student } = await createTestClass()
	await seedPointAwards(classId, [{ studentIds: [student.id] }])
	await renderAppAs(teacher, `/classes/${classId}/${subpath}`)
	await pressButton(buttonName)
}

/** The event that Modal receives for Android Back and for Escape. */
function pressSystemBack() {
	return act(async () => fireEvent(screen.getByRole("button", { name: "Close" }), "requestClose"))
}

describe.each([
	["subject", "notes/lists", "Add a subject", "Subject"],
	["preset", "points/settings", /New preset/, "Reason"],
	["group", "points/settings", /New group/, "Group name"],
	["award", "points/history", /Teamwork/, "Reason"],
])("the %s sheet", (_noun, subpath, buttonName, label) => {
	beforeEach(() => openSheet(subpath, buttonName))

	it("closes on Back when nothing has changed", async () => {
		await pressSystemBack()

		expect(screen.queryAllByRole("button", { name: "Close" }).length).toBe(0)
	})

	it("asks before Back discards typed text", async () => {
		await fillField(label, "Music")

		await pressSystemBack()

		expect(screen.getByText("Discard your changes?")).toBeOnTheScreen()
	})
})

describe("the discard confirmation", () => {
	beforeEach(async () => {
		await openSheet("notes/lists", "Add a subject")
		await fillField("Subject", "Music")
		await pressButton("Close")
	})

	it.each([
		["Keep editing", () => pressButton("Keep editing")],
		["Back", pressSystemBack],
	])("returns to the typed text on %s", async (_name, cancelDiscard) => {
		await cancelDiscard()

		expect(screen.getByLabelText("Subject")).toHaveDisplayValue("Music")
	})

	it("asks again after a cancellation", async () => {
		await pressButton("Keep editing")

		await pressButton("Close")

		expect(screen.getByText("Discard your changes?")).toBeOnTheScreen()
	})

	it("closes the sheet on Discard changes", async () => {
		await pressButton("Discard changes")

		expect(screen.queryAllByRole("button", { name: "Close" }).length).toBe(0)
	})
})
