import type { OutboxWrite } from "../outbox/outboxWrite"

export const noteOutboxWrites: OutboxWrite[] = []
