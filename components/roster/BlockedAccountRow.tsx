import type { ReactNode } from "react"
import type { BlockedAccount } from "../../domain/roster/linkChanges"
import { toCalendarDate } from "../../domain/time"
import { formatFullDate } from "../../helpers/formatDate"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useOperation } from "../../hooks/useOperation"
import { showToast } from "../../lib/toast"
import { unblockParent } from "../../services/roster/rosterOperations"
import { Avatar, Button, ListRow } from "../ui"

export function BlockedAccountRow({
	account: { parentId, parentName, blockedAt },
}: {
	account: BlockedAccount
}): ReactNode {
	const { classId, timeZone, canEdit } = useCurrentClass()
	const unblock = useOperation(unblockParent, { onSuccess: () => showToast(`${parentName} unblocked`) })
	return (
		<ListRow
			title={parentName}
			subtitle={`Since ${formatFullDate(toCalendarDate(blockedAt, timeZone))}`}
			leading={<Avatar id={parentId} name={parentName} />}
			trailing={
				canEdit && (
					<Button
						label="Unblock"
						accessibilityLabel={`Unblock ${parentName}`}
						variant="secondary"
						isCompact
						isLoading={unblock.isPending}
						onPress={() => unblock.run({ classId, parentId })}
					/>
				)
			}
		/>
	)
}
