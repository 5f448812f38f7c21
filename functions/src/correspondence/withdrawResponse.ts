import { EMPTY_SUBMISSION, hasAnswer, revisionRequestSchema } from "../../../domain/correspondence/response"
import { assertFormNotClosed } from "../../../domain/correspondence/submissionValidation"
import { AppError } from "../../../domain/failures"
import { defineCallable } from "../callable"
import { runFormUpdate } from "./formUpdates"
import { authorizeRevisionRequest } from "./revisionRequests"

/** A parent withdraws their own current answer; the teacher, a paper one. */
export const withdrawResponse = defineCallable(revisionRequestSchema, (input, user, origin) =>
	runFormUpdate(input, async () => {
		const { form, response, submitter, isReplay, buildBatch } = await authorizeRevisionRequest(input, origin)
		if (isReplay || !response || !hasAnswer(response)) return
		const nowMs = Date.now()
		assertFormNotClosed(form, nowMs)
		if (response.parentId !== submitter.parentId)
			throw new AppError("response-replaced", `user ${user.id} is not the author of the current revision`)
		await buildBatch({
			...EMPTY_SUBMISSION,
			kind: "withdrawal",
			contentHash: null,
			createdAt: nowMs,
		}).commit()
	}),
)
