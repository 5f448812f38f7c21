import type { OutboxWrite } from "../outbox/outboxWrite"

export const recordOutboxWrites: OutboxWrite[] = []
