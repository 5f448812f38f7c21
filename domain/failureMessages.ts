import { accountFailureMessages } from "./account/failureMessages"
import { adFailureMessages } from "./ads/failureMessages"
import { callFailureMessages } from "./calls/failureMessages"
import { classFailureMessages } from "./classes/failureMessages"
import { correspondenceFailureMessages } from "./correspondence/failureMessages"
import { lifecycleFailureMessages } from "./lifecycle/failureMessages"
import { mediaFailureMessages } from "./media/failureMessages"
import { noticeFailureMessages } from "./notices/failureMessages"
import { rosterFailureMessages } from "./roster/failureMessages"

/** Maps each machine-readable failure reason to the text that users see. */
export const failureMessages = {
	offline: "You're offline. Connect to the internet and try again.",
	timeout: "This is taking too long. Check your connection and try again.",
	unavailable: "Bellpost can't be reached. Check your connection and try again.",
	unknown: "Something went wrong. Please try again.",
	unauthenticated: "Please sign in again.",
	"sign-in-failed": "Sign-in failed, try again",
	"permission-denied": "You don't have access to this.",
	"not-found": "This is no longer available.",
	"invalid-input": "Some details aren't valid. Check them and try again.",
	"request-superseded": "You have changed this since. Open it again to see the latest version.",
	"storage-full": "This device is out of storage space. Free some space and try again.",
	"class-archived": "This class is archived, so it can't be changed.",
	"student-not-found": "This student is no longer on the roster.",
	...accountFailureMessages,
	...adFailureMessages,
	...callFailureMessages,
	...classFailureMessages,
	...correspondenceFailureMessages,
	...lifecycleFailureMessages,
	...mediaFailureMessages,
	...noticeFailureMessages,
	...rosterFailureMessages,
}
