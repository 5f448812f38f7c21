import { orderBy } from "es-toolkit/array/orderBy"
import { uniq } from "es-toolkit/array/uniq"
import { parseWallClock, toWallClock } from "../time"
import type { ArticleCategory, ArticleSummary } from "./article"

const MONTH_FORMAT = "YYYY-MM"

export interface ArticleFilter {
	month: string
	/** Null for All. */
	category: ArticleCategory | null
}

export function toMonth(instantMs: number, timeZone: string): string {
	return toWallClock(instantMs, timeZone).format(MONTH_FORMAT)
}

export function addMonths(month: string, monthCount: number): string {
	return parseWallClock(`${month}-01`).add(monthCount, "month").format(MONTH_FORMAT)
}

/** The months of a page sorted by month, newest first. While `hasMore`, the oldest may be incomplete. */
export function listLoadedMonths(articles: ArticleSummary[], hasMore: boolean): string[] {
	const months = uniq(articles.map((article) => article.month))
	return hasMore && months.length > 1 ? months.slice(0, -1) : months
}

/** The newest of `months` that is not after `targetMonth`, or else the oldest. */
export function findNearestMonth(months: string[], targetMonth: string): string | undefined {
	return months.find((month) => month <= targetMonth) ?? months.at(-1)
}

export function filterArticles(
	articles: ArticleSummary[],
	{ month, category }: ArticleFilter,
): ArticleSummary[] {
	const matches = articles.filter(
		(article) => article.month === month && (category === null || article.category === category),
	)
	return orderBy(matches, ["publishedAt"], ["desc"])
}
