import { CommonActions, StackActions, useNavigation } from "@react-navigation/native"
import { sortBy } from "es-toolkit/array/sortBy"
import { sumBy } from "es-toolkit/math/sumBy"
import type { ReactNode } from "react"
import { formatClassName } from "../../domain/classes/schoolClass"
import type { Membership } from "../../domain/classes/membership"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useMemberStudents } from "../../hooks/useStudents"
import { useSubscription } from "../../hooks/useSubscription"
import { classSubscription, membershipsSubscription } from "../../services/classes/classSubscriptions"
import { Chip, Row } from "../ui"

function ClassChildChips({
	membership,
	selectedId,
}: {
	membership: Membership
	selectedId: string
}): ReactNode {
	const { classId } = membership
	const navigation = useNavigation()
	const isCurrentClass = useCurrentClass().classId === classId
	const otherClass = useSubscription(classSubscription, isCurrentClass ? null : { classId }).data

	function handleSelect(studentId: string): void {
		// Changing classId on the same route would remount its tabs at the first one.
		navigation.dispatch(
			isCurrentClass
				? CommonActions.setParams({ studentId })
				: StackActions.replace("ClassHome", { classId, screen: "More", params: { studentId } }),
		)
	}

	return useMemberStudents(membership).data?.map(({ id, label }) => (
		<Chip
			key={id}
			label={otherClass ? `${label} · ${formatClassName(otherClass.name)}` : label}
			isSelected={isCurrentClass && id === selectedId}
			onPress={() => handleSelect(id)}
		/>
	))
}

/** The parent's children in this class and in other active classes. Renders nothing for an only child. */
export function ChildSwitcher({ selectedId }: { selectedId: string }): ReactNode {
	const { classId } = useCurrentClass()
	const allMemberships = useSubscription(membershipsSubscription, {}).data ?? []
	const memberships = allMemberships.filter(
		(membership) => membership.classId === classId || !membership.isClassArchived,
	)
	if (sumBy(memberships, (membership) => membership.studentIds.length) < 2) return null
	return (
		<Row gap="sm" canWrap>
			{sortBy(memberships, ["joinedAt"]).map((membership) => (
				<ClassChildChips key={membership.classId} membership={membership} selectedId={selectedId} />
			))}
		</Row>
	)
}
