import type { ReactNode } from "react"
import type { Notice } from "../../domain/notices/notice"
import { Column, ProgressBar, Row, Text } from "../ui"
import { useNoticeReaders } from "./useNoticeReaders"

export function ReadProgress({ notice }: { notice: Notice }): ReactNode {
	const { data: readers, failure } = useNoticeReaders(notice)
	if (failure)
		return (
			<Text variant="detail" color="secondaryText">
				Read count hasn't loaded
			</Text>
		)
	const readCount = readers?.readStudents.length ?? 0
	const studentCount = readCount + (readers?.unreadStudents.length ?? 0)
	return (
		<Row gap="md">
			<Column isFlexible>
				<ProgressBar fraction={readCount / studentCount} label="Families who have read" tone="success" />
			</Column>
			<Text variant="label">{readers ? `Read ${readCount}/${studentCount}` : "Read"}</Text>
		</Row>
	)
}
