import { delay, noop } from "es-toolkit"
import { once } from "node:events"
import { createServer, request as createRequest, type IncomingMessage, type ServerResponse } from "node:http"
import { text as readText } from "node:stream/consumers"
import { pipeline } from "node:stream/promises"
import { LOOPBACK_HOST } from "../environment"
import type { EmulatorPorts } from "../ports"
import { CHANNEL_PATH, EmulatorApi } from "./emulatorApi"
import { ListenChannel } from "./listenChannel"
import { mapFrame, parseRequestBatch, splitFrames } from "./webChannel"

/** A closed page sends no terminate request; it aborts its response stream and opens no other. */
const RECONNECT_TIMEOUT_MS = 1000
/** A client can also leave between two responses. This is longer, because a busy client is late too. */
const NEXT_STREAM_TIMEOUT_MS = 15_000

/** Forwards the realtime client's requests to the Firestore emulator, through a `ListenChannel` each. */
class ListenProxy {
	private readonly channelsBySessionId = new Map<string, ListenChannel>()
	private readonly latestResponsesBySessionId = new Map<string, ServerResponse>()

	constructor(private readonly emulator: EmulatorApi) {}

	async handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
		const { pathname, searchParams } = new URL(this.emulator.origin + request.url)
		const body = await readText(request)
		const forwardRequest = (): Promise<IncomingMessage> => this.forwardRequest(request, body, response)
		if (pathname !== CHANNEL_PATH || request.method === "OPTIONS")
			return pipeline(await forwardRequest(), response)

		const sessionId = searchParams.get("SID")
		if (!sessionId) return this.openChannel(body, await forwardRequest(), response)
		const channel = this.channelsBySessionId.get(sessionId)
		// On this reply the SDK opens a new channel and adds its targets again.
		if (!channel) return void response.writeHead(400).end("Error: Unknown SID")

		if (searchParams.get("TYPE") === "terminate") await this.closeChannel(sessionId)
		else if (request.method === "POST") channel.recordRequests(parseRequestBatch(body))
		else {
			void this.closeChannelIfAbandoned(sessionId, response)
			return streamResponses(channel, await forwardRequest(), response)
		}
		return pipeline(await forwardRequest(), response)
	}

	/** Copies the status and headers to `response`, and resolves with the emulator's response. */
	private forwardRequest(
		{ url, method, headers }: IncomingMessage,
		body: string,
		response: ServerResponse,
	): Promise<IncomingMessage> {
		return new Promise((resolve, reject) => {
			// The emulator resets reused connections, so each request has its own.
			const emulatorRequest = createRequest(this.emulator.origin, {
				path: url,
				method,
				headers,
				agent: false,
			})
			// A POST is delivered even if its client has left: after a gap, the emulator handles no later request.
			if (method === "GET") response.once("close", () => emulatorRequest.destroy())
			emulatorRequest.on("error", reject).end(body)
			emulatorRequest.once("response", (emulatorResponse) => {
				response.writeHead(Number(emulatorResponse.statusCode), emulatorResponse.headers)
				resolve(emulatorResponse)
			})
		})
	}

	/** The response to a channel's first request assigns its session ID. */
	private async openChannel(
		body: string,
		emulatorResponse: IncomingMessage,
		response: ServerResponse,
	): Promise<void> {
		const handshake = await readText(emulatorResponse)
		const sessionId = /"c","([^"]+)"/.exec(handshake)?.[1]
		const channel = new ListenChannel(this.emulator)
		channel.recordRequests(parseRequestBatch(body))
		if (sessionId) {
			this.channelsBySessionId.set(sessionId, channel)
			void this.closeChannelIfAbandoned(sessionId, response)
		}
		response.end(handshake)
	}

	private async closeChannel(sessionId: string): Promise<void> {
		const channel = this.channelsBySessionId.get(sessionId)
		this.channelsBySessionId.delete(sessionId)
		this.latestResponsesBySessionId.delete(sessionId)
		await channel?.removeTargets(sessionId)
	}

	/** Closes the channel unless its client opens another response stream after `response`. */
	private async closeChannelIfAbandoned(sessionId: string, response: ServerResponse): Promise<void> {
		this.latestResponsesBySessionId.set(sessionId, response)
		if (!response.closed) await once(response, "close")
		await delay(response.writableEnded ? NEXT_STREAM_TIMEOUT_MS : RECONNECT_TIMEOUT_MS)
		if (this.latestResponsesBySessionId.get(sessionId) !== response) return
		// This fails when the emulator stops with the client, and its targets are then gone too.
		await this.closeChannel(sessionId).catch(noop)
	}
}

async function streamResponses(
	channel: ListenChannel,
	emulatorResponse: IncomingMessage,
	response: ServerResponse,
): Promise<void> {
	if (emulatorResponse.statusCode !== 200) return pipeline(emulatorResponse, response)
	for await (const frame of splitFrames(emulatorResponse.setEncoding("utf8"))) {
		response.write(mapFrame(frame, (listenResponse) => channel.correctResponse(listenResponse)))
	}
	response.end()
}

export async function startListenProxy(host: string, ports: EmulatorPorts): Promise<void> {
	const proxy = new ListenProxy(new EmulatorApi(`http://${LOOPBACK_HOST}:${ports.firestore}`))
	// The client sees a failure as a dropped connection, and reconnects.
	const server = createServer((request, response) =>
		proxy.handleRequest(request, response).catch(() => response.destroy()),
	)
	// Zero leaves idle connections open, so that none closes just as a client reuses it.
	server.keepAliveTimeout = 0
	await once(server.listen(ports.listenProxy, host), "listening")
}
