import { getAuth } from "firebase-admin/auth"
import { DAY_MS, HOUR_MS } from "../../domain/time"
import { adminApp, getUserRef } from "../../functions/src/admin"
import { getThreadRef } from "../../functions/src/chat/threads"
import { endSession, restoreSession, signInWithProvider } from "../../services/auth/session"
import { deleteExpiredWork } from "../../services/auth/unsentWork"
import { sendMessageWrite } from "../../services/chat/outboxWrites"
import { stageAttachment } from "../../services/media/attachments"
import { createAppStore } from "../../store/createAppStore"
import { selectOutboxItems } from "../../store/outboxSlice"
import { createSignedInDevice, startServices } from "../support/device/testDevice"
import { createParent, readAll } from "../support/fixtures"
import { expectFailure } from "../support/invokeCallable"
import { createTestThread } from "../support/threadFixtures"
import { waitUntil } from "../support/waitUntil"

const adminAuth = getAuth(adminApp)

afterEach(() => jest.useRealTimers())

function signIn(device, account) {
	Object.assign(device, { account, userId: account.id })
	return createAppStore(device).dispatch(signInWithProvider("kakao"))
}

function startApp(device) {
	createAppStore(device).dispatch(restoreSession(jest.fn()))
}

function waitForSessionEnd({ storage }) {
	return waitUntil(() => expect(storage.entries.has("session")).toBe(false))
}

/** The storage keys of `userId`, and all unsent files. */
function listLocalData({ storage, deviceFiles }, userId) {
	return [
		...[...storage.entries.keys()].filter((key) => key.includes(userId)),
		...deviceFiles.listUris("uploads"),
	]
}

async function createDeviceWithUnsentPhoto(parent, scope = { classId: "c1", threadId: "t1" }) {
	const device = await createSignedInDevice(parent)
	device.connectivity.setIsOnline(false)
	const { outbox, stopServices } = startServices(device)
	const photo = await stageAttachment(device, device.mediaPicker.selectFile())
	await outbox.enqueueWrite(sendMessageWrite, "m1", { ...scope, messageId: "m1", text: "", photo })
	stopServices()
	device.connectivity.setIsOnline(true)
	return device
}

function expectPhotoMessage(scope) {
	const messages = getThreadRef(scope).collection("messages")
	return waitUntil(async () =>
		expect(await readAll(messages)).toMatchObject([{ photo: { name: "Photo.jpg" } }]),
	)
}

/** Auth signs a user out when it rejects the refresh token. The account can then sign in again. */
async function expireSession(device) {
	startApp(device)
	await adminAuth.updateUser(device.userId, { disabled: true })
	await expect(device.auth.currentUser.getIdToken(true)).rejects.toThrow("auth/user-disabled")
	await adminAuth.updateUser(device.userId, { disabled: false })
	await waitForSessionEnd(device)
}

async function createExpiredDevice() {
	const parent = await createParent()
	const device = await createDeviceWithUnsentPhoto(parent)
	await expireSession(device)
	return { parent, device }
}

describe("a session that Auth ends", () => {
	it("loses its saved lists and downloads at once", async () => {
		const device = await createDeviceWithUnsentPhoto(await createParent())
		const cacheKey = `cache/${device.userId}/notices/{}`
		await device.storage.setItem(cacheKey, "[]")
		device.deviceFiles.storeFile({ area: "downloads", id: "f1" }, {}, Buffer.from("photo"))

		await expireSession(device)

		expect(await device.storage.getItem(cacheKey)).toBeNull()
		expect(device.deviceFiles.listUris("downloads")).toEqual([])
	})

	it("leaves nothing when no work is unsent", async () => {
		const device = await createSignedInDevice(await createParent())
		await device.storage.setItem(`user/${device.userId}/drafts/message/c1/t1`, '""')

		await expireSession(device)

		expect(await device.storage.getAllKeys()).toEqual([])
	})

	it("sends its work at the next sign-in, although another account has signed in and out", async () => {
		const { parent, scope } = await createTestThread()
		const device = await createDeviceWithUnsentPhoto(parent, scope)
		await expireSession(device)
		await signIn(device, await createParent("Tom Hale"))
		await startServices(device).store.dispatch(endSession())

		await signIn(device, parent)
		startServices(device)

		await expectPhotoMessage(scope)
	})

	it("sends the work of a session that was stored without the account's creation time", async () => {
		const { parent, scope } = await createTestThread()
		const device = await createDeviceWithUnsentPhoto(parent, scope)
		await device.storage.removeItem(`user/${parent.id}/accountCreatedAt`)
		await expireSession(device)

		await signIn(device, parent)
		startServices(device)

		await expectPhotoMessage(scope)
	})

	it("sends an item whose own request found the token revoked, without a manual retry", async () => {
		const { parent, scope } = await createTestThread()
		const device = await createDeviceWithUnsentPhoto(parent, scope)
		await adminAuth.updateUser(parent.id, { disabled: true })
		jest.useFakeTimers({ now: Date.now() + 2 * HOUR_MS, advanceTimers: true })
		const { store, stopServices } = startServices(device)
		store.dispatch(restoreSession(stopServices))
		await waitForSessionEnd(device)
		await adminAuth.updateUser(parent.id, { disabled: false })

		await signIn(device, parent)
		startServices(device)

		await expectPhotoMessage(scope)
	})

	it("adds nothing to another account's outbox", async () => {
		const { device } = await createExpiredDevice()
		await signIn(device, await createParent("Tom Hale"))
		device.connectivity.setIsOnline(false)
		const { outbox, store } = startServices(device)

		const message = { classId: "c1", threadId: "t2", messageId: "m2", text: "Hello", photo: null }
		await outbox.enqueueWrite(sendMessageWrite, "m2", message)

		expect(selectOutboxItems(store.getState())).toMatchObject([{ id: "m2" }])
	})

	it("keeps its work for 29 days", async () => {
		const { parent, device } = await createExpiredDevice()
		jest.useFakeTimers({ now: Date.now() + 29 * DAY_MS, advanceTimers: true })

		await deleteExpiredWork(device)

		expect(listLocalData(device, parent.id)).toContain(`user/${parent.id}/outbox/m1`)
	})

	it("loses its work at the first start after 30 days", async () => {
		const { parent, device } = await createExpiredDevice()
		jest.useFakeTimers({ now: Date.now() + 30 * DAY_MS, advanceTimers: true })

		startApp(device)

		await waitUntil(() => expect(listLocalData(device, parent.id)).toEqual([]))
	})

	it("loses its work when a sign-in shows that the account is being deleted", async () => {
		const { parent, device } = await createExpiredDevice()
		await getUserRef(parent.id).update({ deletionRequestedAt: new Date() })

		await expectFailure(signIn(device, parent), "account-being-deleted")

		expect(listLocalData(device, parent.id)).toEqual([])
	})

	it("does not pass its work to a new account with the same user ID", async () => {
		const { parent, device } = await createExpiredDevice()
		await adminAuth.deleteUser(parent.id)
		// creationTime has whole seconds, so the test sets a later one.
		const creationTime = new Date(Date.now() + DAY_MS).toUTCString()
		await adminAuth.importUsers([{ uid: parent.id, metadata: { creationTime } }])

		await signIn(device, parent)

		expect(listLocalData(device, parent.id)).toEqual([`user/${parent.id}/accountCreatedAt`])
	})
})

it("leaves no work when the app stops during a sign-out", async () => {
	const device = await createDeviceWithUnsentPhoto(await createParent())
	const clearArea = jest.spyOn(device.deviceFiles, "clearArea").mockReturnValue(new Promise(() => {}))
	startServices(device).store.dispatch(endSession())
	await waitUntil(() => expect(clearArea).toHaveBeenCalled())
	clearArea.mockRestore()

	startApp(device)

	await waitForSessionEnd(device)
	expect(listLocalData(device, device.userId)).toEqual([])
})
