import type { ReactElement, ReactNode } from "react"
import { useSubscription } from "../../hooks/useSubscription"
import { profileSubscription } from "../../services/auth/profile"
import { EmptyState, ResultView, Screen } from "../ui"

function OperatorGuard({ children }: { children: ReactNode }): ReactNode {
	const profile = useSubscription(profileSubscription, {})
	if (profile.data?.isOperator) return children
	return (
		<Screen title="Bellpost">
			<ResultView result={profile}>
				{() => (
					<EmptyState
						icon="lock-closed"
						tone="blue"
						title="You don't have access to this"
						message="This page is for the people who run Bellpost."
					/>
				)}
			</ResultView>
		</Screen>
	)
}

/** The `layout` of a route that only an operator may see. */
export function renderOperatorLayout({ children }: { children: ReactElement }): ReactElement {
	return <OperatorGuard>{children}</OperatorGuard>
}
