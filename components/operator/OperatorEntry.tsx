import type { ReactNode } from "react"
import { useSubscription } from "../../hooks/useSubscription"
import { profileSubscription } from "../../services/auth/profile"
import { GroupTitle } from "../ui"

/** Links to the operator's screens. Renders nothing for other accounts. */
export function OperatorEntry(): ReactNode {
	const profile = useSubscription(profileSubscription, {}).data
	return profile?.isOperator && <GroupTitle title="Operator" />
}
