import type { OutboxWrite } from "../outbox/outboxWrite"
import { termCommentWrite } from "./termComments"

export const reportOutboxWrites: OutboxWrite[] = [termCommentWrite]
