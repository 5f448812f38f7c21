import type { ReactNode } from "react"
import { DAILY_IMPRESSION_CAP } from "../../domain/ads/adHistory"
import type { ServedAd } from "../../domain/ads/serving"
import { ARTICLE_CATEGORY_LABELS, type ArticleCategory } from "../../domain/education/article"
import { Banner, Column, IconBadge, ListRow } from "../ui"

interface AdExplanationProps {
	ad: ServedAd
	category: ArticleCategory | null
}

/** Lists every input of `selectAd`. */
export function AdExplanation({ ad, category }: AdExplanationProps): ReactNode {
	const placement = ad.campaignCategory
		? `${ARTICLE_CATEGORY_LABELS[ad.campaignCategory]} and All`
		: "every category"
	return (
		<>
			<Banner
				tone="success"
				icon="shield-checkmark"
				title="Nothing about you or a child was used"
				message="Not your role, school, grade or class. The advertiser isn't told who you are."
			/>
			<Column>
				<ListRow
					leading={<IconBadge icon="newspaper" tone="blue" size={36} />}
					title={`You're viewing ${category ? ARTICLE_CATEGORY_LABELS[category] : "all articles"}`}
					subtitle={`${ad.advertiser.name} placed this ad under ${placement}.`}
				/>
				<ListRow
					leading={<IconBadge icon="shuffle" tone="violet" size={36} />}
					title="It was drawn at random"
					subtitle={
						ad.isHouse
							? "No paid ad was due, so an unpaid one that runs today fills the space."
							: "Of the ads booked for today, those furthest behind schedule are the most likely."
					}
				/>
				<ListRow
					leading={<IconBadge icon="eye-off" tone="warning" size={36} />}
					title="You haven't hidden it"
					subtitle={`This device skips ads that you hid, reported or saw ${DAILY_IMPRESSION_CAP} times today.`}
				/>
			</Column>
		</>
	)
}
