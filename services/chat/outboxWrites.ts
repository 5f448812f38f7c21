import type { OutboxWrite } from "../outbox/outboxWrite"

export const chatOutboxWrites: OutboxWrite[] = []
