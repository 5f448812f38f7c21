import { act, screen } from "@testing-library/react-native"
import { navigationRef } from "../../navigation/navigationRef"
import { createTestClass, markClassArchived } from "../support/fixtures"
import { pressControl, renderAppAs } from "../support/renderApp"

const TEACHER_WRITE_ROUTES = [
	"AlbumCreate",
	"AlbumEdit",
	"OfficeHours",
	"ClassEdit",
	"CorrespondenceTemplates",
	"CorrespondenceCompose",
	"CorrespondenceDraft",
	"CorrespondenceAmend",
	"PaperResponse",
	"NoteCompose",
	"NoteLists",
	"NoteEdit",
	"NoticeCompose",
	"NoticeEdit",
	"NoticeDraft",
	"PointSettings",
	"RecordCompose",
	"RecordEdit",
	"RosterImport",
	"StudentForm",
	"Invitation",
]
const OTHER_TEACHER_ROUTES = [
	"ClassCreate",
	"ClassSettings",
	"ClassTransfer",
	"AcceptTransfer",
	"CorrespondencePreview",
	"StudentResponse",
	"ProgressNotes",
	"NoticeDraftList",
	"Points",
	"PointHistory",
	"PointInsights",
	"ClassRecords",
	"StudentReports",
	"StudentReport",
	"TermComment",
	"Roster",
	"StudentDetail",
	"ArchivedStudents",
	"BlockedAccounts",
]

/** Opens each route in turn, and returns the names of those that do not show `message`. */
async function findRoutesWithoutMessage(routeNames, classId, message) {
	await screen.findByText(/^No notices/)
	const unguardedNames = []
	for (const name of routeNames) {
		await act(async () => navigationRef.navigate(name, { classId }))
		if (!screen.queryByText(message)) unguardedNames.push(name)
		await act(async () => navigationRef.goBack())
	}
	return unguardedNames
}

it("shows a parent none of the teacher's screens", async () => {
	const { classId, parent } = await createTestClass()
	await renderAppAs(parent, `/classes/${classId}/notices`)

	const routeNames = [...OTHER_TEACHER_ROUTES, ...TEACHER_WRITE_ROUTES]

	expect(await findRoutesWithoutMessage(routeNames, classId, "Only a teacher can open this page.")).toEqual(
		[],
	)
})

it("does not offer a teacher to link a child", async () => {
	const { classId, teacher } = await createTestClass()

	await renderAppAs(teacher, `/classes/${classId}/children/add`)

	expect(await screen.findByText("Only a parent can open this page.")).toBeOnTheScreen()
})

it("leads from a denied route to the class list", async () => {
	const { classId, parent } = await createTestClass()
	await renderAppAs(parent, `/classes/${classId}/roster`)

	await pressControl("button", "My classes")

	expect(await screen.findByRole("heading", { name: "My classes" })).toBeOnTheScreen()
})

it("opens no form in an archived class", async () => {
	const { classId, teacher } = await createTestClass()
	await markClassArchived(classId)

	await renderAppAs(teacher, `/classes/${classId}/notices`)

	expect(await findRoutesWithoutMessage(TEACHER_WRITE_ROUTES, classId, "Read-only")).toEqual([])
})

it("leaves the list of draft forms when the class is archived", async () => {
	const { classId, teacher } = await createTestClass()
	await renderAppAs(teacher, `/classes/${classId}/correspondence`)
	await pressControl("tab", "Drafts")

	await markClassArchived(classId)

	expect(await screen.findByText("No closed forms")).toBeOnTheScreen()
})
