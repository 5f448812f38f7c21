import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { ArticleCard } from "../../components/education/ArticleCard"
import {
	Button,
	EmptyState,
	GroupTitle,
	ResultList,
	Row,
	Screen,
	Tag,
	type TagProps,
} from "../../components/ui"
import type { Article } from "../../domain/education/article"
import { formatMonth } from "../../helpers/formatArticle"
import { usePagedSubscription } from "../../hooks/usePagedSubscription"
import { allArticlesSubscription } from "../../services/education/articleSubscriptions"

const STATUS_TAGS: Record<Article["status"], TagProps> = {
	draft: { label: "Draft", icon: "create" },
	published: { label: "Published", icon: "eye", tone: "success" },
}

export function ArticleListScreen(): ReactNode {
	const navigation = useNavigation()
	const articles = usePagedSubscription(allArticlesSubscription, {})
	const handleCreate = (): void => navigation.navigate("ArticleCreate")
	return (
		<Screen
			title="Articles"
			subtitle="Operator"
			action={
				<Button label="New" accessibilityLabel="New article" icon="add" isCompact onPress={handleCreate} />
			}
		>
			<ResultList
				result={articles}
				renderItem={(article, index) => (
					<>
						{article.month !== articles.data?.[index - 1]?.month && (
							<GroupTitle title={formatMonth(article.month)} />
						)}
						<ArticleCard
							article={article}
							footer={
								<Row>
									<Tag {...STATUS_TAGS[article.status]} />
								</Row>
							}
							onPress={() => navigation.navigate("ArticleEdit", { articleId: article.id })}
						/>
					</>
				)}
				empty={
					<EmptyState
						icon="newspaper"
						title="No articles yet"
						message="Published articles appear in Education info for teachers and parents."
						action={{ label: "Write an article", onPress: handleCreate }}
					/>
				}
			/>
		</Screen>
	)
}
