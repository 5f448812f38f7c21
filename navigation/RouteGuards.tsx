import type { ReactNode } from "react"
import { NoAccessScreen } from "../components/NoAccessScreen"
import { PendingPage, Screen } from "../components/ui"
import type { Role } from "../domain/auth/user"
import { failureMessages } from "../domain/failureMessages"
import { useCurrentClass } from "../hooks/useCurrentClass"
import { useSession } from "../hooks/useSession"
import { useSubscription } from "../hooks/useSubscription"
import { profileSubscription } from "../services/auth/profile"

interface RoleGuardProps {
	requiredRole: Role
	children: ReactNode
}

export function RoleGuard({ requiredRole, children }: RoleGuardProps): ReactNode {
	if (useSession().role === requiredRole) return children
	return (
		<NoAccessScreen title={`For ${requiredRole}s`} message={`Only a ${requiredRole} can open this page.`} />
	)
}

export function ActiveClassGuard({ children }: { children: ReactNode }): ReactNode {
	if (!useCurrentClass().membership.isClassArchived) return children
	return <NoAccessScreen icon="archive" title="Read-only" message={failureMessages["class-archived"]} />
}

export function OperatorGuard({ children }: { children: ReactNode }): ReactNode {
	const profile = useSubscription(profileSubscription, {})
	if (profile.data?.isOperator) return children
	if (profile.data === undefined) {
		return (
			<Screen title="Bellpost">
				<PendingPage failure={profile.failure} />
			</Screen>
		)
	}
	return (
		<NoAccessScreen
			title="You don't have access to this"
			message="This page is for the people who run Bellpost."
		/>
	)
}
