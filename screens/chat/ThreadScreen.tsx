import { CommonActions, useNavigation, type StaticScreenProps } from "@react-navigation/native"
import type { ReactNode } from "react"
import { ChatPanes } from "../../components/chat/ChatPanes"
import { ThreadRoom } from "../../components/chat/ThreadRoom"
import { useHasTwoPanes } from "../../components/chat/useHasTwoPanes"
import type { ThreadScope } from "../../domain/chat/thread"

export function ThreadScreen({ route }: StaticScreenProps<ThreadScope>): ReactNode {
	const { threadId } = route.params
	const navigation = useNavigation()
	const hasTwoPanes = useHasTwoPanes()
	if (!hasTwoPanes) return <ThreadRoom key={threadId} threadId={threadId} />
	return (
		<ChatPanes
			selectedThreadId={threadId}
			onSelect={(nextThreadId) => navigation.dispatch(CommonActions.setParams({ threadId: nextThreadId }))}
		/>
	)
}
