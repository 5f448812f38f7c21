import { useEffect, useMemo } from "react"
import { getLastReadAt } from "../../domain/chat/message"
import type { ThreadScope } from "../../domain/chat/thread"
import { buildTimeline, findLastReceivedAt, type TimelineRow } from "../../domain/chat/timeline"
import type { Failure } from "../../domain/failures"
import { logError } from "../../helpers/logError"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useIsScreenActive } from "../../hooks/useIsScreenActive"
import { usePagedSubscription } from "../../hooks/usePagedSubscription"
import { usePendingWrites } from "../../hooks/usePendingWrites"
import { useSession } from "../../hooks/useSession"
import { useIsOnline } from "../../hooks/useStore"
import { useSubscription } from "../../hooks/useSubscription"
import { markThreadRead } from "../../services/chat/chatOperations"
import {
	callLogsSubscription,
	messagesSubscription,
	readCursorsSubscription,
} from "../../services/chat/chatSubscriptions"
import { sendMessageWrite } from "../../services/chat/outboxWrites"

const MESSAGE_PAGE_SIZE = 30
const CALL_PAGE_SIZE = 10

interface Timeline {
	/** Newest first. */
	rows: TimelineRow[]
	isLoaded: boolean
	failure: Failure | null
	hasMore: boolean
	loadMore: () => void
	/** The user's messages up to this time have been read. */
	peerReadAt: number
}

/** A thread's messages, calls and unsent messages. It marks the thread read while the user can see it. */
export function useThreadTimeline({ classId, threadId }: ThreadScope, peerId: string): Timeline {
	const { context, userId } = useSession()
	const { timeZone } = useCurrentClass()
	const isScreenActive = useIsScreenActive()
	const isOnline = useIsOnline()
	const messages = usePagedSubscription(messagesSubscription, { classId, threadId }, MESSAGE_PAGE_SIZE)
	const calls = usePagedSubscription(callLogsSubscription, { classId, threadId }, CALL_PAGE_SIZE)
	const cursors = useSubscription(readCursorsSubscription, { classId, threadId })
	const pendingItems = usePendingWrites(
		sendMessageWrite,
		classId,
		messages.data?.map((message) => message.id) ?? [],
	)

	const lastReceivedAt = findLastReceivedAt(messages.data ?? [], calls.data ?? [], userId)
	const canMarkRead =
		isScreenActive && isOnline && cursors.isLive && lastReceivedAt > getLastReadAt(cursors.data ?? [], userId)
	useEffect(() => {
		if (canMarkRead)
			markThreadRead(context, { classId, threadId, lastReadAt: lastReceivedAt }).catch(logError)
	}, [context, classId, threadId, canMarkRead, lastReceivedAt])

	const rows = useMemo(() => {
		const sources = {
			messages: { items: messages.data ?? [], hasMore: messages.hasMore },
			calls: { items: calls.data ?? [], hasMore: calls.hasMore },
			pendingItems: pendingItems.filter((item) => item.payload.threadId === threadId),
		}
		return buildTimeline(sources, timeZone).reverse()
	}, [messages.data, messages.hasMore, calls.data, calls.hasMore, pendingItems, threadId, timeZone])

	return {
		rows,
		isLoaded: messages.data !== undefined && calls.data !== undefined,
		failure: messages.failure ?? calls.failure,
		hasMore: messages.hasMore || calls.hasMore,
		loadMore() {
			messages.loadMore()
			calls.loadMore()
		},
		peerReadAt: getLastReadAt(cursors.data ?? [], peerId),
	}
}
