import { onDocumentWritten } from "firebase-functions/firestore"
import { parseDocument } from "../../../domain/documents"
import { isImmediateDraft, noticeDraftSchema } from "../../../domain/notices/noticeDraft"
import { parseOptionalDocument } from "../documents"
import { deleteUnusedNoticeFiles } from "./deleteUnusedNoticeFiles"
import { publishNoticeDraft } from "./publishNoticeDraft"

export const handleNoticeDraftWritten = onDocumentWritten(
	// Publication may copy 200 MB of attachments to each class.
	{ document: "classes/{classId}/noticeDrafts/{noticeId}", retry: true, timeoutSeconds: 540 },
	async ({ data, params }) => {
		const draft = parseOptionalDocument(noticeDraftSchema, data?.after)
		if (draft && isImmediateDraft(draft)) await publishNoticeDraft(params, draft.updatedAt)
		if (data?.before.exists)
			await deleteUnusedNoticeFiles(params, parseDocument(noticeDraftSchema, data.before).attachments)
	},
)
