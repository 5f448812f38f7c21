import { useState, type ReactNode } from "react"
import type { Notice } from "../../domain/notices/notice"
import { isLinkUnconfirmed } from "../../domain/roster/linkChanges"
import { formatParentNames } from "../../helpers/formatParentNames"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { Avatar, Card, ListCard, ListRow, PendingState, SegmentedControl, Tag, Text } from "../ui"
import { NoticeReminderButton } from "./NoticeReminderButton"
import { ReadProgress } from "./ReadProgress"
import { useNoticeReaders } from "./useNoticeReaders"

export function NoticeReaderList({ notice }: { notice: Notice }): ReactNode {
	const { canEdit } = useCurrentClass()
	const [segment, setSegment] = useState<"read" | "unread">("unread")
	const readers = useNoticeReaders(notice)
	if (!readers.data) return <PendingState failure={readers.failure} />

	const { readStudents, unreadStudents, readerIds, parentLinks, reminderRecipientIds, remindedAt } =
		readers.data
	const students = segment === "read" ? readStudents : unreadStudents
	const shownLinks =
		segment === "read" ? parentLinks.filter((link) => readerIds.includes(link.parentId)) : parentLinks
	return (
		<>
			<Card>
				<ReadProgress notice={notice} />
				{canEdit && reminderRecipientIds.length > 0 && (
					<NoticeReminderButton
						notice={notice}
						recipientCount={reminderRecipientIds.length}
						remindedAt={remindedAt}
					/>
				)}
			</Card>
			<SegmentedControl
				segments={[
					{ value: "unread", label: `Unread ${unreadStudents.length}` },
					{ value: "read", label: `Read ${readStudents.length}` },
				]}
				value={segment}
				onChange={setSegment}
			/>
			{students.length === 0 ? (
				<Card>
					<Text color="secondaryText" isCentered>
						{readStudents.length === 0 ? "No one has read this yet." : "Every family has read this."}
					</Text>
				</Card>
			) : (
				<ListCard>
					{students.map((student) => {
						const links = shownLinks.filter((link) => link.studentId === student.id)
						const isUnconfirmed = links.length > 0 && links.every(isLinkUnconfirmed)
						return (
							<ListRow
								key={student.id}
								leading={<Avatar id={student.id} name={student.name} />}
								title={student.label}
								subtitle={formatParentNames(links)}
								trailing={isUnconfirmed && <Tag label="Unconfirmed" tone="warning" />}
							/>
						)
					})}
				</ListCard>
			)}
		</>
	)
}
