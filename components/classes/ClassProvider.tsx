import { useMemo, type ReactNode } from "react"
import { formatClassName } from "../../domain/classes/schoolClass"
import { CurrentClassContext, type CurrentClass } from "../../hooks/useCurrentClass"
import { useSession } from "../../hooks/useSession"
import { useIsOnline } from "../../hooks/useStore"
import { useSubscription } from "../../hooks/useSubscription"
import { classSubscription, membershipsSubscription } from "../../services/classes/classSubscriptions"
import { NoAccessScreen } from "../NoAccessScreen"
import { PendingPage, Screen } from "../ui"

const NO_ACCESS_TEXT = {
	teacher: {
		title: "You don't teach this class",
		message: "It may have been transferred to another teacher.",
	},
	parent: {
		title: "You're not in this class",
		message: "Ask the teacher for an invite code if you should be.",
	},
}

interface ClassProviderProps {
	classId: string
	children: ReactNode
}

/** Supplies `useCurrentClass` to a class's screen, and replaces the screen when the membership ends. */
export function ClassProvider({ classId, children }: ClassProviderProps): ReactNode {
	const { role } = useSession()
	const isOnline = useIsOnline()
	const memberships = useSubscription(membershipsSubscription, {})
	const membership = memberships.data?.find((candidate) => candidate.classId === classId)
	const classResult = useSubscription(classSubscription, membership ? { classId } : null)
	const schoolClass = classResult.data

	const currentClass = useMemo((): CurrentClass | null => {
		if (!membership || !schoolClass) return null
		const isTeacher = membership.role === "teacher"
		const canEdit = isTeacher && !membership.isClassArchived
		return {
			classId,
			className: formatClassName(schoolClass.name),
			timeZone: schoolClass.timeZone,
			schoolClass,
			membership,
			isTeacher,
			canEdit,
		}
	}, [classId, membership, schoolClass])

	if (currentClass) return <CurrentClassContext value={currentClass}>{children}</CurrentClassContext>

	const hasNoAccess = memberships.data && !membership && (memberships.isLive || !isOnline)
	if (hasNoAccess) return <NoAccessScreen {...NO_ACCESS_TEXT[role]} />
	return (
		<Screen title="Class">
			<PendingPage failure={memberships.failure ?? classResult.failure} />
		</Screen>
	)
}
