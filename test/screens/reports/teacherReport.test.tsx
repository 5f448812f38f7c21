import { screen, waitFor } from "@testing-library/react-native"
import { disableNetwork } from "firebase/firestore"
import { seedStudent } from "../../../dev/seed/builders/classes"
import { seedNotes } from "../../../dev/seed/builders/notes"
import { seedPointAwards } from "../../../dev/seed/builders/points"
import { seedRecord } from "../../../dev/seed/builders/records"
import { seedTermComment } from "../../../dev/seed/builders/reports"
import { getClassCollection } from "../../../functions/src/admin"
import { termCommentWrite } from "../../../services/reports/outboxWrites"
import { createSignedInDevice } from "../../support/device/testDevice"
import { expectDocuments } from "../../support/expectDocuments"
import { createTestClass, readAll } from "../../support/fixtures"
import {
	fillField,
	pickDateTime,
	pressButton,
	pressControl,
	renderAppAs,
	restartApp,
	setIsOnline,
} from "../../support/renderApp"

let classId, teacher, student, listPath, reportPath, commentsQuery

beforeEach(async () => {
	;({ classId, teacher, student } = await createTestClass())
	const studentIds = [student.id]
	listPath = `/classes/${classId}/reports`
	reportPath = `${listPath}/${student.id}`
	commentsQuery = getClassCollection(classId, "termComments")
	await seedStudent(classId, { name: "이서연", number: 2 })
	await seedPointAwards(classId, [
		{ studentIds, amount: 4, reason: "Homework", awardedAt: Date.parse("2024-03-03T23:59+09:00") },
		{
			studentIds,
			amount: 3,
			reason: "Teamwork",
			awardedAt: Date.parse("2024-03-04T00:00+09:00"),
			shared: true,
		},
		{ studentIds, amount: -1, reason: "Off task", awardedAt: Date.parse("2024-03-08T23:59+09:00") },
	])
	await seedNotes(classId, [
		{ studentId: student.id, area: "Reading", text: "Reads aloud well.", shared: true },
		{ studentId: student.id, area: "Math", text: "Mixes up thirds.", shared: false },
	])
})

describe("report", () => {
	async function openReport() {
		await renderAppAs(teacher, reportPath)
		await screen.findByText("Mixes up thirds.")
	}

	it("adds a total for a range with both ends included, and keeps the overall total", async () => {
		await openReport()
		await pressButton("Filter by date")
		await pressControl("radio", "Custom dates")

		await pickDateTime("From", "2024-03-04T12:00")
		await pickDateTime("To", "2024-03-08T12:00")

		expect(await screen.findByLabelText("Points in these dates: 2")).toBeOnTheScreen()
		expect(screen.getByLabelText("Points: 6")).toBeOnTheScreen()
		await screen.findByText("Off task")
		expect(screen.queryByText(/Homework|Mixes up/)).toBeNull()
	})

	it("charts the points by week", async () => {
		await seedPointAwards(classId, [
			{ studentIds: [student.id], amount: 5 },
			{ studentIds: [student.id], amount: -2 },
		])

		await openReport()

		expect(await screen.findByLabelText(/^Points by week.* 5 earned, 2 taken away/)).toBeOnTheScreen()
	})

	it("filters by type", async () => {
		await seedRecord(classId, { studentIds: [student.id], text: "Built a bridge." })
		await openReport()

		await pressControl("radio", "Records")

		expect(await screen.findByText("Built a bridge.")).toBeOnTheScreen()
		expect(screen.queryByText(/Teamwork|Mixes up/)).toBeNull()
	})

	it("shows one subject's notes", async () => {
		await openReport()

		await pressControl("radio", "Reading · 1")

		expect(await screen.findByText("Reads aloud well.")).toBeOnTheScreen()
		expect(screen.queryByText(/Teamwork|Mixes up/)).toBeNull()
	})

	it("shows only shared items in View as parent", async () => {
		await openReport()

		await pressButton("View as parent")

		expect(await screen.findByLabelText("Shared points: 3")).toBeOnTheScreen()
		await screen.findByText("Reads aloud well.")
		expect(screen.queryByText(/Off task|Mixes up|Math/)).toBeNull()
	})

	it.each(["Share Math note", "Share note record", "Share +4 for Homework"])(
		"toggles %j in place",
		async (name) => {
			await seedRecord(classId, { studentIds: [student.id], shared: false })
			await openReport()

			await pressControl("switch", name)

			await waitFor(() => expect(screen.getByLabelText(name)).toBeChecked())
		},
	)

	it("checks a note for a classmate's name before sharing it", async () => {
		await seedNotes(classId, [{ studentId: student.id, area: "Social", text: "서연이와 다퉜어요." }])
		await openReport()

		await pressControl("switch", "Share Social note")

		expect(await screen.findByText(/Your text names 이서연/)).toBeOnTheScreen()
	})

	it("goes to the next student", async () => {
		await openReport()

		await pressButton("Next student: 이서연")

		expect(await screen.findByText("Nothing here yet")).toBeOnTheScreen()
	})
})

describe.each([
	["note", "notes/new?", "Note", "Save note", "3 notes · 0 records"],
	["record", "records/new?kind=note&", "What happened?", "Save record", "2 notes · 1 record"],
])("a %s that is saved offline", (_noun, subpath, fieldLabel, buttonLabel, expectedCounts) => {
	it("is listed and counted in the teacher's view only", async () => {
		const device = await renderAppAs(teacher, reportPath)
		await screen.findByText("Mixes up thirds.")
		await screen.findByText("Math · 1")
		await pressButton("View as parent")
		await screen.findByText("Reads aloud well.")
		await setIsOnline(device, false)
		await restartApp(device, `/classes/${classId}/${subpath}studentId=${student.id}`)
		await fillField(fieldLabel, "Counts to 100.")
		await pressButton(buttonLabel)

		await restartApp(device, reportPath)

		expect(await screen.findByText("Counts to 100.")).toBeOnTheScreen()
		expect(screen.getByText("Queued")).toBeOnTheScreen()
		expect(screen.getByText(`No. 1 · ${expectedCounts}`)).toBeOnTheScreen()
		await pressButton("View as parent")
		await screen.findByText("Reads aloud well.")
		expect(screen.queryAllByText("Counts to 100.").length).toBe(0)
	})
})

describe("term comment", () => {
	it("autosaves an inserted note as private and counts the comment as written", async () => {
		await renderAppAs(teacher, `${reportPath}/comment`)
		await fillField("Comment for Minjun", "A good term.")

		await pressButton(/Insert the Reading note/)

		await expectDocuments(commentsQuery, [{ text: "A good term. Reads aloud well.", shared: false }])
		expect(await screen.findByText("Class 3-2 · 1/2 written")).toBeOnTheScreen()
	})

	it("inserts a note that is still queued", async () => {
		const device = await renderAppAs(teacher, `${reportPath}/comment`)
		await screen.findByText("Mixes up thirds.")
		await restartApp(device, `/classes/${classId}/notes/new?studentId=${student.id}`)
		await pressControl("radio", "Science")
		await fillField("Note", "Sorted the magnets.")
		await setIsOnline(device, false)
		await pressButton("Save note")
		await restartApp(device, `${reportPath}/comment`)

		await pressButton(/Insert the Science note/)

		expect(screen.getByLabelText("Comment for Minjun")).toHaveDisplayValue("Sorted the magnets.")
	})

	it("opens the editor in place of sharing a comment with a classmate's name", async () => {
		await seedTermComment(classId, { studentId: student.id, text: "서연이와 다퉜어요." })
		await renderAppAs(teacher, listPath)
		await pressButton("Share all")
		await pressButton("Share with parents")

		await screen.findByText(/The comment for Minjun names 이서연/)
		await pressButton("Edit the text")

		expect(await screen.findByLabelText("Comment for Minjun")).toBeOnTheScreen()
		await expectDocuments(commentsQuery, [{ shared: false }])
	})

	it("saves under the right student when the teacher moves on at once", async () => {
		await renderAppAs(teacher, `${reportPath}/comment`)
		await fillField("Comment for Minjun", "A good term.")

		await pressButton("Next student: 이서연")

		expect(await screen.findByLabelText("Comment for 이서연")).toHaveDisplayValue("")
		await expectDocuments(commentsQuery, [{ studentId: student.id, text: "A good term." }])
	})

	it("shares the text on screen before its autosave", async () => {
		await renderAppAs(teacher, `${reportPath}/comment`)
		await fillField("Comment for Minjun", "A good term.")

		await pressControl("switch", "Share with parents")

		await expectDocuments(commentsQuery, [{ text: "A good term.", shared: true }])
	})

	it("unshares a shared comment when a private note is inserted", async () => {
		await seedTermComment(classId, { studentId: student.id, text: "A good term.", shared: true })
		await renderAppAs(teacher, `${reportPath}/comment`)

		await pressButton(/Insert the Math note/)

		await expectDocuments(commentsQuery, [{ text: "A good term. Mixes up thirds.", shared: false }])
	})

	it("does not share an outdated text over another device's edit", async () => {
		await seedTermComment(classId, { studentId: student.id, text: "First draft.", editedAt: 1000 })
		const device = await renderAppAs(teacher, listPath)
		await pressButton("Share all")
		await disableNetwork(device.firestore)
		await seedTermComment(classId, { studentId: student.id, text: "Final text.", editedAt: 2000 })

		await pressButton("Share with parents")

		await screen.findByText(/You have changed this since/)
		await expectDocuments(commentsQuery, [{ text: "Final text.", shared: false }])
	})

	it("keeps a shared term comment when an earlier autosave is replayed", async () => {
		await seedTermComment(classId, {
			studentId: student.id,
			text: "Final text.",
			shared: true,
			editedAt: 2000,
		})
		const device = await createSignedInDevice(teacher)

		await termCommentWrite.send(device, {
			classId,
			studentId: student.id,
			text: "Fin",
			shared: false,
			editedAt: 1000,
		})

		expect(await readAll(commentsQuery)).toMatchObject([{ text: "Final text.", shared: true }])
	})

	it("sends text typed offline after a restart on another screen", async () => {
		const device = await renderAppAs(teacher, `${reportPath}/comment`)
		await screen.findByLabelText("Comment for Minjun")
		await setIsOnline(device, false)
		await fillField("Comment for Minjun", "Typed on the bus.")

		await restartApp(device, listPath)
		await setIsOnline(device, true)

		await expectDocuments(commentsQuery, [{ text: "Typed on the bus." }])
	})

	it("names the limit and keeps a comment that is too long", async () => {
		const device = await renderAppAs(teacher, `${reportPath}/comment`)
		await fillField("Comment for Minjun", "a".repeat(5001))

		await restartApp(device, `${reportPath}/comment`)

		expect(await screen.findByText("Use 5,000 characters or fewer")).toBeOnTheScreen()
	})
})

describe("export", () => {
	async function openExportSheet() {
		await seedTermComment(classId, { studentId: student.id, text: "Needs more sleep." })
		const device = await renderAppAs(teacher, listPath)
		await pressButton("Export PDF or CSV")
		return device
	}

	async function createPdf({ sharing }) {
		await pressButton("Create PDF")
		await waitFor(() => expect(sharing.sharePdf).toHaveBeenCalled())
		return sharing.sharePdf.mock.calls[0][0]
	}

	it("prints a page for each student with shared items only", async () => {
		const { name, html } = await createPdf(await openExportSheet())

		expect(name).toBe("Class 3-2 reports")
		expect(html.match(/<section class="page">/g)).toHaveLength(2)
		expect(html).toMatch(/Minjun.*Teamwork.*Reads aloud well.*이서연/s)
		expect(html).not.toMatch(/Off task|Mixes up|Needs more sleep/)
	})

	it("adds the number to the file name of a student with a duplicate name", async () => {
		await seedStudent(classId, { name: "Minjun", number: 14 })
		const device = await renderAppAs(teacher, reportPath)
		await pressButton("Export PDF or CSV")

		expect((await createPdf(device)).name).toBe("Minjun (No. 1) report")
	})

	it("labels a PDF that includes private items", async () => {
		const device = await openExportSheet()
		await pressControl("switch", "Include private items")

		const { name, html } = await createPdf(device)

		expect(name).toBe("Class 3-2 reports (private)")
		expect(html).toMatch(/Teacher's copy.*Needs more sleep.*Off task.*Mixes up/s)
	})

	it("writes the shared points and notes to a CSV", async () => {
		const { sharing, deviceFiles } = await openExportSheet()

		await pressButton("Points and notes as CSV")

		await waitFor(() => expect(sharing.shareFile).toHaveBeenCalled())
		const rows = deviceFiles.getContent(sharing.shareFile.mock.calls[0][0].uri).toString().split("\r\n")
		expect(rows.slice(1)).toEqual([
			"1,Minjun,2024-03-04,Points,Teamwork,3,,Yes",
			expect.stringContaining("Note,Reading,,Reads aloud well.,Yes"),
		])
	})
})
