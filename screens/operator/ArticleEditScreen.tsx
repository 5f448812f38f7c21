import type { StaticScreenProps } from "@react-navigation/native"
import type { ReactNode } from "react"
import { ArticleForm } from "../../components/operator/articleForm/ArticleForm"
import { IconButton, ResultView, Screen } from "../../components/ui"
import type { ArticleScope } from "../../domain/education/article"
import { useCloseScreen } from "../../hooks/useCloseScreen"
import { useInitialResult } from "../../hooks/useInitialResult"
import { useOperation } from "../../hooks/useOperation"
import { useSheets } from "../../hooks/useSheets"
import { useSubscription } from "../../hooks/useSubscription"
import { articleSubscription } from "../../services/education/articleSubscriptions"
import { deleteArticle } from "../../services/operator/articleOperations"

export function ArticleEditScreen({ route }: StaticScreenProps<ArticleScope>): ReactNode {
	const { articleId } = route.params
	const closeScreen = useCloseScreen()
	const { showConfirmation } = useSheets()
	const result = useInitialResult(useSubscription(articleSubscription, { articleId }))
	const deletion = useOperation(deleteArticle, { onSuccess: () => closeScreen("Article deleted") })

	function handleDelete(): void {
		showConfirmation({
			title: "Delete this article?",
			message: "Its text, cover and attachments are deleted for everyone.",
			confirmLabel: "Delete article",
			isDestructive: true,
			onConfirm: () => deletion.run({ articleId }),
		})
	}

	return (
		<Screen
			title="Edit article"
			action={
				result.data && (
					<IconButton
						icon="trash-outline"
						label="Delete"
						isDisabled={deletion.isPending}
						onPress={handleDelete}
					/>
				)
			}
		>
			<ResultView result={result}>{(article) => <ArticleForm article={article} />}</ResultView>
		</Screen>
	)
}
