import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useSubscription } from "../../hooks/useSubscription"
import {
	archivedStudentsSubscription,
	blockedAccountsSubscription,
} from "../../services/roster/rosterSubscriptions"
import { Icon, ListCard, ListRow, MissingDataBanner, Tag } from "../ui"

/** Links to the archived students and blocked accounts, where there are any. */
export function RemovedMembersCard(): ReactNode {
	const navigation = useNavigation()
	const { classId } = useCurrentClass()
	const archived = useSubscription(archivedStudentsSubscription, { classId })
	const blocked = useSubscription(blockedAccountsSubscription, { classId })
	const archivedCount = archived.data?.length ?? 0
	const blockedCount = blocked.data?.length ?? 0
	const failure = archived.failure ?? blocked.failure

	if (failure)
		return (
			<MissingDataBanner title="Archived students and blocked accounts haven't loaded" failure={failure} />
		)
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
