import type { ReactNode } from "react"
import { DeletionForm } from "../../components/lifecycle/DeletionForm"
import { ResultView, Screen } from "../../components/ui"
import { useSubscription } from "../../hooks/useSubscription"
import { membershipsSubscription } from "../../services/classes/classSubscriptions"

export function DeleteDataScreen(): ReactNode {
	const result = useSubscription(membershipsSubscription, {})
	return (
		<Screen title="Delete my data">
			<ResultView result={result}>{(memberships) => <DeletionForm memberships={memberships} />}</ResultView>
		</Screen>
	)
}
