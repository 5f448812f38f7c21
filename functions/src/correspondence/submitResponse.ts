import {
	submissionSchema,
	submitResponseSchema,
	type SubmitResponseInput,
} from "../../../domain/correspondence/response"
import { assertSubmittable } from "../../../domain/correspondence/submissionValidation"
import { assertAuthenticated, definePublicCallable, getRequestOrigin } from "../callable"
import { addNotifications } from "../notifications/sendNotifications"
import type { RequestOrigin } from "../requestOrder/requestOrder"
import { prepareSignerNotification } from "./formNotifications"
import { runFormUpdate } from "./formUpdates"
import { authorizeRevisionRequest } from "./revisionRequests"
import { hashSignedContent } from "./storedDocuments"

/** Stores a parent's answer, or the teacher's record of a paper one, with one read and one commit. */
export function handleSubmitResponse(input: SubmitResponseInput, origin: RequestOrigin): Promise<void> {
	const submission = submissionSchema.parse(input)
	return runFormUpdate(input, async () => {
		const { form, response, student, submitter, isReplay, buildBatch } = await authorizeRevisionRequest(
			input,
			origin,
		)
		if (isReplay) return
		const nowMs = Date.now()
		assertSubmittable({ form, previous: response, submission, submitter, nowMs })

		const isPaper = submitter.parentId === null
		const batch = buildBatch({
			...submission,
			kind: isPaper ? "paper" : "submission",
			signature: form.signatureRequired && !isPaper ? submission.signature : null,
			contentHash: hashSignedContent(form, student.id, submission),
			createdAt: nowMs,
		})
		if (response?.parentId && response.parentId !== origin.userId) {
			const { parentIds, content } = await prepareSignerNotification(response.parentId, input, {
				id: `form-replaced_${input.revisionId}`,
				title: `Your answer for ${student.name} was replaced`,
				body: `${form.title}: ${isPaper ? "the teacher recorded a paper answer" : "another parent answered after you"}.`,
			})
			addNotifications(batch, parentIds, content)
		}
		await batch.commit()
	})
}

// The handler checks the profile within its one read; defineCallable would add a round trip for it.
export const submitResponse = definePublicCallable(submitResponseSchema, (input, { auth, data }) => {
	assertAuthenticated(auth)
	return handleSubmitResponse(input, getRequestOrigin(auth, data))
})
