import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { NoticeCard } from "../../components/notices/NoticeCard"
import { Button, EmptyState, ResultList, Screen } from "../../components/ui"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { usePagedSubscription } from "../../hooks/usePagedSubscription"
import { noticesSubscription } from "../../services/notices/noticeSubscriptions"

export function NoticeListScreen(): ReactNode {
	const navigation = useNavigation()
	const { classId, className, canEdit } = useCurrentClass()
	const notices = usePagedSubscription(noticesSubscription, { classId })
	const handleCompose = (): void => navigation.navigate("NoticeCompose", { classId })

	return (
		<Screen
			title="Notices"
			subtitle={className}
			action={
				canEdit && (
					<Button label="New" accessibilityLabel="New notice" icon="add" isCompact onPress={handleCompose} />
				)
			}
		>
			<ResultList
				result={notices}
				renderItem={(notice) => (
					<NoticeCard
						notice={notice}
						onPress={() => navigation.navigate("NoticeDetail", { classId, noticeId: notice.id })}
					/>
				)}
				empty={
					<EmptyState
						icon="megaphone"
						title="No notices yet"
						message={
							canEdit
								? "Send news to every family at once, and see who has read it."
								: "News from the teacher will appear here."
						}
						action={canEdit ? { label: "Write a notice", onPress: handleCompose } : undefined}
					/>
				}
			/>
		</Screen>
	)
}
