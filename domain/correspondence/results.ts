import type { CorrespondenceContent } from "./correspondence"
import { getAnswerValues, type ResponseContent } from "./response"
import { formatSlot } from "./slots"

export const DECLINED_SLOT_LABEL = "None of these times work"
export const DECLINED_COURSES_LABEL = "No classes this time"

interface AnswerLine {
	label: string
	/** Empty when unanswered. */
	values: string[]
}

/** The booking and every answer as text, in the form's order. The labels do not depend on `content`. */
export function listAnswerLines(
	form: CorrespondenceContent,
	content: ResponseContent,
	timeZone: string,
): AnswerLine[] {
	const lines = form.questions.map(({ id, prompt }) => ({
		label: prompt,
		values: getAnswerValues(content, id),
	}))
	if (form.type === "consultation") {
		const times = form.slots
			.filter(({ id }) => id === content.slotId)
			.map((slot) => formatSlot(slot, timeZone))
		return [{ label: "Time", values: content.isDeclined ? [DECLINED_SLOT_LABEL] : times }, ...lines]
	}
	if (form.type === "afterschool") {
		const names = form.courses.filter(({ id }) => content.courseIds.includes(id)).map((course) => course.name)
		return [{ label: "Classes", values: content.isDeclined ? [DECLINED_COURSES_LABEL] : names }, ...lines]
	}
	return lines
}
