import type { ReactNode } from "react"
import { StyleSheet } from "react-native"
import type { CallLog } from "../../domain/calls/callLog"
import { formatCallOutcome } from "../../helpers/formatCall"
import { formatTime } from "../../helpers/formatDate"
import { theme, type Tone } from "../../helpers/theme"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useSession } from "../../hooks/useSession"
import { Bubble } from "../chat/Bubble"
import { Column, IconBadge, Row, Text } from "../ui"
import { CallRecordingList } from "./CallRecordingList"

export function CallLogEntry({ call }: { call: CallLog }): ReactNode {
	const { timeZone } = useCurrentClass()
	const isOutgoing = call.callerId === useSession().userId
	const isMissed = call.status === "missed" && !isOutgoing
	const unansweredTone: Tone = isMissed ? "danger" : "neutral"
	return (
		<Bubble
			isOwn={isOutgoing}
			background="surface"
			style={[styles.bubble, call.recordings.length > 0 && styles.recorded]}
		>
			<Row gap="md">
				<IconBadge icon="call" tone={call.connectedAt === null ? unansweredTone : "success"} size={36} />
				<Column style={styles.text}>
					<Text variant="strong">{isMissed ? "Missed call" : "Voice call"}</Text>
					<Text variant="detail" color="secondaryText">
						{formatCallOutcome(call)}
					</Text>
				</Column>
			</Row>
			{call.recordings.length > 0 && <CallRecordingList call={call} />}
			<Text variant="caption" color="secondaryText" style={isOutgoing && styles.ownTime}>
				{`${formatTime(call.startedAt, timeZone)} · ${isOutgoing ? "Outgoing" : "Incoming"}`}
			</Text>
		</Bubble>
	)
}

const styles = StyleSheet.create({
	bubble: { gap: theme.spacing.sm },
	recorded: { width: 300 },
	text: { flexShrink: 1 },
	ownTime: { textAlign: "right" },
})
