import type { ReactNode } from "react"
import type { ResponseRevision } from "../../../domain/correspondence/response"
import { useCurrentClass } from "../../../hooks/useCurrentClass"
import { useOperation } from "../../../hooks/useOperation"
import { useSheets } from "../../../hooks/useSheets"
import { createId } from "../../../lib/createId"
import { showToast } from "../../../lib/toast"
import { withdrawResponse } from "../../../services/correspondence/correspondenceOperations"
import { Button } from "../../ui"

interface WithdrawButtonProps {
	/** The current revision. */
	revision: ResponseRevision
	studentName: string
}

export function WithdrawButton({ revision, studentName }: WithdrawButtonProps): ReactNode {
	const { correspondenceId, studentId, slotId, courseIds } = revision
	const { classId } = useCurrentClass()
	const { showConfirmation } = useSheets()
	const withdrawal = useOperation(withdrawResponse, { onSuccess: () => showToast("Answer withdrawn") })

	function handlePress(): void {
		const hasBooking = slotId !== null || courseIds.length > 0
		showConfirmation({
			title: "Withdraw this answer?",
			message: `${studentName} will have no answer to this form${hasBooking ? ", and other families can take the booking" : ""}.`,
			confirmLabel: "Withdraw",
			isDestructive: true,
			onConfirm: () => withdrawal.run({ classId, correspondenceId, studentId, revisionId: createId() }),
		})
	}

	return (
		<Button
			label="Withdraw answer"
			variant="text"
			isCompact
			isLoading={withdrawal.isPending}
			onPress={handlePress}
		/>
	)
}
