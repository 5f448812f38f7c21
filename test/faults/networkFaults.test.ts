import { countBy, difference, sortBy, uniq } from "es-toolkit"
import { seedAlbum } from "../../dev/seed/builders/albums"
import { seedCorrespondence } from "../../dev/seed/builders/correspondence"
import { getClassCollection } from "../../functions/src/admin"
import { getThreadRef } from "../../functions/src/chat/threads"
import { mediaFiles } from "../../functions/src/media/mediaFiles"
import { createSignedInDevice } from "../support/device/testDevice"
import { readAll } from "../support/fixtures"
import { createTestThread } from "../support/threadFixtures"
import { FaultSimulation } from "./support/faultSimulation"
import { FAULTS } from "./support/faultyNetwork"
import { AWARD_AMOUNT, generateOperations } from "./support/operations"

const OPERATION_COUNT = Number(process.env.FAULT_OPERATION_COUNT ?? 60)
const SEED = Number(process.env.FAULT_SEED ?? 20270107)
const SIMULATION_TIMEOUT_MS = 90_000 + OPERATION_COUNT * 3000

let fixture, device, simulation

beforeAll(async () => {
	const { classId, teacher, student, scope: thread } = await createTestThread()
	const [albumId, form] = await Promise.all([seedAlbum(classId), seedCorrespondence(classId)])
	fixture = { classId, student, thread, albumId, form }
	device = await createSignedInDevice(teacher)
	simulation = new FaultSimulation(device, fixture)
	await simulation.runOperations(generateOperations(OPERATION_COUNT, SEED))
	const faultCounts = countBy(simulation.injectedFaultNames, (name) => name)
	process.stdout.write(
		`seed ${SEED}, ${simulation.operations.length} operations, faults: ${JSON.stringify(faultCounts)}\n`,
	)
}, SIMULATION_TIMEOUT_MS)

function listOperationIds(...kinds) {
	return simulation.operations.filter(({ kind }) => kinds.includes(kind)).map(({ id }) => id)
}

async function readIdsInCommitOrder(collection) {
	const { docs } = await collection.get()
	return sortBy(docs, [(document) => document.createTime.valueOf()]).map(({ id }) => id)
}

function readClassIds(collectionName) {
	return readIdsInCommitOrder(getClassCollection(fixture.classId, collectionName))
}

async function isStoredIntact({ attachment, content }) {
	const fileRef = mediaFiles.doc(attachment.fileId)
	const chunks = await readAll(fileRef.collection("chunks"))
	const storedContent = Buffer.concat(chunks.map(({ data }) => Buffer.from(data, "base64")))
	return (await fileRef.get()).get("isComplete") && storedContent.equals(content)
}

it("injects every kind of fault", () => {
	expect(new Set(simulation.injectedFaultNames)).toEqual(new Set(Object.keys(FAULTS)))
})

it("shows only failures that offer a retry", () => {
	expect(simulation.rejections).toEqual([])
})

it("ends every stall with the timeout message within 15 s", () => {
	expect(uniq(simulation.stalls.map(({ message }) => message))).toEqual([
		"This is taking too long. Check your connection and try again.",
	])
	expect(Math.max(...simulation.stalls.map(({ delayMs }) => delayMs))).toBe(15_000)
})

it("stores each message once, in order", async () => {
	const storedIds = await readIdsInCommitOrder(getThreadRef(fixture.thread).collection("messages"))

	expect(storedIds).toEqual(listOperationIds("message", "photoMessage"))
})

it.each([
	["award", "pointAwards"],
	["note", "progressNotes"],
	["videoRecord", "classRecords"],
])("stores each %s once, in order", async (kind, collectionName) => {
	expect(await readClassIds(collectionName)).toEqual(listOperationIds(kind))
})

it("stores each acknowledged submission once, in order", async () => {
	const { interruptedIds } = simulation

	expect(difference(await readClassIds("responseRevisions"), interruptedIds)).toEqual(
		difference(listOperationIds("submission"), interruptedIds),
	)
})

it("stores each album photo once", async () => {
	expect(new Set(await readClassIds("photos"))).toEqual(new Set(listOperationIds("albumPhoto")))
})

it("counts each award once in the total", async () => {
	expect(await readAll(getClassCollection(fixture.classId, "classPointSummaries"))).toMatchObject([
		{ totals: [{ total: AWARD_AMOUNT * listOperationIds("award").length }] },
	])
})

it("stores every byte of each upload", async () => {
	const uploads = simulation.operations.filter(({ attachment }) => attachment)

	for (const upload of uploads)
		expect([upload.kind, await isStoredIntact(upload)]).toEqual([upload.kind, true])
})

it("leaves no outbox item or staged file on the device", async () => {
	expect((await device.storage.getAllKeys()).filter((key) => key.includes("/outbox/"))).toEqual([])
	expect(device.deviceFiles.listUris("uploads")).toEqual([])
})
