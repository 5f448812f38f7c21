import { groupBy, maxBy, uniqBy } from "es-toolkit"
import type { User } from "../../../domain/auth/user"
import { formatClassName, schoolClassSchema } from "../../../domain/classes/schoolClass"
import { correspondenceSchema } from "../../../domain/correspondence/correspondence"
import {
	correspondenceResponseSchema,
	type CorrespondenceResponse,
} from "../../../domain/correspondence/response"
import { parseDocument } from "../../../domain/documents"
import { studentSchema } from "../../../domain/roster/student"
import type { ClassScope } from "../../../domain/schemas"
import { firestore, getClassRef, getOwningClassId } from "../admin"
import { deleteMatchingDocuments, updateMatchingDocuments } from "../bulkWrites"
import { sendFormNotification } from "../correspondence/formNotifications"
import { voidParentResponses } from "../correspondence/lifecycle"
import { getCorrespondenceRef } from "../correspondence/references"
import { findDocument } from "../documents"
import { getStudentRef } from "../roster/students"

type ClassResponse = ClassScope & CorrespondenceResponse

/** Sends one notification for one student's `responses`. It names no parent, and opens the latest form. */
async function notifyTeacher(responses: ClassResponse[], requestedAt: number): Promise<void> {
	const latest = maxBy(responses, (response) => response.submittedAt)
	if (!latest) return
	const { classId, studentId } = latest
	const [schoolClass, student, form] = await Promise.all([
		findDocument(schoolClassSchema, getClassRef(classId)),
		findDocument(studentSchema, getStudentRef(classId, studentId)),
		findDocument(correspondenceSchema, getCorrespondenceRef(latest)),
	])
	if (!schoolClass || !student || !form) return

	const outcome =
		responses.length === 1
			? `Their answer to “${form.title}” no longer counts.`
			: `Their answers to “${form.title}” and ${responses.length - 1} more no longer count.`
	await sendFormNotification([schoolClass.teacherId], latest, {
		id: `answers-voided_${classId}_${studentId}_${requestedAt}`,
		title: `Answer removed · ${formatClassName(schoolClass.name)}`,
		body: `A parent of ${student.name} deleted their account. ${outcome}`,
	})
}

/** Voids the parent's answers in every class, to closed forms too, and releases their bookings. */
export async function voidAccountResponses(parentId: string, requestedAt: number): Promise<void> {
	const { docs } = await firestore
		.collectionGroup("responses")
		.where("parentIds", "array-contains", parentId)
		.get()
	const responses = docs.map((snapshot) => ({
		...parseDocument(correspondenceResponseSchema, snapshot),
		classId: getOwningClassId(snapshot.ref),
	}))
	const getStudentKey = ({ classId, studentId }: ClassResponse): string => `${classId}/${studentId}`

	// Sent before the void, after which a retry could no longer find the responses.
	const signedResponses = responses.filter((response) => response.parentId === parentId)
	await Promise.all(
		Object.values(groupBy(signedResponses, getStudentKey)).map((group) => notifyTeacher(group, requestedAt)),
	)
	await Promise.all(
		uniqBy(responses, getStudentKey).map(({ classId, studentId }) =>
			voidParentResponses({ classId, studentId, parentId, isIncludingClosedForms: true }),
		),
	)
}

/**
 * Deletes the account's submissions and anonymizes its other revisions. A paper answer is the family's,
 * and without a withdrawal an earlier answer would be the latest revision again.
 */
export async function removeAuthoredRevisions({ id, role }: User): Promise<void> {
	await deleteMatchingDocuments(
		firestore
			.collectionGroup("responseRevisions")
			.where("authorId", "==", id)
			.where("kind", "==", "submission"),
	)
	await updateMatchingDocuments(firestore.collectionGroup("responseRevisions").where("authorId", "==", id), {
		authorId: null,
		authorName: role === "teacher" ? "a former teacher" : "a parent who has left",
		relation: null,
	})
}
