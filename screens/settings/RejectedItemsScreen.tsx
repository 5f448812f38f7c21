import type { ReactNode } from "react"
import { RejectedItemCard } from "../../components/outbox/RejectedItemCard"
import { useRejectedItems } from "../../components/outbox/useRejectedItems"
import { Button, EmptyState, ResultList, Screen, Text } from "../../components/ui"
import { formatCount } from "../../helpers/formatText"
import { useSession } from "../../hooks/useSession"
import { useSheets } from "../../hooks/useSheets"
import { showFailureToast } from "../../lib/toast"

/** Needs no membership, so it also lists the items of a class, thread or album that no longer opens. */
export function RejectedItemsScreen(): ReactNode {
	const { outbox } = useSession()
	const { showConfirmation } = useSheets()
	const items = useRejectedItems()
	const hasItems = items.length > 0

	function handleDiscardAll(): void {
		showConfirmation({
			title: "Discard everything here?",
			message: "None of it has been sent, and it will be removed from this device.",
			confirmLabel: `Discard ${formatCount(items.length, "item")}`,
			isDestructive: true,
			onConfirm: () =>
				void Promise.all(items.map(({ id }) => outbox.discardItem(id))).catch(showFailureToast),
		})
	}

	return (
		<Screen
			title="Not sent"
			action={hasItems && <Button label="Discard all" variant="text" isCompact onPress={handleDiscardAll} />}
		>
			<ResultList
				result={{ data: items, failure: null }}
				header={
					hasItems && (
						<Text variant="detail" color="secondaryText">
							This work is only on this device. Copy what you want to keep before you discard it.
						</Text>
					)
				}
				renderItem={(item) => <RejectedItemCard item={item} />}
				empty={
					<EmptyState
						icon="checkmark-done"
						tone="success"
						title="Nothing left here"
						message="Anything that can't be sent is kept on this page."
					/>
				}
			/>
		</Screen>
	)
}
