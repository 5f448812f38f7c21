import type { DocumentReference } from "firebase-admin/firestore"
import { toNullableDate } from "../../../domain/documents"
import { estimateReadingMinutes, type Article } from "../../../domain/education/article"
import { firestore } from "../admin"

export function getArticleRef(articleId: string): DocumentReference {
	return firestore.collection("articles").doc(articleId)
}

export function getArticleSummaryRef(articleId: string): DocumentReference {
	return firestore.collection("articleSummaries").doc(articleId)
}

/** Writes the article and its summary atomically. */
export async function writeArticle({
	id,
	body,
	attachments,
	publishedAt,
	...fields
}: Article): Promise<void> {
	const commonFields = { ...fields, publishedAt: toNullableDate(publishedAt) }
	await firestore
		.batch()
		.set(getArticleRef(id), { ...commonFields, body, attachments })
		.set(getArticleSummaryRef(id), {
			...commonFields,
			readingMinutes: estimateReadingMinutes(body),
			attachmentCount: attachments.length,
		})
		.commit()
}
