import { albumOutboxWrites } from "../albums/outboxWrites"
import { callOutboxWrites } from "../calls/outboxWrites"
import { chatOutboxWrites } from "../chat/outboxWrites"
import { noteOutboxWrites } from "../notes/outboxWrites"
import { pointOutboxWrites } from "../points/outboxWrites"
import { recordOutboxWrites } from "../records/outboxWrites"
import { reportOutboxWrites } from "../reports/outboxWrites"
import type { OutboxWrite } from "./outboxWrite"

export const outboxWrites: OutboxWrite[] = [
	...albumOutboxWrites,
	...callOutboxWrites,
	...chatOutboxWrites,
	...noteOutboxWrites,
	...pointOutboxWrites,
	...recordOutboxWrites,
	...reportOutboxWrites,
]
