import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { usePagedSubscription } from "../../hooks/usePagedSubscription"
import { useSubscription } from "../../hooks/useSubscription"
import { profileSubscription } from "../../services/auth/profile"
import { adReportsSubscription } from "../../services/operator/campaignSubscriptions"
import { GroupTitle, IconBadge, ListCard, ListRow, Tag } from "../ui"

/** Links to the operator's screens. Renders nothing for other accounts. */
export function OperatorEntry(): ReactNode {
	const navigation = useNavigation()
	const isOperator = useSubscription(profileSubscription, {}).data?.isOperator
	const { data: reports = [], hasMore } = usePagedSubscription(adReportsSubscription, isOperator ? {} : null)
	if (!isOperator) return null
	return (
		<>
			<GroupTitle title="Operator" />
			<ListCard>
				<ListRow
					title="Campaigns"
					leading={<IconBadge icon="stats-chart" tone="success" size={36} />}
					onPress={() => navigation.navigate("CampaignList")}
				/>
				<ListRow
					title="Reported ads"
					leading={<IconBadge icon="flag" tone="warning" size={36} />}
					trailing={
						reports.length > 0 && <Tag label={`${reports.length}${hasMore ? "+" : ""}`} tone="warning" />
					}
					onPress={() => navigation.navigate("AdReportList")}
				/>
				<ListRow
					title="Articles"
					leading={<IconBadge icon="create" tone="violet" size={36} />}
					onPress={() => navigation.navigate("ArticleList")}
				/>
			</ListCard>
		</>
	)
}
