import { countBy } from "es-toolkit/array/countBy"
import { formatCount, formatList } from "../../helpers/formatText"
import { photoUploadWrite } from "../../services/albums/outboxWrites"
import { readUnsentWork } from "../../services/auth/unsentWork"
import { endCallWrite, uploadTrackWrite } from "../../services/calls/outboxWrites"
import { sendMessageWrite } from "../../services/chat/outboxWrites"
import type { ServiceContext } from "../../services/context"
import { readOriginals } from "../../services/media/originals"
import { noteWrite } from "../../services/notes/outboxWrites"
import { outboxWrites } from "../../services/outbox/outboxWrites"
import { readStoredItems } from "../../services/outbox/storedItems"
import { awardPointsWrite } from "../../services/points/outboxWrites"
import { recordWrite } from "../../services/records/outboxWrites"
import { termCommentWrite } from "../../services/reports/termComments"

const NOUNS_BY_WRITE_KIND = {
	[sendMessageWrite.kind]: "message",
	[photoUploadWrite.kind]: "photo",
	[awardPointsWrite.kind]: "point award",
	[noteWrite.kind]: "note",
	[recordWrite.kind]: "record",
	[termCommentWrite.kind]: "term comment",
	[uploadTrackWrite.kind]: "call recording",
}
const NOUNS_BY_MEDIA_KIND = { photo: "photo", video: "video", audio: "recording", document: "document" }

export interface UnsentWorkSummary {
	itemCount: number
	/** "2 messages, 12 photos and 1 draft". */
	text: string
}

/** Everything that a sign-out would delete. It reads the storage, which also holds what other tabs queued. */
export async function describeUnsentWork(context: ServiceContext): Promise<UnsentWorkSummary> {
	const [outboxItems, originals, drafts] = await Promise.all([
		readStoredItems(context, outboxWrites),
		readOriginals(context),
		readUnsentWork(context.storage, context.userId, ["drafts"]),
	])
	const nouns = [
		...outboxItems
			.filter(({ kind }) => kind !== endCallWrite.kind)
			.map(({ kind }) => NOUNS_BY_WRITE_KIND[kind] ?? "other change"),
		...originals.map(({ file }) => NOUNS_BY_MEDIA_KIND[file.kind]),
		...drafts.map(() => "draft"),
	]
	const counts = Object.entries(countBy(nouns, (noun) => noun))
	return {
		itemCount: nouns.length,
		text: formatList(counts.map(([noun, count]) => formatCount(count, noun))),
	}
}
