import type { OutboxWrite } from "../outbox/outboxWrite"

export const callOutboxWrites: OutboxWrite[] = []
