import { range } from "es-toolkit"
import { z } from "zod"

const listenRequestSchema = z.object({
	database: z.string(),
	addTarget: z
		.object({ targetId: z.number(), documents: z.object({ documents: z.tuple([z.string()]) }).optional() })
		.optional(),
	removeTarget: z.number().optional(),
})

const listenResponseSchema = z.looseObject({
	targetChange: z
		.looseObject({
			targetChangeType: z.string().optional(),
			targetIds: z.array(z.number()).optional(),
			readTime: z.string().optional(),
			cause: z.unknown().optional(),
		})
		.optional(),
	documentChange: z
		.looseObject({ document: z.looseObject({ name: z.string(), updateTime: z.string() }) })
		.optional(),
	documentDelete: z.looseObject({ document: z.string() }).optional(),
})

/** Numbered entries, each holding one Listen response or a control message such as "noop". */
const frameSchema = z.array(z.tuple([z.number(), z.array(z.unknown())]))

export type ListenRequest = z.infer<typeof listenRequestSchema>
export type ListenResponse = z.infer<typeof listenResponseSchema>

/** The requests of one POST. `offset` is the number of requests that the channel sent before them. */
export interface RequestBatch {
	offset: number
	requests: ListenRequest[]
}

export function parseRequestBatch(body: string): RequestBatch {
	const form = new URLSearchParams(body)
	const requests = range(Number(form.get("count"))).map((index) =>
		listenRequestSchema.parse(JSON.parse(String(form.get(`req${index}___data__`)))),
	)
	return { offset: Number(form.get("ofs")), requests }
}

export function serializeRequestBatch({ offset, requests }: RequestBatch): URLSearchParams {
	return new URLSearchParams([
		["count", String(requests.length)],
		["ofs", String(offset)],
		...requests.map((request, index) => [`req${index}___data__`, JSON.stringify(request)]),
	])
}

/** Splits a response stream into its frames, each of which follows a line with its length. */
export async function* splitFrames(chunks: AsyncIterable<string>): AsyncGenerator<string> {
	let buffer = ""
	for await (const chunk of chunks) {
		buffer += chunk
		while (buffer.includes("\n")) {
			const startIndex = buffer.indexOf("\n") + 1
			const endIndex = startIndex + Number.parseInt(buffer)
			if (buffer.length < endIndex) break
			yield buffer.slice(startIndex, endIndex)
			buffer = buffer.slice(endIndex)
		}
	}
}

/** Returns `frame` with its length line, after passing each Listen response through `mapResponse`. */
export function mapFrame(frame: string, mapResponse: (response: ListenResponse) => ListenResponse): string {
	const mapMessage = (message: unknown): unknown =>
		typeof message === "object" ? mapResponse(listenResponseSchema.parse(message)) : message
	const entries = frameSchema.parse(JSON.parse(frame))
	const text = JSON.stringify(entries.map(([entryId, messages]) => [entryId, messages.map(mapMessage)]))
	return `${text.length}\n${text}`
}
