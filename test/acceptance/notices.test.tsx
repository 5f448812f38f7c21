import { screen } from "@testing-library/react-native"
import { getClassCollection } from "../../functions/src/admin"
import { createSignedInDevice } from "../support/device/testDevice"
import { createTestClass, readAll } from "../support/fixtures"
import { fillField, pressButton, renderApp, renderAppAs } from "../support/renderApp"
import { waitUntil } from "../support/waitUntil"

it("acceptance 4: a published notice reaches the parent, and the teacher sees it read", async () => {
	const { classId, teacher, parent } = await createTestClass()
	const noticesPath = `/classes/${classId}/notices`
	const parentDevice = await createSignedInDevice(parent)

	const teacherDevice = await renderAppAs(teacher, noticesPath)
	await pressButton("New notice")
	await fillField("Title", "Sports day")
	await pressButton("Publish")
	expect(await screen.findByText("Read 0/1")).toBeOnTheScreen()

	await renderApp(parentDevice, noticesPath)
	await waitUntil(() =>
		expect(parentDevice.notifier.shownNotifications).toMatchObject([
			{ channel: "notices", body: "Sports day" },
		]),
	)
	expect(await screen.findByLabelText("Unread")).toBeOnTheScreen()
	await pressButton(/Sports day/)
	await waitUntil(async () =>
		expect(await readAll(getClassCollection(classId, "noticeReads"))).toHaveLength(1),
	)

	await renderApp(teacherDevice, noticesPath)
	expect(await screen.findByText("Read 1/1")).toBeOnTheScreen()
})
