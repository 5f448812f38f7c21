import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useSubscription } from "../../hooks/useSubscription"
import {
	archivedStudentsSubscription,
	blockedAccountsSubscription,
} from "../../services/roster/rosterSubscriptions"
import { Icon, ListCard, ListRow, Tag } from "../ui"

/** Links to the archived students and blocked accounts, where there are any. */
export function RemovedMembersCard(): ReactNode {
	const navigation = useNavigation()
	const { classId } = useCurrentClass()
	const archivedCount = useSubscription(archivedStudentsSubscription, { classId }).data?.length ?? 0
	const blockedCount = useSubscription(blockedAccountsSubscription, { classId }).data?.length ?? 0

	if (archivedCount + blockedCount === 0) return null
	return (
		<ListCard>
			{archivedCount > 0 && (
				<ListRow
					title="Archived students"
					leading={<Icon name="archive-outline" size={22} />}
					trailing={<Tag label={String(archivedCount)} />}
					onPress={() => navigation.navigate("ArchivedStudents", { classId })}
				/>
			)}
			{blockedCount > 0 && (
				<ListRow
					title="Blocked accounts"
					leading={<Icon name="ban-outline" size={22} />}
					trailing={<Tag label={String(blockedCount)} />}
					onPress={() => navigation.navigate("BlockedAccounts", { classId })}
				/>
			)}
		</ListCard>
	)
}
