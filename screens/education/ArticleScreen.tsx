import type { StaticScreenProps } from "@react-navigation/native"
import type { ReactNode } from "react"
import { ArticleAttachments } from "../../components/education/ArticleAttachments"
import { ArticleView } from "../../components/education/ArticleView"
import { ResultView, Screen } from "../../components/ui"
import type { ArticleScope } from "../../domain/education/article"
import { formatMonth } from "../../helpers/formatArticle"
import { useBottomInset } from "../../hooks/useBottomInset"
import { useSubscription } from "../../hooks/useSubscription"
import { articleSubscription } from "../../services/education/articleSubscriptions"

export function ArticleScreen({ route }: StaticScreenProps<ArticleScope>): ReactNode {
	const bottomInset = useBottomInset()
	const { data, failure } = useSubscription(articleSubscription, { articleId: route.params.articleId })
	// The rules deny a reader an article that was unpublished or deleted.
	const isWithdrawn = failure?.reason === "permission-denied"
	return (
		<Screen title="Education info" subtitle={data ? formatMonth(data.month) : undefined}>
			<ResultView result={{ data: isWithdrawn ? null : data, failure }}>
				{(article) => (
					<>
						<ArticleView article={article} bottomInset={article.attachments.length > 0 ? 0 : bottomInset} />
						{article.attachments.length > 0 && <ArticleAttachments attachments={article.attachments} />}
					</>
				)}
			</ResultView>
		</Screen>
	)
}
