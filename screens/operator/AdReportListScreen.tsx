import type { ReactNode } from "react"
import { AdReportCard } from "../../components/operator/AdReportCard"
import { EmptyState, ResultList, Screen } from "../../components/ui"
import { usePagedSubscription } from "../../hooks/usePagedSubscription"
import { adReportsSubscription } from "../../services/operator/campaignSubscriptions"

export function AdReportListScreen(): ReactNode {
	const reports = usePagedSubscription(adReportsSubscription, {})
	return (
		<Screen title="Reported ads" subtitle="Operator">
			<ResultList
				result={reports}
				renderItem={(report) => <AdReportCard key={report.id} report={report} />}
				empty={
					<EmptyState
						icon="shield-checkmark"
						tone="success"
						title="Nothing to review"
						message="Ads that readers report will appear here."
					/>
				}
			/>
		</Screen>
	)
}
