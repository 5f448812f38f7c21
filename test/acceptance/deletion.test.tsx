import { screen, waitFor } from "@testing-library/react-native"
import { createLinkedParent, createTestClass } from "../support/fixtures"
import { pressButton, renderAppAs } from "../support/renderApp"

it("acceptance 12: a parent requests deletion, is signed out and disappears from the roster", async () => {
	const { classId, teacher, student, parent } = await createTestClass()
	await createLinkedParent(classId, student.id, { name: "Daeho Kim", relation: "father" })
	const studentPath = `/classes/${classId}/roster/students/${student.id}`
	await renderAppAs(teacher, studentPath)
	await screen.findByText(/Sora Kim/)

	const device = await renderAppAs(parent)
	await pressButton("Settings")
	await pressButton("Delete my data")
	await screen.findByText("What stays")
	await pressButton("Delete my data")
	await pressButton("Delete for good")

	await screen.findByText("Your data is hidden and will be erased within 30 days")
	expect(await screen.findByRole("button", { name: "I'm a parent" })).toBeOnTheScreen()
	await waitFor(async () => expect(await device.storage.getAllKeys()).toEqual([]))

	await renderAppAs(teacher, studentPath)
	await screen.findByText(/Daeho Kim/)
	expect(screen.queryByText(/Sora Kim/)).toBeNull()
})
