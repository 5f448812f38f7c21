import { buildAwardRequest } from "../../../dev/seed/builders/points"
import { AppError } from "../../../domain/failures"
import { getClassCollection } from "../../../functions/src/admin"
import { awardPointsWrite, undoAward } from "../../../services/points/outboxWrites"
import { selectOutboxItems } from "../../../store/outboxSlice"
import { createSignedInDevice, restartDevice, startServices } from "../../support/device/testDevice"
import { createTestClass, readAll, readNotifications } from "../../support/fixtures"
import { waitUntil } from "../../support/waitUntil"

const unacknowledgedAwardWrite = {
	...awardPointsWrite,
	async send(context, award) {
		await awardPointsWrite.send(context, award)
		throw new AppError("timeout", "the acknowledgement was dropped")
	},
}

let classId, student, parent, device, award

beforeEach(async () => {
	const fixture = await createTestClass()
	;({ classId, student, parent } = fixture)
	device = await createSignedInDevice(fixture.teacher)
	award = buildAwardRequest(classId, { studentIds: [student.id], amount: 3, shared: true })
})

function waitForOutbox({ store }, expectedItems) {
	return waitUntil(() => expect(selectOutboxItems(store.getState())).toMatchObject(expectedItems))
}

async function restartServices(services, writes) {
	services.stopServices()
	await restartDevice(device)
	return startServices(device, writes)
}

async function queueAwardOffline() {
	device.connectivity.setIsOnline(false)
	const services = startServices(device)
	await services.outbox.enqueueWrite(awardPointsWrite, award.awardId, award)
	return services
}

/** Leaves the award committed on the server and still queued on the device. */
async function sendWithoutAcknowledgement() {
	const services = await restartServices(await queueAwardOffline(), [unacknowledgedAwardWrite])
	device.connectivity.setIsOnline(true)
	await waitForOutbox(services, [{ status: "queued", failure: { reason: "timeout" } }])
	return services
}

it("applies an offline award exactly once across a restart and a lost acknowledgement", async () => {
	const services = await restartServices(await sendWithoutAcknowledgement())

	await waitForOutbox(services, [{ status: "sent" }])

	expect(await readAll(getClassCollection(classId, "pointEntries"))).toMatchObject([{ amount: 3 }])
	expect(await readAll(getClassCollection(classId, "classPointSummaries"))).toMatchObject([
		{ totals: [{ total: 3 }] },
	])
	expect(await readNotifications(parent)).toHaveLength(1)
})

it("undoes a queued award that the server has already committed", async () => {
	const previousServices = await sendWithoutAcknowledgement()
	device.connectivity.setIsOnline(false)
	const services = await restartServices(previousServices)

	await undoAward(services.outbox, award)
	device.connectivity.setIsOnline(true)

	await waitForOutbox(services, [{ kind: "revokeAward", status: "sent" }])
	expect(await readAll(getClassCollection(classId, "pointEntries"))).toEqual([])
})

it("does not notify the parent of an award that was undone offline", async () => {
	const services = await queueAwardOffline()

	await undoAward(services.outbox, award)
	device.connectivity.setIsOnline(true)

	await waitForOutbox(services, [{ kind: "revokeAward", status: "sent" }])
	expect(await readNotifications(parent)).toEqual([])
})
