import type { ReactNode } from "react"
import type { ClassScope } from "../../domain/schemas"
import { useSubscription } from "../../hooks/useSubscription"
import { unconfirmedLinksSubscription } from "../../services/roster/rosterSubscriptions"
import { Tag } from "../ui"

/** For the teacher. Renders nothing when every link is confirmed. */
export function UnconfirmedCountTag({ classId }: ClassScope): ReactNode {
	const linkCount = useSubscription(unconfirmedLinksSubscription, { classId }).data?.length ?? 0
	return linkCount > 0 && <Tag label={`${linkCount} to confirm`} tone="warning" />
}
