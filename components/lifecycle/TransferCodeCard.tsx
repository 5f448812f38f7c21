import type { ReactNode } from "react"
import type { ClassTransfer } from "../../domain/lifecycle/classTransfer"
import { formatDateTime } from "../../helpers/formatDate"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useNow } from "../../hooks/useNow"
import { useOperation } from "../../hooks/useOperation"
import { showToast } from "../../lib/toast"
import { cancelTransferCode } from "../../services/lifecycle/lifecycleOperations"
import { InviteCodeText } from "../classes/InviteCodeText"
import { Button, Card, Column, Row, Tag, Text } from "../ui"

export function TransferCodeCard({ code, expiresAt }: ClassTransfer): ReactNode {
	const { classId, timeZone } = useCurrentClass()
	const nowMs = useNow()
	const cancellation = useOperation(cancelTransferCode, { onSuccess: () => showToast("Transfer cancelled") })
	return (
		<Card>
			<Column gap="xs" align="center">
				<Text variant="caption" color="secondaryText">
					Transfer code
				</Text>
				<InviteCodeText code={code} />
				<Row>
					<Tag label={`Expires ${formatDateTime(expiresAt, timeZone, nowMs)}`} icon="time" tone="warning" />
				</Row>
			</Column>
			<Text color="secondaryText" isCentered>
				Give it only to the new teacher. They enter it in My classes, under “Take over a class”.
			</Text>
			<Button
				label="Cancel transfer"
				variant="neutral"
				isLoading={cancellation.isPending}
				onPress={() => cancellation.run({ classId })}
			/>
		</Card>
	)
}
