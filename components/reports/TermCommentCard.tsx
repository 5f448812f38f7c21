import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { StyleSheet } from "react-native"
import { theme } from "../../helpers/theme"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { SharingToggle } from "../students/SharingToggle"
import { Card, IconBadge, IconButton, layoutStyles, ListCard, ListRow, Row, Text } from "../ui"
import { useCommentSharing } from "./useCommentSharing"
import { useTermComments } from "./useTermComments"

/** The teacher's view of a student's comment. */
export function TermCommentCard({ studentId }: { studentId: string }): ReactNode {
	const navigation = useNavigation()
	const { classId, canEdit } = useCurrentClass()
	const comments = useTermComments()
	const { isPending, setSharing } = useCommentSharing()
	const comment = comments.findComment(studentId)
	const handleEdit = (): void => navigation.navigate("TermComment", { classId, studentId })

	if (!comment?.text) {
		if (!comments.data || !canEdit) return null
		return (
			<ListCard>
				<ListRow
					title="Write the term comment"
					subtitle="Private until you share it"
					leading={<IconBadge icon="create" tone="primary" size={40} />}
					onPress={handleEdit}
				/>
			</ListCard>
		)
	}
	return (
		<Card style={styles.card}>
			<Row gap="xs">
				<Text role="heading" variant="strong" style={layoutStyles.fill}>
					Term comment
				</Text>
				{canEdit && (
					<IconButton icon="create-outline" label="Edit term comment" color="primary" onPress={handleEdit} />
				)}
				<SharingToggle
					name="term comment"
					shared={comment.shared}
					isPending={isPending}
					onChange={(shared) => setSharing([comment], shared)}
				/>
			</Row>
			<Text variant="detail" numberOfLines={canEdit ? 3 : undefined}>
				{comment.text}
			</Text>
		</Card>
	)
}

const styles = StyleSheet.create({ card: { gap: 0, paddingTop: theme.spacing.sm } })
