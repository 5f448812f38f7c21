import { doc, onSnapshot, setDoc, type DocumentSnapshot, type Firestore } from "firebase/firestore"
import { z } from "zod"
import { getCallDocumentPath } from "../../domain/calls/callLog"
import { parseDocument } from "../../domain/documents"
import { logError } from "../../helpers/logError"
import type { CallConnection } from "../callTransport"
import type { PeerConnection } from "./webRtcPlatform"

const MAX_CANDIDATE_COUNT = 100

const signalSchema = z.object({
	sdp: z.string(),
	candidates: z.array(
		z.object({ candidate: z.string(), sdpMid: z.string().nullable(), sdpMLineIndex: z.int().nullable() }),
	),
})
type Signal = z.infer<typeof signalSchema>

interface SignalingOptions {
	firestore: Firestore
	peerConnection: PeerConnection
	connection: CallConnection
	isCaller: boolean
}

/** Exchanges the offer, the answer and ICE candidates through one document for each side. Returns the stop function. */
export function startSignaling({
	firestore,
	peerConnection,
	connection,
	isCaller,
}: SignalingOptions): () => void {
	const ownSignalRef = doc(firestore, getCallDocumentPath(connection), "signals", connection.userId)
	const peerSignalRef = doc(firestore, getCallDocumentPath(connection), "signals", connection.peerId)
	const candidates: Signal["candidates"] = []
	let appliedSignal: Signal | null = null
	let isStopped = false

	function handleError(error: unknown): void {
		if (isStopped) return
		logError(error)
		connection.onStateChange("failed")
	}

	function publishSignal(): void {
		const sdp = peerConnection.localDescription?.sdp
		if (sdp && !isStopped) setDoc(ownSignalRef, { sdp, candidates }).catch(handleError)
	}

	async function publishDescription(): Promise<void> {
		await peerConnection.setLocalDescription()
		publishSignal()
	}

	async function applyPeerSignal(snapshot: DocumentSnapshot): Promise<void> {
		if (isStopped || !snapshot.exists()) return
		const signal = parseDocument(signalSchema, snapshot)
		if (!appliedSignal) {
			await peerConnection.setRemoteDescription({ type: isCaller ? "answer" : "offer", sdp: signal.sdp })
			if (!isCaller) await publishDescription()
		}
		// One unusable candidate does not prevent a connection through the others.
		for (const candidate of signal.candidates.slice(appliedSignal?.candidates.length))
			await peerConnection.addIceCandidate(candidate).catch(logError)
		appliedSignal = signal
	}

	peerConnection.onicecandidate = (event) => {
		if (!event.candidate || candidates.length >= MAX_CANDIDATE_COUNT) return
		const { candidate, sdpMid, sdpMLineIndex } = event.candidate
		candidates.push({ candidate, sdpMid, sdpMLineIndex })
		publishSignal()
	}
	// Steps run in order, because a candidate can be added only after the remote description.
	let lastStep = isCaller ? publishDescription().catch(handleError) : Promise.resolve()
	const unsubscribe = onSnapshot(
		peerSignalRef,
		(snapshot) => {
			lastStep = lastStep.then(() => applyPeerSignal(snapshot)).catch(handleError)
		},
		handleError,
	)

	return () => {
		isStopped = true
		unsubscribe()
	}
}
