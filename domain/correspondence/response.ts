import { z } from "zod"
import { relationSchema } from "../roster/parentLink"
import { idSchema, instantSchema } from "../schemas"
import { correspondenceScopeSchema, type Correspondence } from "./correspondence"
import { signatureSchema } from "./signature"

/** `value` is a list for a multiple-choice question. It is empty when the question is unanswered. */
const answerSchema = z.object({
	questionId: idSchema,
	value: z.union([z.string().trim(), z.array(z.string())]),
})
export type Answer = z.infer<typeof answerSchema>

export const responseContentSchema = z.object({
	/** One for each question, in the form's order. */
	answers: z.array(answerSchema),
	slotId: idSchema.nullable(),
	courseIds: z.array(idSchema),
	/** The family answered that it takes no slot or course. */
	isDeclined: z.boolean(),
})
export type ResponseContent = z.infer<typeof responseContentSchema>

export const submissionSchema = responseContentSchema.extend({ signature: signatureSchema.nullable() })
export type Submission = z.infer<typeof submissionSchema>

export const EMPTY_SUBMISSION: Submission = {
	answers: [],
	slotId: null,
	courseIds: [],
	isDeclined: false,
	signature: null,
}

/** One immutable event in a response's history. A withdrawal and a void have no content. */
export const responseRevisionSchema = submissionSchema.extend({
	id: idSchema,
	correspondenceId: idSchema,
	studentId: idSchema,
	kind: z.enum(["submission", "paper", "withdrawal", "void"]),
	/** The parent who signed, or the teacher who recorded a paper answer. Null for a void. */
	authorId: idSchema.nullable(),
	authorName: z.string(),
	/** Null unless the author is a parent. */
	relation: relationSchema.nullable(),
	/** SHA-256 of `serializeSignedContent`, in hexadecimal. */
	contentHash: z.string().nullable(),
	createdAt: instantSchema,
})
export type ResponseRevision = z.infer<typeof responseRevisionSchema>

/** The state of one student's answer after its latest revision. Only the teacher reads it. */
export const correspondenceResponseSchema = responseContentSchema.extend({
	correspondenceId: idSchema,
	studentId: idSchema,
	revisionId: idSchema,
	kind: responseRevisionSchema.shape.kind,
	/** The signer. Null unless `kind` is "submission". */
	parentId: idSchema.nullable(),
	/** False while the teacher has not confirmed the signer's link. */
	isConfirmed: z.boolean(),
	/** Each parent's latest choices, as an opaque key, for detecting that they differ. */
	parentChoices: z.array(z.object({ parentId: idSchema, choiceKey: z.string() })),
	/** The IDs in `parentChoices`, for queries. */
	parentIds: z.array(idSchema),
	/** When the signer's consultation reminder is due; null once it is sent, or when there is none. */
	slotRemindAt: instantSchema.nullable(),
	submittedAt: instantSchema,
})
export type CorrespondenceResponse = z.infer<typeof correspondenceResponseSchema>

export const responseScopeSchema = correspondenceScopeSchema.extend({ studentId: idSchema })
export type ResponseScope = z.infer<typeof responseScopeSchema>

/** `revisionId` is the idempotency key. */
export const revisionRequestSchema = responseScopeSchema.extend({ revisionId: idSchema })
export type RevisionRequest = z.infer<typeof revisionRequestSchema>

export const submitResponseSchema = revisionRequestSchema.extend(submissionSchema.shape)
export type SubmitResponseInput = z.infer<typeof submitResponseSchema>

export function getResponseId({ correspondenceId, studentId }: Omit<ResponseScope, "classId">): string {
	return `${correspondenceId}_${studentId}`
}

/** Whether a response or revision holds an answer, as opposed to its withdrawal or void. */
export function hasAnswer({ kind }: Pick<ResponseRevision, "kind">): boolean {
	return kind === "submission" || kind === "paper"
}

/** The chosen options or the text, as a list that is empty when the question is unanswered. */
export function getAnswerValues({ answers }: Pick<ResponseContent, "answers">, questionId: string): string[] {
	const value = answers.find((answer) => answer.questionId === questionId)?.value ?? []
	return [value].flat().filter((text) => text !== "")
}

export function buildBlankSubmission({ questions }: Pick<Correspondence, "questions">): Submission {
	const answers = questions.map(({ id, kind }) => ({ questionId: id, value: kind === "multi" ? [] : "" }))
	return { ...EMPTY_SUBMISSION, answers }
}
