import { demoAccounts, type Account } from "../../../dev/accounts/demoAccounts"
import type { Scene } from "../scene"
import { stallListeners } from "../stallRequests"

const { teacher, parent } = demoAccounts
const CLASS_PATH = "/classes/class-3-2"

/** A screen on which only the listeners that match `stalledTargets` time out. */
function defineScene(name: string, account: Account, path: string, stalledTargets: RegExp): Scene {
	return {
		name: `partial-${account.role}-${name}`,
		account,
		path,
		setUp: (page) => stallListeners(page, (target) => stalledTargets.test(target)),
		prepare: (page) =>
			page
				.getByText(/n't loaded|may be missing/)
				.filter({ visible: true })
				.first()
				.scrollIntoViewIfNeeded(),
	}
}

export const partialFailureScenes: Scene[] = [
	defineScene("classes", parent, "/", /classes\/class-1-4"\]/),
	defineScene("roster", teacher, `${CLASS_PATH}/roster`, /"collectionId":"block/),
	defineScene("notices", teacher, `${CLASS_PATH}/notices`, /noticeDrafts|noticeReadSummaries/),
	defineScene("correspondence", teacher, `${CLASS_PATH}/correspondence`, /submissionSummaries/),
	defineScene("points", teacher, `${CLASS_PATH}/points`, /classPointSummaries/),
	defineScene("reports", teacher, `${CLASS_PATH}/reports`, /termComments/),
	defineScene("report", parent, `${CLASS_PATH}/more`, /termComments/),
	defineScene("album", teacher, `${CLASS_PATH}/albums/sports-day`, /parentLinks/),
]
