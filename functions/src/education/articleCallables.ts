import {
	articleSchema,
	articleScopeSchema,
	getArticleFileIds,
	getArticleMediaItem,
	saveArticleSchema,
} from "../../../domain/education/article"
import { assertOperator } from "../authorization"
import { defineCallable } from "../callable"
import { parseOptionalDocument } from "../documents"
import { deleteDetachedFiles, deleteItemFiles } from "../media/mediaFiles"
import { runOrderedTransaction } from "../requestOrder/requestOrder"
import { getArticleRef, getArticleSummaryRef, writeArticle } from "./articles"

/** Creates or replaces an article. Its `status` publishes or unpublishes it. */
export const saveArticle = defineCallable(
	saveArticleSchema,
	async ({ articleId, ...content }, user, origin) => {
		assertOperator(user)
		const articleRef = getArticleRef(articleId)
		const previous = await runOrderedTransaction(origin, [articleRef], async (transaction) => {
			const stored = parseOptionalDocument(articleSchema, await transaction.get(articleRef))
			const publishedAt = stored?.publishedAt ?? (content.status === "published" ? Date.now() : null)
			writeArticle(transaction, { ...content, id: articleId, publishedAt })
			return stored
		})
		if (previous) {
			await deleteDetachedFiles(
				getArticleMediaItem(articleId),
				getArticleFileIds(previous),
				getArticleFileIds(content),
			)
		}
	},
)

export const deleteArticle = defineCallable(articleScopeSchema, async ({ articleId }, user, origin) => {
	assertOperator(user)
	const articleRef = getArticleRef(articleId)
	await runOrderedTransaction(origin, [articleRef], (transaction) => {
		transaction.delete(articleRef).delete(getArticleSummaryRef(articleId))
	})
	await deleteItemFiles(getArticleMediaItem(articleId))
})
