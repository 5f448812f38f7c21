import type { ReactNode } from "react"
import { ArticleForm } from "../../components/operator/articleForm/ArticleForm"
import { Screen } from "../../components/ui"

export function ArticleCreateScreen(): ReactNode {
	return (
		<Screen title="New article">
			<ArticleForm article={null} />
		</Screen>
	)
}
