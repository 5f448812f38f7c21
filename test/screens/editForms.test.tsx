import { act, cleanupAsync, renderHook, screen } from "@testing-library/react-native"
import { disableNetwork } from "firebase/firestore"
import { Provider } from "react-redux"
import { seedNote } from "../../dev/seed/builders/notes"
import { seedRecord } from "../../dev/seed/builders/records"
import { seedTermComment } from "../../dev/seed/builders/reports"
import { getClassCollection, getClassRef } from "../../functions/src/admin"
import { getCorrespondenceRef } from "../../functions/src/correspondence/references"
import { useInitialResult } from "../../hooks/useInitialResult"
import { createAppStore } from "../../store/createAppStore"
import { createFormFixture } from "../support/correspondenceFixtures"
import { createDevice, restartDevice } from "../support/device/testDevice"
import { createTestClass } from "../support/fixtures"
import { fillField, pressButton, renderApp, renderAppAs, restartApp } from "../support/renderApp"

async function createEditableNote({ classId, student }) {
	const { id } = await seedNote(classId, { studentId: student.id, text: "Counts to 100." })
	return { subpath: `notes/${id}/edit`, reference: getClassCollection(classId, "progressNotes").doc(id) }
}

async function createEditableRecord({ classId, student }) {
	const { id } = await seedRecord(classId, { studentIds: [student.id] })
	return { subpath: `records/${id}/edit`, reference: getClassCollection(classId, "classRecords").doc(id) }
}

function getEditableStudent({ classId, student: { id } }) {
	return { subpath: `roster/edit/${id}`, reference: getClassCollection(classId, "students").doc(id) }
}

function getEditableClass({ classId }) {
	return { subpath: "settings/edit", reference: getClassRef(classId) }
}

describe("after an edit on another device", () => {
	it.each([
		["note", createEditableNote, "Note", "text"],
		["record", createEditableRecord, "What happened?", "text"],
		["student", getEditableStudent, "Name", "name"],
		["class", getEditableClass, "Class name", "name"],
	])("starts the %s form from the server's value", async (_noun, getItem, label, fieldName) => {
		const fixture = await createTestClass()
		const { subpath, reference } = await getItem(fixture)
		const path = `/classes/${fixture.classId}/${subpath}`
		const device = await renderAppAs(fixture.teacher, path)
		await screen.findByLabelText(label)
		await cleanupAsync()
		await reference.update({ [fieldName]: "Newer" })

		await restartApp(device, path)

		expect(await screen.findByLabelText(label)).toHaveDisplayValue("Newer")
	})

	it("offers no term comment for editing before the server has answered", async () => {
		const { classId, teacher, student } = await createTestClass()
		const path = `/classes/${classId}/reports/${student.id}/comment`
		await seedTermComment(classId, { studentId: student.id })
		const device = await renderAppAs(teacher, path)
		await screen.findByLabelText("Comment for Minjun")
		await cleanupAsync()
		await restartDevice(device)
		await disableNetwork(device.firestore)

		await renderApp(device, path)

		await screen.findByText("Class 3-2 · 1/1 written")
		expect(screen.queryAllByLabelText("Comment for Minjun").length).toBe(0)
	})

	it("starts a form's amendment from the server's due date", async () => {
		const { teacher, path, scope } = await createFormFixture()
		const device = await renderAppAs(teacher, `${path}/amend`)
		await screen.findByText("Due date")
		await cleanupAsync()
		await getCorrespondenceRef(scope).update({ dueAt: new Date(Date.UTC(2099, 0, 10, 9)) })

		await restartApp(device, `${path}/amend`)

		expect(await screen.findByText("Jan 10, 2099, 6:00 PM")).toBeOnTheScreen()
	})
})

it("returns to the saved text when an abandoned edit is discarded", async () => {
	const fixture = await createTestClass()
	const path = `/classes/${fixture.classId}/${(await createEditableNote(fixture)).subpath}`
	const device = await renderAppAs(fixture.teacher, path)
	await fillField("Note", "Abandoned")
	await restartApp(device, path)

	await pressButton("Discard")
	await pressButton("Discard unsaved work")

	expect(await screen.findByDisplayValue("Counts to 100.")).toBeOnTheScreen()
})

describe("when the server does not answer", () => {
	afterEach(() => jest.useRealTimers())

	it("reports a timeout in place of the copy on disk", () => {
		const store = createAppStore(createDevice())
		jest.useFakeTimers()
		const { result } = renderHook(() => useInitialResult({ data: "Older", isLive: false, failure: null }), {
			wrapper: ({ children }) => <Provider store={store}>{children}</Provider>,
		})

		act(() => jest.advanceTimersByTime(15_000))

		expect(result.current).toMatchObject({ data: undefined, failure: { reason: "timeout" } })
	})
})
