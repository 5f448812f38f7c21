import type { OutboxWrite } from "../outbox/outboxWrite"

export const albumOutboxWrites: OutboxWrite[] = []
