import { defineScheduledJob } from "../scheduledJob"
import { deleteExpiredNotifications } from "./expiredNotifications"

export const deleteExpiredNotificationsJob = defineScheduledJob("every 24 hours", deleteExpiredNotifications)
