import { useNavigation } from "@react-navigation/native"
import { useState, type ReactNode } from "react"
import { ChatPanes } from "../../components/chat/ChatPanes"
import { ThreadList } from "../../components/chat/ThreadList"
import { useHasTwoPanes } from "../../components/chat/useHasTwoPanes"
import { useCurrentClass } from "../../hooks/useCurrentClass"

export function ThreadListScreen(): ReactNode {
	const navigation = useNavigation()
	const { classId } = useCurrentClass()
	const hasTwoPanes = useHasTwoPanes()
	const [selectedThreadId, setSelectedThreadId] = useState<string | null>(null)
	if (hasTwoPanes) return <ChatPanes selectedThreadId={selectedThreadId} onSelect={setSelectedThreadId} />
	return (
		<ThreadList
			selectedThreadId={null}
			onSelect={(threadId) => navigation.navigate("Thread", { classId, threadId })}
		/>
	)
}
