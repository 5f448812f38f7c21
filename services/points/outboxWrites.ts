import type { OutboxWrite } from "../outbox/outboxWrite"

export const pointOutboxWrites: OutboxWrite[] = []
