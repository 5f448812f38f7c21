import { signInSettingsSecret } from "../auth/signInSettings"
import { defineScheduledJob } from "../scheduledJob"
import { purgeDeletedAccounts } from "./purgeAccount"
import { resumeStudentPurges } from "./purgeStudent"

export { archiveClass, restoreClass } from "./archiveClass"
export { handleDeletionRequested, requestAccountDeletion } from "./deleteAccount"
export { handleClassTransferred } from "./handleClassTransferred"
export { handleStudentPurgeCreated, purgeStudent } from "./purgeStudent"
export { acceptTransfer, previewTransfer } from "./transferClass"
export { cancelTransferCode, createTransferCode } from "./transferCodes"
export const purgeDeletedAccountsJob = defineScheduledJob("every 24 hours", purgeDeletedAccounts, {
	secrets: [signInSettingsSecret],
})
export const resumeStudentPurgesJob = defineScheduledJob("every 24 hours", resumeStudentPurges)
