import { upperFirst } from "es-toolkit/string/upperFirst"
import type { ReactNode } from "react"
import { formatDateTime, getDeviceTimeZone } from "../../helpers/formatDate"
import { useNow } from "../../hooks/useNow"
import { ObservationRow, ROW_BADGE_SIZE } from "../observations/ObservationRow"
import { OutboxStatus } from "../OutboxStatus"
import { Card, IconBadge } from "../ui"
import type { RejectedItem } from "./useRejectedItems"

export function RejectedItemCard({ item }: { item: RejectedItem }): ReactNode {
	const nowMs = useNow()
	return (
		<Card>
			<ObservationRow
				leading={<IconBadge icon="cloud-offline" tone="danger" size={ROW_BADGE_SIZE} />}
				title={upperFirst(item.noun)}
				subtitle={formatDateTime(item.queuedAt, getDeviceTimeZone(), nowMs)}
				text={item.text ?? ""}
				attachment={item.attachment ?? null}
			/>
			<OutboxStatus item={item} noun={item.noun} />
		</Card>
	)
}
