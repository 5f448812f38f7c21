import { useNavigation } from "@react-navigation/native"
import { sortBy } from "es-toolkit/array/sortBy"
import type { ReactNode } from "react"
import { CampaignCard } from "../../components/operator/CampaignCard"
import { Button, EmptyState, ResultList, Screen } from "../../components/ui"
import { getCampaignListRank } from "../../domain/ads/campaignStatus"
import { useNow } from "../../hooks/useNow"
import { usePagedSubscription } from "../../hooks/usePagedSubscription"
import { campaignsSubscription } from "../../services/operator/campaignSubscriptions"

const PAGE_SIZE = 50

export function CampaignListScreen(): ReactNode {
	const navigation = useNavigation()
	const nowMs = useNow()
	const result = usePagedSubscription(campaignsSubscription, {}, PAGE_SIZE)
	const campaigns = result.data && sortBy(result.data, [(campaign) => getCampaignListRank(campaign, nowMs)])
	const handleCreate = (): void => navigation.navigate("CampaignCreate")
	return (
		<Screen
			title="Campaigns"
			subtitle="Operator"
			action={
				<Button label="New" accessibilityLabel="New campaign" icon="add" isCompact onPress={handleCreate} />
			}
		>
			<ResultList
				result={{ ...result, data: campaigns }}
				renderItem={(campaign) => (
					<CampaignCard
						campaign={campaign}
						nowMs={nowMs}
						onPress={() => navigation.navigate("CampaignReport", { campaignId: campaign.id })}
					/>
				)}
				empty={
					<EmptyState
						icon="stats-chart"
						title="No campaigns yet"
						message="A campaign's banner appears at the end of the Education info list."
						action={{ label: "Book a campaign", onPress: handleCreate }}
					/>
				}
			/>
		</Screen>
	)
}
