import { defineScheduledJob } from "../scheduledJob"
import { deleteExpiredSignInRecords } from "./signInRecords"

export { createUserProfile } from "./createUserProfile"
export { redeemSignInCode } from "./redeemSignInCode"
export { handleSignInRedirect, startSignIn } from "./signInRedirects"
export const deleteExpiredSignInRecordsJob = defineScheduledJob(
	"every 60 minutes",
	deleteExpiredSignInRecords,
)
