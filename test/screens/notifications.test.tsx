import { act, screen } from "@testing-library/react-native"
import { seedParentLink } from "../../dev/seed/builders/classes"
import { seedNotice } from "../../dev/seed/builders/notices"
import { getUserRef } from "../../functions/src/admin"
import { showUndeliveredNotifications } from "../../services/notifications/notifications"
import { createSignedInDevice } from "../support/device/testDevice"
import { createTestClass, readNotifications } from "../support/fixtures"
import { renderApp, renderAppAs } from "../support/renderApp"
import { waitUntil } from "../support/waitUntil"

async function waitForNotification({ notifier }) {
	await waitUntil(() => expect(notifier.shownNotifications).toHaveLength(1))
	return notifier.shownNotifications[0]
}

it("opens a tapped notification's notice while another class is on screen", async () => {
	const { classId, parent } = await createTestClass()
	const otherClass = await createTestClass({ name: "1-4" })
	await seedParentLink(otherClass.classId, parent, otherClass.student.id)
	const device = await renderAppAs(parent, `/classes/${classId}/notices`)
	await seedNotice(otherClass.classId, { body: "Bring a raincoat." })
	const notification = await waitForNotification(device)

	await act(async () => device.notifier.tapNotification(notification))

	expect(await screen.findByText("Bring a raincoat.")).toBeOnTheScreen()
})

it("opens the notice when a notification from the background check launches the app", async () => {
	const { classId, parent } = await createTestClass()
	const device = await createSignedInDevice(parent)
	await seedNotice(classId, { body: "Bring a raincoat." })
	await waitUntil(async () => expect(await readNotifications(parent)).toHaveLength(1))
	await showUndeliveredNotifications(device)

	device.notifier.tapNotification(device.notifier.shownNotifications[0])
	await renderApp(device)

	expect(await screen.findByText("Bring a raincoat.")).toBeOnTheScreen()
})

it.each([
	[true, false],
	[false, true],
])("with isSoundEnabled %s, shows a notification with isSilent %s", async (isSoundEnabled, isSilent) => {
	const { classId, parent } = await createTestClass()
	await getUserRef(parent.id).update({ isSoundEnabled })
	const device = await renderAppAs(parent)

	await seedNotice(classId)

	expect(await waitForNotification(device)).toMatchObject({ isSilent })
})
