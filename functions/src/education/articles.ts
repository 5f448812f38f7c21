import type { DocumentReference } from "firebase-admin/firestore"
import { toNullableDate } from "../../../domain/documents"
import { estimateReadingMinutes, type Article } from "../../../domain/education/article"
import { firestore } from "../admin"
import type { DocumentWriter } from "../documents"

export function getArticleRef(articleId: string): DocumentReference {
	return firestore.collection("articles").doc(articleId)
}

export function getArticleSummaryRef(articleId: string): DocumentReference {
	return firestore.collection("articleSummaries").doc(articleId)
}

/** Writes the article and its summary. */
export function writeArticle(
	writer: DocumentWriter,
	{ id, body, attachments, publishedAt, ...fields }: Article,
): void {
	const commonFields = { ...fields, publishedAt: toNullableDate(publishedAt) }
	writer.set(getArticleRef(id), { ...commonFields, body, attachments })
	writer.set(getArticleSummaryRef(id), {
		...commonFields,
		readingMinutes: estimateReadingMinutes(body),
		attachmentCount: attachments.length,
	})
}
