import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import type { TermComment } from "../../domain/reports/termComment"
import type { LabeledStudent } from "../../domain/roster/student"
import { formatCount, formatList } from "../../helpers/formatText"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useSheets } from "../../hooks/useSheets"
import { Button, Card, LabeledBar, Row } from "../ui"
import { useCommentSharing } from "./useCommentSharing"

interface CommentProgressCardProps {
	students: LabeledStudent[]
	writtenComments: TermComment[]
}

export function CommentProgressCard({ students, writtenComments }: CommentProgressCardProps): ReactNode {
	const navigation = useNavigation()
	const { classId, canEdit } = useCurrentClass()
	const { showConfirmation } = useSheets()
	const { isPending, setSharing } = useCommentSharing()
	const privateComments = writtenComments.filter((comment) => !comment.shared)
	const nextStudent = students.find(({ id }) => !writtenComments.some(({ studentId }) => studentId === id))

	function handleShareAll(): void {
		const names = students
			.filter(({ id }) => privateComments.some(({ studentId }) => studentId === id))
			.map(({ label }) => label)
		showConfirmation({
			title: `Share ${formatCount(privateComments.length, "term comment")}?`,
			message: `The parents of ${formatList(names)} will see their own child's comment.`,
			confirmLabel: "Share with parents",
			onConfirm: () => setSharing(privateComments, true),
		})
	}

	return (
		<Card>
			<LabeledBar
				label="Term comments"
				valueText={`${writtenComments.length}/${students.length} written`}
				fraction={writtenComments.length / students.length}
				tone="primary"
			/>
			{canEdit && (nextStudent || privateComments.length > 0) && (
				<Row gap="sm" canWrap>
					{nextStudent && (
						<Button
							label="Write next"
							icon="create-outline"
							variant="secondary"
							isCompact
							onPress={() => navigation.navigate("TermComment", { classId, studentId: nextStudent.id })}
						/>
					)}
					{privateComments.length > 0 && (
						<Button
							label="Share all"
							icon="eye-outline"
							variant="neutral"
							isCompact
							isLoading={isPending}
							onPress={handleShareAll}
						/>
					)}
				</Row>
			)}
		</Card>
	)
}
