import { purgeDeletedObservationFiles } from "../observations/deletedObservationFiles"
import { defineScheduledJob } from "../scheduledJob"

export { handleRecordWritten } from "./handleRecordWritten"
export const purgeDeletedObservationFilesJob = defineScheduledJob(
	"every 24 hours",
	purgeDeletedObservationFiles,
)
