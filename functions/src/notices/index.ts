import { defineScheduledJob } from "../scheduledJob"
import { publishDueNotices } from "./publishNoticeDraft"

export { handleNoticeDraftWritten } from "./handleNoticeDraftWritten"
export { handleNoticeReadWritten } from "./handleNoticeReadWritten"
export { handleNoticeWritten } from "./handleNoticeWritten"
export { sendNoticeReminder } from "./sendNoticeReminder"
export { setNoticePinned } from "./setNoticePinned"
export const publishDueNoticesJob = defineScheduledJob("every 1 minutes", publishDueNotices)
