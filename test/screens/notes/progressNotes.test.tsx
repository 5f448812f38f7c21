import { act, fireEvent, screen, waitFor } from "@testing-library/react-native"
import { range } from "es-toolkit"
import { disableNetwork, enableNetwork } from "firebase/firestore"
import { seedStudent } from "../../../dev/seed/builders/classes"
import { seedNote, seedNotes } from "../../../dev/seed/builders/notes"
import { getClassCollection } from "../../../functions/src/admin"
import { expectDocuments } from "../../support/expectDocuments"
import { createTestClass, markClassArchived } from "../../support/fixtures"
import {
	fillField,
	pickDateTime,
	pressButton,
	pressControl,
	renderAppAs,
	restartApp,
	setIsOnline,
} from "../../support/renderApp"

let classId, teacher, minjun, ben, listPath, notesQuery

beforeEach(async () => {
	const fixture = await createTestClass()
	classId = fixture.classId
	teacher = fixture.teacher
	minjun = fixture.student
	ben = await seedStudent(classId, { name: "Ben", number: 2 })
	listPath = `/classes/${classId}/notes`
	notesQuery = getClassCollection(classId, "progressNotes").orderBy("createdAt")
})

const openList = () => renderAppAs(teacher, listPath)
const openNewNote = () => renderAppAs(teacher, `${listPath}/new?studentId=${minjun.id}`)

async function chooseNoteAction(label) {
	await pressButton("Options for the note about Minjun")
	await pressButton(label)
}

it("queues a private note offline in three taps and sends it on reconnect", async () => {
	const device = await openList()
	await screen.findByText("No notes yet")
	await setIsOnline(device, false)

	await pressButton("New note")
	await pressControl("checkbox", "Ben")
	await fillField("Note", "Counts to 100.")
	await pressButton("Save note")
	await screen.findByText("Queued")
	await setIsOnline(device, true)

	await expectDocuments(notesQuery, [
		{ studentId: ben.id, area: "Reading", text: "Counts to 100.", shared: false },
	])
})

it("keeps the subject and resets sharing for the next student", async () => {
	await openNewNote()
	await pressControl("radio", "Math")
	await pressControl("switch", "Share with parents")
	await fillField("Note", "Minjun counts to 100.")

	await pressButton("Save and next")
	await screen.findByText("Ben")
	await pressButton("Needed some support.")
	await pressButton("Save note")

	await expectDocuments(notesQuery, [
		{ studentId: minjun.id, area: "Math", text: "Minjun counts to 100.", shared: true },
		{ studentId: ben.id, area: "Math", text: "Needed some support.", shared: false },
	])
})

it("queues one note for each student when Save is tapped twice", async () => {
	const device = await openList()
	await pressButton("Write a note")
	await pressControl("checkbox", "Everyone")
	await fillField("Note", "Finished the unit.")
	await setIsOnline(device, false)

	const saveButton = screen.getByRole("button", { name: "Save 2 notes" })
	await act(async () => range(2).forEach(() => fireEvent.press(saveButton)))

	expect(await screen.findAllByText("Queued")).toHaveLength(2)
	expect(
		screen
			.getAllByText(/^(Ben|Minjun)$/)
			.map((name) => name.props.children)
			.sort(),
	).toEqual(["Ben", "Minjun"])
})

it("shares a note for several students only once it names none of them", async () => {
	await openList()
	await pressButton("Write a note")
	await pressControl("checkbox", "Everyone")
	await fillField("Note", "Ben and Minjun need support.")
	await pressControl("switch", "Share with parents")

	await pressButton("Save 2 notes")
	await screen.findByText(/Your text names Minjun and Ben/)
	await pressButton("Edit the text")
	await fillField("Note", "Needs support.")
	await pressButton("Save 2 notes")

	await expectDocuments(notesQuery, [{ text: "Needs support." }, { text: "Needs support." }])
})

describe("a classmate's name in one student's note", () => {
	it("stops a new shared note", async () => {
		await openNewNote()
		await fillField("Note", "Minjun argued with Ben.")
		await pressControl("switch", "Share with parents")

		await pressButton("Save note")

		expect(await screen.findByText(/Your text names Ben,/)).toBeOnTheScreen()
	})

	it("stops the edit of a shared note", async () => {
		await seedNote(classId, { studentId: minjun.id, shared: true })
		await openList()
		await chooseNoteAction("Edit")
		await fillField("Note", "Argued with Ben.")

		await pressButton("Save changes")

		expect(await screen.findByText(/Your text names Ben,/)).toBeOnTheScreen()
	})

	it("is shared once the teacher states that it is not a name", async () => {
		await seedNote(classId, { studentId: minjun.id, text: "Drew Big Ben." })
		await openList()
		await chooseNoteAction("Share with parents")

		await pressButton(/It doesn't name a student/)

		await expectDocuments(notesQuery, [{ shared: true }])
	})
})

it("restores a draft with its student after a restart", async () => {
	const device = await openNewNote()
	await fillField("Note", "Half-written")

	await restartApp(device, `${listPath}/new`)

	expect(await screen.findByDisplayValue("Half-written")).toBeOnTheScreen()
	expect(screen.getByPlaceholderText("What did you notice about Minjun?")).toBeOnTheScreen()
})

it("keeps the text when the device cannot store the note", async () => {
	const device = await openNewNote()
	await fillField("Note", "Counts to 100.")
	device.storage.isFull = true

	await pressButton("Save note")

	await screen.findAllByText(/out of storage space/)
	expect(screen.getByDisplayValue("Counts to 100.")).toBeOnTheScreen()
})

it("saves an edited text, date and photo and leaves the note shared", async () => {
	await seedNote(classId, { studentId: minjun.id, shared: true })
	const device = await openList()
	device.mediaPicker.selectFile()

	await chooseNoteAction("Edit")
	await fillField("Note", "Read two pages.")
	await pickDateTime("Date", "2024-03-04T09:00")
	await pressButton("Gallery")
	await screen.findByText("Remove photo")
	await pressButton("Save changes")

	await expectDocuments(notesQuery, [
		{ text: "Read two pages.", date: "2024-03-04", photo: { kind: "photo" }, shared: true },
	])
})

it("restores a deleted note on Undo", async () => {
	const { id, text } = await seedNote(classId, { studentId: minjun.id, shared: true })
	await openList()
	await chooseNoteAction("Delete")
	await screen.findByText("No notes yet")

	await pressButton("Undo")

	await expectDocuments(notesQuery, [{ id, text, shared: true }])
})

it("restores a shared note that was deleted before a listener delivered it", async () => {
	const device = await openList()
	await pressButton("New note")
	await pressControl("checkbox", "Minjun")
	await fillField("Note", "Counts to 100.")
	await pressControl("switch", "Share with parents")
	await disableNetwork(device.firestore)
	await pressButton("Save note")
	await screen.findByLabelText("Options for the note about Minjun")
	await waitFor(() => expect(screen.queryAllByText("Sending").length).toBe(0))
	await chooseNoteAction("Delete")
	await enableNetwork(device.firestore)

	await pressButton("Undo")

	await screen.findByText("Note restored")
	await expectDocuments(notesQuery, [{ text: "Counts to 100.", shared: true }])
})

it("unshares a note that moves to another student", async () => {
	await seedNote(classId, { studentId: minjun.id, shared: true })
	await openList()

	await chooseNoteAction("Move to another student")
	await pressControl("radio", "Ben")
	await pressButton("Move to Ben")

	await expectDocuments(notesQuery, [{ studentId: ben.id, shared: false }])
})

it("finds a note beyond the first page, ignoring case and accents", async () => {
	const oldNote = { studentId: ben.id, text: "Ran the class Café.", date: "2024-03-04" }
	await seedNotes(classId, [oldNote, ...range(21).map(() => ({ studentId: minjun.id, text: "Recent" }))])
	await openList()

	await fillField("Search notes", "cafe")

	expect(await screen.findByText("Ran the class Café.")).toBeOnTheScreen()
	expect(screen.queryAllByText("Recent").length).toBe(0)
})

it("filters by student and subject", async () => {
	await seedNotes(classId, [
		{ studentId: ben.id, area: "Math", text: "Note 1" },
		{ studentId: ben.id, area: "Reading", text: "Note 2" },
		{ studentId: minjun.id, area: "Math", text: "Note 3" },
	])
	await openList()

	await pressButton("All students")
	await pressControl("radio", "Ben")
	await pressButton("All subjects")
	await pressControl("radio", "Math")

	await waitFor(() => expect(screen.getByText(/^Note \d/)).toHaveTextContent("Note 1"))
})

it("hides the notes of an archived student, even when they fill the first page", async () => {
	const leo = await seedStudent(classId, { name: "Leo", number: 3, archived: true })
	const oldNote = { studentId: ben.id, text: "Still here", date: "2024-03-04" }
	await seedNotes(classId, [oldNote, ...range(20).map(() => ({ studentId: leo.id, text: "Archived" }))])

	await openList()

	expect(await screen.findByText("Still here")).toBeOnTheScreen()
	expect(screen.queryAllByText("Archived").length).toBe(0)
})

it("covers a student with a note that starts from the coverage table", async () => {
	await seedNotes(classId, [
		{ studentId: minjun.id },
		{ studentId: ben.id, area: "Science", date: "2024-03-04" },
	])
	await openList()
	await pressControl("tab", "Coverage")
	await screen.findByText("1 student has no note in the last three weeks")

	// At the preset's font scale of 2, Science is on the second page.
	await pressButton("Next subjects")
	await pressButton("Ben, Science: no recent note")
	await fillField("Note", "Sorted the magnets.")
	await pressButton("Save note")

	expect(await screen.findByLabelText("Ben, Science: has a recent note")).toBeOnTheScreen()
})

it("offers a subject that the teacher adds while writing", async () => {
	await openNewNote()
	await fillField("Note", "Kept the beat.")

	await pressButton("Edit subjects")
	await pressButton("Add a subject")
	await fillField("Subject", " Music ")
	await pressButton("Save subject")
	await waitFor(() => expect(screen.queryAllByText("New subject").length).toBe(0))
	await pressButton("Back")
	await pressControl("radio", "Music")
	await pressButton("Save note")

	await expectDocuments(notesQuery, [{ area: "Music", text: "Kept the beat." }])
})

it("renames a subject in its notes and in no others", async () => {
	await seedNotes(
		classId,
		["Art", "Math"].map((area) => ({ studentId: minjun.id, area, text: area })),
	)
	await renderAppAs(teacher, `${listPath}/lists`)
	await pressButton("Math")
	await pressButton("Edit")
	await fillField("Subject", "수학")

	await pressButton("Save subject")

	await expectDocuments(getClassCollection(classId, "progressNotes").orderBy("text"), [
		{ area: "Art" },
		{ area: "수학" },
	])
})

it("removes a second subject while the first removal is pending", async () => {
	const device = await renderAppAs(teacher, `${listPath}/lists`)
	await screen.findByText("Math")
	await disableNetwork(device.firestore)
	await pressButton("Math")
	await pressButton(/Remove/)
	await waitFor(() => expect(screen.queryAllByRole("button", { name: "Math" }).length).toBe(0))

	await pressButton("Science")
	await pressButton(/Remove/)

	await waitFor(() => expect(screen.queryAllByRole("button", { name: "Science" }).length).toBe(0))
})

it("shows the notes of an archived class without write actions", async () => {
	const { text } = await seedNote(classId, { studentId: minjun.id })
	await markClassArchived(classId)

	await openList()

	await screen.findByText(text)
	expect(screen.queryAllByLabelText(/New note|Options for/).length).toBe(0)
})
