import { range } from "es-toolkit"
import { randomUUID } from "node:crypto"
import type { Correspondence } from "../../../domain/correspondence/correspondence"
import {
	buildBlankSubmission,
	type Answer,
	type CorrespondenceResponse,
	type ResponseRevision,
	type Submission,
} from "../../../domain/correspondence/response"
import { applyRevision, moveBookings } from "../../../domain/correspondence/revisions"
import { serializeStroke, type Signature } from "../../../domain/correspondence/signature"
import { buildChoiceQuestion } from "../../../domain/correspondence/templates"
import type { Relation } from "../../../domain/roster/parentLink"
import { DAY_MS } from "../../../domain/time"
import { firestore } from "../../../functions/src/admin"
import {
	getCorrespondenceRef,
	getResponseRef,
	getRevisionRef,
} from "../../../functions/src/correspondence/references"
import {
	hashSignedContent,
	toCorrespondenceDocument,
	toResponseDocument,
	toRevisionDocument,
	writeDerivedDocuments,
} from "../../../functions/src/correspondence/storedDocuments"
import type { Account } from "../../accounts/demoAccounts"

export interface SubmissionFields extends Partial<Omit<Submission, "answers">> {
	/** The answers in question order. Questions past its end stay unanswered. */
	values?: Answer["value"][]
}

export interface SubmissionSeed extends SubmissionFields {
	studentId: string
	/** A teacher makes it a paper answer. */
	author: Account
	relation?: Relation
	isConfirmed?: boolean
	submittedAt?: number
}

/** A cursive-looking stroke for each word of `name`, with one loop for each letter. */
export function drawSampleSignature(name: string): Signature {
	const pointsPerLetter = 16
	const letterWidth = 440 / Math.max(name.length, 6)
	const strokes = [...name.matchAll(/\S+/g)].map((word) => {
		const points = range(word[0].length * pointsPerLetter + 1).map((pointIndex) => {
			const position = pointIndex / pointsPerLetter
			const angle = 2 * Math.PI * position
			const height = position < 1 ? 135 : 30 + ((word[0].codePointAt(position) ?? 0) % 5) * 16
			const rise = (height * (1 - Math.cos(angle))) / 2
			const x = 60 + (word.index + position + 0.34 * Math.sin(angle)) * letterWidth + rise * 0.3
			return { x: Math.round(x), y: Math.round(205 - rise - position * 3) }
		})
		return serializeStroke(points)
	})
	return { kind: "drawn", strokes }
}

export function buildSubmission(
	form: Correspondence,
	{ values = [], ...fields }: SubmissionFields,
): Submission {
	const blank = buildBlankSubmission(form)
	const answers = blank.answers.map((answer, index) => ({ ...answer, value: values[index] ?? answer.value }))
	return { ...blank, ...fields, answers }
}

function buildRevision(form: Correspondence, seed: SubmissionSeed): ResponseRevision {
	const { studentId, author, relation = "mother", isConfirmed, submittedAt = Date.now(), ...fields } = seed
	const isPaper = author.role === "teacher"
	const signature = form.signatureRequired && !isPaper ? drawSampleSignature(author.name) : null
	const submission = buildSubmission(form, { signature, ...fields })
	return {
		...submission,
		id: randomUUID(),
		correspondenceId: form.id,
		studentId,
		kind: isPaper ? "paper" : "submission",
		authorId: author.id,
		authorName: author.name,
		relation: isPaper ? null : relation,
		contentHash: hashSignedContent(form, studentId, submission),
		createdAt: submittedAt,
	}
}

/** Writes a form, by default an open survey, with `submissions` applied in order, in one batch. */
export async function seedCorrespondence(
	classId: string,
	overrides: Partial<Correspondence> = {},
	submissions: SubmissionSeed[] = [],
): Promise<Correspondence> {
	let form: Correspondence = {
		id: randomUUID(),
		type: "survey",
		title: "Science museum trip",
		body: "",
		attachments: [],
		questions: [buildChoiceQuestion("consent", "May your child join the trip?", ["Yes", "No"])],
		slots: [],
		courses: [],
		opensAt: null,
		dueAt: Date.now() + 3 * DAY_MS,
		signatureRequired: false,
		status: "open",
		remindAt: null,
		...overrides,
	}
	const batch = firestore.batch()
	const responses = new Map<string, CorrespondenceResponse>()
	for (const submission of submissions) {
		const revision = buildRevision(form, submission)
		const previous = responses.get(revision.studentId) ?? null
		responses.set(revision.studentId, applyRevision(form, previous, revision, submission.isConfirmed ?? true))
		form = moveBookings(form, previous, revision)
		batch.set(getRevisionRef(classId, revision.id), toRevisionDocument(revision))
	}
	for (const response of responses.values()) {
		batch.set(getResponseRef({ classId, ...response }), toResponseDocument(response))
		writeDerivedDocuments(batch, classId, response)
	}
	await batch
		.set(getCorrespondenceRef({ classId, correspondenceId: form.id }), toCorrespondenceDocument(form))
		.commit()
	return form
}
