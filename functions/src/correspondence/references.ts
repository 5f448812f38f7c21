import type { DocumentReference } from "firebase-admin/firestore"
import type { CorrespondenceScope } from "../../../domain/correspondence/correspondence"
import { getResponseId, type ResponseScope } from "../../../domain/correspondence/response"
import { getClassCollection } from "../admin"

export function getCorrespondenceRef({ classId, correspondenceId }: CorrespondenceScope): DocumentReference {
	return getClassCollection(classId, "correspondence").doc(correspondenceId)
}

export function getSubmissionSummaryRef({
	classId,
	correspondenceId,
}: CorrespondenceScope): DocumentReference {
	return getClassCollection(classId, "submissionSummaries").doc(correspondenceId)
}

export function getResponseRef(scope: ResponseScope): DocumentReference {
	return getClassCollection(scope.classId, "responses").doc(getResponseId(scope))
}

export function getRevisionRef(classId: string, revisionId: string): DocumentReference {
	return getClassCollection(classId, "responseRevisions").doc(revisionId)
}
