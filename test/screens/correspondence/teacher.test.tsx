import { cleanupAsync, screen, waitFor } from "@testing-library/react-native"
import { buildTextQuestion } from "../../../domain/correspondence/templates"
import { getClassCollection } from "../../../functions/src/admin"
import { getCorrespondenceRef } from "../../../functions/src/correspondence/references"
import { AFTERSCHOOL, CONSULTATION, createFormFixture } from "../../support/correspondenceFixtures"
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
import { waitUntil } from "../../support/waitUntil"

/** Opens a path under the Correspondence tab of an empty class, as its teacher. */
async function openAsTeacher(subpath) {
	const { classId, teacher } = await createTestClass()
	const path = `/classes/${classId}/correspondence${subpath}`
	const device = await renderAppAs(teacher, path)
	return { device, path, readForms: () => readAll(getClassCollection(classId, "correspondence")) }
}

async function publishForm() {
	await pressButton("Publish")
	await screen.findByText("Form published")
}

describe("editor", () => {
	it("publishes a consent form from a template in three taps", async () => {
		await openAsTeacher("")

		await pressButton("New form")
		await pressButton(/Trip consent/)
		await pressButton("Publish")

		expect(await screen.findByText("0/1 submitted")).toBeOnTheScreen()
		expect(screen.getByText("Survey · Signature required")).toBeOnTheScreen()
	})

	it("publishes the options that remain after one is removed", async () => {
		const { readForms } = await openAsTeacher("/new/trip-consent")
		await pressButton("Add option")
		await fillField("Question 1, option 3", " Only by bus ")

		await pressButton("Remove option 1")
		await publishForm()

		expect((await readForms())[0].questions[0].options).toEqual(["No", "Only by bus"])
	})

	it("turns a text question into a choice question", async () => {
		const { readForms } = await openAsTeacher("/new/trip-consent")
		await pressControl("tab", "Pick any")
		await fillField("Question 2, option 1", "Allergy")
		await fillField("Question 2, option 2", "Medication")

		await publishForm()

		expect((await readForms())[0].questions[1]).toMatchObject({
			kind: "multi",
			options: ["Allergy", "Medication"],
		})
	})

	it("publishes questions in the order they were moved to", async () => {
		const { readForms } = await openAsTeacher("/new/trip-consent")
		await pressButton("Move or remove Question 2")

		await pressButton("Move up")
		await publishForm()

		expect((await readForms())[0].questions).toMatchObject([
			{ id: "remarks", kind: "text", isRequired: false },
			{ id: "consent", options: ["Yes, I give permission", "No"], isRequired: true },
		])
	})

	it("saves as a draft a form that is too incomplete to publish", async () => {
		const { readForms } = await openAsTeacher("/new/survey")
		await fillField("Title", "Lunch survey")
		await pressButton("Publish")
		await screen.findByText("Enter the question")

		await pressButton("Save draft")

		await screen.findByText("Saved in Drafts")
		expect(await readForms()).toMatchObject([{ title: "Lunch survey", status: "draft" }])
	})

	it("previews an unsaved question after a restart", async () => {
		const { device, path } = await openAsTeacher("/new/photo-consent")
		await pressButton("Add question")
		await fillField("Question 3", "In the yearbook?")
		await restartApp(device, path)
		await screen.findByDisplayValue("In the yearbook?")

		await pressControl("tab", "Preview")

		expect(screen.getByText("3. In the yearbook?")).toBeOnTheScreen()
	})

	it("generates slots from a day, hours, length and break", async () => {
		const { readForms } = await openAsTeacher("/new/consultation")
		await fillField("Title", "Spring consultations")
		await pressButton("Add times")
		await pressControl("checkbox", /^Tue/)
		await pickDateTime("Until", "2000-01-01T16:00")
		await pressButton("Increase Length")
		await pressButton("Increase Break after each")

		await pressButton("Add 2 times")
		await publishForm()

		const [{ slots }] = await readForms()
		expect(slots.map(({ startAt }) => startAt.toDate().toISOString().slice(11, 16))).toEqual([
			"06:00",
			"06:25",
		])
	})

	it("reopens a closed form with a new due date and an extra seat", async () => {
		const { teacher, path, readForm } = await createFormFixture({ ...AFTERSCHOOL, status: "closed" })
		await renderAppAs(teacher, path)
		await pressButton("Form options")
		await pressButton("Reopen")
		await pickDateTime("Due date", "2099-01-10T18:00")
		await pressButton("Increase seats in Robotics")

		await pressButton("Reopen form")

		await screen.findByText("Form reopened")
		const { status, dueAt, courses } = await readForm()
		expect([status, dueAt.toMillis(), courses[0].capacity]).toEqual(["open", Date.UTC(2099, 0, 10, 9), 2])
	})

	it("keeps an unsaved extra seat across a restart", async () => {
		const { teacher, path, readForm } = await createFormFixture(AFTERSCHOOL)
		const device = await renderAppAs(teacher, `${path}/amend`)
		await pressButton("Increase seats in Robotics")

		await restartApp(device, `${path}/amend`)
		await screen.findByText("Picked up where you left off")
		await pressButton("Save changes")

		await screen.findByText("Form updated")
		expect((await readForm()).courses[0].capacity).toBe(2)
	})

	it("keeps a due date that another device moved after an unsaved change", async () => {
		const { teacher, scope, path, readForm } = await createFormFixture(AFTERSCHOOL)
		const device = await renderAppAs(teacher, `${path}/amend`)
		await pressButton("Increase seats in Robotics")
		await getCorrespondenceRef(scope).update({ dueAt: new Date(Date.UTC(2099, 0, 10)) })
		await restartApp(device, `${path}/amend`)
		await pressButton("Increase seats in Robotics")

		await pressButton("Save changes")

		await screen.findByText("Form updated")
		expect((await readForm()).dueAt.toMillis()).toBe(Date.UTC(2099, 0, 10))
	})

	it("opens a duplicate in the editor", async () => {
		const { teacher, path } = await createFormFixture()
		await renderAppAs(teacher, path)
		await pressButton("Form options")

		await pressButton("Duplicate")

		expect(await screen.findByDisplayValue("May your child join the trip?")).toBeOnTheScreen()
	})
})

describe("a new form that was committed after its request timed out", () => {
	/** The device keeps the unsaved values of the published form, as it does without a reply. */
	async function publishWithoutReply() {
		const fixture = await openAsTeacher("/new/trip-consent")
		const { storage } = fixture.device
		await fillField("Title", "Zoo trip")
		const draftKey = (await storage.getAllKeys()).find((key) => key.includes("drafts/correspondence"))
		const draftJson = await storage.getItem(draftKey)
		await publishForm()
		await cleanupAsync()
		await storage.setItem(draftKey, draftJson)
		return fixture
	}

	it("is not offered as unsaved work", async () => {
		const { device, path } = await publishWithoutReply()
		await setIsOnline(device, false)
		await restartApp(device, path)
		await screen.findByDisplayValue("Zoo trip")

		await setIsOnline(device, true)

		expect(await screen.findByDisplayValue("Class trip consent")).toBeOnTheScreen()
	})

	it("does not block the next form from the same template", async () => {
		const { device, path, readForms } = await publishWithoutReply()
		await setIsOnline(device, false)
		await restartApp(device, path)
		await screen.findByDisplayValue("Zoo trip")
		await fillField("Title", "Farm trip")
		await setIsOnline(device, true)
		await waitFor(() => expect(screen.queryAllByText("Picked up where you left off").length).toBe(0))

		await publishForm()

		expect((await readForms()).map((form) => form.title).sort()).toEqual(["Farm trip", "Zoo trip"])
	})
})

describe("results", () => {
	it("shows the names behind an option", async () => {
		const { teacher, path, family, otherFamily, submit } = await createFormFixture()
		await submit(family, { values: ["No"] })
		await submit(otherFamily, { values: ["No"] })
		await renderAppAs(teacher, path)

		await pressButton("No: 2")

		expect(screen.getByText("Minjun, Ben")).toBeOnTheScreen()
	})

	it("shows a student's answer with its signature", async () => {
		const { teacher, path, family, submit } = await createFormFixture({ signatureRequired: true })
		await submit(family, { values: ["No"], signature: { kind: "drawn", strokes: ["10,10 200,90"] } })
		await renderAppAs(teacher, path)

		await pressControl("tab", "By student")
		await pressButton(/Minjun/)

		expect(await screen.findByLabelText("Drawn signature")).toBeOnTheScreen()
		expect(screen.getByText("No")).toBeOnTheScreen()
	})

	it("reminds those who have not submitted in two taps", async () => {
		const { teacher, path, family, submit } = await createFormFixture()
		await submit(family, { values: ["Yes"] })
		await renderAppAs(teacher, path)

		await pressButton("Remind")
		await pressButton("Send reminder")

		expect(await screen.findByText("Reminded 1 parent")).toBeOnTheScreen()
	})

	it("reminds the other parent of a student whose only answer is an unconfirmed parent's", async () => {
		const { teacher, path, otherFamily, addSecondParent, submit } = await createFormFixture()
		await submit(otherFamily, { values: ["Yes"] })
		await submit(await addSecondParent("unconfirmed"), { values: ["Yes"] })
		await renderAppAs(teacher, path)

		await pressButton("Remind")
		await pressButton("Send reminder")

		expect(await screen.findByText("Reminded 1 parent")).toBeOnTheScreen()
		expect(screen.getByText(/^Only an unconfirmed parent answered · Sora Kim/)).toBeOnTheScreen()
	})

	it("flags parents who answered differently and prints both revisions", async () => {
		const { teacher, path, family, addSecondParent, submit } = await createFormFixture()
		await submit(family, { values: ["Yes"] })
		await submit(await addSecondParent(), { values: ["No"] })
		const { sharing } = await renderAppAs(teacher, path)
		await screen.findByText("Parents answered differently")

		await pressButton("Export")
		await pressButton(/All responses/)

		await waitUntil(() => expect(sharing.sharePdf).toHaveBeenCalled())
		expect(sharing.sharePdf.mock.calls[0][0].html).toMatch(
			/Daeho Kim, father.*>No<.*Sora Kim, mother.*No longer current.*>Yes</s,
		)
	})

	it("exports a CSV in which a formula stays text", async () => {
		const { teacher, path, family, submit } = await createFormFixture({
			questions: [buildTextQuestion("q", "메모")],
		})
		await submit(family, { values: ["=1+1"] })
		const { sharing, deviceFiles } = await renderAppAs(teacher, path)

		await pressButton("Export")
		await pressButton(/Table \(CSV\)/)

		await waitUntil(() => expect(sharing.shareFile).toHaveBeenCalled())
		expect(deviceFiles.getContent(sharing.shareFile.mock.calls[0][0].uri).toString().split("\r\n")).toEqual([
			"\uFEFFNo.,Student,Status,메모,Answered by,Answered at,To check",
			expect.stringContaining(`1,Minjun,Submitted,"'=1+1","Sora Kim, mother",`),
			"2,Ben,Not submitted,,,,",
		])
	})

	it("records a paper booking under the teacher's name", async () => {
		const { teacher, path } = await createFormFixture({ ...CONSULTATION, signatureRequired: true })
		await renderAppAs(teacher, path)
		await pressButton(/Ben/)
		await pressButton("Record paper answer")
		await pressControl("radio", "Tue, Jan 20, 3:15 PM")

		await pressButton("Record answer · Tue 3:15 PM")

		expect(await screen.findByText("Paper answer recorded by Ms. Park")).toBeOnTheScreen()
	})
})
