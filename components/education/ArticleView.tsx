import { useEffect, useMemo, useState, type ReactNode } from "react"
import { useWindowDimensions } from "react-native"
import type { ArticleContent } from "../../domain/education/article"
import { buildArticleDocument, type ArticleResources } from "../../helpers/articleDocument"
import { useSession } from "../../hooks/useSession"
import { loadArticleResources } from "../../services/education/articleResources"
import { PendingPage } from "../ui"

interface ArticleViewProps {
	article: ArticleContent
	/** Space after the text, where no footer clears the home indicator. */
	bottomInset?: number
}

/** The cover, title and text of an article. It fills its parent and scrolls itself. */
export function ArticleView({ article, bottomInset = 0 }: ArticleViewProps): ReactNode {
	const { title, category, body, coverFileId } = article
	const { context } = useSession()
	const { fontScale } = useWindowDimensions()
	const [resources, setResources] = useState<ArticleResources>()

	useEffect(() => {
		let isCurrent = true
		void loadArticleResources(context, coverFileId).then((result) => isCurrent && setResources(result))
		return () => {
			isCurrent = false
		}
	}, [context, coverFileId])

	const html = useMemo(
		() => resources && buildArticleDocument({ title, category, body }, resources, { fontScale, bottomInset }),
		[title, category, body, resources, fontScale, bottomInset],
	)

	if (html) return <context.HtmlView html={html} title={title} />
	return <PendingPage failure={null} />
}
