import { createSlice, type PayloadAction } from "@reduxjs/toolkit"
import type { Peer } from "../domain/calls/activeCall"
import type { CallScope, EndReason, RecordingRequest } from "../domain/calls/callLog"
import type { Failure } from "../domain/failures"
import { setSession } from "./sessionSlice"

export interface CallIdentity extends CallScope {
	isIncoming: boolean
	peer: Peer
}

export interface CallProgress {
	phase: "ringing" | "connecting" | "connected" | "reconnecting" | "ended"
	/** By the device's clock, as is `endedAtMs`. */
	connectedAtMs: number | null
	endedAtMs: number | null
	isMuted: boolean
	isSpeakerOn: boolean
	recordingRequest: RecordingRequest | null
	endReason: EndReason | null
	/** Why the call ended early, or why the last action during it failed. */
	failure: Failure | null
}

/** The call that this device shows. */
export type CurrentCall = CallIdentity & CallProgress

const INITIAL_PROGRESS: CallProgress = {
	phase: "ringing",
	connectedAtMs: null,
	endedAtMs: null,
	isMuted: false,
	isSpeakerOn: false,
	recordingRequest: null,
	endReason: null,
	failure: null,
}

const initialState: { current: CurrentCall | null } = { current: null }

/**
 * The server rings only a user who is not busy, so an incoming call means that the current one is over.
 * The exception is a call being placed at the same moment, which the server joins to the incoming one.
 */
function canReplaceCall(current: CurrentCall, next: CallIdentity): boolean {
	if (current.callId === next.callId) return false
	const isBeingPlaced = !current.isIncoming && current.phase === "ringing"
	return current.phase === "ended" || (next.isIncoming && !isBeingPlaced)
}

export const callSlice = createSlice({
	name: "call",
	initialState,
	reducers: {
		openCall(state, { payload }: PayloadAction<CallIdentity>) {
			if (!state.current || canReplaceCall(state.current, payload))
				state.current = { ...payload, ...INITIAL_PROGRESS }
		},
		updateCallProgress(
			state,
			{ payload }: PayloadAction<{ callId: string; changes: Partial<CallProgress> }>,
		) {
			if (state.current?.callId === payload.callId) Object.assign(state.current, payload.changes)
		},
		closeCall(state, { payload: callId }: PayloadAction<string>) {
			if (state.current?.callId === callId) state.current = null
		},
	},
	extraReducers: (builder) => builder.addCase(setSession, () => initialState),
	selectors: {
		selectCurrentCall: (state) => state.current,
		/** True from the first ring until the call ends. */
		selectIsInCall: (state) => state.current !== null && state.current.phase !== "ended",
	},
})

export const { openCall, updateCallProgress, closeCall } = callSlice.actions
export const { selectCurrentCall, selectIsInCall } = callSlice.selectors
