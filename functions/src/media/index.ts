import { defineScheduledJob } from "../scheduledJob"
import { deleteAbandonedUploads } from "./abandonedUploads"

export { removeMediaFile } from "./removeMediaFile"
export const deleteAbandonedUploadsJob = defineScheduledJob("every 24 hours", deleteAbandonedUploads)
