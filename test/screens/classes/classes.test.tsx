import { screen } from "@testing-library/react-native"
import { range } from "es-toolkit"
import { seedClass, seedInviteCode, seedStudent } from "../../../dev/seed/builders/classes"
import { seedNotice } from "../../../dev/seed/builders/notices"
import { createDevice } from "../../support/device/testDevice"
import { buildAccount, createParent, createTeacher, createTestClass } from "../../support/fixtures"
import { fillField, pressButton, pressControl, renderApp, renderAppAs } from "../../support/renderApp"
import { readMembership } from "../../support/rosterFixtures"
import { signInThroughScreens } from "../../support/signInThroughScreens"

async function joinFromLink(parent, classId, studentLabel) {
	const device = await renderAppAs(parent, `/join/${await seedInviteCode(classId)}`)
	await pressButton("Continue")
	await pressControl("checkbox", studentLabel)
	await pressControl("radio", "Mother")
	const earlierRequests = [...device.permissions.requestedNames]
	await pressButton("Join class")
	await screen.findByText("No notices yet")
	return { earlierRequests, requests: device.permissions.requestedNames }
}

it("takes a new teacher from Create class through a pasted list to the class home", async () => {
	const { permissions } = await renderAppAs(await createTeacher(), "/create-class")
	await fillField("Class name", "3-2")
	await fillField("School", "Riverside")
	await pressControl("radio", "3")
	expect(permissions.requestedNames).toEqual([])

	await pressButton("Create class")
	await fillField(
		"Paste your class list",
		range(1, 29)
			.map((number) => `${number}. Kim ${number}`)
			.join("\n"),
	)
	await pressButton("Preview")
	await pressButton("Add 28 students")

	expect(await screen.findByText("28 students")).toBeOnTheScreen()
	expect(permissions.requestedNames).toEqual(["notifications"])
})

it("opens an invitation's link with the code filled in after sign-in", async () => {
	await renderApp(createDevice(buildAccount("parent", "Alex Morgan")), "/join/K7M4QX")

	await signInThroughScreens("parent")

	expect(await screen.findByDisplayValue("K7M4QX")).toBeOnTheScreen()
})

it("asks for notifications only after the first class is joined", async () => {
	const { classId } = await createTestClass()

	expect(await joinFromLink(await createParent(), classId, "Minjun")).toEqual({
		earlierRequests: [],
		requests: ["notifications"],
	})
})

it("offers notifications on a device that did not join the class", async () => {
	const { parent } = await createTestClass()
	const { permissions } = await renderAppAs(parent)

	await pressButton("Turn on")

	expect(permissions.requestedNames).toEqual(["notifications"])
	expect(screen.queryAllByText("Turn on").length).toBe(0)
})

it("tells students with the same name apart by number", async () => {
	const { classId } = await createTestClass()
	const duplicateNameStudent = await seedStudent(classId, { name: "Minjun", number: 14 })
	const parent = await createParent()

	await joinFromLink(parent, classId, "Minjun (No. 14)")

	expect((await readMembership(classId, parent)).studentIds).toEqual([duplicateNameStudent.id])
})

it("adds a sibling without a code", async () => {
	const { classId, parent, student } = await createTestClass()
	const sibling = await seedStudent(classId, { name: "Minseo", number: 2 })
	await renderAppAs(parent, `/classes/${classId}/children`)

	await pressButton("Add a sibling in this class")
	await pressControl("checkbox", "Minseo")
	await pressButton("Save")

	await screen.findByText("Waiting")
	expect((await readMembership(classId, parent)).studentIds).toEqual([student.id, sibling.id])
})

it("replaces a wrong pick with the right child", async () => {
	const { classId, parent } = await createTestClass()
	const child = await seedStudent(classId, { name: "Minseo", number: 2 })
	await renderAppAs(parent, `/classes/${classId}/children`)

	await pressButton("Minjun is not my child")
	await pressButton("Pick the right child")
	await pressControl("checkbox", "Minseo")
	await pressButton("Save")

	await screen.findByText("Waiting")
	expect((await readMembership(classId, parent)).studentIds).toEqual([child.id])
})

it("returns to the class list when a parent removes their only child", async () => {
	const { classId, parent } = await createTestClass()
	await renderAppAs(parent, `/classes/${classId}/children`)

	await pressButton("Minjun is not my child")
	await pressButton("Remove and leave the class")

	expect(await screen.findByText("No classes yet")).toBeOnTheScreen()
})

it("shows the unread count on a parent's class card", async () => {
	const { classId, parent } = await createTestClass()
	await Promise.all([seedNotice(classId), seedNotice(classId)])

	await renderAppAs(parent)

	expect(await screen.findByText("2 new notices")).toBeOnTheScreen()
})

it("lists an archived class under Past classes", async () => {
	const teacher = await createTeacher()
	await seedClass(teacher, { name: "2-1", archived: true })

	await renderAppAs(teacher)

	expect(await screen.findByText("Class 2-1")).toBeOnTheScreen()
	expect(screen.getByText("Past classes")).toBeOnTheScreen()
	expect(screen.getByText("No current classes")).toBeOnTheScreen()
})

it("shows an edited class in its settings", async () => {
	const { classId, teacher } = await createTestClass()
	await renderAppAs(teacher, `/classes/${classId}/settings`)

	await pressButton("Edit class")
	await fillField("School", "Hillside")
	await pressControl("radio", "K")
	await pressButton("Save changes")

	expect(await screen.findByText("Kindergarten")).toBeOnTheScreen()
	expect(screen.getByText("Hillside")).toBeOnTheScreen()
})
