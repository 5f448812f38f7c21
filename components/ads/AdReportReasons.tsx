import { useState, type ReactNode } from "react"
import { ActivityIndicator } from "react-native"
import { AD_REPORT_REASON_LABELS, adReportReasonSchema, type AdReportReason } from "../../domain/ads/adReport"
import { theme } from "../../helpers/theme"
import { useOperation } from "../../hooks/useOperation"
import { Column, FailureBanner, ListRow, Text } from "../ui"

interface AdReportReasonsProps {
	token: string
	onReported: () => void
}

/** Choosing a reason sends the report. */
export function AdReportReasons({ token, onReported }: AdReportReasonsProps): ReactNode {
	const [chosenReason, setChosenReason] = useState<AdReportReason>()
	const report = useOperation(({ adSlot }, reason: AdReportReason) => adSlot.reportAd({ token, reason }), {
		isFailureInline: true,
		onSuccess: onReported,
	})
	const pendingReason = report.isPending ? chosenReason : undefined

	function handleReasonPress(reason: AdReportReason): void {
		setChosenReason(pendingReason ?? reason)
		report.run(reason)
	}

	return (
		<>
			<Text color="secondaryText">What's wrong with it? Your name isn't saved with the report.</Text>
			<FailureBanner failure={report.failure} />
			<Column>
				{adReportReasonSchema.options.map((reason) => (
					<ListRow
						key={reason}
						title={AD_REPORT_REASON_LABELS[reason]}
						trailing={
							reason === pendingReason && (
								<ActivityIndicator aria-label="Sending" color={theme.colors.primary} />
							)
						}
						hasChevron={reason !== pendingReason}
						onPress={() => handleReasonPress(reason)}
					/>
				))}
			</Column>
		</>
	)
}
