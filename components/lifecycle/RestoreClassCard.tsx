import type { ReactNode } from "react"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useOperation } from "../../hooks/useOperation"
import { showToast } from "../../lib/toast"
import { restoreClass } from "../../services/lifecycle/lifecycleOperations"
import { Card, OnlineButton, Text } from "../ui"

export function RestoreClassCard(): ReactNode {
	const { classId } = useCurrentClass()
	const restore = useOperation(restoreClass, { onSuccess: () => showToast("Class restored") })
	return (
		<Card>
			<Text role="heading" variant="heading">
				Read-only for everyone
			</Text>
			<Text color="secondaryText">
				Restore the class to post, chat, edit or transfer it. It gets a new invite code, and its forms stay
				closed until you reopen them.
			</Text>
			<OnlineButton
				label="Restore class"
				icon="arrow-undo"
				offlineAction="restore this class"
				isLoading={restore.isPending}
				onPress={() => restore.run({ classId })}
			/>
		</Card>
	)
}
