import type { ReactNode } from "react"
import { END_TITLES } from "../../helpers/formatCall"
import { formatDuration } from "../../helpers/formatDate"
import { useNow } from "../../hooks/useNow"
import type { CurrentCall } from "../../store/callSlice"
import { Text } from "../ui"
import type { TextProps } from "../ui/Text"

const CLOCK_INTERVAL_MS = 500

function formatStatus(
	{ phase, isIncoming, connectedAtMs, endedAtMs, endReason }: CurrentCall,
	nowMs: number,
): string {
	const duration =
		connectedAtMs === null
			? ""
			: ` · ${formatDuration(Math.max(0, (endedAtMs ?? nowMs) - connectedAtMs) / 1000)}`
	switch (phase) {
		case "ringing":
			return isIncoming ? "Incoming call" : "Ringing…"
		case "connecting":
			return "Connecting…"
		case "reconnecting":
			return "Reconnecting…"
		case "connected":
			return `Connected${duration}`
		case "ended":
			return `${END_TITLES[endReason ?? "hungUp"]}${duration}`
	}
}

export function CallStatus({ call, ...props }: TextProps & { call: CurrentCall }): ReactNode {
	const nowMs = useNow(CLOCK_INTERVAL_MS)
	// A running clock must not be announced every second.
	return (
		<Text aria-live={call.phase === "connected" ? "off" : "polite"} {...props}>
			{formatStatus(call, nowMs)}
		</Text>
	)
}
