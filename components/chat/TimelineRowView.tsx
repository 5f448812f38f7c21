import type { ReactNode } from "react"
import { StyleSheet } from "react-native"
import type { Message, OutgoingMessage } from "../../domain/chat/message"
import type { TimelineRow } from "../../domain/chat/timeline"
import { getVisibleFailure, type OutboxItem } from "../../domain/outbox/outboxItem"
import { formatDayHeading, formatTime } from "../../helpers/formatDate"
import { theme } from "../../helpers/theme"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useSession } from "../../hooks/useSession"
import { useIsOnline } from "../../hooks/useStore"
import { CallLogEntry } from "../calls/CallLogEntry"
import { OutboxStatus } from "../OutboxStatus"
import { ProgressBar, Text } from "../ui"
import { MessageEntry } from "./MessageEntry"

function SavedMessage({ message, peerReadAt }: { message: Message; peerReadAt: number }): ReactNode {
	const { userId } = useSession()
	const time = formatTime(message.sentAt, useCurrentClass().timeZone)
	if (message.senderId !== userId) return <MessageEntry content={message} variant="received" caption={time} />
	return (
		<MessageEntry
			content={message}
			variant="sent"
			caption={`${time} · ${message.sentAt <= peerReadAt ? "Read" : "Sent"}`}
		/>
	)
}

function PendingMessage({ item }: { item: OutboxItem<OutgoingMessage> }): ReactNode {
	const isOnline = useIsOnline()
	if (item.status === "sent") return <MessageEntry content={item.payload} variant="sent" caption="Sent" />
	if (getVisibleFailure(item, isOnline)) {
		return (
			<MessageEntry content={item.payload} variant="unsent" caption={null}>
				<OutboxStatus item={item} noun="message" />
			</MessageEntry>
		)
	}
	return (
		<MessageEntry content={item.payload} variant="unsent" caption={isOnline ? "Sending" : "Queued"}>
			{isOnline && item.payload.photo && <ProgressBar fraction={item.progress} label="Uploading photo" />}
		</MessageEntry>
	)
}

interface TimelineRowViewProps {
	row: TimelineRow
	/** YYYY-MM-DD in the class's time zone. */
	today: string
	peerReadAt: number
}

export function TimelineRowView({ row, today, peerReadAt }: TimelineRowViewProps): ReactNode {
	switch (row.kind) {
		case "message":
			return <SavedMessage message={row.message} peerReadAt={peerReadAt} />
		case "pending":
			return <PendingMessage item={row.item} />
		case "call":
			return <CallLogEntry call={row.call} />
		case "day":
			return (
				<Text role="heading" variant="caption" color="secondaryText" isCentered style={styles.day}>
					{formatDayHeading(row.date, today)}
				</Text>
			)
	}
}

const styles = StyleSheet.create({ day: { paddingTop: theme.spacing.sm } })
