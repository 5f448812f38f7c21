import { randomUUID } from "node:crypto"
import type { Article } from "../../../domain/education/article"
import { toMonth } from "../../../domain/education/articleMonths"
import { firestore } from "../../../functions/src/admin"
import { writeArticle } from "../../../functions/src/education/articles"
import { getDeviceTimeZone } from "../../../helpers/formatDate"

/** By default a published article of the current month. */
export async function seedArticle(overrides: Partial<Article> = {}): Promise<Article> {
	const article: Article = {
		id: randomUUID(),
		title: "Fractions with paper strips",
		month: toMonth(Date.now(), getDeviceTimeZone()),
		category: "materials",
		coverFileId: null,
		body: "Fold a strip in **half**.",
		attachments: [],
		status: "published",
		publishedAt: overrides.status === "draft" ? null : Date.now(),
		...overrides,
	}
	const batch = firestore.batch()
	writeArticle(batch, article)
	await batch.commit()
	return article
}
