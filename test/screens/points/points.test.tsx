import { act, fireEvent, screen, waitFor } from "@testing-library/react-native"
import { seedStudent } from "../../../dev/seed/builders/classes"
import { seedPointAwards, seedPointPreset } from "../../../dev/seed/builders/points"
import { resolvePresets } from "../../../domain/points/pointPreset"
import { DAY_MS } from "../../../domain/time"
import { getClassCollection } from "../../../functions/src/admin"
import { formatPoints } from "../../../helpers/formatPoints"
import { expectDocuments } from "../../support/expectDocuments"
import { createTestClass, markClassArchived, readAll } from "../../support/fixtures"
import {
	fillField,
	pressButton,
	pressControl,
	renderAppAs,
	restartApp,
	setIsOnline,
} from "../../support/renderApp"
import { waitUntil } from "../../support/waitUntil"

jest.mock("../../../helpers/formatPoints", () => require("../../support/formatPointsSpy"))

let classId, teacher, student, classmate, gridPath, entriesQuery

beforeEach(async () => {
	;({ classId, teacher, student } = await createTestClass())
	classmate = await seedStudent(classId, { name: "Ben", number: 2 })
	gridPath = `/classes/${classId}/points`
	entriesQuery = getClassCollection(classId, "pointEntries").orderBy("amount")
})

async function openGrid() {
	const device = await renderAppAs(teacher, gridPath)
	await screen.findByLabelText(/^Ben, /)
	return device
}

describe("grid", () => {
	it("renders one tile for a tap in a 60-student grid", async () => {
		await Promise.all(
			Array.from({ length: 58 }, (_value, index) =>
				seedStudent(classId, { name: `Student ${index}`, number: index + 3 }),
			),
		)
		await openGrid()
		expect(screen.getAllByLabelText(/, 0 points$/)).toHaveLength(60)
		formatPoints.mockClear()

		fireEvent.press(screen.getByLabelText("Ben, 0 points"))

		expect(formatPoints).toHaveBeenCalledTimes(1)
	})

	it("shows an offline award in the total at once and after a restart", async () => {
		const device = await openGrid()
		await setIsOnline(device, false)

		await pressControl("checkbox", "Ben, 0 points")
		await pressButton("Give +2 for Teamwork")

		expect(screen.getByLabelText("Ben, 2 points")).toBeOnTheScreen()
		await restartApp(device, gridPath)
		expect(await screen.findByLabelText("Ben, 2 points")).toBeOnTheScreen()
		await expectDocuments(entriesQuery, [])
	})

	it("undoes a sent class award with one tap, offline too", async () => {
		const device = await openGrid()
		await pressButton("Select all")
		await pressButton("Give +2 for Teamwork")
		await expectDocuments(entriesQuery, [{ shared: false }, { shared: false }])
		await setIsOnline(device, false)

		await pressButton("Undo")

		expect(screen.getAllByLabelText(/, 0 points$/)).toHaveLength(2)
		await setIsOnline(device, true)
		await expectDocuments(entriesQuery, [])
	})

	it("awards once for a double tap", async () => {
		await setIsOnline(await openGrid(), false)
		await pressControl("checkbox", "Ben, 0 points")
		const button = screen.getByLabelText("Give +2 for Teamwork")

		await act(async () => {
			fireEvent.press(button)
			fireEvent.press(button)
		})

		expect(screen.getByLabelText("Ben, 2 points")).toBeOnTheScreen()
	})

	it("requires a reason for a custom award", async () => {
		await openGrid()
		await pressControl("checkbox", "Ben, 0 points")
		await pressControl("radio", "Custom")
		await pressButton("Decrease points")
		await pressButton("Give −1")
		expect(screen.getByText("Enter a reason")).toBeOnTheScreen()

		await fillField("Reason", "Running indoors")
		await pressButton("Give −1")

		await expectDocuments(entriesQuery, [{ amount: -1, reason: "Running indoors", shared: false }])
	})

	async function typeCustomDeduction() {
		const device = await openGrid()
		await pressControl("checkbox", "Ben, 0 points")
		await pressControl("radio", "Custom")
		await fillField("Reason", "Running indoors")
		await pressButton("Decrease points")
		return device
	}

	it("keeps a custom reason and its amount when the screen closes", async () => {
		await restartApp(await typeCustomDeduction(), gridPath)

		await pressControl("checkbox", "Ben, 0 points")
		await pressButton("Give −1")

		await expectDocuments(entriesQuery, [{ amount: -1, reason: "Running indoors" }])
	})

	it("offers the first preset again after a custom award", async () => {
		await typeCustomDeduction()
		await pressButton("Give −1")

		await pressControl("checkbox", /^Ben, /)

		expect(screen.getByLabelText("Give +2 for Teamwork")).toBeOnTheScreen()
	})

	it("does not carry a shared preset's sharing over to a private preset", async () => {
		await seedPointPreset(classId, { ...resolvePresets([])[0], shared: true })
		await openGrid()
		await pressControl("checkbox", "Ben, 0 points")
		await screen.findByText("Parents will see this")

		await pressControl("radio", "Off task −1")

		expect(screen.getByText("Only you will see this")).toBeOnTheScreen()
	})

	it("leaves earlier weeks out of this week's totals", async () => {
		await seedPointAwards(classId, [
			{ studentIds: [classmate.id], amount: 5, awardedAt: Date.now() - 8 * DAY_MS },
			{ studentIds: [classmate.id], amount: 2 },
		])
		await openGrid()
		expect(screen.getByLabelText("Ben, 7 points")).toBeOnTheScreen()

		await pressControl("tab", "This week")

		expect(screen.getByLabelText("Ben, 2 points")).toBeOnTheScreen()
	})

	it("shows no total or deduction while totals are hidden", async () => {
		await openGrid()
		await pressButton("Hide totals")

		await pressControl("checkbox", "Ben")
		await pressControl("radio", "Off task −1")
		await pressButton("Give −1 for Off task")

		expect(screen.getByText("Points saved")).toBeOnTheScreen()
		expect(screen.queryByText(/−1|^0$/)).toBeNull()
	})

	it("saves the selection as a group that selects its students", async () => {
		await openGrid()
		await pressButton("Select all")
		await pressButton("Save as group")
		await fillField("Group name", "Otters")
		await pressButton("Save")
		await pressButton("Clear selection")

		await pressControl("checkbox", "Otters")

		expect(screen.getByText("2 students")).toBeOnTheScreen()
	})

	it("reports a rejected award", async () => {
		const device = await openGrid()
		await setIsOnline(device, false)
		await pressControl("checkbox", "Ben, 0 points")
		await pressButton("Give +2 for Teamwork")
		await markClassArchived(classId)

		await setIsOnline(device, true)

		expect(await screen.findByText("1 change not sent")).toBeOnTheScreen()
		expect(screen.getByLabelText("Ben, 0 points")).toBeOnTheScreen()
	})
})

it("saves a new preset with its icon, amount and sharing", async () => {
	await renderAppAs(teacher, `${gridPath}/settings`)
	await pressButton(/New preset/)
	await fillField("Reason", "Good idea")
	await pressButton("Increase points")
	await pressControl("switch", "Share with parents")
	await pressControl("radio", "Bulb")

	await pressButton("Save")

	await waitUntil(async () =>
		expect(await readAll(getClassCollection(classId, "pointPresets"))).toMatchObject([
			{ reason: "Good idea", amount: 2, shared: true, icon: "bulb" },
		]),
	)
})

describe("history", () => {
	beforeEach(async () => {
		await seedPointAwards(classId, [{ studentIds: [student.id, classmate.id], amount: 2 }])
		await renderAppAs(teacher, `${gridPath}/history`)
	})

	it("corrects a group award for one student", async () => {
		await pressButton(/Minjun and Ben/)
		await pressControl("radio", "Ben")
		await pressButton("Increase points")

		await pressButton("Save")

		await expectDocuments(entriesQuery, [
			{ studentId: student.id, amount: 2 },
			{ studentId: classmate.id, amount: 3 },
		])
	})

	it("shares a group award after a confirmation", async () => {
		await pressControl("switch", "Share +2 for Teamwork")
		await pressButton("Share points")

		await waitFor(() => expect(screen.getByLabelText("Share +2 for Teamwork")).toBeChecked())
	})

	it("deletes an award after a confirmation", async () => {
		await pressButton(/Minjun and Ben/)
		await pressButton("Delete")
		await pressButton("Delete points")

		expect(await screen.findByText("No points yet")).toBeOnTheScreen()
	})
})

it("lists a student with only a deduction as having no recognition", async () => {
	await seedPointAwards(classId, [{ studentIds: [student.id] }, { studentIds: [classmate.id], amount: -1 }])

	await renderAppAs(teacher, `${gridPath}/insights`)

	expect(await screen.findByText("Ben")).toBeOnTheScreen()
	expect(screen.queryByText("Minjun")).toBeNull()
})
