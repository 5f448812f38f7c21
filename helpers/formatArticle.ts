import { ARTICLE_CATEGORY_LABELS, type ArticleCategory } from "../domain/education/article"
import { parseWallClock } from "../domain/time"

const MAX_UNAMBIGUOUS_MONTH_COUNT = 5

/** "January 2027", or "January" when `currentMonth` is given and near enough to imply the year. */
export function formatMonth(month: string, currentMonth?: string): string {
	const date = parseWallClock(`${month}-01`)
	const isNear =
		currentMonth &&
		Math.abs(date.diff(parseWallClock(`${currentMonth}-01`), "month")) <= MAX_UNAMBIGUOUS_MONTH_COUNT
	return date.format(isNear ? "MMMM" : "MMMM YYYY")
}

/** "Teaching materials · 4 min read". */
export function formatArticleCaption(category: ArticleCategory, readingMinutes: number): string {
	return `${ARTICLE_CATEGORY_LABELS[category]} · ${readingMinutes} min read`
}
