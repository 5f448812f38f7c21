import { useNavigation } from "@react-navigation/native"
import { useState, type ReactNode } from "react"
import { formatOfficeHours } from "../../helpers/formatOfficeHours"
import { isSearchMatch } from "../../helpers/isSearchMatch"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useToday } from "../../hooks/useToday"
import { Button, EmptyState, Icon, ResultList, Row, Screen, SearchField, Text } from "../ui"
import { ThreadRow } from "./ThreadRow"
import { useThreads, type ListedThread } from "./useThreads"

function getSearchableText({ peer, lastMessage }: ListedThread): string {
	return `${peer.name} ${peer.description} ${lastMessage?.preview ?? ""}`
}

interface ThreadListProps {
	selectedThreadId: string | null
	onSelect: (threadId: string) => void
}

export function ThreadList({ selectedThreadId, onSelect }: ThreadListProps): ReactNode {
	const navigation = useNavigation()
	const { classId, className, schoolClass, isTeacher, canEdit } = useCurrentClass()
	const today = useToday()
	const [searchText, setSearchText] = useState("")
	const threads = useThreads()
	const hasThreads = Boolean(threads.data?.length)
	const matches = threads.data?.filter((thread) => isSearchMatch(getSearchableText(thread), searchText))
	const officeHours = formatOfficeHours(schoolClass)
	const emptyMessage = isTeacher
		? "A chat appears here for each parent who joins with the invite code."
		: "Your chat with the teacher is being set up. It will appear in a moment."

	return (
		<Screen
			title="Chat"
			subtitle={className}
			action={
				canEdit && (
					<Button
						label="Office hours"
						icon="time-outline"
						variant="secondary"
						isCompact
						onPress={() => navigation.navigate("OfficeHours", { classId })}
					/>
				)
			}
		>
			<ResultList
				result={{ ...threads, data: matches }}
				header={
					hasThreads && (
						<>
							<SearchField label="Search chats" value={searchText} onChange={setSearchText} />
							{officeHours !== null && (
								<Row gap="xs" justify="center">
									<Icon name="time-outline" size={14} color="secondaryText" />
									<Text variant="caption" color="secondaryText">{`Office hours: ${officeHours}`}</Text>
								</Row>
							)}
						</>
					)
				}
				renderItem={(thread) => (
					<ThreadRow
						thread={thread}
						today={today}
						isSelected={thread.id === selectedThreadId}
						onPress={() => onSelect(thread.id)}
					/>
				)}
				empty={
					hasThreads ? (
						<EmptyState
							icon="search"
							tone="blue"
							title="No chats found"
							message="Try a parent's, teacher's or student's name."
						/>
					) : (
						<EmptyState icon="chatbubbles" title="No chats yet" message={emptyMessage} />
					)
				}
			/>
		</Screen>
	)
}
