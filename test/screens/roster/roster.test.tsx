import { screen } from "@testing-library/react-native"
import { range } from "es-toolkit"
import { seedInviteCode, seedStudent, seedStudents } from "../../../dev/seed/builders/classes"
import { createLinkedParent, createTestClass, markClassArchived } from "../../support/fixtures"
import { fillField, pressButton, renderAppAs, restartApp } from "../../support/renderApp"
import { readInviteCode, readParentLinks, readStudents } from "../../support/rosterFixtures"

async function openTeacherScreen(path) {
	const fixture = await createTestClass()
	const code = await seedInviteCode(fixture.classId)
	const device = await renderAppAs(fixture.teacher, `/classes/${fixture.classId}/${path}`)
	return { ...fixture, code, device }
}

function selectRosterFile(device, name, content) {
	device.mediaPicker.selectFile({ kind: "document", name, mime: "text/csv", content })
	return pressButton("Choose a file")
}

it("adds a student with the next number", async () => {
	const { classId } = await openTeacherScreen("roster")

	await pressButton("Add students")
	await pressButton("Add one student")
	await fillField("Name", " Ben  Hale ")
	await pressButton("Add student")

	await screen.findByText("Ben Hale")
	expect((await readStudents(classId))[1]).toMatchObject({ name: "Ben Hale", number: 2 })
})

it("names the classmate who has a typed number", async () => {
	await openTeacherScreen("roster/edit")

	await fillField("Name", "Ben")
	await fillField("Number", "1")
	await pressButton("Add student")

	expect(await screen.findByText("Minjun already has this number")).toBeOnTheScreen()
})

it("edits a student's number", async () => {
	await openTeacherScreen("roster")
	await pressButton("Minjun")

	await pressButton("Edit student")
	await fillField("Number", "12")
	await pressButton("Save changes")

	expect(await screen.findByText("No. 12")).toBeOnTheScreen()
})

it("restores a deleted student and the parent with Undo", async () => {
	await openTeacherScreen("roster")
	await pressButton("Minjun")
	await pressButton("Delete student")
	await pressButton("Delete student")
	await screen.findByText("No students yet")

	await pressButton("Undo")

	expect(await screen.findByText("Sora Kim, mother")).toBeOnTheScreen()
})

it("confirms all first links at once and leaves a second parent unconfirmed", async () => {
	const { classId, teacher, student } = await createTestClass()
	for (const number of [2, 3]) {
		const { id } = await seedStudent(classId, { name: "Ben", number })
		await createLinkedParent(classId, id, { status: "unconfirmed" })
	}
	await createLinkedParent(classId, student.id, { name: "Daeho Kim", status: "unconfirmed" })
	await renderAppAs(teacher, `/classes/${classId}/roster`)

	await pressButton("Confirm 2 at once")
	await pressButton("Confirm")

	await screen.findByText("1 parent to confirm")
	const links = await readParentLinks(classId)
	expect(links.filter((link) => link.status === "unconfirmed")).toMatchObject([{ parentName: "Daeho Kim" }])
})

it.each([
	["Wrong child", "Sora Kim unlinked"],
	["Remove and block", "Sora Kim blocked. The class has a new invite code."],
])("unlinks a parent with %s", async (action, expectedMessage) => {
	await openTeacherScreen("roster")
	await pressButton("Minjun")

	await pressButton("Unlink Sora Kim from Minjun")
	await pressButton(action)

	expect(await screen.findByText(expectedMessage)).toBeOnTheScreen()
	expect(await screen.findByText("No parent linked")).toBeOnTheScreen()
})

it("offers no change in an archived class", async () => {
	const { classId, teacher, student } = await createTestClass()
	await markClassArchived(classId)

	await renderAppAs(teacher, `/classes/${classId}/roster/students/${student.id}`)

	await screen.findByText("Sora Kim")
	expect(screen.queryAllByRole("button", { name: /Edit|Unlink|Delete/ })).toHaveLength(0)
})

it("adds a file's students as corrected, without the one already on the roster", async () => {
	const { classId, device } = await openTeacherScreen("roster/import")
	await selectRosterFile(device, "class.csv", "Spring;\nName;No.\nMinjun;1\nBne;2\nLuz;2")
	await screen.findByText("Already on the roster · Left out")
	expect(screen.getByText("1 skipped row")).toBeOnTheScreen()

	await fillField("Name of student 2", "Ben")
	await pressButton("Renumber")
	await pressButton("Add 2 students")

	await screen.findByText("2 students added")
	expect((await readStudents(classId)).map(({ number, name }) => `${number} ${name}`)).toEqual([
		"1 Minjun",
		"2 Ben",
		"3 Luz",
	])
})

it("names the cause when a file is ambiguous", async () => {
	const { device } = await openTeacherScreen("roster/import")

	await selectRosterFile(device, "class.tsv", "Ben\tTom\nLuz\tPat")

	expect(await screen.findByText(/More than one column could hold the students' names/)).toBeOnTheScreen()
})

it("names the limit for a file over 1 MB", async () => {
	const { device } = await openTeacherScreen("roster/import")

	await selectRosterFile(device, "class.csv", "1,Ben".padEnd(1024 * 1024 + 1))

	expect(await screen.findByText(/A class list can be up to 1 MB/)).toBeOnTheScreen()
})

it("names the limit when a list would add the 101st student", async () => {
	const { classId, teacher } = await createTestClass()
	const students = range(2, 101).map((number) => ({ id: `s${number}`, name: "Luz", number, archived: false }))
	await seedStudents(classId, students)
	await renderAppAs(teacher, `/classes/${classId}/roster/import`)
	await fillField("Paste your class list", "101 Ben")
	await pressButton("Preview")

	await pressButton("Add 1 student")

	expect(await screen.findByText("A class can have up to 100 students. Untick 1.")).toBeOnTheScreen()
})

it("restores a corrected preview after a restart", async () => {
	const { classId, device } = await openTeacherScreen("roster/import")
	await fillField("Paste your class list", "2 Bne")
	await pressButton("Preview")
	await fillField("Name of student 1", "Ben")

	await restartApp(device, `/classes/${classId}/roster/import`)

	expect(await screen.findByDisplayValue("Ben")).toBeOnTheScreen()
})

it("shares the code with its link", async () => {
	const { code, device } = await openTeacherScreen("roster")

	await pressButton("Share invite code")

	expect(device.sharing.shareText).toHaveBeenCalledWith(
		expect.stringContaining(`${device.webAppUrl}/join/${code}`),
	)
})

it("prints the new code after a renewal", async () => {
	const { classId, code, device } = await openTeacherScreen("invitation")
	await pressButton("Get a new code")
	await pressButton("Replace code")
	await screen.findByText("Your new code is ready")
	const renewedCode = await readInviteCode(classId)
	await screen.findByText(renewedCode)

	await pressButton("Print invitation")

	expect(renewedCode).not.toBe(code)
	expect(device.sharing.sharePdf.mock.calls[0][0].html).toContain(`/join/${renewedCode}`)
})
