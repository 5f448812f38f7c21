import { defineScheduledJob } from "../scheduledJob"
import { closeOverdueCorrespondence, sendConsultationReminders, sendDueDateReminders } from "./jobs"

export { duplicateCorrespondence, saveCorrespondence } from "./drafts"
export {
	amendCorrespondence,
	closeCorrespondence,
	deleteCorrespondence,
	remindUnansweredParents,
} from "./manageCorrespondence"
export { submitResponse } from "./submitResponse"
export { withdrawResponse } from "./withdrawResponse"

export const closeOverdueCorrespondenceJob = defineScheduledJob(
	"every 15 minutes",
	closeOverdueCorrespondence,
)
export const sendDueDateRemindersJob = defineScheduledJob("every 15 minutes", sendDueDateReminders)
export const sendConsultationRemindersJob = defineScheduledJob("every 15 minutes", sendConsultationReminders)
