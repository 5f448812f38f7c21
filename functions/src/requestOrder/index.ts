import { defineScheduledJob } from "../scheduledJob"
import { deleteExpiredRequestTimes } from "./requestOrder"

export const deleteExpiredRequestTimesJob = defineScheduledJob("every 24 hours", deleteExpiredRequestTimes)
