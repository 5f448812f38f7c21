import { compact } from "es-toolkit/array/compact"
import { getAttachmentFileIds, type Attachment } from "../../domain/media/attachment"
import { REPORT_PAGE_SIZE, type StudentDateScope } from "../../domain/observations/observation"
import type { PageLimit } from "../subscriptions/firestoreSubscriptions"
import type { SubscriptionOptions } from "../subscriptions/subscription"

/** Saves only the page that every visit refreshes, so that no other saved result can keep an unshared item. */
export function buildSharedListOptions<Item>(
	getAttachment: (item: Item) => Attachment | null,
): SubscriptionOptions<StudentDateScope & PageLimit, Item[]> {
	return {
		isPersisted: ({ startDate, endDate, limitCount }) =>
			startDate === null && endDate === null && limitCount === REPORT_PAGE_SIZE,
		getFileIds: (items) => compact(items.map(getAttachment)).flatMap(getAttachmentFileIds),
	}
}
