import { screen } from "@testing-library/react-native"
import { seedInviteCode } from "../../dev/seed/builders/classes"
import { createDevice } from "../support/device/testDevice"
import { buildAccount, createParent, createTestClass } from "../support/fixtures"
import { fillField, pressButton, pressControl, renderApp, renderAppAs } from "../support/renderApp"
import { signInThroughScreens } from "../support/signInThroughScreens"

it("acceptance 1: a new teacher creates class 3-2, which appears with a 6-character code", async () => {
	await renderApp(createDevice(buildAccount("teacher", "Ms. Rivera")))
	await signInThroughScreens("teacher")
	await screen.findByText("No classes yet")

	await pressButton("Create class")
	await fillField("Class name", "3-2")
	await fillField("School", "Riverside Elementary")
	await pressControl("radio", "3")
	await pressButton("Create class")
	await pressButton("Later")
	await screen.findByText("Invite code")
	await pressButton("Back")

	expect(await screen.findByText(/^Code [A-Z0-9]{6}$/)).toBeOnTheScreen()
	expect(screen.getByText("Class 3-2")).toBeOnTheScreen()
})

it("acceptance 2: a parent signs in, enters the code and picks Minjun, and the class home opens", async () => {
	const code = await seedInviteCode((await createTestClass()).classId)
	await renderApp(createDevice(buildAccount("parent", "Daeho Kim")))
	await signInThroughScreens("parent")

	await pressButton("Join class")
	await fillField("Invite code", code)
	await pressButton("Continue")
	await pressControl("checkbox", "Minjun")
	await pressControl("radio", "Father")
	await pressButton("Join class")

	expect(await screen.findByRole("tab", { name: "Notices", selected: true })).toBeOnTheScreen()
	expect(screen.getByText("Class 3-2")).toBeOnTheScreen()
})

it('acceptance 3: a wrong code shows "Code not found"', async () => {
	await renderAppAs(await createParent())

	await pressButton("Join class")
	await fillField("Invite code", "ZZZ000")
	await pressButton("Continue")

	expect(await screen.findByText("Code not found")).toBeOnTheScreen()
})
