import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { ActivityIndicator } from "react-native"
import { theme } from "../../helpers/theme"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useOperation } from "../../hooks/useOperation"
import { useSheets } from "../../hooks/useSheets"
import { showToast } from "../../lib/toast"
import { archiveClass } from "../../services/lifecycle/lifecycleOperations"
import { GroupTitle, IconBadge, ListCard, ListRow } from "../ui"
import { UnsentItemsBanner } from "./UnsentItemsBanner"
import { usePendingTransfer } from "./usePendingTransfer"

/** The two ways in which a teacher stops teaching a class. */
export function ClassExitOptions(): ReactNode {
	const navigation = useNavigation()
	const { classId, className } = useCurrentClass()
	const { showConfirmation } = useSheets()
	const transfer = usePendingTransfer().data
	const archive = useOperation(archiveClass, { onSuccess: () => showToast("Moved to Past classes") })

	function handleArchive(): void {
		showConfirmation({
			title: `Archive ${className}?`,
			message:
				"You and the parents can still read everything, but nobody can post, answer, chat or call.\n\nOpen forms close, scheduled notices go back to drafts, and the invite code stops working. You can restore the class later.",
			confirmLabel: "Archive class",
			onConfirm: () => archive.run({ classId }),
		})
	}

	return (
		<>
			<GroupTitle title="Moving on" />
			<UnsentItemsBanner />
			<ListCard>
				<ListRow
					title="Transfer class"
					subtitle={transfer ? "Waiting for the new teacher" : "Hand it to another teacher"}
					leading={<IconBadge icon={transfer ? "hourglass" : "swap-horizontal"} tone="success" />}
					onPress={() => navigation.navigate("ClassTransfer", { classId })}
				/>
				<ListRow
					title="Archive class"
					subtitle="Keep it to read, in Past classes"
					leading={<IconBadge icon="archive" tone="neutral" />}
					trailing={
						archive.isPending && <ActivityIndicator aria-label="Archiving" color={theme.colors.primary} />
					}
					hasChevron={false}
					onPress={handleArchive}
				/>
			</ListCard>
		</>
	)
}
