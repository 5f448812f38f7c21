import type { ReactNode } from "react"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { Avatar, Card, Column, Row, Text } from "../ui"
import { NewTag } from "./NewTag"

/** The parent's view of the term comment. */
export function SharedCommentCard({ text, isNew }: { text: string; isNew: boolean }): ReactNode {
	const { teacherId, teacherName, teacherPhotoFileId } = useCurrentClass().schoolClass
	return (
		<Card>
			<Row gap="md">
				<Avatar id={teacherId} name={teacherName} photoFileId={teacherPhotoFileId} size={40} />
				<Column isFlexible>
					<Text role="heading" variant="strong">
						Term comment
					</Text>
					<Text variant="detail" color="secondaryText" numberOfLines={2}>
						{teacherName}
					</Text>
				</Column>
				{isNew && <NewTag />}
			</Row>
			<Text selectable>{text}</Text>
		</Card>
	)
}
