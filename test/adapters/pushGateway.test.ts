import { randomUUID } from "node:crypto"
import { FirestorePushGateway } from "../../adapters/firestore/pushGateway"
import { FakePushGateway } from "../../dev/fakes/fakePushGateway"
import { sendNotifications } from "../../functions/src/notifications/sendNotifications"
import { createSignedInDevice, restartDevice } from "../support/device/testDevice"
import { createParent } from "../support/fixtures"
import { waitUntil } from "../support/waitUntil"

let unregister

afterEach(() => unregister?.())

function buildMessage(title) {
	return { id: randomUUID(), classId: "c1", senderId: null, channel: "notices", title, body: "", path: "/" }
}

async function createFirestoreFixture() {
	const device = await createSignedInDevice(await createParent())
	return {
		device,
		gateway: device.pushGateway,
		userId: device.userId,
		sendMessage: (userId, title) => sendNotifications([userId], buildMessage(title)),
	}
}

async function createFakeFixture() {
	const gateway = new FakePushGateway()
	return {
		gateway,
		userId: "u1",
		sendMessage: (userId, title) => gateway.sendMessage(userId, buildMessage(title)),
	}
}

function collectTitles(gateway) {
	const titles = []
	gateway.onMessage((message) => titles.push(message.title))
	return titles
}

describe.each([
	["FirestorePushGateway", createFirestoreFixture],
	["FakePushGateway", createFakeFixture],
])("%s", (_name, createFixture) => {
	it("delivers messages from before and after registration, in order", async () => {
		const { gateway, userId, sendMessage } = await createFixture()
		const titles = collectTitles(gateway)
		await sendMessage(userId, "first")

		unregister = gateway.register(userId)
		await sendMessage(userId, "second")

		await waitUntil(() => expect(titles).toEqual(["first", "second"]))
	})

	it("does not deliver another account's message", async () => {
		const { gateway, userId, sendMessage } = await createFixture()

		await sendMessage(randomUUID(), "other")

		expect(await gateway.fetchUndelivered(userId)).toEqual([])
	})

	it("does not deliver a fetched message again", async () => {
		const { gateway, userId, sendMessage } = await createFixture()
		const titles = collectTitles(gateway)
		await sendMessage(userId, "fetched")
		await gateway.fetchUndelivered(userId)

		unregister = gateway.register(userId)
		await sendMessage(userId, "new")

		await waitUntil(() => expect(titles).toEqual(["new"]))
	})
})

it("keeps the delivery cursor across a restart", async () => {
	const { device, userId, sendMessage } = await createFirestoreFixture()
	await sendMessage(userId, "before")
	await device.pushGateway.fetchUndelivered(userId)
	await sendMessage(userId, "after")

	await restartDevice(device)

	expect(await device.pushGateway.fetchUndelivered(userId)).toMatchObject([{ title: "after" }])
})

it("delivers a message to one of two browser tabs", async () => {
	const { device, userId, sendMessage } = await createFirestoreFixture()
	const gateways = [device.pushGateway, new FirestorePushGateway(device, device.storage, device.locks)]
	await sendMessage(userId, "once")

	const messages = await Promise.all(gateways.map((gateway) => gateway.fetchUndelivered(userId)))

	expect(messages.flat()).toMatchObject([{ title: "once" }])
})
