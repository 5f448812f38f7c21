import { cleanupAsync, screen, waitFor } from "@testing-library/react-native"
import { range } from "es-toolkit"
import { seedClass, seedParentLink, seedStudent } from "../../../dev/seed/builders/classes"
import { seedAttachment } from "../../../dev/seed/builders/media"
import { seedNote, seedNotes } from "../../../dev/seed/builders/notes"
import { seedPointAwards } from "../../../dev/seed/builders/points"
import { seedRecord, seedRecords } from "../../../dev/seed/builders/records"
import { seedTermComment } from "../../../dev/seed/builders/reports"
import { REPORT_PAGE_SIZE } from "../../../domain/observations/observation"
import { getClassCollection } from "../../../functions/src/admin"
import { restartDevice } from "../../support/device/testDevice"
import { createLinkedParent, createTeacher, createTestClass } from "../../support/fixtures"
import { invokeCallable } from "../../support/invokeCallable"
import {
	pressButton,
	pressControl,
	renderApp,
	renderAppAs,
	restartApp,
	setIsOnline,
} from "../../support/renderApp"
import { waitUntil } from "../../support/waitUntil"

let classId, teacher, student, parent, pagePath

beforeEach(async () => {
	;({ classId, teacher, student, parent } = await createTestClass())
	pagePath = `/classes/${classId}/more`
})

function unshareItem(collectionName, id) {
	return getClassCollection(classId, collectionName).doc(id).update({ shared: false, sharedAt: null })
}

function readStorage(device) {
	return [...device.storage.entries.values()].join()
}

async function waitForRemoval(device, text) {
	await waitFor(() => expect(screen.queryByText(text)).not.toBeOnTheScreen())
	await waitUntil(() => expect(readStorage(device)).not.toContain(text))
}

describe("an unshared item", () => {
	it("leaves the screen and the saved cache while another filter is shown", async () => {
		const note = await seedNote(classId, { studentId: student.id, text: "Cried at lunch.", shared: true })
		const device = await renderAppAs(parent, pagePath)
		await screen.findByText("Cried at lunch.")
		await pressButton("Filter by date")
		await pressControl("radio", "Last 90 days")
		await screen.findByText("Cried at lunch.")
		expect(readStorage(device)).toContain("Cried at lunch.")

		await unshareItem("progressNotes", note.id)

		await waitForRemoval(device, "Cried at lunch.")
	})

	it("leaves the point total and the saved summaries", async () => {
		const [award] = await seedPointAwards(classId, [
			{ studentIds: [student.id], amount: -1, reason: "Off task", shared: true },
		])
		const device = await renderAppAs(parent, pagePath)
		await screen.findByText("Off task")

		await invokeCallable(teacher, "updatePointEntries", { ...award, changes: { shared: false } })

		expect(await screen.findByLabelText("Shared points: 0")).toBeOnTheScreen()
		await waitForRemoval(device, "Off task")
	})

	it("leaves the page when it is the term comment", async () => {
		await seedTermComment(classId, { studentId: student.id, text: "A mixed term.", shared: true })
		const device = await renderAppAs(parent, pagePath)
		await screen.findByText("A mixed term.")

		await seedTermComment(classId, { studentId: student.id, text: "A mixed term.", shared: false })

		await waitForRemoval(device, "A mixed term.")
	})

	/** Opens the page and waits until it has downloaded the photo of the record "r1". */
	async function downloadRecordPhoto() {
		const content = Buffer.from("photo")
		const photo = { kind: "photo", name: "Bridge.jpg", mime: "image/jpeg", content, thumbnail: content }
		const attachment = await seedAttachment(
			{ classId, itemCollection: "classRecords", itemId: "r1" },
			teacher.id,
			photo,
		)
		await seedRecord(classId, {
			id: "r1",
			studentIds: [student.id],
			kind: "photo",
			date: "2024-03-04",
			attachment,
			shared: true,
		})
		const device = await renderAppAs(parent, pagePath)
		const findDownloads = () =>
			Promise.all(
				[attachment.fileId, attachment.thumbnailFileId].map((id) =>
					device.deviceFiles.findFile({ area: "downloads", id }),
				),
			)
		await waitFor(async () => expect(await findDownloads()).not.toEqual([null, null]))
		return { device, findDownloads }
	}

	it("has its downloaded photo deleted", async () => {
		const { findDownloads } = await downloadRecordPhoto()

		await unshareItem("classRecords", "r1")

		await waitFor(async () => expect(await findDownloads()).toEqual([null, null]))
	})

	it("has its photo deleted at the next visit when it was beyond the first page", async () => {
		await seedRecords(classId, Array(REPORT_PAGE_SIZE).fill({ studentIds: [student.id], shared: true }))
		const { device, findDownloads } = await downloadRecordPhoto()
		await restartApp(device, `/classes/${classId}/notices`)
		await unshareItem("classRecords", "r1")

		await restartApp(device, pagePath)

		await waitFor(async () => expect(await findDownloads()).toEqual([null, null]))
	})
})

describe("a deleted student", () => {
	let device

	beforeEach(async () => {
		await seedNote(classId, { studentId: student.id, text: "Cried at lunch.", shared: true })
		device = await renderAppAs(parent, pagePath)
		await waitFor(() => expect(readStorage(device)).toContain("Cried at lunch."))
	})

	it("leaves the screen and the saved cache of a parent who keeps a twin", async () => {
		const twin = await seedStudent(classId, { name: "Yuna", number: 2 })
		await seedParentLink(classId, parent, twin.id)

		await invokeCallable(teacher, "archiveStudent", { classId, studentId: student.id })

		await waitForRemoval(device, "Cried at lunch.")
	})

	it("leaves the saved cache while the page is closed", async () => {
		await cleanupAsync()
		await restartDevice(device)
		await invokeCallable(teacher, "archiveStudent", { classId, studentId: student.id })

		await renderApp(device)

		await waitForRemoval(device, "Cried at lunch.")
	})
})

it("exports the shared report as the parent", async () => {
	await seedNotes(classId, [
		{ studentId: student.id, text: "Reads aloud well.", shared: true },
		{ studentId: student.id, text: "Mixes up thirds.", shared: false },
	])
	const { sharing } = await renderAppAs(parent, pagePath)

	await pressButton("Export PDF or CSV")
	await pressButton("Create PDF")

	await waitFor(() => expect(sharing.sharePdf).toHaveBeenCalled())
	expect(sharing.sharePdf.mock.calls[0][0].html.match(/Reads aloud|Mixes up/g)).toEqual(["Reads aloud"])
})

it("pages through more notes than the first page holds", async () => {
	const notes = Array.from({ length: 12 }, (_value, index) => ({
		studentId: student.id,
		text: `Note ${index}`,
		shared: true,
		createdAt: 1000 - index,
		date: "2024-03-04",
	}))
	await seedNotes(classId, notes)

	await renderAppAs(parent, pagePath)

	await screen.findByText("Note 11")
	expect(screen.getAllByText(/^Note \d+$/)).toHaveLength(12)
})

it("marks only what was shared since the previous visit", async () => {
	await seedNote(classId, { studentId: student.id, text: "First note.", shared: true })
	const device = await renderAppAs(parent, pagePath)
	await screen.findByText("New")
	await restartApp(device, `/classes/${classId}/notices`)
	await seedNote(classId, { studentId: student.id, text: "Second note.", shared: true })

	await restartApp(device, pagePath)

	await screen.findByText("Second note.")
	// A note's tag precedes its text.
	const elements = screen.getAllByText(/^(New|First note\.|Second note\.)$/)
	expect(elements[elements.indexOf(screen.getByText("New")) + 1]).toHaveTextContent("Second note.")
})

it("counts newly shared items that the timeline has not loaded", async () => {
	const studentIds = [student.id]
	const oldFields = { shared: true, date: "2024-03-04" }
	await seedNote(classId, { studentId: student.id, ...oldFields })
	await seedRecord(classId, { studentIds, ...oldFields })
	await seedPointAwards(classId, [{ studentIds, amount: 1, shared: true }])
	await seedNotes(
		classId,
		range(40).map((day) => ({ studentId: student.id, shared: true, createdAt: Date.UTC(2024, 5, day) })),
	)

	await renderAppAs(parent, pagePath)

	expect(await screen.findByText("3 new updates below")).toBeOnTheScreen()
	expect(screen.getByText("Look back as far as Mar 4, 2024.")).toBeOnTheScreen()
})

it("caps the count of new items at 20", async () => {
	await seedNotes(
		classId,
		range(21).map(() => ({ studentId: student.id, shared: true })),
	)

	await renderAppAs(parent, pagePath)

	expect(await screen.findByText("20+ new updates below")).toBeOnTheScreen()
})

it("shows the saved page after an offline restart", async () => {
	await seedPointAwards(classId, [{ studentIds: [student.id], amount: 3, shared: true }])
	const device = await renderAppAs(parent, pagePath)
	await screen.findByText("Teamwork")
	await screen.findByLabelText("Shared points: 3")
	await setIsOnline(device, false)

	await restartApp(device, pagePath)

	expect(await screen.findByText("Teamwork")).toBeOnTheScreen()
	expect(screen.getByLabelText("Shared points: 3")).toBeOnTheScreen()
})

it.each([
	["the same class", async () => classId, "Yuna"],
	[
		"another class",
		async () => seedClass(await createTeacher("Mr. Osei"), { name: "1-4" }),
		"Yuna · Class 1-4",
	],
])("switches to a sibling in %s", async (_title, getClassId, chipLabel) => {
	const siblingClassId = await getClassId()
	const sibling = await seedStudent(siblingClassId, { name: "Yuna", number: 2 })
	await seedParentLink(siblingClassId, parent, sibling.id)
	await seedPointAwards(siblingClassId, [{ studentIds: [sibling.id], amount: 7, shared: true }])
	await renderAppAs(parent, pagePath)
	await screen.findByLabelText("Shared points: 0")

	await pressControl("radio", chipLabel)

	expect(await screen.findByLabelText("Shared points: 7")).toBeOnTheScreen()
})

it("opens the report when the teacher confirms the link", async () => {
	const unconfirmedParent = await createLinkedParent(classId, student.id, { status: "unconfirmed" })
	await renderAppAs(unconfirmedParent, pagePath)
	await screen.findByText(/Ms. Park has yet to confirm your link to Minjun/)
	expect(screen.getAllByRole("button", { name: /^(My children|Education info|Settings)$/ })).toHaveLength(3)

	await seedParentLink(classId, unconfirmedParent, student.id)

	expect(await screen.findByText("Nothing shared yet")).toBeOnTheScreen()
})
