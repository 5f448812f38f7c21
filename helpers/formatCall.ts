import { compact } from "es-toolkit/array/compact"
import type { CallLog, EndReason } from "../domain/calls/callLog"

/** The call screen's status after each kind of end. */
export const END_TITLES: Record<EndReason, string> = {
	hungUp: "Call ended",
	declined: "Call declined",
	cancelled: "Call cancelled",
	unanswered: "No answer",
	busy: "On another call",
	outsideOfficeHours: "Teacher is outside office hours",
	dropped: "Call failed",
}

export function formatEndExplanation(endReason: EndReason, peerName: string): string | null {
	if (endReason === "hungUp") return null
	if (endReason === "declined") return `${peerName} can't talk right now. You can send a message instead.`
	if (endReason === "dropped") return "The connection was lost. Try again, or send a message."
	return `${peerName} will see your call when they next open Bellpost.`
}

function formatCallLength(durationMs: number): string {
	const seconds = Math.max(1, Math.round(durationMs / 1000))
	return seconds < 60 ? `${seconds} sec` : `${Math.round(seconds / 60)} min`
}

const OUTCOMES: Record<EndReason, string | null> = {
	hungUp: null,
	declined: "Declined",
	cancelled: "No answer",
	unanswered: "No answer",
	busy: "Line was busy",
	outsideOfficeHours: "Outside office hours",
	dropped: "Connection lost",
}

/** A call in a thread's history: "4 min · Recorded" or "No answer". */
export function formatCallOutcome({ status, endReason, connectedAt, endedAt, recordings }: CallLog): string {
	if (endReason === null || endedAt === null) return status === "ringing" ? "Ringing" : "In progress"
	return compact([
		connectedAt !== null && formatCallLength(endedAt - connectedAt),
		OUTCOMES[endReason],
		recordings.length > 0 && "Recorded",
	]).join(" · ")
}
