import { termCommentInputSchema, type TermCommentInput } from "../../domain/reports/termComment"
import type { OutboxWrite } from "../outbox/outboxWrite"
import { saveTermComment } from "./termCommentOperations"

export const termCommentWrite: OutboxWrite<TermCommentInput> = {
	kind: "saveTermComment",
	noun: "term comment",
	partition: "termComments",
	schema: termCommentInputSchema,
	getContent: ({ text }) => ({ text }),
	send: saveTermComment,
}

export const reportOutboxWrites: OutboxWrite[] = [termCommentWrite]
