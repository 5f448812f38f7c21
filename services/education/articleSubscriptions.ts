import { collection, doc, limit, orderBy, query, where } from "firebase/firestore"
import { articleSchema, articleSummarySchema, type ArticleScope } from "../../domain/education/article"
import {
	defineDocumentSubscription,
	defineListSubscription,
	type PageLimit,
} from "../subscriptions/firestoreSubscriptions"

export const publishedArticlesSubscription = defineListSubscription(
	"publishedArticles",
	articleSummarySchema,
	({ firestore }, { limitCount }: PageLimit) =>
		query(
			collection(firestore, "articleSummaries"),
			where("status", "==", "published"),
			orderBy("month", "desc"),
			limit(limitCount),
		),
)

/** For the operator; it includes drafts. */
export const allArticlesSubscription = defineListSubscription(
	"allArticles",
	articleSummarySchema,
	({ firestore }, { limitCount }: PageLimit) =>
		query(collection(firestore, "articleSummaries"), orderBy("month", "desc"), limit(limitCount)),
)

export const articleSubscription = defineDocumentSubscription(
	"article",
	articleSchema,
	({ firestore }, { articleId }: ArticleScope) => doc(firestore, "articles", articleId),
)
