import {
	articleSchema,
	articleScopeSchema,
	getArticleFileIds,
	getArticleMediaItem,
	saveArticleSchema,
} from "../../../domain/education/article"
import { firestore } from "../admin"
import { assertOperator } from "../authorization"
import { defineCallable } from "../callable"
import { findDocument } from "../documents"
import { deleteDetachedFiles, deleteItemFiles } from "../media/mediaFiles"
import { getArticleRef, getArticleSummaryRef, writeArticle } from "./articles"

/** Creates or replaces an article. Its `status` publishes or unpublishes it. */
export const saveArticle = defineCallable(saveArticleSchema, async ({ articleId, ...content }, user) => {
	assertOperator(user)
	const previous = await findDocument(articleSchema, getArticleRef(articleId))
	const publishedAt = previous?.publishedAt ?? (content.status === "published" ? Date.now() : null)
	await writeArticle({ ...content, id: articleId, publishedAt })
	if (previous) {
		await deleteDetachedFiles(
			getArticleMediaItem(articleId),
			getArticleFileIds(previous),
			getArticleFileIds(content),
		)
	}
})

export const deleteArticle = defineCallable(articleScopeSchema, async ({ articleId }, user) => {
	assertOperator(user)
	await firestore.batch().delete(getArticleRef(articleId)).delete(getArticleSummaryRef(articleId)).commit()
	await deleteItemFiles(getArticleMediaItem(articleId))
})
