import { findMentionedStudents } from "../../domain/observations/mentionedStudents"
import { formatList } from "../../helpers/formatText"
import { useSheets } from "../../hooks/useSheets"
import type { LabeledStudent } from "../../hooks/useStudents"

interface MentionCheckRequest {
	text: string
	onConfirm: () => void
	onEditText: () => void
}

/**
 * Returns a function for a text that several families will read. It calls `onConfirm` at once unless `text`
 * names one of `students`, in which case the teacher must edit it or state that the word is not a name.
 */
export function useMentionCheck(students: LabeledStudent[]): (request: MentionCheckRequest) => void {
	const { showMenu } = useSheets()

	return ({ text, onConfirm, onEditText }) => {
		const mentionedNames = findMentionedStudents(text, students).map(({ label }) => label)
		if (mentionedNames.length === 0) return onConfirm()
		showMenu({
			title: "Take the names out first",
			message: `Your text names ${formatList(mentionedNames)}, and other children's families would read it.`,
			actions: [
				{ label: "Edit the text", icon: "pencil", onPress: onEditText },
				{
					label: "It doesn't name a student",
					description: "The word means something else here.",
					icon: "checkmark",
					onPress: onConfirm,
				},
			],
		})
	}
}
