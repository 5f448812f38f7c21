import type { ReactNode } from "react"
import { getFailureMessage } from "../domain/failures"
import { getVisibleFailure, type OutboxItem } from "../domain/outbox/outboxItem"
import { useSession } from "../hooks/useSession"
import { useSheets } from "../hooks/useSheets"
import { useIsOnline } from "../hooks/useStore"
import { showFailureToast } from "../lib/toast"
import { Button, Column, ProgressBar, Row, Tag, Text } from "./ui"

interface OutboxStatusProps {
	item: OutboxItem
	/** What the user calls the item: "note", "photo". */
	noun: string
}

/** The state of an unsent item: queued, uploading, or failed with retry and discard. */
export function OutboxStatus({ item, noun }: OutboxStatusProps): ReactNode {
	const { outbox } = useSession()
	const { showConfirmation } = useSheets()
	const isOnline = useIsOnline()

	function handleDiscard(): void {
		showConfirmation({
			title: `Discard this ${noun}?`,
			message: "It hasn't been sent, and will be removed from this device.",
			confirmLabel: `Discard ${noun}`,
			isDestructive: true,
			onConfirm: () => void outbox.discardItem(item.id).catch(showFailureToast),
		})
	}

	if (item.status === "sent") return null
	const failure = getVisibleFailure(item, isOnline)
	if (failure) {
		return (
			<Column gap="sm">
				<Text variant="detail" color="danger">{`Not sent. ${getFailureMessage(failure)}`}</Text>
				<Row gap="sm">
					<Button
						label="Retry"
						variant="secondary"
						isCompact
						onPress={() => void outbox.retryItem(item.id).catch(showFailureToast)}
					/>
					{item.status === "failed" && (
						<Button label="Discard" variant="neutral" isCompact onPress={handleDiscard} />
					)}
				</Row>
			</Column>
		)
	}
	if (isOnline && item.progress > 0)
		return <ProgressBar fraction={item.progress} label={`Uploading ${noun}`} />
	return (
		<Row>
			<Tag label={isOnline ? "Sending" : "Queued"} icon="time-outline" />
		</Row>
	)
}
