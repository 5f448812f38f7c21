import { defineScheduledJob } from "../scheduledJob"
import { expireCalls } from "./expireCalls"

export { startCall } from "./startCall"
export { handleCallLogWritten, handleRecordingTrackCreated } from "./triggers"
export { updateCall } from "./updateCall"
export const expireCallsJob = defineScheduledJob("every 1 minutes", expireCalls)
