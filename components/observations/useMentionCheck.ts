import { findMentionedStudents } from "../../domain/observations/mentionedStudents"
import { formatList } from "../../helpers/formatText"
import { useSheets } from "../../hooks/useSheets"
import { useStudents } from "../../hooks/useStudents"

interface MentionCheckRequest {
	text: string
	/** The students whose families will read `text`. */
	studentIds: string[]
	/** What the message calls `text`. The default is "Your text". */
	textLabel?: string
	onConfirm: () => void
	onEditText: () => void
}

/**
 * Returns a function for a text that is about to be shared. It calls `onConfirm` at once unless a family would
 * read a classmate's name, in which case the teacher must edit `text` or state that the word is not a name.
 */
export function useMentionCheck(): (request: MentionCheckRequest) => void {
	const students = useStudents().data ?? []
	const { showMenu } = useSheets()

	return ({ text, studentIds, textLabel = "Your text", onConfirm, onEditText }) => {
		const mentionedNames = findMentionedStudents(text, students, studentIds).map(({ label }) => label)
		if (mentionedNames.length === 0) return onConfirm()
		showMenu({
			title: "Take the names out first",
			message: `${textLabel} names ${formatList(mentionedNames)}, and another child's family would read it.`,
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
