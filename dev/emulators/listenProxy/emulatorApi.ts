import { z } from "zod"
import { serializeRequestBatch, type RequestBatch } from "./webChannel"

export const CHANNEL_PATH = "/google.firestore.v1.Firestore/Listen/channel"

const documentVersionSchema = z.object({ updateTime: z.string().optional() })

function getChannelPath(sessionId: string): string {
	return `${CHANNEL_PATH}?${new URLSearchParams({ VER: "8", SID: sessionId, RID: "0", AID: "0" })}`
}

/** The requests that the proxy itself sends to the Firestore emulator. */
export class EmulatorApi {
	constructor(readonly origin: string) {}

	/** Resolves with null when the document does not exist. */
	async readUpdateTime(documentName: string): Promise<string | null> {
		const body = await this.sendRequest(`/v1/${documentName}`)
		return documentVersionSchema.parse(JSON.parse(body)).updateTime ?? null
	}

	/** Commits a write that changes nothing, on which the emulator sends the document to its listeners. */
	async resendDocument(documentName: string, exists: boolean): Promise<void> {
		const write = exists ? { update: { name: documentName }, updateMask: {} } : { delete: documentName }
		const [database] = documentName.split("/documents/")
		const writes = [{ ...write, currentDocument: { exists } }]
		await this.sendRequest(`/v1/${database}/documents:commit`, JSON.stringify({ writes }))
	}

	async sendListenRequests(sessionId: string, batch: RequestBatch): Promise<void> {
		await this.sendRequest(getChannelPath(sessionId), serializeRequestBatch(batch))
	}

	private async sendRequest(path: string, body?: string | URLSearchParams): Promise<string> {
		const headers = { Authorization: "Bearer owner", Connection: "close" }
		const response = await fetch(this.origin + path, { method: body ? "POST" : "GET", headers, body })
		return response.text()
	}
}
