import { useState, type ReactNode } from "react"
import type { Notice } from "../../domain/notices/notice"
import { formatParentNames } from "../../helpers/formatParentNames"
import { Avatar, Card, ListCard, ListRow, PendingState, SegmentedControl, Text } from "../ui"
import { useNoticeReaders } from "./useNoticeReaders"

export function NoticeReaderList({ notice }: { notice: Notice }): ReactNode {
	const [segment, setSegment] = useState<"read" | "unread">("unread")
	const readers = useNoticeReaders(notice)
	if (!readers.data) return <PendingState failure={readers.failure} />

	const { readStudents, unreadStudents, readerIds, parentLinks } = readers.data
	const students = segment === "read" ? readStudents : unreadStudents
	const shownLinks =
		segment === "read" ? parentLinks.filter((link) => readerIds.includes(link.parentId)) : parentLinks
	return (
		<>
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
					{students.map((student) => (
						<ListRow
							key={student.id}
							leading={<Avatar id={student.id} name={student.name} />}
							title={student.label}
							subtitle={formatParentNames(shownLinks.filter((link) => link.studentId === student.id))}
						/>
					))}
				</ListCard>
			)}
		</>
	)
}
