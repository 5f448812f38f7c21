import { screen, waitFor } from "@testing-library/react-native"
import { seedClass, seedStudent } from "../../../dev/seed/builders/classes"
import { seedNotice } from "../../../dev/seed/builders/notices"
import { seedTransferCode } from "../../../dev/seed/builders/transfers"
import { createDevice } from "../../support/device/testDevice"
import { createParent, createTeacher, createTestClass } from "../../support/fixtures"
import { invokeCallable } from "../../support/invokeCallable"
import {
	fillField,
	pressButton,
	renderApp,
	renderAppAs,
	restartApp,
	setIsOnline,
} from "../../support/renderApp"
import { readStudents } from "../../support/rosterFixtures"

const TRANSFER_CODE_PATTERN = /^[A-Z0-9]{8}$/

async function saveNoteOffline(device) {
	await fillField("Note", "Counts to 100.")
	await setIsOnline(device, false)
	await pressButton("Save note")
}

it("purges an archived student after a confirmation", async () => {
	const { classId, teacher } = await createTestClass()
	await seedStudent(classId, { name: "Oscar", number: 2, archived: true })
	await renderAppAs(teacher, `/classes/${classId}/roster/archived`)

	await pressButton("Erase Oscar")
	await screen.findByText("Erase Oscar for good?")
	expect(await readStudents(classId)).toHaveLength(2)
	await pressButton("Erase for good")

	await screen.findByText("Student erased")
	await screen.findByText("No archived students")
	expect(await readStudents(classId)).toMatchObject([{ name: "Minjun" }])
})

it("lists an archived class under Past classes", async () => {
	const { classId, teacher } = await createTestClass()
	await renderAppAs(teacher, `/classes/${classId}/settings`)

	await pressButton(/Archive class/)
	await screen.findByText("Archive Class 3-2?")
	await pressButton("Archive class")
	await screen.findByText("Read-only for everyone")
	await pressButton("Back")

	expect(await screen.findByText("Past classes")).toBeOnTheScreen()
})

it("restores an archived class", async () => {
	const { classId, teacher } = await createTestClass()
	await invokeCallable(teacher, "archiveClass", { classId })
	await renderAppAs(teacher, `/classes/${classId}/settings`)

	await pressButton("Restore class")

	await screen.findByText("Class restored")
	expect(await screen.findByText("Edit class")).toBeOnTheScreen()
})

describe("class transfer", () => {
	it("creates and cancels a code", async () => {
		const { classId, teacher } = await createTestClass()
		await renderAppAs(teacher, `/classes/${classId}/settings`)

		await pressButton(/Transfer class/)
		await pressButton("Create transfer code")
		await screen.findByText(TRANSFER_CODE_PATTERN)
		await pressButton("Cancel transfer")

		await screen.findByText("Transfer cancelled")
		await screen.findByRole("button", { name: "Create transfer code" })
		expect(screen.queryByText(TRANSFER_CODE_PATTERN)).toBeNull()
	})

	it("opens the class for the teacher who enters its code", async () => {
		const { classId } = await createTestClass()
		await seedNotice(classId, { title: "Museum trip" })
		const code = await seedTransferCode(classId)
		await renderAppAs(await createTeacher("Mr. Osei"))

		await pressButton(/Take over a class/)
		await fillField("Transfer code", code.toLowerCase())
		await pressButton("Continue")
		await screen.findByText("Riverside Elementary · Ms. Park")
		await pressButton("Take over class")

		expect(await screen.findByText("Museum trip")).toBeOnTheScreen()
	})

	it("shows under the field that a code has expired", async () => {
		const code = await seedTransferCode((await createTestClass()).classId, { expiresAt: Date.now() - 1 })
		await renderAppAs(await createTeacher("Mr. Osei"), "/take-over-class")

		await fillField("Transfer code", code)
		await pressButton("Continue")

		expect(await screen.findByText(/This code has expired/)).toBeOnTheScreen()
	})

	it("closes the class on the first teacher's screen", async () => {
		const { classId, teacher } = await createTestClass()
		const code = await seedTransferCode(classId)
		await renderAppAs(teacher, `/classes/${classId}/settings/transfer`)
		await screen.findByText(code)

		await invokeCallable(await createTeacher("Mr. Osei"), "acceptTransfer", { classId, code })

		expect(await screen.findByText("You don't teach this class")).toBeOnTheScreen()
	})
})

it("warns of unsent items only in the settings of their own class", async () => {
	const { classId, teacher, student } = await createTestClass()
	const otherSettingsPath = `/classes/${await seedClass(teacher, { name: "1-4" })}/settings`
	const device = await renderAppAs(teacher, otherSettingsPath)
	await screen.findByText("Transfer class")
	await restartApp(device, `/classes/${classId}/notes/new?studentId=${student.id}`)
	await saveNoteOffline(device)

	await restartApp(device, `/classes/${classId}/settings`)
	await screen.findByText("1 item hasn't been sent")
	await restartApp(device, otherSettingsPath)

	await screen.findByText("Transfer class")
	expect(screen.queryAllByText("1 item hasn't been sent").length).toBe(0)
})

describe("a note that is queued when its class is transferred", () => {
	let device

	beforeEach(async () => {
		const { classId, teacher, student } = await createTestClass()
		device = await renderAppAs(teacher, `/classes/${classId}/notes/new?studentId=${student.id}`)
		await saveNoteOffline(device)
		const code = await seedTransferCode(classId)
		await invokeCallable(await createTeacher("Mr. Osei"), "acceptTransfer", { classId, code })
		await restartApp(device)
		await setIsOnline(device, true)
		await screen.findByText("1 item couldn't be sent")
		await pressButton("View")
	})

	it("stays readable, with Retry and Discard", async () => {
		expect(await screen.findByText("Counts to 100.")).toBeOnTheScreen()
		expect(screen.getAllByRole("button", { name: /^(Retry|Discard)$/ })).toHaveLength(2)
	})

	it("leaves the device on Discard all", async () => {
		await pressButton("Discard all")
		await pressButton("Discard 1 item")

		await screen.findByText("Nothing left here")
		expect([...device.storage.entries.values()].join()).not.toContain("Counts to 100.")
	})
})

describe("Delete my data", () => {
	it("leads a teacher to each class, and deletes once the class is archived", async () => {
		const { teacher } = await createTestClass()
		await renderAppAs(teacher, "/settings/delete-data")
		expect(await screen.findByRole("button", { name: "Delete my data" })).toBeDisabled()

		await screen.findByText("Transfer or archive it")
		await pressButton(/Transfer or archive it/)
		await pressButton(/Archive class/)
		await screen.findByText("Archive Class 3-2?")
		await pressButton("Archive class")
		await screen.findByText("Read-only for everyone")
		await pressButton("Back")
		await pressButton("Delete my data")
		await screen.findByText("Your account and 1 archived class will be erased. This can't be undone.")
		await pressButton("Delete for good")

		await screen.findByText(/Your data is hidden/)
		expect(await screen.findByRole("button", { name: "I'm a teacher" })).toBeOnTheScreen()
	})

	it("is disabled offline", async () => {
		const device = await renderAppAs(await createParent(), "/settings/delete-data")
		await screen.findByText("What goes")

		await setIsOnline(device, false)

		expect(screen.getByRole("button", { name: "Delete my data" })).toBeDisabled()
	})

	it("signs out and wipes the account's other device", async () => {
		const { parent } = await createTestClass()
		const otherDevice = await renderAppAs(parent)
		await screen.findByText("Class 3-2")

		await invokeCallable(parent, "requestAccountDeletion", {})

		await screen.findByRole("button", { name: "I'm a parent" })
		await waitFor(async () => expect(await otherDevice.storage.getAllKeys()).toEqual([]))
	})

	it("explains why the account cannot sign in before its purge", async () => {
		const parent = await createParent()
		await invokeCallable(parent, "requestAccountDeletion", {})
		await renderApp(createDevice(parent))

		await pressButton("I'm a parent")
		await pressButton("Continue with Kakao")

		expect(await screen.findByText(/This account's data is being erased/)).toBeOnTheScreen()
	})
})
