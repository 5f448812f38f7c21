import type { ReactNode } from "react"
import type { EntryGroup } from "../../domain/points/pointAward"
import { formatAward } from "../../helpers/formatPoints"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useOperation } from "../../hooks/useOperation"
import { useSheets } from "../../hooks/useSheets"
import { updatePointEntries } from "../../services/points/pointOperations"
import { SharingToggle } from "../students/SharingToggle"

export function PointSharingToggle({ group }: { group: EntryGroup }): ReactNode {
	const { classId } = useCurrentClass()
	const { showConfirmation } = useSheets()
	const update = useOperation(updatePointEntries)
	const { awardId, studentIds } = group

	function handleChange(shared: boolean): void {
		const saveSharing = (): void => update.run({ classId, awardId, studentIds, changes: { shared } })
		if (!shared || studentIds.length === 1) return saveSharing()
		showConfirmation({
			title: `Share ${formatAward(group)}?`,
			message: `The parents of ${studentIds.length} students will see it, each for their own child only.`,
			confirmLabel: "Share points",
			onConfirm: saveSharing,
		})
	}

	return (
		<SharingToggle
			name={formatAward(group)}
			shared={group.shared}
			isPending={update.isPending}
			onChange={handleChange}
		/>
	)
}
