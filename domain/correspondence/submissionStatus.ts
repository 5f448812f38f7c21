import { z } from "zod"
import type { ParentLink } from "../roster/parentLink"
import { idSchema, instantSchema } from "../schemas"
import { correspondenceResponseSchema, hasAnswer, type CorrespondenceResponse } from "./response"

/** That a student has an answer, and since when. It holds nothing of the answer. */
const submissionStatusSchema = correspondenceResponseSchema.pick({
	parentId: true,
	isConfirmed: true,
	submittedAt: true,
})
export type SubmissionStatus = z.infer<typeof submissionStatusSchema>

/** One student's statuses by correspondence ID. `id` is the student's ID. */
export const studentSubmissionsSchema = z.object({
	id: idSchema,
	statuses: z.record(idSchema, submissionStatusSchema).default({}),
})
export type StudentSubmissions = z.infer<typeof studentSubmissionsSchema>

/** For the teacher's list: the students who have an answer to one form. */
export const submissionSummarySchema = z.object({
	studentIds: z.array(idSchema).default([]),
	remindedAt: instantSchema.nullable().default(null),
})

export function findSubmissionStatus(
	submissions: StudentSubmissions[],
	correspondenceId: string,
	studentId: string,
): SubmissionStatus | undefined {
	return submissions.find(({ id }) => id === studentId)?.statuses[correspondenceId]
}

/** An unconfirmed parent's answer leaves the form unanswered for the student's other parents. */
export function isAnsweredFor(status: SubmissionStatus | undefined, parentId: string): boolean {
	return status !== undefined && (status.isConfirmed || status.parentId === parentId)
}

/** The links whose parent has yet to answer for that student. `responses` are those of one form. */
export function findUnansweredLinks(links: ParentLink[], responses: CorrespondenceResponse[]): ParentLink[] {
	const responseByStudentId = new Map(
		responses.filter(hasAnswer).map((response) => [response.studentId, response]),
	)
	return links.filter((link) => !isAnsweredFor(responseByStudentId.get(link.studentId), link.parentId))
}
