import { FlashList } from "@shopify/flash-list"
import { screen, waitFor, within } from "@testing-library/react-native"
import { range } from "es-toolkit"
import { Linking } from "react-native"
import { seedStudent } from "../../../dev/seed/builders/classes"
import { seedNotice, seedNoticeReads, seedNotices } from "../../../dev/seed/builders/notices"
import { getParentLinkId } from "../../../domain/roster/parentLink"
import { getClassCollection } from "../../../functions/src/admin"
import { createLinkedParent, createTestClass } from "../../support/fixtures"
import {
	fillField,
	pressButton,
	pressControl,
	renderAppAs,
	restartApp,
	setIsOnline,
} from "../../support/renderApp"

/** Opens the menu of a notice that the parent has read. */
async function openNoticeMenu() {
	const fixture = await createTestClass()
	const { classId, teacher, parent } = fixture
	await seedNoticeReads(classId, await seedNotice(classId), [parent.id])
	await renderAppAs(teacher, `/classes/${classId}/notices`)
	await pressButton(/Library day moves/)
	await pressButton("Notice options")
	return fixture
}

it("lowers the unread badge and removes the dot after the parent opens a notice", async () => {
	const { classId, parent } = await createTestClass()
	await seedNotices(classId, [{ title: "Sports day" }, { title: "Picture day" }])
	await renderAppAs(parent, `/classes/${classId}/notices`)
	await within(await screen.findByRole("tab", { name: /Notices/ })).findByText("2", {
		includeHiddenElements: true,
	})

	await pressButton(/Sports day/)
	await screen.findByRole("heading", { name: "Sports day" })
	await waitFor(() =>
		expect(screen.getAllByLabelText("Unread", { includeHiddenElements: true }).length).toBe(1),
	)
	await pressButton("Back")

	expect(
		await within(screen.getByRole("tab", { name: /Notices/ })).findByText("1", {
			includeHiddenElements: true,
		}),
	).toBeOnTheScreen()
})

it("keeps the line breaks of the body", async () => {
	const { classId, parent } = await createTestClass()
	const body = "Bring lunch.\n\nMap: https://example.org/map."

	await renderAppAs(parent, `/classes/${classId}/notices/${await seedNotice(classId, { body })}`)

	expect(await screen.findByText(body, { normalizer: (text) => text })).toBeOnTheScreen()
})

it("opens a link in the body", async () => {
	const { classId, parent } = await createTestClass()
	const body = "Map: https://example.org/map."
	await renderAppAs(parent, `/classes/${classId}/notices/${await seedNotice(classId, { body })}`)

	await pressControl("link", "https://example.org/map")

	expect(Linking.openURL).toHaveBeenCalledWith("https://example.org/map")
})

it("lists who has and has not read a notice", async () => {
	const { classId, teacher, parent } = await createTestClass()
	await seedStudent(classId, { name: "Ben", number: 2 })
	const noticeId = await seedNotice(classId)
	await seedNoticeReads(classId, noticeId, [parent.id])
	await renderAppAs(teacher, `/classes/${classId}/notices/${noticeId}`)
	expect(await screen.findByText(/^(Ben|Minjun)$/)).toHaveTextContent("Ben")

	await pressControl("tab", "Read 1")

	expect(screen.getByText(/^(Ben|Minjun)$/)).toHaveTextContent("Minjun")
})

it("stops counting the read of an unlinked parent", async () => {
	const { classId, teacher, student } = await createTestClass()
	const father = await createLinkedParent(classId, student.id, { name: "Daeho Kim", relation: "father" })
	const noticeId = await seedNotice(classId)
	await seedNoticeReads(classId, noticeId, [father.id])
	await renderAppAs(teacher, `/classes/${classId}/notices/${noticeId}`)
	await screen.findByText("Read 1/1")

	await getClassCollection(classId, "parentLinks").doc(getParentLinkId(father.id, student.id)).delete()

	expect(await screen.findByText("Read 0/1")).toBeOnTheScreen()
})

it("makes an edited notice unread again by default", async () => {
	await openNoticeMenu()
	await pressButton("Edit")
	await fillField("Title", "Library day stays")

	await pressButton("Save changes")

	await screen.findByText("Notice updated")
	expect(await screen.findByText("Read 0/1")).toBeOnTheScreen()
})

it("keeps the read count when an edit does not notify", async () => {
	await openNoticeMenu()
	await pressButton("Edit")
	await fillField("Title", "Library day stays")
	await pressControl("switch", "Notify parents of this change")

	await pressButton("Save changes")

	await screen.findByRole("heading", { name: "Library day stays" })
	expect(screen.getByText("Read 1/1")).toBeOnTheScreen()
})

it("deletes a notice after a confirmation", async () => {
	await openNoticeMenu()

	await pressButton("Delete")
	await pressButton("Delete notice")

	expect(await screen.findByText("No notices yet")).toBeOnTheScreen()
})

it("shows a pinned notice first although it is older than the first page", async () => {
	const { classId, parent } = await openNoticeMenu()
	await pressButton("Pin to top")
	await screen.findByText("Pinned to the top")
	await seedNotices(
		classId,
		range(20).map((index) => ({ title: `Newer ${index}` })),
	)

	await renderAppAs(parent, `/classes/${classId}/notices`)

	await screen.findByText("Pinned")
	await screen.findAllByText(/^Newer \d+$/)
	expect(screen.getByText("Library day moves")).toBeOnTheScreen()
	// FlashList recycles its rows, so their order in the tree is not the display order.
	expect(screen.UNSAFE_getByType(FlashList).props.data[0].title).toBe("Library day moves")
})

it("reminds the parents who have not read", async () => {
	const { classId, teacher } = await createTestClass()
	await renderAppAs(teacher, `/classes/${classId}/notices/${await seedNotice(classId)}`)

	await pressButton("Remind 1 parent")
	await pressButton("Send reminder")

	expect(await screen.findByText("Reminder sent to 1 parent")).toBeOnTheScreen()
	expect(await screen.findByText(/Last reminder: /)).toBeOnTheScreen()
})

it("shows the saved notices under the Offline bar after an offline restart", async () => {
	const { classId, parent } = await createTestClass()
	await seedNotice(classId, { title: "Sports day" })
	const device = await renderAppAs(parent, `/classes/${classId}/notices`)
	await screen.findByText("Sports day")
	await setIsOnline(device, false)

	await restartApp(device, `/classes/${classId}/notices`)

	expect(await screen.findByText("Sports day")).toBeOnTheScreen()
	expect(screen.getByText("Offline")).toBeOnTheScreen()
})

it.each([
	["pinnedNotices", "Pinned notices may be missing"],
	["noticeReadSummary", "Read count hasn't loaded"],
])("reports that %s is not saved on an offline device", async (subscriptionName, expectedText) => {
	const { classId, teacher } = await createTestClass()
	await seedNotice(classId, { title: "Sports day" })
	const device = await renderAppAs(teacher, `/classes/${classId}/notices`)
	await screen.findByText("Read 0/1")
	await setIsOnline(device, false)
	await device.storage.multiRemove(
		(await device.storage.getAllKeys()).filter((key) => key.includes(`/${subscriptionName}/`)),
	)

	await restartApp(device, `/classes/${classId}/notices`)

	expect(await screen.findByText(expectedText)).toBeOnTheScreen()
	expect(screen.getByText("Sports day")).toBeOnTheScreen()
})

it("leads from a deleted notice back to the class list", async () => {
	const { classId, parent } = await createTestClass()
	await renderAppAs(parent, `/classes/${classId}/notices/deleted-notice`)

	await pressButton("Go back")

	expect(await screen.findByRole("heading", { name: "My classes" })).toBeOnTheScreen()
})
