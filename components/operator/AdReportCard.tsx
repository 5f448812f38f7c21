import { orderBy } from "es-toolkit/array/orderBy"
import type { ReactNode } from "react"
import { AD_REPORT_REASON_LABELS, adReportReasonSchema, type AdReport } from "../../domain/ads/adReport"
import { formatDateTime, getDeviceTimeZone } from "../../helpers/formatDate"
import { formatCount } from "../../helpers/formatText"
import { useNow } from "../../hooks/useNow"
import { useOperation } from "../../hooks/useOperation"
import { useSheets } from "../../hooks/useSheets"
import { showToast } from "../../lib/toast"
import { resolveAdReport } from "../../services/operator/campaignOperations"
import { Button, Card, Column, LabeledBar, LinkedText, Row, Tag, Text } from "../ui"
import { CreativePreview } from "./CreativePreview"

export function AdReportCard({ report }: { report: AdReport }): ReactNode {
	const { campaignId, advertiser, creative, destinationUrl, reasonCounts, reportCount, lastReportedAt } =
		report
	const nowMs = useNow()
	const { showConfirmation } = useSheets()
	const dismissal = useOperation(resolveAdReport, { onSuccess: () => showToast("Reports dismissed") })
	const takedown = useOperation(resolveAdReport, { onSuccess: () => showToast("Ad taken down") })
	const reasons = adReportReasonSchema.options
		.map((reason) => ({ reason, count: reasonCounts[reason] ?? 0 }))
		.filter(({ count }) => count > 0)

	function handleDismiss(): void {
		showConfirmation({
			title: `Dismiss ${formatCount(reportCount, "report")}?`,
			message: "The reports are cleared and the ad keeps running.",
			confirmLabel: "Dismiss reports",
			onConfirm: () => dismissal.run({ campaignId, creativeId: creative.id, resolution: "dismiss" }),
		})
	}

	function handleTakeDown(): void {
		showConfirmation({
			title: "Take down this ad?",
			message: "This creative never runs again. If it's the campaign's only one, the campaign is paused.",
			confirmLabel: "Take down ad",
			isDestructive: true,
			onConfirm: () => takedown.run({ campaignId, creativeId: creative.id, resolution: "takeDown" }),
		})
	}

	return (
		<Card>
			<Row gap="sm" justify="space-between" canWrap>
				<Tag label={formatCount(reportCount, "report")} icon="flag" tone="warning" />
				<Text variant="caption" color="secondaryText">
					{formatDateTime(lastReportedAt, getDeviceTimeZone(), nowMs)}
				</Text>
			</Row>
			<CreativePreview advertiserName={advertiser.name} creative={creative} />
			<LinkedText variant="detail" numberOfLines={2} text={destinationUrl} />
			{orderBy(reasons, ["count"], ["desc"]).map(({ reason, count }) => (
				<LabeledBar
					key={reason}
					label={AD_REPORT_REASON_LABELS[reason]}
					valueText={String(count)}
					fraction={count / reportCount}
				/>
			))}
			<Row gap="sm" align="stretch">
				<Column isFlexible>
					<Button
						label="Dismiss"
						accessibilityLabel={`Dismiss reports of ${creative.headline}`}
						variant="neutral"
						isCompact
						isLoading={dismissal.isPending}
						onPress={handleDismiss}
					/>
				</Column>
				<Column isFlexible>
					<Button
						label="Take down"
						accessibilityLabel={`Take down ${creative.headline}`}
						variant="danger"
						isCompact
						isLoading={takedown.isPending}
						onPress={handleTakeDown}
					/>
				</Column>
			</Row>
		</Card>
	)
}
