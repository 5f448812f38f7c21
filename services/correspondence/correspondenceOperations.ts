import { getDocsFromServer, query, where } from "firebase/firestore"
import {
	correspondenceScopeSchema,
	type CorrespondenceScope,
} from "../../domain/correspondence/correspondence"
import {
	amendCorrespondenceSchema,
	duplicateCorrespondenceSchema,
	reminderResultSchema,
	remindUnansweredSchema,
	saveCorrespondenceSchema,
} from "../../domain/correspondence/correspondenceInput"
import {
	responseRevisionSchema,
	revisionRequestSchema,
	submitResponseSchema,
	type ResponseRevision,
} from "../../domain/correspondence/response"
import { parseDocuments } from "../../domain/documents"
import { defineCommand, defineOrderedCommand, defineRequest } from "../callables"
import type { ServiceContext } from "../context"
import { addDraftDeletion } from "../itemDrafts"
import { getClassCollection } from "../references"

export const saveCorrespondence = defineOrderedCommand("saveCorrespondence", saveCorrespondenceSchema)
export const duplicateCorrespondence = defineCommand("duplicateCorrespondence", duplicateCorrespondenceSchema)
export const amendCorrespondence = defineOrderedCommand("amendCorrespondence", amendCorrespondenceSchema)
export const closeCorrespondence = defineOrderedCommand("closeCorrespondence", correspondenceScopeSchema)
export const deleteCorrespondence = addDraftDeletion(
	defineOrderedCommand("deleteCorrespondence", correspondenceScopeSchema),
	({ correspondenceId }) => correspondenceId,
)
export const submitResponse = defineOrderedCommand("submitResponse", submitResponseSchema)
export const withdrawResponse = defineOrderedCommand("withdrawResponse", revisionRequestSchema)
export const remindUnansweredParents = defineRequest(
	"remindUnansweredParents",
	remindUnansweredSchema,
	reminderResultSchema,
)

/** For the teacher: every revision of one form, with its signature. */
export async function fetchRevisions(
	context: ServiceContext,
	{ classId, correspondenceId }: CorrespondenceScope,
): Promise<ResponseRevision[]> {
	const snapshot = await getDocsFromServer(
		query(
			getClassCollection(context, classId, "responseRevisions"),
			where("correspondenceId", "==", correspondenceId),
		),
	)
	return parseDocuments(responseRevisionSchema, snapshot)
}
