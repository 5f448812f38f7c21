import { screen } from "@testing-library/react-native"
import { getClassCollection } from "../../functions/src/admin"
import { createTestClass, readAll } from "../support/fixtures"
import { pressButton, pressControl, renderApp, renderAppAs } from "../support/renderApp"
import { waitUntil } from "../support/waitUntil"

it("acceptance 11: +3 and −1 give a report total of 2 with both entries", async () => {
	const { classId, teacher, parent } = await createTestClass()
	const teacherDevice = await renderAppAs(teacher, `/classes/${classId}/points`)
	await pressControl("checkbox", "Minjun, 0 points")
	await pressButton("Increase points")
	await pressControl("switch", "Share with parents")
	await pressButton("Give +3 for Teamwork")
	await pressControl("checkbox", "Minjun, 3 points")
	await pressControl("radio", "Off task −1")
	await pressButton("Give −1 for Off task")
	await waitUntil(async () =>
		expect(await readAll(getClassCollection(classId, "pointEntries"))).toHaveLength(2),
	)

	await renderApp(teacherDevice, `/classes/${classId}/reports`)
	await pressButton(/Minjun/)

	expect(await screen.findByLabelText("Points: 2")).toBeOnTheScreen()
	expect(await screen.findByRole("switch", { name: "Share +3 for Teamwork" })).toBeChecked()
	expect(await screen.findByRole("switch", { name: "Share −1 for Off task" })).not.toBeChecked()

	await renderAppAs(parent, `/classes/${classId}/more`)

	expect(await screen.findByLabelText("Shared points: 3")).toBeOnTheScreen()
	expect(await screen.findByText("Teamwork")).toBeOnTheScreen()
	expect(screen.queryByText(/Off task|−1/, { includeHiddenElements: true })).toBeNull()
})
