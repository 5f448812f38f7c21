import { screen } from "@testing-library/react-native"
import { randomUUID } from "node:crypto"
import { getClassRef, getUserRef } from "../../../functions/src/admin"
import { sendMessageWrite } from "../../../services/chat/outboxWrites"
import { createSignedInDevice, startServices } from "../../support/device/testDevice"
import { createParent, createTestClass } from "../../support/fixtures"
import {
	fillField,
	pressButton,
	pressControl,
	renderApp,
	renderAppAs,
	restartApp,
	setIsOnline,
} from "../../support/renderApp"
import { signInThroughScreens } from "../../support/signInThroughScreens"
import { waitUntil } from "../../support/waitUntil"

async function readProfile(account) {
	return (await getUserRef(account.id).get()).data()
}

async function choosePhoto(device, file) {
	device.mediaPicker.selectFile(file)
	await pressButton("Add photo")
	await pressButton("Choose a photo")
}

async function signOutThroughScreens(confirmLabel = "Sign out") {
	await pressButton("Sign out")
	await pressButton(confirmLabel)
	await screen.findByText("I'm a parent")
}

describe("profile", () => {
	it("shows a teacher's new name to a parent", async () => {
		const { teacher, parent } = await createTestClass()
		await renderAppAs(teacher, "/settings")
		await pressButton(/Edit profile/)
		await fillField("Your name", "Mrs. Han")
		await pressButton("Save")
		await screen.findByText("Profile saved")

		await renderAppAs(parent)

		expect(await screen.findByText(/Mrs\. Han/)).toBeOnTheScreen()
	})

	it("gives a parent the teacher's new photo", async () => {
		const { classId, teacher, parent } = await createTestClass()
		await choosePhoto(await renderAppAs(teacher, "/settings/profile"), { content: "portrait" })
		const readPhotoFileId = async () => (await getClassRef(classId).get()).get("teacherPhotoFileId")
		await waitUntil(async () => expect(await readPhotoFileId()).not.toBeNull())

		const { mediaStore, deviceFiles } = await createSignedInDevice(parent)

		expect(deviceFiles.getContent(await mediaStore.getUrl(await readPhotoFileId())).toString()).toBe(
			"portrait",
		)
	})

	it("removes the photo", async () => {
		const parent = await createParent()
		await getUserRef(parent.id).update({ photoFileId: randomUUID() })
		await renderAppAs(parent, "/settings/profile")

		await pressButton("Change photo")
		await pressButton("Remove photo")

		await screen.findByText("Photo removed")
		expect(await readProfile(parent)).toMatchObject({ photoFileId: null })
	})

	it("names a photo that is over the size limit", async () => {
		const device = await renderAppAs(await createParent(), "/settings/profile")

		await choosePhoto(device, { name: "Scan.png", sizeBytes: 21 * 1024 * 1024 })

		expect(await screen.findByText("Scan.png: Photos can be up to 20 MB.")).toBeOnTheScreen()
	})

	it("takes a photo from the gallery after camera access is denied", async () => {
		const device = await renderAppAs(await createParent(), "/settings/profile")
		device.permissions.deniedNames.add("camera")
		await pressButton("Add photo")
		await pressButton("Take a photo")
		await screen.findByText("Camera access is off")
		await pressButton("Not now")

		await choosePhoto(device)

		expect(await screen.findByText("Photo updated")).toBeOnTheScreen()
	})
})

it("turns the notification sound off", async () => {
	const parent = await createParent()
	await renderAppAs(parent, "/settings")

	await pressControl("switch", "Notification sound")

	await waitUntil(async () => expect(await readProfile(parent)).toMatchObject({ isSoundEnabled: false }))
	expect(screen.getByRole("switch", { name: "Notification sound" })).not.toBeChecked()
})

describe("permissions", () => {
	it("follows a change in the system's settings without prompting", async () => {
		const { permissions } = await renderAppAs(await createParent(), "/settings/permissions")
		await screen.findByLabelText("Microphone: Not asked yet")

		await pressButton("Open settings for Microphone")
		permissions.deniedNames.add("microphone")

		expect(permissions.openSettings).toHaveBeenCalledWith("microphone")
		expect(await screen.findByLabelText("Microphone: Off")).toBeOnTheScreen()
		expect(permissions.requestedNames).toEqual([])
	})

	it("asks for notifications when the user turns them on", async () => {
		await renderAppAs(await createParent(), "/settings/permissions")

		await pressButton("Turn on notifications")

		expect(await screen.findByLabelText("Notifications: Allowed")).toBeOnTheScreen()
	})
})

it("shares app and device information without the user's name", async () => {
	const parent = await createParent()
	const { sharing } = await renderAppAs(parent, "/settings/diagnostics")
	await screen.findByText("Camera")

	await pressButton("Share with support")

	const [text] = sharing.shareText.mock.calls[0]
	expect(text.split("\n")).toEqual(
		expect.arrayContaining(["Camera: Not asked yet", "Unsent items: 0", `Account ID: ${parent.id}`]),
	)
	expect(text).not.toContain(parent.name)
})

describe("session", () => {
	/** Opens Settings on an offline phone whose outbox holds one message. */
	async function renderWithUnsentMessage() {
		const device = await createSignedInDevice(await createParent())
		device.connectivity.setIsOnline(false)
		const { outbox, stopServices } = startServices(device)
		const message = { classId: "c1", threadId: "t1", messageId: "m1", text: "Running late", photo: null }
		await outbox.enqueueWrite(sendMessageWrite, message.messageId, message)
		stopServices()
		return renderApp(device, "/settings")
	}

	function readStoredText({ storage }) {
		return JSON.stringify([...storage.entries])
	}

	it("is restored while every request fails", async () => {
		const device = await renderAppAs(await createParent(), "/settings")
		await screen.findByText("Sora Kim")
		await setIsOnline(device, false)
		const fetchSpy = jest
			.spyOn(globalThis, "fetch")
			.mockRejectedValue(new TypeError("Network request failed"))

		await restartApp(device, "/settings")
			.then(() => device.auth.authStateReady())
			.finally(() => fetchSpy.mockRestore())

		expect(await screen.findByText("Sora Kim")).toBeOnTheScreen()
		expect(device.auth.currentUser.uid).toBe(device.userId)
	})

	it("keeps unsent items when the user stays signed in", async () => {
		const device = await renderWithUnsentMessage()

		await pressButton("Sign out")
		await screen.findByText("1 item hasn't been sent")
		await pressButton("Stay signed in")

		expect(readStoredText(device)).toContain("Running late")
	})

	it("names the unsent work that a sign-out would delete", async () => {
		const { storage, userId } = await renderWithUnsentMessage()
		await storage.setItem(`user/${userId}/drafts/message/c1/t1`, '"Half-written"')
		await storage.setItem(`user/${userId}/drafts/message/c1/t2`, '""')

		await pressButton("Sign out")

		expect(await screen.findByText(/^Signing out deletes 1 message and 1 draft from/)).toBeOnTheScreen()
	})

	it("deletes unsent items when the user signs out offline", async () => {
		const device = await renderWithUnsentMessage()

		await signOutThroughScreens("Delete and sign out")

		await waitUntil(() => expect(readStoredText(device)).toBe("[]"))
	})

	it("leaves no token, saved list, draft or file after sign-out", async () => {
		const { teacher } = await createTestClass()
		const device = await renderAppAs(teacher, "/settings")
		await pressButton(/Edit profile/)
		await choosePhoto(device)
		await waitUntil(() => expect(device.deviceFiles.listUris("downloads")).toHaveLength(1))
		await fillField("Your name", "Unsaved name")
		await pressButton("Back")

		await signOutThroughScreens("Delete and sign out")

		await waitUntil(() => expect(readStoredText(device)).toBe("[]"))
		expect([...device.deviceFiles.listUris("downloads"), ...device.deviceFiles.listUris("uploads")]).toEqual(
			[],
		)
	})

	it("shows a second account on the device only its own classes", async () => {
		const first = await createTestClass({ name: "Sunflowers" })
		const second = await createTestClass({ name: "Bluebells" })
		const device = await renderAppAs(first.teacher, "/settings")
		await waitUntil(() => expect(readStoredText(device)).toContain("Sunflowers"))
		await signOutThroughScreens()

		device.account = second.parent
		await signInThroughScreens("parent")

		expect(await screen.findByText("Bluebells")).toBeOnTheScreen()
		expect(screen.queryByText("Sunflowers")).toBeNull()
		expect(readStoredText(device)).not.toContain(first.teacher.id)
	})

	it("finishes a failed cleanup before the next account signs in", async () => {
		const device = await renderAppAs(await createParent(), "/settings")
		device.deviceFiles.storeFile({ area: "uploads", id: "unsent" }, {}, Buffer.from("photo"))
		const failure = new Error("the file system is busy")
		jest.spyOn(device.deviceFiles, "clearArea").mockRejectedValueOnce(failure).mockRejectedValueOnce(failure)
		jest.spyOn(console, "warn").mockImplementationOnce(() => {})
		await signOutThroughScreens()

		device.account = await createParent("Tom Hale")
		await signInThroughScreens("parent")

		expect(device.deviceFiles.listUris("uploads")).toEqual([])
	})
})
