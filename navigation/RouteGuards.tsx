import type { ReactNode } from "react"
import { EmptyState, ResultView, Screen } from "../components/ui"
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
		<Screen title="Bellpost">
			<EmptyState
				icon="lock-closed"
				tone="blue"
				title={`For ${requiredRole}s`}
				message={`Only a ${requiredRole} can open this page.`}
			/>
		</Screen>
	)
}

export function ActiveClassGuard({ children }: { children: ReactNode }): ReactNode {
	const { className, membership } = useCurrentClass()
	if (!membership.isClassArchived) return children
	return (
		<Screen title={className}>
			<EmptyState icon="archive" tone="blue" title="Read-only" message={failureMessages["class-archived"]} />
		</Screen>
	)
}

export function OperatorGuard({ children }: { children: ReactNode }): ReactNode {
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
