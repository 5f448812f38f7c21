import { useNavigation } from "@react-navigation/native"
import type { TermComment } from "../../domain/reports/termComment"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useOperation } from "../../hooks/useOperation"
import { useStudents } from "../../hooks/useStudents"
import { setCommentSharing } from "../../services/reports/termCommentOperations"
import { useMentionCheck } from "../observations/useMentionCheck"

interface CommentSharing {
	isPending: boolean
	/** Saves the comments' text too, so that parents get exactly what the teacher sees. */
	setSharing: (comments: TermComment[], shared: boolean) => void
}

export function useCommentSharing(): CommentSharing {
	const navigation = useNavigation()
	const { classId } = useCurrentClass()
	const students = useStudents().data
	const checkMentions = useMentionCheck()
	const { run, isPending } = useOperation(setCommentSharing)

	/** Calls `onConfirm` once each of the comments has passed the check for classmates' names. */
	function checkComments([comment, ...otherComments]: TermComment[], onConfirm: () => void): void {
		if (!comment) return onConfirm()
		const { studentId, text } = comment
		const student = students?.find(({ id }) => id === studentId)
		checkMentions({
			text,
			studentIds: [studentId],
			textLabel: student && `The comment for ${student.label}`,
			onConfirm: () => checkComments(otherComments, onConfirm),
			onEditText: () => navigation.navigate("TermComment", { classId, studentId }),
		})
	}

	function setSharing(comments: TermComment[], shared: boolean): void {
		const saveSharing = (): void => run({ classId, comments, shared, requestedAt: Date.now() })
		if (shared) checkComments(comments, saveSharing)
		else saveSharing()
	}

	return { isPending, setSharing }
}
