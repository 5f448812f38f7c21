import { compact } from "es-toolkit/array/compact"
import { z } from "zod"
import { attachmentListSchema, getAttachmentFileIds } from "../media/attachment"
import type { MediaItem } from "../media/mediaFile"
import {
	buildRequiredTextSchema,
	buildTextSchema,
	idSchema,
	instantSchema,
	MAX_TITLE_LENGTH,
} from "../schemas"

const MAX_ARTICLE_LENGTH = 20_000
const WORDS_PER_MINUTE = 200
// Chinese and Japanese have no spaces, so two of their characters count as one word.
const WORD_PATTERN = /[\u3040-\u30ff\u4e00-\u9fff]{1,2}|[^\s\u3040-\u30ff\u4e00-\u9fff]+/g

export const articleCategorySchema = z.enum(["materials", "trends"])
export type ArticleCategory = z.infer<typeof articleCategorySchema>

export const ARTICLE_CATEGORY_LABELS: Record<ArticleCategory, string> = {
	materials: "Teaching materials",
	trends: "Education trends",
}

/** YYYY-MM. */
const monthSchema = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/)

export const articleScopeSchema = z.object({ articleId: idSchema })
export type ArticleScope = z.infer<typeof articleScopeSchema>

/** The fields that an operator edits. */
export const articleContentSchema = z.object({
	title: buildRequiredTextSchema(MAX_TITLE_LENGTH, "Enter a title"),
	month: monthSchema,
	category: articleCategorySchema,
	coverFileId: idSchema.nullable(),
	/** Markdown. */
	body: buildTextSchema(MAX_ARTICLE_LENGTH),
	attachments: attachmentListSchema,
	status: z.enum(["draft", "published"]),
})
export type ArticleContent = z.infer<typeof articleContentSchema>

export const saveArticleSchema = articleContentSchema
	.extend(articleScopeSchema.shape)
	.refine(({ status, body }) => status === "draft" || body !== "", {
		path: ["body"],
		error: "Write the article before you publish it",
	})
export type SaveArticleInput = z.infer<typeof saveArticleSchema>

export const articleSchema = articleContentSchema.extend({
	id: idSchema,
	/** The first publication. It orders the articles of a month. */
	publishedAt: instantSchema.nullable(),
})
export type Article = z.infer<typeof articleSchema>

/** What a list shows, so that it downloads no article body. */
export const articleSummarySchema = articleSchema
	.omit({ body: true, attachments: true })
	.extend({ readingMinutes: z.int(), attachmentCount: z.int() })
export type ArticleSummary = z.infer<typeof articleSummarySchema>

export function estimateReadingMinutes(body: string): number {
	return Math.max(1, Math.ceil((body.match(WORD_PATTERN)?.length ?? 0) / WORDS_PER_MINUTE))
}

export function getArticleMediaItem(articleId: string): MediaItem {
	return { classId: null, itemCollection: "articles", itemId: articleId }
}

export function getArticleFileIds({ coverFileId, attachments }: ArticleContent): string[] {
	return compact([coverFileId, ...attachments.flatMap(getAttachmentFileIds)])
}
