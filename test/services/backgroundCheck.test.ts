import { noop } from "es-toolkit"
import { getDoc } from "firebase/firestore"
import { seedNotice } from "../../dev/seed/builders/notices"
import { showUndeliveredNotifications } from "../../services/notifications/notifications"
import { createSignedInDevice } from "../support/device/testDevice"
import { createTestClass, readNotifications } from "../support/fixtures"
import { waitUntil } from "../support/waitUntil"

jest.mock("firebase/firestore", () => {
	const sdk = jest.requireActual("firebase/firestore")
	return { ...sdk, getDoc: jest.fn(sdk.getDoc) }
})

async function createDeviceWithNotification() {
	const { classId, parent } = await createTestClass()
	const device = await createSignedInDevice(parent)
	await seedNotice(classId)
	await waitUntil(async () => expect(await readNotifications(parent)).toHaveLength(1))
	return device
}

it("shows a notification with sound when the profile enables it", async () => {
	const device = await createDeviceWithNotification()

	await showUndeliveredNotifications(device)

	expect(device.notifier.shownNotifications).toMatchObject([{ isSilent: false }])
})

it("does not read the profile when nothing is undelivered", async () => {
	const device = await createDeviceWithNotification()
	await showUndeliveredNotifications(device)
	getDoc.mockClear()

	await showUndeliveredNotifications(device)

	expect(getDoc).not.toHaveBeenCalled()
})

it("shows a notification silently when the profile read fails", async () => {
	const device = await createDeviceWithNotification()
	getDoc.mockRejectedValueOnce(new Error("client is offline"))
	jest.spyOn(console, "warn").mockImplementationOnce(noop)

	await showUndeliveredNotifications(device)

	expect(device.notifier.shownNotifications).toMatchObject([{ isSilent: true }])
})
