import { chunk, remove } from "es-toolkit"
import { randomUUID } from "node:crypto"
import { getFailureMessage, isTransientFailure } from "../../../domain/failures"
import { getAttachmentFileIds } from "../../../domain/media/attachment"
import { HOUR_MS } from "../../../domain/time"
import { REQUEST_TIMEOUT_MS } from "../../../helpers/timeout"
import { stageAttachment } from "../../../services/media/attachments"
import { restartDevice } from "../../support/device/testDevice"
import { startAppProcess } from "./appProcess"
import { FAULTS, FaultyNetwork } from "./faultyNetwork"
import { FetchRequest } from "./fetchRequest"
import { OPERATION_DEFINITIONS } from "./operations"

/** How many operations are pending at once. */
const BATCH_SIZE = 10
const CLOCK_STEP_MS = 1000
const BATCH_TIMEOUT_MS = HOUR_MS
const REAL_TIME_APIS = [
	"Date",
	"hrtime",
	"performance",
	"nextTick",
	"queueMicrotask",
	"setImmediate",
	"clearImmediate",
]

/**
 * Runs operations on one device through a FaultyNetwork. The device's timers are fake and advance only
 * while no request is in flight, so a stall takes no real time and a slow emulator causes no timeout.
 */
export class FaultSimulation {
	/** In the order in which they were made, each with its `id`, `kind`, `attachment` and `content`. */
	operations = []
	/** Submissions that a restart ended before their acknowledgement. */
	interruptedIds = []
	injectedFaultNames = []
	/** For each stall that no restart ended: the `message` that followed it, and after how long. */
	stalls = []
	rejections = []
	pendingOperations = []
	isRestartDue = false

	constructor(device, fixture) {
		this.device = device
		this.fixture = fixture
		this.network = new FaultyNetwork((id, faultName) => this.recordFault(id, faultName))
	}

	async runOperations(plannedOperations) {
		jest.useFakeTimers({ doNotFake: REAL_TIME_APIS })
		Object.assign(globalThis, { fetch: this.network.fetch, XMLHttpRequest: FetchRequest })
		this.startApp()
		try {
			for (const batch of chunk(plannedOperations, BATCH_SIZE)) {
				for (const operation of batch) await this.startOperation(operation)
				await this.settleOperations()
				await this.network.endBatch()
			}
		} finally {
			this.app.stopProcess()
			Object.assign(globalThis, globalThis.nodeNetworking)
			jest.useRealTimers()
		}
	}

	async startOperation({ kind, faultNames }) {
		const { write, buildFile, buildPayload } = OPERATION_DEFINITIONS[kind]
		const id = randomUUID()
		const file = buildFile?.(id)
		const attachment = file
			? await stageAttachment(this.device, this.device.mediaPicker.selectFile(file))
			: null
		const payload = buildPayload(this.fixture, id, attachment)
		this.network.planFaults(id, attachment ? getAttachmentFileIds(attachment) : [], faultNames)
		this.operations.push({ id, kind, attachment, content: file?.content })
		this.pendingOperations.push({ id, kind, payload })
		if (write) await this.app.outbox.enqueueWrite(write, id, payload)
	}

	/** The outbox retries by itself. The user retries a submission, and starts the next one after it. */
	async settleOperations() {
		for (let elapsedMs = 0; this.pendingOperations.length > 0; elapsedMs += CLOCK_STEP_MS) {
			if (elapsedMs > BATCH_TIMEOUT_MS)
				throw new Error(`unacknowledged after ${elapsedMs} ms: ${JSON.stringify(this.pendingOperations)}`)
			const submission = this.findPendingSubmission()
			if (submission) this.app.pressSubmit(submission.payload)
			await this.network.waitUntilIdle()
			if (this.isRestartDue) await this.restartApp(submission)
			await jest.advanceTimersByTimeAsync(CLOCK_STEP_MS)
		}
	}

	findPendingSubmission() {
		return this.pendingOperations.find(({ kind }) => kind === "submission")
	}

	startApp() {
		this.app = startAppProcess(this.device, {
			onFailure: (id, failure) => this.recordFailure(id, failure),
			onAcknowledged: (id) => this.finishOperation(id),
		})
	}

	async restartApp(submission) {
		this.isRestartDue = false
		remove(this.stalls, (stall) => !stall.message && jest.now() - stall.startMs < REQUEST_TIMEOUT_MS)
		this.app.stopProcess()
		if (this.pendingOperations.includes(submission)) {
			this.interruptedIds.push(submission.id)
			this.finishOperation(submission.id)
		}
		await restartDevice(this.device)
		this.startApp()
	}

	finishOperation(id) {
		remove(this.pendingOperations, (operation) => operation.id === id)
	}

	recordFault(id, faultName) {
		const { effect } = FAULTS[faultName]
		this.injectedFaultNames.push(faultName)
		if (effect === "stall") this.stalls.push({ id, startMs: jest.now() })
		if (effect === "restart") this.isRestartDue = true
	}

	recordFailure(id, failure) {
		const stall = this.stalls.find((candidate) => candidate.id === id && !candidate.message)
		if (stall)
			Object.assign(stall, { message: getFailureMessage(failure), delayMs: jest.now() - stall.startMs })
		if (isTransientFailure(failure)) return
		this.rejections.push({ ...failure, kind: this.operations.find((operation) => operation.id === id).kind })
		this.finishOperation(id)
	}
}
