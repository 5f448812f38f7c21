import { sortBy } from "es-toolkit/array/sortBy"
import type { CallLog } from "../calls/callLog"
import type { OutboxItem } from "../outbox/outboxItem"
import { toCalendarDate } from "../time"
import type { Message, OutgoingMessage } from "./message"

type TimelineEntry = { id: string; instantMs: number } & (
	| { kind: "message"; message: Message }
	| { kind: "call"; call: CallLog }
	| { kind: "pending"; item: OutboxItem<OutgoingMessage> }
)

export type TimelineRow = TimelineEntry | { id: string; kind: "day"; date: string }

/** The loaded part of a collection, newest first. */
interface Page<Item> {
	items: Item[]
	hasMore: boolean
}

interface TimelineSources {
	messages: Page<Message>
	calls: Page<CallLog>
	/** Oldest first. */
	pendingItems: OutboxItem<OutgoingMessage>[]
}

function mergeEntries({ messages, calls, pendingItems }: TimelineSources): TimelineEntry[] {
	// Before this instant one of the two collections is not loaded, so the history would have gaps.
	const completeSinceMs = Math.max(
		messages.hasMore ? (messages.items.at(-1)?.sentAt ?? 0) : 0,
		calls.hasMore ? (calls.items.at(-1)?.startedAt ?? 0) : 0,
	)
	const messageEntries = messages.items.map((message): TimelineEntry => ({
		id: message.id,
		instantMs: message.sentAt,
		kind: "message",
		message,
	}))
	const callEntries = calls.items.map((call): TimelineEntry => ({
		id: `call/${call.id}`,
		instantMs: call.startedAt,
		kind: "call",
		call,
	}))
	const savedEntries = sortBy([...messageEntries, ...callEntries].reverse(), ["instantMs"]).filter(
		(entry) => entry.instantMs >= completeSinceMs,
	)
	// An unsent message arrives after every saved one, whatever the device's clock says.
	const newestMs = savedEntries.at(-1)?.instantMs ?? 0
	const pendingEntries = pendingItems.map((item): TimelineEntry => ({
		id: item.id,
		instantMs: Math.max(item.queuedAt, newestMs),
		kind: "pending",
		item,
	}))
	return [...savedEntries, ...pendingEntries]
}

/** A thread's rows, oldest first, with a separator before each day in `timeZone`. */
export function buildTimeline(sources: TimelineSources, timeZone: string): TimelineRow[] {
	const rows: TimelineRow[] = []
	let currentDate = ""
	for (const entry of mergeEntries(sources)) {
		const date = toCalendarDate(entry.instantMs, timeZone)
		if (date > currentDate) {
			rows.push({ id: `day/${date}`, kind: "day", date })
			currentDate = date
		}
		rows.push(entry)
	}
	return rows
}

/** The time of the newest message or missed call that `userId` received, or 0. */
export function findLastReceivedAt(messages: Message[], calls: CallLog[], userId: string): number {
	return Math.max(
		messages.find((message) => message.senderId !== userId)?.sentAt ?? 0,
		calls.find((call) => call.calleeId === userId && call.status === "missed")?.startedAt ?? 0,
	)
}
