import type { Query } from "firebase-admin/firestore"
import { randomUUID } from "node:crypto"
import { isFormClosed } from "../../../domain/correspondence/correspondence"
import {
	correspondenceResponseSchema,
	EMPTY_SUBMISSION,
	type CorrespondenceResponse,
	type ResponseRevision,
} from "../../../domain/correspondence/response"
import { omitParentChoices } from "../../../domain/correspondence/revisions"
import { parseDocuments } from "../../../domain/documents"
import type { StudentScope } from "../../../domain/schemas"
import { firestore, getClassCollection } from "../admin"
import { runFormUpdate } from "./formUpdates"
import { buildRevisionBatch, readResponseState, type ResponseState } from "./responseCommit"
import { writeDerivedDocuments } from "./storedDocuments"

// Each function here is idempotent. Call it after the change to the link, student or class is committed.

interface LinkScope extends StudentScope {
	parentId: string
}

type ResponseUpdate = (state: ResponseState, response: CorrespondenceResponse) => Promise<unknown>

async function updateResponses(classId: string, query: Query, updateResponse: ResponseUpdate): Promise<void> {
	const responses = parseDocuments(correspondenceResponseSchema, await query.get())
	await Promise.all(
		responses.map(({ correspondenceId, studentId }) =>
			runFormUpdate({ classId, correspondenceId }, async () => {
				const state = await readResponseState({ classId, correspondenceId, studentId })
				if (state.response) await updateResponse(state, state.response)
			}),
		),
	)
}

function buildParentResponsesQuery({ classId, parentId, studentId }: LinkScope): Query {
	return getClassCollection(classId, "responses")
		.where("studentId", "==", studentId)
		.where("parentIds", "array-contains", parentId)
}

function commitVoid(state: ResponseState, response: CorrespondenceResponse): Promise<unknown> {
	const revision: ResponseRevision = {
		...EMPTY_SUBMISSION,
		id: randomUUID(),
		correspondenceId: response.correspondenceId,
		studentId: response.studentId,
		kind: "void",
		authorId: null,
		authorName: "",
		relation: null,
		contentHash: null,
		createdAt: Date.now(),
	}
	return buildRevisionBatch({ ...state, response }, revision, true).commit()
}

/** Voids an unlinked parent's answers and releases their bookings. No earlier answer is restored. */
export function voidParentResponses(scope: LinkScope & { isIncludingClosedForms: boolean }): Promise<void> {
	return updateResponses(scope.classId, buildParentResponsesQuery(scope), async (state, response) => {
		if (!scope.isIncludingClosedForms && isFormClosed(state.form, Date.now())) return
		const otherChoices = omitParentChoices(response, scope.parentId)
		const { ref, updateTime } = state.responseSnapshot
		if (response.parentId === scope.parentId) await commitVoid(state, { ...response, ...otherChoices })
		else await ref.update(otherChoices, { lastUpdateTime: updateTime })
	})
}

/** Removes the "unconfirmed" label from a parent's answers, which completes the other parents' To do items. */
export function confirmParentResponses(scope: LinkScope): Promise<void> {
	return updateResponses(scope.classId, buildParentResponsesQuery(scope), async (state, response) => {
		if (response.parentId !== scope.parentId || response.isConfirmed) return
		const { ref, updateTime } = state.responseSnapshot
		const batch = firestore.batch().update(ref, { isConfirmed: true }, { lastUpdateTime: updateTime })
		writeDerivedDocuments(batch, scope.classId, { ...response, isConfirmed: true })
		await batch.commit()
	})
}

/** Voids an archived student's answers that hold a seat or a future slot. */
export function releaseStudentBookings({ classId, studentId }: StudentScope): Promise<void> {
	const query = getClassCollection(classId, "responses").where("studentId", "==", studentId)
	return updateResponses(classId, query, async (state, response) => {
		const hasFutureSlot = state.form.slots.some(
			({ id, startAt }) => id === response.slotId && startAt > Date.now(),
		)
		if (!hasFutureSlot && response.courseIds.length === 0) return
		// An answer after the student's restoration must not be flagged as differing from the voided one.
		await commitVoid(state, { ...response, parentChoices: [] })
	})
}

export const CLOSED_FORM_FIELDS = { status: "closed", remindAt: null }

export async function closeOpenCorrespondence(classId: string): Promise<void> {
	const forms = await getClassCollection(classId, "correspondence")
		.where("status", "==", "open")
		.select()
		.get()
	await Promise.all(forms.docs.map((form) => form.ref.update(CLOSED_FORM_FIELDS)))
}
