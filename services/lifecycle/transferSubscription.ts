import { classTransferSchema } from "../../domain/lifecycle/classTransfer"
import type { ClassScope } from "../../domain/schemas"
import { getClassDocument } from "../references"
import { defineDocumentSubscription } from "../subscriptions/firestoreSubscriptions"

/** For the teacher. */
export const classTransferSubscription = defineDocumentSubscription(
	"classTransfer",
	classTransferSchema,
	(context, { classId }: ClassScope) => getClassDocument(context, classId, "settings", "transfer"),
)
