import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import type { Membership } from "../../domain/classes/membership"
import { formatClassName } from "../../domain/classes/schoolClass"
import { useSubscription } from "../../hooks/useSubscription"
import { classSubscription } from "../../services/classes/classSubscriptions"
import { IconBadge, ListCard, ListRow } from "../ui"

function TaughtClassRow({ classId, isClassArchived }: Membership): ReactNode {
	const navigation = useNavigation()
	const schoolClass = useSubscription(classSubscription, { classId }).data
	return (
		<ListRow
			title={schoolClass ? formatClassName(schoolClass.name) : "Class"}
			subtitle={isClassArchived ? "To keep it, restore and transfer it" : "Transfer or archive it"}
			leading={
				isClassArchived ? (
					<IconBadge icon="archive" tone="neutral" />
				) : (
					<IconBadge icon="school" tone="warning" />
				)
			}
			onPress={() => navigation.navigate("ClassSettings", { classId })}
		/>
	)
}

/** Leads a teacher who is deleting their account to the settings of each class. */
export function TaughtClassList({ memberships }: { memberships: Membership[] }): ReactNode {
	return (
		<ListCard>
			{memberships.map((membership) => (
				<TaughtClassRow key={membership.classId} {...membership} />
			))}
		</ListCard>
	)
}
