import { useNavigation } from "@react-navigation/native"
import { useRef, useState, type ReactNode } from "react"
import { View } from "react-native"
import { AdPlacement } from "../../components/ads/AdPlacement"
import { useHiddenAdvertisers } from "../../components/ads/useHiddenAdvertisers"
import { useServedAd } from "../../components/ads/useServedAd"
import { ArticleCard } from "../../components/education/ArticleCard"
import { ArticleFilters } from "../../components/education/ArticleFilters"
import { EmptyState, IconButton, layoutStyles, ResultList, Screen } from "../../components/ui"
import { ARTICLE_CATEGORY_LABELS } from "../../domain/education/article"
import {
	filterArticles,
	findNearestMonth,
	listLoadedMonths,
	toMonth,
	type ArticleFilter,
} from "../../domain/education/articleMonths"
import { getDeviceTimeZone } from "../../helpers/formatDate"
import { useNow } from "../../hooks/useNow"
import { usePagedSubscription } from "../../hooks/usePagedSubscription"
import { publishedArticlesSubscription } from "../../services/education/articleSubscriptions"

const PAGE_SIZE = 40

export function EducationInfoScreen(): ReactNode {
	const navigation = useNavigation()
	const viewportRef = useRef<View>(null)
	const currentMonth = toMonth(useNow(), getDeviceTimeZone())
	const { value: hiddenAdvertisers = [] } = useHiddenAdvertisers()
	const { data, failure, hasMore, loadMore } = usePagedSubscription(
		publishedArticlesSubscription,
		{},
		PAGE_SIZE,
	)
	const [chosenFilter, setChosenFilter] = useState<ArticleFilter>({ month: currentMonth, category: null })

	const months = listLoadedMonths(data ?? [], hasMore)
	const filter = { ...chosenFilter, month: findNearestMonth(months, chosenFilter.month) ?? currentMonth }
	const articles = data && filterArticles(data, filter)
	// A month that fills the whole page continues on the next one.
	const isMonthIncomplete = hasMore && data?.at(-1)?.month === filter.month
	const ad = useServedAd(articles?.length ? filter : null)

	const emptyState =
		filter.category && months.length > 0 ? (
			<EmptyState
				icon="newspaper"
				title={`No ${ARTICLE_CATEGORY_LABELS[filter.category].toLowerCase()} this month`}
				message="Try another month, or see everything from this one."
				action={{ label: "Show all", onPress: () => setChosenFilter({ ...filter, category: null }) }}
			/>
		) : (
			<EmptyState
				icon="newspaper"
				title="No articles yet"
				message="Teaching materials and education trends will appear here each month."
			/>
		)

	return (
		<Screen
			title="Education info"
			action={
				hiddenAdvertisers.length > 0 && (
					<IconButton
						icon="eye-off-outline"
						label="Hidden advertisers"
						onPress={() => navigation.navigate("HiddenAdvertisers")}
					/>
				)
			}
		>
			<View ref={viewportRef} collapsable={false} style={layoutStyles.fill}>
				<ResultList
					result={{ data: articles, failure, ...(isMonthIncomplete && { hasMore, loadMore }) }}
					header={
						months.length > 0 && (
							<ArticleFilters
								filter={filter}
								months={months}
								currentMonth={currentMonth}
								hasEarlierMonths={hasMore}
								onChange={setChosenFilter}
								onLoadEarlier={loadMore}
							/>
						)
					}
					renderItem={(article, index) => (
						<ArticleCard
							article={article}
							isFeatured={index === 0}
							onPress={() => navigation.navigate("Article", { articleId: article.id })}
						/>
					)}
					footer={
						ad && <AdPlacement key={ad.token} ad={ad} category={filter.category} viewportRef={viewportRef} />
					}
					empty={emptyState}
				/>
			</View>
		</Screen>
	)
}
