import { ARTICLE_CATEGORY_LABELS, articleCategorySchema } from "../../domain/education/article"

export const CATEGORY_OPTIONS = articleCategorySchema.options.map((value) => ({
	value,
	label: ARTICLE_CATEGORY_LABELS[value],
}))
