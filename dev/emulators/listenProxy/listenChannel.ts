import { compact } from "es-toolkit"
import type { EmulatorApi } from "./emulatorApi"
import type { ListenResponse, RequestBatch } from "./webChannel"

/** Makes timestamps with 0, 3 or 6 fraction digits comparable as strings. */
function toMicrosecondTime(timestamp: string): string {
	const [seconds, fraction = ""] = timestamp.slice(0, -1).split(".")
	return `${seconds}.${fraction.padEnd(6, "0")}`
}

/** Follows one client's Listen channel and corrects the emulator where it breaks the Listen protocol. */
export class ListenChannel {
	/** The active targets. The value is the name of a document target, or null for a query. */
	private readonly documentNamesByTargetId = new Map<number, string | null>()
	/** What the client was last sent of each document; null means that it does not exist. */
	private readonly updateTimesByName = new Map<string, string | null>()
	private database = ""
	private requestCount = 0
	private snapshotTime = ""

	constructor(private readonly emulator: EmulatorApi) {}

	recordRequests({ offset, requests }: RequestBatch): void {
		this.requestCount = Math.max(this.requestCount, offset + requests.length)
		for (const { database, addTarget, removeTarget } of requests) {
			this.database = database
			if (addTarget)
				this.documentNamesByTargetId.set(addTarget.targetId, addTarget.documents?.documents[0] ?? null)
			if (removeTarget) this.documentNamesByTargetId.delete(removeTarget)
		}
	}

	correctResponse(response: ListenResponse): ListenResponse {
		const { targetChange, documentChange, documentDelete } = response
		if (targetChange) this.handleTargetChange(targetChange).catch(console.error)
		if (documentDelete) this.updateTimesByName.set(documentDelete.document, null)
		if (!documentChange) return response

		const { name, updateTime } = documentChange.document
		const isCreation = this.updateTimesByName.get(name) === null
		this.updateTimesByName.set(name, updateTime)
		// The emulator can send a creation after a later snapshot, and the SDK would discard it as outdated.
		if (isCreation && toMicrosecondTime(updateTime) <= this.snapshotTime)
			documentChange.document.updateTime = `${this.snapshotTime}001Z`
		return response
	}

	/** The emulator keeps the targets of a closed channel and runs each query again on every commit. */
	async removeTargets(sessionId: string): Promise<void> {
		const targetIds = [...this.documentNamesByTargetId.keys()]
		const requests = targetIds.map((removeTarget) => ({ database: this.database, removeTarget }))
		await this.emulator.sendListenRequests(sessionId, { offset: this.requestCount, requests })
	}

	private async handleTargetChange({
		targetChangeType,
		targetIds = [],
		readTime,
		cause,
	}: NonNullable<ListenResponse["targetChange"]>): Promise<void> {
		if (readTime) this.snapshotTime = toMicrosecondTime(readTime)
		for (const targetId of targetIds) {
			if (targetChangeType === "CURRENT") await this.resendMissedChange(targetId)
			if (cause) await this.endSnapshotAfterDenial(targetId)
		}
	}

	/** The emulator does not send a write that commits while a document target is being added. */
	private async resendMissedChange(targetId: number): Promise<void> {
		const name = this.documentNamesByTargetId.get(targetId)
		if (!name) return
		const updateTime = await this.emulator.readUpdateTime(name)
		if (updateTime !== this.updateTimesByName.get(name))
			await this.emulator.resendDocument(name, updateTime !== null)
	}

	/**
	 * When a commit denies one target, the emulator omits the marker on which the SDK releases that commit's
	 * changes to the others. Any resent document ends with such a marker.
	 */
	private async endSnapshotAfterDenial(deniedTargetId: number): Promise<void> {
		this.documentNamesByTargetId.delete(deniedTargetId)
		const [name] = compact([...this.documentNamesByTargetId.values()])
		if (name) await this.emulator.resendDocument(name, this.updateTimesByName.get(name) !== null)
	}
}
