import { uniq } from "es-toolkit/array/uniq"
import type { Correspondence } from "../../domain/correspondence/correspondence"
import {
	EMPTY_SUBMISSION,
	hasAnswer,
	type CorrespondenceResponse,
} from "../../domain/correspondence/response"
import { listAnswerLines } from "../../domain/correspondence/results"
import { hasConflictingAnswers } from "../../domain/correspondence/revisions"
import type { ParentLink } from "../../domain/roster/parentLink"
import type { LabeledStudent } from "../../domain/roster/student"
import { toWallClock } from "../../domain/time"
import { formatParentName } from "../formatParentNames"

const REMOVAL_LABELS: Partial<Record<CorrespondenceResponse["kind"], string>> = {
	withdrawal: "Withdrawn",
	void: "Answer removed",
}

export interface StudentResult {
	student: LabeledStudent
	links: ParentLink[]
	/** The current answer; null when there is none, or it was withdrawn or voided. */
	response: CorrespondenceResponse | null
	/** Why an earlier answer no longer counts, in the teacher's words. */
	removalLabel: string | undefined
}

/** One result for each of `students`, in their order. */
export function buildStudentResults(
	students: StudentResult["student"][],
	links: ParentLink[],
	responses: CorrespondenceResponse[],
): StudentResult[] {
	return students.map((student) => {
		const response = responses.find(({ studentId }) => studentId === student.id)
		return {
			student,
			links: links.filter(({ studentId }) => studentId === student.id),
			response: response && hasAnswer(response) ? response : null,
			removalLabel: response && REMOVAL_LABELS[response.kind],
		}
	})
}

export function findStudentLabels(
	results: StudentResult[],
	isMatch: (response: CorrespondenceResponse) => boolean,
): string[] {
	return results.filter(({ response }) => response && isMatch(response)).map(({ student }) => student.label)
}

export function formatResultStatus(form: Correspondence, { response, removalLabel }: StudentResult): string {
	if (!response) return removalLabel ?? "Not submitted"
	if (response.kind === "paper") return "On paper"
	return form.signatureRequired ? "Signed" : "Submitted"
}

/** Who gave the current answer; empty when there is none. */
export function formatRespondent({ response, links }: StudentResult): string {
	if (!response) return ""
	if (response.kind === "paper") return "Recorded by the teacher"
	const link = links.find(({ parentId }) => parentId === response.parentId)
	return link ? formatParentName(link) : "A parent who is no longer linked"
}

/** What the teacher should check before relying on an answer. */
export function listResultWarnings({ response }: StudentResult): string[] {
	if (!response) return []
	return [
		...(hasConflictingAnswers(response) ? ["Parents answered differently"] : []),
		...(response.isConfirmed ? [] : ["Parent not confirmed"]),
	]
}

export function listClassWarnings(results: StudentResult[]): { warning: string; studentLabels: string[] }[] {
	return uniq(results.flatMap(listResultWarnings)).map((warning) => ({
		warning,
		studentLabels: results
			.filter((result) => listResultWarnings(result).includes(warning))
			.map(({ student }) => student.label),
	}))
}

/** A header row, then one row for each result. */
export function buildResultsTable(
	form: Correspondence,
	results: StudentResult[],
	timeZone: string,
): (string | number)[][] {
	const answerLabels = listAnswerLines(form, EMPTY_SUBMISSION, timeZone).map((line) => line.label)
	return [
		["No.", "Student", "Status", ...answerLabels, "Answered by", "Answered at", "To check"],
		...results.map((result) => [
			result.student.number,
			result.student.name,
			formatResultStatus(form, result),
			...listAnswerLines(form, result.response ?? EMPTY_SUBMISSION, timeZone).map((line) =>
				line.values.join("; "),
			),
			formatRespondent(result),
			result.response ? toWallClock(result.response.submittedAt, timeZone).format("YYYY-MM-DD HH:mm") : "",
			listResultWarnings(result).join("; "),
		]),
	]
}
