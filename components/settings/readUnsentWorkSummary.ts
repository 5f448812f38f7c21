import { countBy } from "es-toolkit/array/countBy"
import { formatCount, formatList } from "../../helpers/formatText"
import { readUnsentWork } from "../../services/auth/unsentWork"
import type { ServiceContext } from "../../services/context"
import { readOriginals } from "../../services/media/originals"
import { getItemWrite } from "../../services/outbox/outboxWrite"
import { outboxWrites } from "../../services/outbox/outboxWrites"
import { readStoredItems } from "../../services/outbox/storedItems"

const NOUNS_BY_MEDIA_KIND = { photo: "photo", video: "video", audio: "recording", document: "document" }

export interface UnsentWorkSummary {
	itemCount: number
	/** "2 messages, 12 photos and 1 draft". */
	text: string
}

/** Everything that a sign-out would delete. It reads the storage, which also holds what other tabs queued. */
export async function readUnsentWorkSummary(context: ServiceContext): Promise<UnsentWorkSummary> {
	const [outboxItems, originals, drafts] = await Promise.all([
		readStoredItems(context, outboxWrites),
		readOriginals(context),
		readUnsentWork(context.storage, context.userId, ["drafts"]),
	])
	const nouns = [
		...outboxItems.flatMap((item) => getItemWrite(outboxWrites, item).noun ?? []),
		...originals.map(({ file }) => NOUNS_BY_MEDIA_KIND[file.kind]),
		...drafts.map(() => "draft"),
	]
	const counts = Object.entries(countBy(nouns, (noun) => noun))
	return {
		itemCount: nouns.length,
		text: formatList(counts.map(([noun, count]) => formatCount(count, noun))),
	}
}
